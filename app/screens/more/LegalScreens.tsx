import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { EmptyState } from '~/components/EmptyState';
import { LinkedText } from '~/components/LinkedText';
import { Screen } from '~/components/Screen';
import { useOrganiserTexts } from '~/store/api/congress';
import { Loaded } from '../Loaded';

function LegalText({ name }: { name: 'privacyNotice' | 'terms' }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`more.texts.${name}`)}>
      <Loaded from={useOrganiserTexts()}>
        {(texts) =>
          texts[name] ? (
            <Card>
              <LinkedText text={texts[name]} />
            </Card>
          ) : (
            <EmptyState
              icon="file-document-outline"
              title={t('more.texts.missing')}
              message={t('more.texts.missingAdvice')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export const PrivacyNoticeScreen = () => <LegalText name="privacyNotice" />;
export const TermsScreen = () => <LegalText name="terms" />;
