import type { ImportReport } from '@brassard/domain/imports/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/locales/useFormat';
import { StatTile, StatTiles } from '../StatTile';

const TILES = [
  ['created', 'green'],
  ['updated', 'navy'],
  ['unchanged', 'plum'],
  ['problemRows', 'red'],
] as const;
type Tile = (typeof TILES)[number][0];

interface OutcomeTilesProps {
  report: ImportReport;
  onPress?(tile: Tile): void;
}

export function OutcomeTiles({ report, onPress }: OutcomeTilesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <StatTiles>
      {TILES.map(([tile, tone]) => {
        const count = report[tile];
        return (
          <StatTile
            key={tile}
            value={format.number(count)}
            label={t(`imports.tiles.${tile}`, { count })}
            tone={count > 0 ? tone : 'muted'}
            onPress={onPress && count > 0 ? () => onPress(tile) : undefined}
          />
        );
      })}
    </StatTiles>
  );
}
