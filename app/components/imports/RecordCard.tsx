import type { Field, ReportedRecord } from '@brassard/domain/imports/schemas';
import type { VenueTime } from '@brassard/domain/time/venueTime';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Excerpt } from '../largeText';
import { Column, Row } from '../Stack';
import { Txt } from '../Txt';
import { ChangeLine } from './ChangeLine';
import { useValueText } from './useValueText';

/** What tells a record apart, besides its name and its time. */
const SUMMARY_FIELDS: Field[] = ['stage', 'email', 'category', 'booth', 'hall', 'sponsor_tier'];

const Aside = ({ icon, text }: { icon: IconName; text: string }) => (
  <Row style={styles.top}>
    <Icon name={icon} size={18} colour="muted" />
    <Excerpt size="small" colour="muted" lines={4} style={styles.fill}>
      {text}
    </Excerpt>
  </Row>
);

interface RecordCardProps {
  record: ReportedRecord;
  time: VenueTime;
  /** Whether missing records are to be removed. */
  isRemoving: boolean;
}

export const RecordCard = memo(function RecordCard({ record, time, isRemoving }: RecordCardProps) {
  const { t } = useTranslation();
  const textOf = useValueText(time);
  const { outcome, row, values, changes, kept, told } = record;
  const changeOf = (field: Field) => changes.find((change) => change.field === field);
  const spanOf = (start?: string, end?: string) =>
    end ? `${textOf('start', start)}–${time.clock(end)}` : '';

  const span = spanOf(values.start, values.end);
  const oldSpan = spanOf(changeOf('start')?.inApp ?? values.start, changeOf('end')?.inApp ?? values.end);
  const isRetimed = span !== oldSpan;
  const alreadySaid = [...(isRetimed ? ['start', 'end'] : []), changeOf('stage') && 'hall'];
  const facts = SUMMARY_FIELDS.filter((field) => !changeOf(field)).map((field) =>
    textOf(field, values[field]),
  );
  const summary = [...new Set([isRetimed ? '' : span, ...facts])].filter(Boolean).join(' · ');

  return (
    <Card>
      <Row style={styles.top}>
        <Column grow>
          <Txt size="small" weight="bold" style={outcome === 'missing' && isRemoving && styles.struck}>
            {values.title ?? values.name}
          </Txt>
          {summary ? (
            <Txt size="small" colour="muted">
              {summary}
            </Txt>
          ) : null}
        </Column>
        {row !== null && (
          <Txt size="caption" colour="muted" style={styles.row}>
            {t('imports.row', { row })}
          </Txt>
        )}
      </Row>
      {isRetimed && <ChangeLine label={t('imports.values.when')} before={oldSpan} after={span} />}
      {changes
        .filter(({ field }) => !alreadySaid.includes(field))
        .map(({ field, inApp, inFile }) => (
          <ChangeLine
            key={field}
            label={t(`imports.fields.${field}`)}
            before={textOf(field, inApp)}
            after={textOf(field, inFile)}
          />
        ))}
      {kept.map(({ field, inApp }) => (
        <Aside
          key={field}
          icon="pin-outline"
          text={t('imports.kept.stays', {
            field: t(`imports.fields.${field}`),
            value: textOf(field, inApp) || t('imports.empty'),
          })}
        />
      ))}
      {told > 0 && (outcome !== 'missing' || isRemoving) && (
        <Aside icon="bell-outline" text={t('imports.told.starred', { count: told })} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  row: { paddingTop: 2 },
  struck: { textDecorationLine: 'line-through' },
});
