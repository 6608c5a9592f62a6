import { expect, test, vi } from 'vitest';
import { venueTime } from './venueTime';

/** Hermes on iOS knows fewer zones. */
class DateTimeFormat extends Intl.DateTimeFormat {
  constructor(locale, options) {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    super(locale, options);
  }
}
vi.stubGlobal('Intl', { DateTimeFormat, NumberFormat: Intl.NumberFormat, Collator: Intl.Collator });

test('a congress in India has its times', () => {
  expect(venueTime('Asia/Kolkata').clock('2027-05-11T03:30Z')).toBe('09:00');
});
