import { IMPORT_KINDS, type ImportReport } from '@brassard/domain/imports/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { useParams } from '~/navigation/hooks';
import type { Upload } from '~/store/api/imports';
import { ChooseStep } from './parts/ChooseStep';
import { DoneStep } from './parts/DoneStep';
import { PreviewStep } from './parts/PreviewStep';
import { useChosenFile } from './parts/useChosenFile';

export function ImportScreen() {
  const { t } = useTranslation();
  const { kind } = useParams<'StaffImport'>();
  const { file, isDragging, pick } = useChosenFile();
  const [done, setDone] = useState<{ upload: Upload; report: ImportReport }>();

  if (!IMPORT_KINDS.includes(kind)) {
    return (
      <Screen title={t('imports.unknown.title')}>
        <EmptyState
          icon="file-question-outline"
          title={t('imports.unknown.heading')}
          message={t('imports.unknown.message')}
        />
      </Screen>
    );
  }
  if (!file) return <ChooseStep kind={kind} isDragging={isDragging} onPick={pick} />;
  if (done?.upload.file === file) return <DoneStep {...done} onPick={pick} />;
  return (
    <PreviewStep
      key={file.turn}
      kind={kind}
      file={file}
      onPick={pick}
      onDone={(upload, report) => setDone({ upload, report })}
    />
  );
}
