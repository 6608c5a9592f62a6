import type { VenuePlan } from '@brassard/domain/venue/plan';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/Chip';
import { PLACE_LOOKS } from '~/components/map/placeNames';
import { SideScroller } from '~/components/SideScroller';
import type { Subject } from '../state/useSubject';

const SOUGHT_SERVICES = ['toilets', 'food', 'firstAid', 'prayer'] as const;

export function MapChips({ plan, onChoose }: { plan: VenuePlan; onChoose(subject: Subject): void }) {
  const { t } = useTranslation();
  return (
    <SideScroller>
      <Chip
        kind="button"
        icon="star-outline"
        label={t('map.myDay')}
        onPress={() => onChoose({ kind: 'day' })}
      />
      <Chip
        kind="button"
        icon="bookmark-outline"
        label={t('map.saved')}
        onPress={() => onChoose({ kind: 'saved' })}
      />
      {SOUGHT_SERVICES.filter((service) => plan.places.some((place) => place.service === service)).map(
        (service) => (
          <Chip
            key={service}
            kind="button"
            icon={PLACE_LOOKS[service].icon}
            label={t(`map.services.${service}`)}
            onPress={() => onChoose({ kind: 'service', service })}
          />
        ),
      )}
    </SideScroller>
  );
}
