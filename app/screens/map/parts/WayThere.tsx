import { dotted } from '@brassard/domain/text/dotted';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { Icon } from '~/components/Icon';
import { placeName } from '~/components/map/placeNames';
import { routeLength } from '~/components/map/routeWords';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useLocalValue } from '~/store/hooks';
import { stepFreeChoice } from '~/store/preferences';
import { radius, size, space, themedStyles } from '~/theme';
import type { SheetProps } from '../sheets/sheetProps';

export function DirectionsButton({
  guide,
  spotlight: { pin },
  steering,
  large,
}: SheetProps & { large?: boolean }) {
  const { t } = useTranslation();
  if (!guide.router || !pin) return null;
  return (
    <ActionButton
      compact={!large}
      grow={large}
      icon="navigation-variant"
      label={t('map.directions')}
      onPress={() => steering.open({ kind: 'route', toId: pin.place.id })}
    />
  );
}

/** How far a destination is, and a warning when it is not drawn. */
export function WayThere({ spotlight: { destination, route }, steering }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [stepFree] = useLocalValue(stepFreeChoice);
  const { name, hallName: hall, isDrawn, firm } = destination ?? {};
  return (
    <>
      {!isDrawn && (
        <Callout
          tone="amber"
          icon="map-marker-off-outline"
          message={
            firm?.booths.length === 0
              ? t('exhibitors.detail.noBooth')
              : t(hall ? 'map.notDrawnIn' : 'map.notDrawn', { name, hall })
          }
        />
      )}
      {route && route.metres > 0 && (
        <Tappable onPress={() => steering.open({ kind: 'route', toId: route.to.id })} style={styles.walk}>
          <Icon name={stepFree ? 'wheelchair-accessibility' : 'walk'} size={22} colour="navy" />
          <Txt size="small" colour="navy" style={styles.words}>
            <Txt size="small" colour="navy" weight="bold">
              {routeLength(t, route)}
            </Txt>{' '}
            {dotted(
              t('map.route.fromPlace', { name: placeName(t, route.from) }),
              stepFree && t('map.route.stepFree'),
            )}
          </Txt>
          <Icon name="chevron-right" size={20} colour="navy" />
        </Tappable>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  walk: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: colours.navyTint,
  },
  words: { flex: 1 },
}));
