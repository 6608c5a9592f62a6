import type { Track } from '@brassard/domain/congress/schemas';
import { schemes, useScheme, type Scheme } from '~/theme';

export interface Paint {
  ink: string;
  tint: string;
}

/** How much of the track's own colour goes into its text and its tint. Both stay at a contrast of 4.5. */
const STRENGTH = { light: { ink: 0.9, tint: 0.1 }, dark: { ink: 0.4, tint: 0.3 } };

function blend(colour: string, base: string, strength: number): string {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(colour, at) * strength + channel(base, at) * (1 - strength)),
  );
  return `rgb(${mixed.join(', ')})`;
}

const known: Record<Scheme, Record<string, Paint>> = { light: {}, dark: {} };

export function useTrackPaint(track: Track | undefined): Paint {
  const scheme = useScheme();
  const colour = track?.colour ?? schemes.light.plum;
  return (known[scheme][colour] ??= {
    ink: blend(colour, schemes[scheme].ink, STRENGTH[scheme].ink),
    tint: blend(colour, schemes[scheme].card, STRENGTH[scheme].tint),
  });
}
