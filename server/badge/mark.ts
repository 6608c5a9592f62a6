/** Brassard's mark on a square of this side, as app/assets/mark.svg draws it. */
export const MARK = {
  side: 72,
  band: 'M11 20.5q25 8 50 0v27q-25 8-50 0z',
  pulse: 'M16.5 38.5h10l3.5-8 6 15 4.5-11 2.5 4h12.5',
  pulseWidth: 3,
};
export const PLUM = '#86305F';
