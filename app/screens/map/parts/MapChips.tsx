import type { VenuePlan } from '@brassard/domain/venue/plan';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '~/components/Chip';
import { useIsSideBySide } from '~/components/map/MapLayout';
import { PLACE_LOOKS } from '~/components/map/placeNames';
import { SideScroller } from '~/components/SideScroller';
import { Row } from '~/components/Stack';
import { space } from '~/theme';
import type { Subject } from '../state/useSubject';

const SOUGHT_SERVICES = ['toilets', 'food', 'firstAid', 'prayer'] as const;

const Wrapped = ({ children }: PropsWithChildren) => (
  <Row wrap style={styles.wrapped}>
    {children}
  </Row>
);

export function MapChips({ plan, onChoose }: { plan: VenuePlan; onChoose(subject: Subject): void }) {
  const { t } = useTranslation();
  // A mouse cannot slide a row.
  const Frame = useIsSideBySide() ? Wrapped : SideScroller;
  return (
    <Frame>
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
    </Frame>
  );
}

const styles = StyleSheet.create({ wrapped: { rowGap: 0, paddingHorizontal: space.lg } });
