import type { BuiltVenue } from '@brassard/domain/venue/plan';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VenuePreview } from '~/components/map/VenuePreview';
import { Column } from '~/components/Stack';
import { useIsWide } from '~/components/staff/useIsWide';
import { StatTile, StatTiles } from '~/components/StatTile';
import { useFormat } from '~/locales/useFormat';
import { space } from '~/theme';

const TILES = [
  ['level', 'amber'],
  ['hall', 'navy'],
  ['booth', 'plum'],
  ['service', 'green'],
] as const;

interface PlanOverviewProps extends PropsWithChildren {
  venue: BuiltVenue;
  footer?: ReactNode;
}

/** A plan in 3D and its figures. What is said of it goes above or, on a laptop, beside it. */
export function PlanOverview({ venue, children, footer }: PlanOverviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { levels, places } = venue.plan;
  return (
    <View style={[styles.stacked, isWide && styles.beside]}>
      <Column gap="lg" style={isWide && styles.notes}>
        {children}
        {isWide && footer}
      </Column>
      <Column gap="lg" grow={isWide}>
        <VenuePreview venue={venue} />
        <StatTiles>
          {TILES.map(([what, tone]) => {
            const count =
              what === 'level' ? levels.length : places.filter(({ kind }) => kind === what).length;
            return (
              <StatTile
                key={what}
                tone={tone}
                value={format.number(count)}
                label={t(`venue.counts.${what}`, { count })}
              />
            );
          })}
        </StatTiles>
      </Column>
      {!isWide && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.lg },
  beside: { flexDirection: 'row' },
  notes: { width: '34%' },
});
