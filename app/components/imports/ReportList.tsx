import type { ImportKind, ImportReport } from '@brassard/domain/imports/schemas';
import type { VenueTime } from '@brassard/domain/time/venueTime';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '~/theme';
import { Callout } from '../Callout';
import { CardList } from '../CardList';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { ActionButton } from '../form/ActionButton';
import { SectionHeading } from '../SectionHeading';
import { Column, Row } from '../Stack';
import { Txt } from '../Txt';
import { FindingCard } from './FindingCard';
import { OutcomeTiles } from './OutcomeTiles';
import { RecordCard } from './RecordCard';
import { RemovalSwitch } from './RemovalSwitch';
import { reportItems, type ReportItem, type Section } from './reportItems';

interface ReportListProps extends PropsWithChildren {
  kind: ImportKind;
  report: ImportReport;
  time: VenueTime;
  removeMissing: boolean;
  onRemoveMissing(remove: boolean): void;
}

/** What an import would do. Its children scroll with it, above the figures. */
export function ReportList({
  kind,
  report,
  time,
  removeMissing,
  onRemoveMissing,
  children,
}: ReportListProps) {
  const { t } = useTranslation();
  const [only, setOnly] = useState<Section>();
  const items = useMemo(() => reportItems(report, only), [report, only]);
  const show = (section?: Section) => setOnly(section === only ? undefined : section);

  function draw(item: ReportItem) {
    switch (item.type) {
      case 'heading':
        return (
          <>
            <Row style={styles.heading}>
              <Column grow>
                <SectionHeading title={t(`imports.sections.${item.section}`)} />
              </Column>
              {only && (
                <Chip
                  kind="button"
                  icon="arrow-left"
                  label={t('imports.sections.summary')}
                  onPress={() => show()}
                />
              )}
            </Row>
            {item.section === 'missing' && (
              <RemovalSwitch kind={kind} report={report} value={removeMissing} onChange={onRemoveMissing} />
            )}
            {item.section === 'kept' && (
              <Txt size="small" colour="muted">
                {t('imports.kept.why')}
              </Txt>
            )}
          </>
        );
      case 'finding':
        return <FindingCard finding={item.finding} isProblem={item.isProblem} />;
      case 'record':
        return <RecordCard record={item.record} time={time} isRemoving={report.removed > 0} />;
      case 'more':
        return (
          <ActionButton
            label={t(`imports.sections.${item.isWhole ? 'showAll' : 'showFirst'}`, { total: item.listed })}
            look="plain"
            compact
            onPress={() => show(item.section)}
          />
        );
      case 'unlisted':
        return (
          <Txt size="small" colour="muted" centred>
            {t('imports.sections.unlisted', { count: item.count })}
          </Txt>
        );
    }
  }

  const empty = report.layout.rows === 0 ? 'noRows' : 'upToDate';
  return (
    <CardList
      subject={only}
      data={items}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View style={styles.item}>{draw(item)}</View>}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {children}
          <OutcomeTiles report={report} onPress={show} />
          {report.told > 0 && (
            <Callout icon="bell-outline" message={t('imports.told.total', { count: report.told })} />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={empty === 'noRows' ? 'table-off' : 'check-all'}
          tone={empty === 'noRows' ? 'amber' : 'green'}
          title={t(`imports.${empty}.title`)}
          message={t(report.remembered > 0 ? 'imports.upToDate.remember' : `imports.${empty}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
  item: { paddingBottom: space.sm },
  heading: { minHeight: size.target },
});
