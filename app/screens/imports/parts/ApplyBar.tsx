import type { ImportReport } from '@brassard/domain/imports/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { ActionButton } from '~/components/form/ActionButton';
import { Column } from '~/components/Stack';
import { useIsWide } from '~/components/staff/useIsWide';
import { ErrorCallout } from '~/screens/errors';
import { haptics } from '~/services/haptics';
import { useApplyImport, type Upload } from '~/store/api/imports';
import { space } from '~/theme';
import { ProblemRowsButton } from './ProblemRowsButton';

interface ApplyBarProps {
  upload: Upload;
  report: ImportReport;
  /** The report does not yet show the latest choice. */
  isStale: boolean;
  onDone(result: ImportReport): void;
}

export function ApplyBar({ upload, report, isStale, onDone }: ApplyBarProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const applying = useApplyImport();
  const [isAsking, setAsking] = useState(false);
  const { created, updated, removed, remembered, problemRows, layout } = report;
  const changesSomething = created + updated + removed + remembered > 0;

  function apply() {
    setAsking(false);
    applying.mutate(upload, {
      onError: haptics.error,
      onSuccess(result) {
        haptics.success();
        onDone(result);
      },
    });
  }

  const label = t(removed > 0 ? 'imports.apply.andRemove' : 'imports.apply.rows', {
    count: layout.rows - problemRows,
    removed,
  });
  return (
    <>
      <ErrorCallout error={applying.error} />
      <Column gap="xs" style={isWide && styles.inLine}>
        <ActionButton
          label={changesSomething ? label : t('imports.apply.nothing')}
          disabled={!changesSomething || isStale}
          busy={applying.isPending || isStale}
          onPress={removed > 0 ? () => setAsking(true) : apply}
          style={isWide && styles.main}
        />
        {problemRows > 0 && <ProblemRowsButton upload={upload} count={problemRows} />}
      </Column>
      {isAsking && (
        <ConfirmSheet
          title={t(`imports.missing.confirm.${upload.kind}`, { count: removed })}
          message={t(`imports.missing.effect.${upload.kind}`)}
          confirmLabel={t('imports.apply.confirm')}
          cancelLabel={t('imports.apply.notYet')}
          onConfirm={apply}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inLine: { flexDirection: 'row-reverse', gap: space.lg },
  main: { minWidth: 280 },
});
