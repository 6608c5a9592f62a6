/** Brassard's mark on a square of this side: an armband with a pulse line across it. */
export const MARK = {
  side: 48,
  band: 'M6 13Q24 20 42 13V32Q24 39 6 32Z',
  pulse: 'M11 25.5h7l3-5.5 5 12 3-6.5h8',
  pulseWidth: 2.4,
};
export const PLUM = '#86305F';
