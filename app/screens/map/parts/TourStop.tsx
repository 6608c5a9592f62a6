import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { VisitedButton } from '~/screens/exhibitors/parts/VisitedButton';
import { space } from '~/theme';

export function TourStop({ firm, number }: { firm: Exhibitor; number: number }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row wrap>
        <Column grow style={styles.words}>
          <Txt size="caption" weight="semibold" colour="navy">
            {t('map.tour.stop', { number })}
          </Txt>
          <Txt weight="bold">{firm.name}</Txt>
        </Column>
        <VisitedButton firm={firm} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md }, words: { minWidth: 120 } });
