import { MAX_IMPORT_MEGABYTES, type ImportKind } from '@brassard/domain/imports/schemas';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { Card } from '~/components/Card';
import { ActionButton } from '~/components/form/ActionButton';
import { IconTile } from '~/components/IconTile';
import { ExpectedColumns } from '~/components/imports/ExpectedColumns';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { SideBySide } from '~/components/SideBySide';
import { Txt } from '~/components/Txt';
import { useIsWide } from '~/components/staff/useIsWide';
import { useGo } from '~/navigation/hooks';
import { toastError } from '~/screens/errors';
import { watchFileDrops } from '~/services/fileDrop';
import { useCongress } from '~/store/api/congress';
import { useDownload } from '~/store/useDownload';
import { useIsOnline } from '~/store/hooks';
import { space, themedStyles } from '~/theme';

const DOWNLOAD_ICONS = { template: 'table-plus', current: 'table-arrow-down' } as const;

function DownloadRow({ kind, what }: { kind: ImportKind; what: keyof typeof DOWNLOAD_ICONS }) {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <ListRow
      icon={DOWNLOAD_ICONS[what]}
      tone="navy"
      title={t(`imports.download.${what}`)}
      detail={t(`imports.download.${what}Detail`)}
      disabled={download.isPending}
      onPress={() => download.mutate(`/staff/import/${kind}/${what}.csv`, { onError: toastError })}
    />
  );
}

interface ChooseStepProps {
  kind: ImportKind;
  isDragging: boolean;
  onPick(): unknown;
}

export function ChooseStep({ kind, isDragging, onPick }: ChooseStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const isOnline = useIsOnline();
  const needsSetup = useCongress().firstDay === null && kind === 'sessions';
  const takesDrops = useIsWide() && watchFileDrops;

  return (
    <Screen title={t(`imports.titles.${kind}`)} width="wide">
      {!isOnline && <Callout tone="amber" message={t('common.needsConnection')} />}
      {needsSetup && (
        <Callout
          tone="amber"
          message={t('imports.choose.needsSetup')}
          action={{ label: t('imports.choose.setUp'), onPress: () => go('StaffCongress') }}
        />
      )}
      <SideBySide minWidth={400}>
        <Card style={[styles.target, isDragging && styles.hovered]}>
          <IconTile icon="file-upload-outline" size={64} round />
          <Txt size="heading" weight="bold" centred>
            {t(takesDrops ? 'imports.choose.drop' : 'imports.choose.heading')}
          </Txt>
          <Txt size="small" colour="muted" centred>
            {t('imports.choose.promise', { megabytes: MAX_IMPORT_MEGABYTES })}
          </Txt>
          <ActionButton
            label={t('imports.choose.button')}
            disabled={needsSetup}
            onPress={onPick}
            style={styles.button}
          />
        </Card>
        <>
          <ExpectedColumns kind={kind} />
          <ListGroup>
            <DownloadRow kind={kind} what="template" />
            <DownloadRow kind={kind} what="current" />
          </ListGroup>
        </>
      </SideBySide>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: space.xl,
    borderStyle: 'dashed',
    borderColor: colours.plum,
  },
  hovered: { borderStyle: 'solid', backgroundColor: colours.plumTint },
  button: { marginTop: space.sm, paddingHorizontal: space.xxl },
}));
