import { expect, test } from 'vitest';
import { agendaOf, berlin, meetingAt, programmeOf, sessionAt } from '../../test/support/programme';
import { freeGaps, sessionsThatFit, tightWalks } from './gaps';
import { buildMyAgenda, freeRuns, isKept, keepingBoth } from './myAgenda';
import { entriesDue, entriesToRemind } from './reminders';

const ids = (items) => items.map(({ id }) => id);
const talk = sessionAt('talk', '10:00', '11:00');
const lab = sessionAt('lab', '10:30', '12:00', { series: 'lab' });

test('an accepted meeting clashes like a session', () => {
  expect(agendaOf([talk], [meetingAt('Ingrid', '10:45', '11:15')]).clashes).toMatchObject([
    { first: { id: 'talk' }, second: { kind: 'meeting' }, minutes: 15 },
  ]);
});

test('a kept clash is raised again when it grows, or when a star is given anew', () => {
  const [clash] = agendaOf([talk, lab]).clashes;
  const stars = keepingBoth(clash).map(({ entry, keptClashes }) => ({ sessionId: entry.id, keptClashes }));
  const kept = (sessions, given) => buildMyAgenda(programmeOf(sessions), given, []).clashes.map(isKept);
  expect(isKept(clash)).toBe(false);
  expect(kept([talk, lab], stars)).toEqual([true]);
  expect(kept([talk, sessionAt('lab', '10:15', '12:00')], stars)).toEqual([false]);
  expect(kept([talk, lab], [stars[0], { sessionId: 'lab', keptClashes: [] }])).toEqual([false]);
});

test('another run is offered only if it is still to come and at a free time', () => {
  const run = (id, start, end) => sessionAt(id, start, end, { series: 'lab' });
  const programme = programmeOf([
    talk,
    lab,
    run('begun', '08:00', '09:30'),
    run('overlaps only this run', '11:00', '12:30'),
    run('during the meeting', '13:00', '14:30'),
  ]);
  const { entries } = agendaOf([talk, lab], [meetingAt('Ingrid', '14:00', '14:30')]);
  expect(ids(freeRuns(programme, lab, entries, berlin('09:00')))).toEqual(['overlaps only this run']);
});

test('a free gap starts when everything before it has ended, and suggests what fits in the delegate’s tracks', () => {
  const { entries } = agendaOf([
    sessionAt('long', '09:00', '12:00'),
    talk,
    sessionAt('off', '12:00', '13:00', { cancelled: true }),
    sessionAt('next', '13:00', '14:00'),
    sessionAt('after a changeover', '14:15', '15:00'),
  ]);
  const gaps = freeGaps(entries);
  expect(gaps).toEqual([{ start: berlin('12:00'), end: berlin('13:00') }]);

  expect(freeGaps(entries, berlin('12:30'))).toEqual([{ start: berlin('12:30'), end: berlin('13:00') }]);

  const candidates = [
    sessionAt('fits', '12:00', '13:00', { trackId: 'burns' }),
    sessionAt('too long', '12:30', '13:01', { trackId: 'burns' }),
    sessionAt('other track', '12:00', '12:30', { trackId: 'blood' }),
  ];
  expect(ids(sessionsThatFit(gaps[0], candidates, ['burns'], berlin('09:00')))).toEqual(['fits']);
  expect(sessionsThatFit(gaps[0], candidates, ['burns'], berlin('12:10'))).toEqual([]);
});

test('a walk is tight when it is longer than the gap, from either side of a clash', () => {
  const { entries } = agendaOf([
    sessionAt('far', '09:00', '09:55'),
    sessionAt('near', '09:30', '09:58'),
    talk,
    sessionAt('just in time', '11:05', '11:30'),
    sessionAt('off the plan', '11:30', '12:00'),
  ]);
  const walks = { 'far talk': 8, 'near talk': 1, 'talk just in time': 5 };
  expect([...tightWalks(entries, (from, to) => walks[`${from.id} ${to.id}`] ?? null)]).toEqual([
    ['talk', { walkMinutes: 8, gapMinutes: 5 }],
  ]);
});

test('reminders are pending until 10 minutes before, then due until the end, and never for a cancelled session', () => {
  const { entries } = agendaOf([talk, { ...lab, cancelled: true }], [meetingAt('Ingrid', '12:00', '12:30')]);
  const at = (clock) => [entriesToRemind, entriesDue].map((pick) => ids(pick(entries, berlin(clock))));
  expect(at('09:49')).toEqual([['talk', 'Ingrid'], []]);
  expect(at('09:50')).toEqual([['Ingrid'], ['talk']]);
  expect(at('11:00')).toEqual([['Ingrid'], []]);
});

test('only the soonest 64 reminders are pending, as iOS requires', () => {
  const later = Array.from({ length: 100 }, (_, index) => sessionAt(`later ${index}`, '15:00', '16:00'));
  const pending = entriesToRemind(agendaOf([...later, talk]).entries, berlin('09:00'));
  expect(pending).toHaveLength(64);
  expect(pending[0].id).toBe('talk');
});
