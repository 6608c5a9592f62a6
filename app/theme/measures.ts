export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tag: 6, field: 8, button: 10, card: 16, sheet: 20, hero: 24, round: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  field: 50,
  button: 52,
  /** The width of a readable column in a wide window. */
  column: 680,
  wideColumn: 1160,
} as const;

export const floating = { boxShadow: '0 4px 16px rgba(33, 22, 29, 0.16)' } as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 18, lineHeight: 28 },
  title: { fontSize: 24, lineHeight: 36 },
  display: { fontSize: 30, lineHeight: 40 },
  hero: { fontSize: 36, lineHeight: 48 },
} as const;

export type TextSize = keyof typeof typeScale;

/** Text that is large already stops at twice its size, where a phone's largest settings would break its words. */
export const mostGrowth: Partial<Record<TextSize, number>> = { title: 2, display: 2, hero: 2 };

export const fontFamily = {
  medium: 'Raleway-Medium',
  semibold: 'Raleway-SemiBold',
  bold: 'Raleway-Bold',
} as const;
