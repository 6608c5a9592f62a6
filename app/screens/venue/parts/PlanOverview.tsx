import type { BuiltVenue } from '@brassard/domain/venue/plan';
import { useTranslation } from 'react-i18next';
import { VenuePreview } from '~/components/map/VenuePreview';
import { StatTile, StatTiles } from '~/components/StatTile';
import { useFormat } from '~/locales/useFormat';

const TILES = [
  ['level', 'amber'],
  ['hall', 'navy'],
  ['booth', 'plum'],
  ['service', 'green'],
] as const;

export function PlanOverview({ venue }: { venue: BuiltVenue }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { levels, places } = venue.plan;
  return (
    <>
      <VenuePreview venue={venue} />
      <StatTiles>
        {TILES.map(([what, tone]) => {
          const count = what === 'level' ? levels.length : places.filter(({ kind }) => kind === what).length;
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
    </>
  );
}
