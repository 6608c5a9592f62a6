import type { MeetingPlace } from '@brassard/domain/venue/links';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { useGo } from '~/navigation/hooks';
import { useMeetingLink } from '../../map/state/useMeetingLink';

export function MapButton({ meeting }: { meeting: MeetingPlace }) {
  const { t } = useTranslation();
  const go = useGo();
  const link = useMeetingLink(meeting);
  if (!link) return null;
  return (
    <ActionButton
      label={t('network.meetings.showOnMap')}
      icon="map-marker-outline"
      look="outlined"
      compact
      onPress={() => go('Map', link)}
    />
  );
}
