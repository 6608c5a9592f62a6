import { expect, test, vi } from 'vitest';
import { formatDay } from './formatDay';
import { venueTime } from './venueTime';

/** Hermes on iOS knows fewer zones, and calls a month or a weekday that stands alone a literal. */
class DateTimeFormat extends Intl.DateTimeFormat {
  constructor(locale, options) {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    super(locale, options);
  }

  formatToParts(date) {
    return this.resolvedOptions().day
      ? super.formatToParts(date)
      : [{ type: 'literal', value: this.format(date) }];
  }
}
vi.stubGlobal('Intl', { DateTimeFormat, NumberFormat: Intl.NumberFormat, Collator: Intl.Collator });

test.each([
  ['weekday', 'mar.'],
  ['weekdayLong', 'mardi'],
  ['short', 'mar. 11 mai'],
  ['long', 'mardi 11 mai'],
  ['withYear', '11 mai 2027'],
  ['month', 'mai 2027'],
])('a French day in the style %s reads "%s"', (style, text) => {
  expect(formatDay('2027-05-11', style, 'fr')).toBe(text);
});

test('a congress in India has its times', () => {
  expect(venueTime('Asia/Kolkata').clock('2027-05-11T03:30Z')).toBe('09:00');
});
