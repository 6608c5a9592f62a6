import { expect, test } from 'vitest';
import { venueTime } from '../time/venueTime';
import { onlyChanges } from './changes';
import { blankEntries, entriesOf, sessionFormSchema } from './sessionForm';

const time = venueTime('Europe/Oslo');
const schema = sessionFormSchema(time);
const entries = { ...blankEntries('2027-05-11'), title: 'Blast lung', clock: '10:00' };

test.each(['930', '0930', '9:30', '09.30', ' 9h30 '])('"%s" is half past nine at the venue', (clock) => {
  expect(schema.parse({ ...entries, clock }).start).toBe('2027-05-11T07:30:00.000Z');
});

test.each([
  { clock: '24:00' },
  { clock: '9:60' },
  { clock: '' },
  { minutes: '0' },
  { minutes: 'an hour' },
  { cmeHours: '1.3' },
  { capacity: '2.5' },
  { capacity: '1,000' },
  { speakerNames: 'x'.repeat(201) },
])('%j is refused beside its own entry', (wrong) => {
  expect(schema.safeParse({ ...entries, ...wrong }).error.issues[0].path).toEqual(Object.keys(wrong));
});

test('a time that the clock change skips is refused', () => {
  expect(schema.safeParse({ ...entries, day: '2027-03-28', clock: '0230' }).error.issues[0].path).toEqual([
    'clock',
  ]);
});

test('a session that runs past midnight comes back from the form unchanged, and a move sends only its times', () => {
  const session = schema.parse({
    ...entries,
    clock: '23:30',
    cmeHours: '1,5',
    speakerNames: 'Léa \n\n Omar',
  });
  expect(session).toMatchObject({
    end: '2027-05-11T22:30:00.000Z',
    cmeHours: 1.5,
    speakerNames: ['Léa', 'Omar'],
  });
  expect(schema.parse(entriesOf(session, time))).toEqual(session);
  expect(onlyChanges(session, schema.parse({ ...entriesOf(session, time), clock: '14:00' }))).toEqual({
    start: '2027-05-11T12:00:00.000Z',
    end: '2027-05-11T13:00:00.000Z',
  });
});
