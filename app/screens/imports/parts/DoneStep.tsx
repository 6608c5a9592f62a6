import type { ImportReport } from '@brassard/domain/imports/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { OutcomeTiles } from '~/components/imports/OutcomeTiles';
import { Appear } from '~/components/motion/Appear';
import { Screen } from '~/components/Screen';
import type { Upload } from '~/store/api/imports';
import { ProblemRowsButton } from './ProblemRowsButton';

interface DoneStepProps {
  upload: Upload;
  report: ImportReport;
  onPick(): unknown;
}

export function DoneStep({ upload, report, onPick }: DoneStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { told, removed, problemRows } = report;
  const footer = (
    <>
      <ActionButton label={t('common.done')} onPress={navigation.goBack} />
      <ActionButton label={t('imports.done.another')} look="plain" compact onPress={onPick} />
    </>
  );
  return (
    <Screen title={t(`imports.titles.${upload.kind}`)} footer={footer}>
      <Appear how="pop" role="alert">
        <EmptyState
          icon="check-bold"
          tone="green"
          title={t(`imports.done.${upload.kind}`)}
          message={upload.file.name}
        />
      </Appear>
      <OutcomeTiles report={report} />
      {told > 0 && <Callout icon="bell-outline" message={t('imports.done.told', { count: told })} />}
      {removed > 0 && (
        <Callout icon="playlist-remove" message={t('imports.done.removed', { count: removed })} />
      )}
      {problemRows > 0 && (
        <Callout
          tone="amber"
          title={t('imports.done.leftOut', { count: problemRows })}
          message={t('imports.done.mend')}
        >
          <ProblemRowsButton upload={upload} count={problemRows} />
        </Callout>
      )}
    </Screen>
  );
}
