import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { berlin } from '../../test/support/programme';
import { toCalendar } from './calendar';

const read = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));

const talk = {
  id: 'talk',
  summary: `Blood; plasma, and \\ ${'輸血🩸'.repeat(40)}`,
  description: 'First line\nEND:VEVENT\nBEGIN:VEVENT',
  location: 'Hall 2, Stage\u0007B',
  start: berlin('10:00'),
  end: berlin('11:00'),
  cancelled: false,
};

test('an independent parser reads back the times and the text as written', () => {
  const file = toCalendar('Congress\nBEGIN:VEVENT', [talk], berlin('08:00'));
  const [event, ...others] = read(file);
  expect(others).toEqual([]);
  expect([event.summary, event.description, event.location]).toEqual([
    talk.summary,
    talk.description,
    'Hall 2, Stage B',
  ]);
  expect([event.startDate, event.endDate].map(String)).toEqual([
    '2027-04-06T08:00:00Z',
    '2027-04-06T09:00:00Z',
  ]);
  expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
});

test('a later export updates the same event', () => {
  const [before] = read(toCalendar('Congress', [talk], berlin('08:00')));
  const [after] = read(
    toCalendar('Congress', [{ ...talk, summary: 'Retitled', cancelled: true }], berlin('09:00')),
  );
  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
  expect(after.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});
