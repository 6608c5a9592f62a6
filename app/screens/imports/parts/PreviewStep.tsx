import type { ImportKind, ImportReport } from '@brassard/domain/imports/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Callout } from '~/components/Callout';
import { ColumnList } from '~/components/imports/ColumnList';
import { FileCard } from '~/components/imports/FileCard';
import { ReadingChoices } from '~/components/imports/ReadingChoices';
import { ReportList } from '~/components/imports/ReportList';
import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/Skeleton';
import { Column } from '~/components/Stack';
import { useIsWide } from '~/components/staff/useIsWide';
import { useGo } from '~/navigation/hooks';
import { ErrorCallout } from '~/screens/errors';
import type { PickedFile } from '~/services/files';
import { useCongress } from '~/store/api/congress';
import { usePreview, type ImportChoices, type Upload } from '~/store/api/imports';
import { isRefusal } from '~/store/errors';
import { space } from '~/theme';
import { ApplyBar } from './ApplyBar';

interface PreviewStepProps {
  kind: ImportKind;
  file: PickedFile;
  onPick(): unknown;
  onDone(upload: Upload, report: ImportReport): void;
}

const noStartFits = ({ layout, problemRows, errors }: ImportReport) =>
  problemRows === layout.rows && errors.some(({ column }) => column === 'start' || column === 'date');

export function PreviewStep({ kind, file, onPick, onDone }: PreviewStepProps) {
  const { t } = useTranslation();
  const { time } = useCongress();
  const go = useGo();
  const isWide = useIsWide();
  const [choices, setChoices] = useState<ImportChoices>({});
  const choose = (change: ImportChoices) => setChoices((last) => ({ ...last, ...change }));
  const upload = { kind, file, choices };
  const { data, error, isFetching, refetch } = usePreview(upload);
  const { layout, report } = data ?? {};
  const title = t(`imports.titles.${kind}`);

  const aboutFile = (
    <>
      {layout && (
        <ReadingChoices
          layout={layout}
          dateOrder={choices.dateOrder ?? report?.dateOrder}
          onSheet={(sheet) => setChoices({ sheet })}
          onDateOrder={(dateOrder) => choose({ dateOrder })}
        />
      )}
      <FileCard
        name={file.name}
        rows={layout?.rows}
        timeZone={kind === 'sessions' ? time.timeZone : undefined}
        onPick={onPick}
      >
        {layout && (
          <ColumnList
            kind={kind}
            layout={layout}
            chosen={choices.columns}
            startsOpen={isWide || !report}
            onChange={(columns) => choose({ columns })}
          />
        )}
      </FileCard>
    </>
  );

  if (!report) {
    return (
      <Screen title={title}>
        {aboutFile}
        {isRefusal(error) ? (
          <Callout
            tone="red"
            title={t('imports.file.unreadable')}
            message={error.message}
            action={{ label: t('imports.choose.button'), onPress: onPick }}
          />
        ) : (
          <ErrorCallout error={error} onRetry={refetch} />
        )}
        {!layout && !error && <Skeleton />}
      </Screen>
    );
  }

  const footer = (
    <ApplyBar
      upload={upload}
      report={report}
      isStale={isFetching}
      onDone={(result) => onDone(upload, result)}
    />
  );
  return (
    <Screen title={title} scroll={false} width={isWide ? 'wide' : 'column'} footer={footer}>
      <View style={styles.panes}>
        {isWide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {aboutFile}
          </ScrollView>
        )}
        <Column grow>
          <ReportList
            kind={kind}
            report={report}
            time={time}
            removeMissing={choices.removeMissing ?? false}
            onRemoveMissing={(removeMissing) => choose({ removeMissing })}
          >
            {!isWide && aboutFile}
            {noStartFits(report) && (
              <Callout
                tone="amber"
                message={t('imports.wrongDays.message')}
                action={{ label: t('imports.wrongDays.action'), onPress: () => go('StaffCongress') }}
              />
            )}
          </ReportList>
        </Column>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, width: 440 },
  sideContent: { gap: space.md, padding: space.lg, paddingTop: space.xs, paddingRight: space.sm },
});
