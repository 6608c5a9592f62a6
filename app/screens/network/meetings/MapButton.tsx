import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { useGo } from '~/navigation/hooks';

/** Shows nothing when the place is free text. */
export function MapButton({ hallId }: { hallId: string | null }) {
  const { t } = useTranslation();
  const go = useGo();
  if (!hallId) return null;
  return (
    <ActionButton
      label={t('network.meetings.showOnMap')}
      icon="map-marker-outline"
      look="outlined"
      compact
      onPress={() => go('Map', { hall: hallId })}
    />
  );
}
