import { useTranslation } from 'react-i18next';
import { StatTile } from '~/components/StatTile';
import { useGo } from '~/navigation/hooks';
import { useMeetingsToAnswer } from '~/store/api/network/meetings';

export function MeetingRequestsTile() {
  const { t } = useTranslation();
  const go = useGo();
  const count = useMeetingsToAnswer().length;
  return (
    <StatTile
      tone="navy"
      icon="calendar-account-outline"
      value={String(count)}
      label={t('network.meetings.requests', { count })}
      onPress={() => go('Network', { section: 'meetings' })}
    />
  );
}
