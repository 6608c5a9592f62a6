import { expect, test } from 'vitest';
import { formatDay } from './formatDay';

test.each([
  ['weekday', 'Mon', 'lun.'],
  ['weekdayLong', 'Monday', 'lundi'],
  ['dayMonth', '1 Feb', '1 févr.'],
  ['short', 'Mon 1 Feb', 'lun. 1 févr.'],
  ['long', 'Monday 1 February', 'lundi 1 février'],
  ['withYear', '1 February 2027', '1 février 2027'],
  ['month', 'February 2027', 'février 2027'],
])('a day in the style %s reads "%s" or "%s"', (style, english, french) => {
  expect(formatDay('2027-02-01', style, 'fr')).toBe(french);
  expect(formatDay('2027-02-01', style, 'en')).toBe(english);
});
