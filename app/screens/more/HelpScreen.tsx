import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { LinkedText } from '~/components/LinkedText';
import { Screen } from '~/components/Screen';
import { Txt } from '~/components/Txt';
import { useOrganiserTexts } from '~/store/api/congress';
import { Loaded } from '../Loaded';

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.help.title')}>
      <Loaded from={useOrganiserTexts()}>
        {({ helpText, contact }) => (
          <>
            <Card tone="plum">
              <Txt weight="bold" colour="plum">
                {t('more.help.contact')}
              </Txt>
              <LinkedText text={contact || t('more.help.none')} />
            </Card>
            {helpText ? <LinkedText text={helpText} /> : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
