import { expectedDoor } from '@brassard/domain/cme/pending';
import { useTranslation } from 'react-i18next';
import { AttendanceCard } from '~/components/cme/AttendanceCard';
import { statusTag } from '~/components/cme/wording';
import { ActionButton } from '~/components/form/ActionButton';
import type { PendingScan } from '~/store/api/cme';
import { useWhen } from '../../useWhen';

export function PendingCard({ scan }: { scan: PendingScan }) {
  const { t } = useTranslation();
  const { moment } = useWhen();
  const door = expectedDoor(scan) ?? 'open';
  return (
    <AttendanceCard
      title={scan.workshop?.title ?? t('cme.unnamedWorkshop')}
      details={[
        moment(scan.scannedAt),
        door !== 'open' && t(`cme.outcomes.${door}.title`),
        t(scan.retry ? 'cme.notSentYet' : 'cme.sentWhenOnline'),
      ]}
      status={statusTag(t, 'pending')}
    >
      {scan.retry && <ActionButton label={t('common.retry')} look="outlined" compact onPress={scan.retry} />}
    </AttendanceCard>
  );
}
