import type { Directory } from '@brassard/domain/exhibitors/directory';
import { MAX_LOGO_MEGABYTES } from '@brassard/domain/exhibitors/logos';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { EmptyState } from '~/components/EmptyState';
import { GroupedList, type Group } from '~/components/GroupedList';
import { LabelledMeter } from '~/components/Meter';
import { ActionButton } from '~/components/form/ActionButton';
import { OptionSheet } from '~/components/OptionSheet';
import { Screen } from '~/components/Screen';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useExhibitors } from '~/store/api/exhibitors';
import { ErrorCallout } from '../errors';
import { Loaded } from '../Loaded';
import { FirmLogoRow, LogoFileRow } from './parts/LogoRows';
import { RemoveLogoSheet } from './parts/RemoveLogoSheet';
import { useLogoBatch, type LogoFile } from './parts/useLogoBatch';

const FILE_STATES = ['problem', 'ready', 'uploaded'] as const;

function LogoUploader({ directory }: { directory: Directory }) {
  const { t } = useTranslation();
  const batch = useLogoBatch(directory);
  const [assigning, setAssigning] = useState<LogoFile>();
  const [removing, setRemoving] = useState<Exhibitor>();
  const filesIn = (state: LogoFile['state']) => batch.files.filter((file) => file.state === state);
  const ready = filesIn('ready').length;
  const withLogo = directory.sorted.filter(({ logoPath }) => logoPath);
  const coverage = { done: withLogo.length, total: directory.all.length };
  const groups: Group<LogoFile | Exhibitor>[] = [
    ...FILE_STATES.map((state) => ({ title: t(`exhibitors.logos.groups.${state}`), items: filesIn(state) })),
    {
      title: t('exhibitors.logos.groups.without'),
      items: directory.sorted.filter(({ logoPath }) => !logoPath),
    },
    { title: t('exhibitors.logos.groups.with'), items: withLogo },
  ];

  const header = (
    <Card>
      <LabelledMeter label={t('exhibitors.logos.coverage', coverage)} {...coverage} />
      <Txt size="small" colour="muted">
        {t('exhibitors.logos.howTo')} {t('exhibitors.logo.limits', { megabytes: MAX_LOGO_MEGABYTES })}
      </Txt>
      <ActionButton
        icon="image-multiple-outline"
        label={t('exhibitors.logos.choose')}
        look={ready > 0 ? 'outlined' : 'filled'}
        disabled={batch.isUploading}
        onPress={() => batch.pick()}
      />
    </Card>
  );
  const footer = ready > 0 && (
    <>
      <ErrorCallout error={batch.interruption} />
      <ActionButton
        icon="cloud-upload-outline"
        label={
          batch.isUploading
            ? t('exhibitors.logos.uploading', { left: ready })
            : t('exhibitors.logos.upload', { count: ready })
        }
        busy={batch.isUploading}
        onPress={batch.upload}
      />
    </>
  );

  return (
    <Screen title={t('exhibitors.logos.title')} scroll={false} footer={footer}>
      <GroupedList
        groups={groups}
        keyOf={({ id }) => id}
        subject={batch.files[0]?.id}
        ListHeaderComponent={header}
      >
        {(item) =>
          'state' in item ? (
            <LogoFileRow file={item} batch={batch} onChooseFirm={() => setAssigning(item)} />
          ) : (
            <FirmLogoRow firm={item} batch={batch} onRemove={() => setRemoving(item)} />
          )
        }
      </GroupedList>
      {assigning && (
        <OptionSheet
          title={t('exhibitors.logos.chooseFirm')}
          options={directory.sorted.map(({ id, name }) => ({ value: id, label: name }))}
          selected={[assigning.firmId ?? '']}
          onChange={([firmId]) => batch.assign(assigning.id, firmId)}
          onClose={() => setAssigning(undefined)}
        />
      )}
      {removing && <RemoveLogoSheet firm={removing} as="staff" onClose={() => setRemoving(undefined)} />}
    </Screen>
  );
}

export function StaffLogosScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const exhibitors = useExhibitors();
  if (exhibitors.data?.all.length) return <LogoUploader directory={exhibitors.data} />;
  return (
    <Screen title={t('exhibitors.logos.title')}>
      <Loaded from={exhibitors}>
        {() => (
          <EmptyState
            icon="image-multiple-outline"
            title={t('exhibitors.logos.noFirms.title')}
            message={t('exhibitors.logos.noFirms.message')}
            action={{
              label: t('exhibitors.logos.noFirms.action'),
              onPress: () => go('StaffImport', { kind: 'exhibitors' }),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
