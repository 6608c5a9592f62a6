import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toIso } from '../time/clock';
import { MINUTE } from '../time/durations';
import { overlaps } from '../time/spans';
import { arrivedLate } from './checkIn';
import { DOOR_CODE_ALPHABET, doorLink, readDoor } from './doorCodes';
import { summariseHours } from './hours';
import { expectedHours, pendingScans } from './pending';
import { assess } from './record';

const CONGRESS = { timeZone: 'Europe/Berlin', firstDay: '2037-05-11', lastDay: '2037-05-12' };
const SESSION_ID = '0b0e7c1e-52f1-4c0a-9d55-3f4f0c7a9e11';

test('a door code has no look-alike characters', () => {
  expect(DOOR_CODE_ALPHABET).not.toMatch(/[0OQ1IL2Z5S6G8BUV]/);
});

test.each([
  [doorLink('https://congress.example.org', SESSION_ID, 'ACE347'), { sessionId: SESSION_ID, code: 'ACE347' }],
  [' ace-347 ', { sessionId: null, code: 'ACE347' }],
  ['ACE34', null],
  ['ACE340', null],
  ['D-204170', null],
  ['https://example.org/menu?code=ACE347', null],
])('reading %s at a door gives %o', (text, reading) => {
  expect(readDoor(text)).toEqual(reading);
});

test('hours after midnight belong to the evening before, and pending ones stay apart', () => {
  const attendances = [
    { start: '2037-05-11T22:30:00Z', status: 'confirmed', cmeHours: 1.25, onCertificate: true },
    { start: '2037-05-10T08:00:00Z', status: 'pending', cmeHours: 2, onCertificate: false },
    { start: '2037-05-20T08:00:00Z', status: 'rejected', cmeHours: 4, onCertificate: false },
  ];
  expect(summariseHours(attendances, CONGRESS)).toEqual({
    totalHours: 1.25,
    pendingHours: 2,
    certificateHours: 1.25,
    days: [
      { day: '2037-05-10', hours: 0, pendingHours: 2 },
      { day: '2037-05-11', hours: 1.25, pendingHours: 0 },
      { day: '2037-05-12', hours: 0, pendingHours: 0 },
    ],
  });
});

test('a certificate holds no two workshops at one time, and drops one only for a later scan', () => {
  const quarter = (count) => toIso(count * 15 * MINUTE);
  const tries = fc.array(fc.tuple(fc.nat(16), fc.integer({ min: 1, max: 8 }), fc.nat(16), fc.boolean()));
  fc.assert(
    fc.property(tries, (drawn) => {
      const kept = drawn.map(([start, length, scanned, confirmed], index) => ({
        id: String(index),
        start: quarter(start),
        end: quarter(start + length),
        scannedAt: quarter(scanned),
        receivedAt: quarter(scanned),
        rejection: confirmed ? null : 'full',
        allowedWith: [],
      }));
      const record = assess(kept);
      expect(assess(kept.toReversed()).map((one) => one.onCertificate)).toEqual(
        record.map((one) => one.onCertificate),
      );
      const confirmed = record.filter(({ status }) => status === 'confirmed');
      for (const one of confirmed) {
        const rivals = confirmed.filter((other) => other !== one && overlaps(one, other));
        if (one.onCertificate) expect(rivals.filter((rival) => rival.onCertificate)).toEqual([]);
        else expect(rivals.some((rival) => rival.scannedAt >= one.scannedAt)).toBe(true);
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('of three workshops that each overlap the next, only the last counts: each scan left the one before', () => {
  const time = (clock) => `2037-05-12T${clock}:00Z`;
  const kept = ['09:00-10:30', '10:00-11:30', '11:00-12:30'].map((id) => {
    const [start, end] = id.split('-').map(time);
    return { id, start, end, scannedAt: start, receivedAt: start, rejection: null, allowedWith: [] };
  });
  const counted = (tries) => assess(tries).map(({ onCertificate }) => onCertificate);
  expect(counted(kept)).toEqual([false, false, true]);
  expect(counted(kept.with(1, { ...kept[1], rejection: 'byStaff' }))).toEqual([true, false, true]);
});

test('a door scanned several times offline is pending once, and not at all once it is confirmed', () => {
  const workshop = { id: SESSION_ID, start: '2037-05-12T10:00:00Z', checkInWindowMin: 15, cmeHours: 1.5 };
  const held = ['09:00', '09:50', '11:00'].map((id) => ({
    id,
    code: 'ACE347',
    workshop,
    scannedAt: `2037-05-12T${id}:00Z`,
  }));
  expect(held.map(expectedHours)).toEqual([0, 1.5, 0]);
  expect(pendingScans(held, [{ sessionId: SESSION_ID, rejection: 'full' }])).toEqual([held[1]]);
  expect(pendingScans(held, [{ sessionId: SESSION_ID, rejection: null }])).toEqual([]);
});

test.each([
  ['queued', '09:50', '09:55', false],
  ['queued', '09:50', '09:56', true],
  ['queued', '10:29', '10:31', true],
  ['staff', '16:00', '16:00', false],
])(
  'at a 10:00 workshop, a %s scan made at %s and received at %s is late: %s',
  (source, made, received, late) => {
    const [start, scannedAt, receivedAt] = ['10:00', made, received].map((time) => `2037-05-12T${time}:00Z`);
    expect(arrivedLate({ source, start, checkInWindowMin: 15, scannedAt, receivedAt })).toBe(late);
  },
);
