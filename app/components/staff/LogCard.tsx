import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { Card } from '../Card';
import { Ornament } from '../largeText';
import { Monogram } from '../Monogram';
import { Column } from '../Stack';
import { Txt } from '../Txt';
import { useIsWide } from './useIsWide';

export interface WordedEntry {
  staffName: string;
  moment: string;
  action: string;
  subject: string;
  note: string;
  changes: { field: string; from: string; to: string }[];
}

export function LogCard({ staffName, moment, action, subject, note, changes }: WordedEntry) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Card style={[styles.card, isWide && styles.across]}>
      <Ornament>
        <Monogram name={staffName} size={36} />
      </Ornament>
      <Column grow gap="xs" style={isWide && styles.across}>
        <Column style={isWide && styles.what}>
          <Txt weight="semibold">{action}</Txt>
          <Txt size="caption" colour="muted">
            {staffName} · {moment}
          </Txt>
        </Column>
        <Column grow={isWide}>
          {subject ? (
            <Txt size="small" weight="semibold">
              {subject}
            </Txt>
          ) : null}
          {[note, ...changes.map((change) => t('staff.log.change', change))].filter(Boolean).map((line) => (
            <Txt key={line} size="small" colour="muted" selectable>
              {line}
            </Txt>
          ))}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, padding: space.md },
  across: { flexDirection: 'row', alignItems: 'center' },
  what: { width: 360 },
});
