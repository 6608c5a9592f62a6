import type { CmeSummary } from '@brassard/domain/cme/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '~/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Ornament } from '../largeText';
import { Column, Row } from '../Stack';
import { Txt } from '../Txt';

export function HoursHero({ totalHours, pendingHours }: Pick<CmeSummary, 'totalHours' | 'pendingHours'>) {
  const { t } = useTranslation();
  return (
    <Card tone="green" style={styles.hero}>
      <Row gap="xs">
        <Column grow accessible>
          <Txt size="hero" weight="bold" colour="green">
            {t('cme.hours', { count: totalHours })}
          </Txt>
          <Txt size="small" colour="green">
            <Txt size="small" weight="bold" colour="green">
              {t('cme.confirmedTotal', { count: totalHours })}
            </Txt>
            {pendingHours > 0 && ` · ${t('cme.morePending', { hours: pendingHours })}`}
          </Txt>
        </Column>
        <Ornament>
          <Icon name="school" size={52} colour="green" />
        </Ornament>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ hero: { paddingLeft: space.xl, borderRadius: radius.hero } });
