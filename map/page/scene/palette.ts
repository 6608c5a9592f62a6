import { Color, ColorManagement } from 'three';
import { PAINTS, PALETTES } from '../../palettes';

// The palettes' colours are those of the screen, like the app's own, so nothing converts them.
ColorManagement.enabled = false;

/** Uniforms that every material shares, so that a change of theme rebuilds nothing. */
export const colours = {
  paints: { value: PAINTS.map(() => new Color()) },
  shade: { value: new Color() },
  route: { value: new Color() },
  routeEdge: { value: new Color() },
};

export function setTheme(theme: keyof typeof PALETTES): void {
  const palette = PALETTES[theme];
  colours.paints.value = PAINTS.map((paint) => new Color(palette[paint]));
  for (const name of ['shade', 'route', 'routeEdge'] as const) colours[name].value.set(palette[name]);
}
