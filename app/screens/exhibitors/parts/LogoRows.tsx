import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/IconButton';
import { ListRow } from '~/components/ListRow';
import { Row } from '~/components/Stack';
import { FirmLogo } from './FirmLogo';
import type { LogoBatch, LogoFile } from './useLogoBatch';

const LOOKS = {
  problem: { icon: 'alert-circle-outline', tone: 'amber' },
  ready: { icon: 'file-image-outline', tone: 'navy' },
  uploaded: { icon: 'check', tone: 'green' },
} as const;

export function LogoFileRow({
  file,
  batch,
  onChooseFirm,
}: {
  file: LogoFile;
  batch: LogoBatch;
  onChooseFirm(): void;
}) {
  const { t } = useTranslation();
  const detail =
    file.state === 'problem'
      ? file.problem
      : t(
          file.state === 'ready' && file.firm.logoPath ? 'exhibitors.logos.replaces' : 'exhibitors.logos.for',
          { name: file.firm.name },
        );
  const controls = file.state !== 'uploaded' && (
    <Row gap="xs">
      {(file.state !== 'problem' || file.needsFirm) && (
        <IconButton
          icon="store-search-outline"
          colour="plum"
          label={t('exhibitors.logos.chooseFirmFor', { file: file.name })}
          disabled={batch.isUploading}
          onPress={onChooseFirm}
        />
      )}
      <IconButton
        icon="close"
        colour="muted"
        label={t('exhibitors.logos.leaveOut', { file: file.name })}
        disabled={batch.isUploading}
        onPress={() => batch.leaveOut(file.id)}
      />
    </Row>
  );
  return <ListRow {...LOOKS[file.state]} title={file.name} detail={detail} trailing={controls} />;
}

export function FirmLogoRow({
  firm,
  batch,
  onRemove,
}: {
  firm: Exhibitor;
  batch: LogoBatch;
  onRemove(): void;
}) {
  const { t } = useTranslation();
  const controls = (
    <Row gap="xs">
      {firm.logoPath !== null && (
        <IconButton
          icon="trash-can-outline"
          colour="muted"
          label={t('exhibitors.logo.removeOf', { name: firm.name })}
          onPress={onRemove}
        />
      )}
      <IconButton
        icon="image-plus"
        colour="plum"
        label={t('exhibitors.logos.chooseFileFor', { name: firm.name })}
        disabled={batch.isUploading}
        onPress={() => batch.pick(firm)}
      />
    </Row>
  );
  return <ListRow leading={<FirmLogo firm={firm} size={40} />} title={firm.name} trailing={controls} />;
}
