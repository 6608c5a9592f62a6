import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Ornament } from '~/components/largeText';
import { LinkedText } from '~/components/LinkedText';
import { Screen } from '~/components/Screen';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useOrganiserTexts } from '~/store/api/congress';
import { Loaded } from '../Loaded';
import { CommonQuestions } from './parts/CommonQuestions';
import { Section } from './parts/Section';

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.help.title')}>
      <Loaded from={useOrganiserTexts()}>
        {({ helpText, contact }) => (
          <>
            <Card tone="plum">
              <Row gap="md">
                <Ornament>
                  <Icon name="lifebuoy" size={32} colour="plum" />
                </Ornament>
                <Column grow>
                  <Txt weight="bold" colour="plum">
                    {t('more.help.contact')}
                  </Txt>
                  <LinkedText text={contact || t('more.help.none')} />
                </Column>
              </Row>
            </Card>
            {helpText ? (
              <Section title={t('more.help.fromOrganiser')}>
                <Card>
                  <LinkedText text={helpText} size="small" />
                </Card>
              </Section>
            ) : null}
          </>
        )}
      </Loaded>
      <Section title={t('more.help.questions')}>
        <CommonQuestions />
      </Section>
    </Screen>
  );
}
