import { afterEach, expect, test, vi } from 'vitest';
import { agendaOf, berlin, programmeOf, sessionAt } from '../../test/support/programme';
import { toIso } from '../time/clock';
import { filterSessions, NO_FILTERS } from './filters';
import { openingDay, otherRuns } from './programme';
import { programmePhase, nextEntries } from './progress';
import { entriesToRemind, reminderTime } from './reminders';

const SECOND_DAY = '2027-04-07';
const ids = (items) => items.map(({ id }) => id);
const onSecondDay = (id, start, end) =>
  sessionAt(id, start, end, { start: toIso(berlin(start, SECOND_DAY)), end: toIso(berlin(end, SECOND_DAY)) });

afterEach(() => vi.useRealTimers().unstubAllEnvs());

test('sessions either side of midnight clash, and are listed once, under the evening’s day', () => {
  const sessions = [
    onSecondDay('night', '00:15', '00:45'),
    sessionAt('late', '23:00', '23:59', { end: toIso(berlin('01:00', SECOND_DAY)) }),
  ];
  const { days, onDay } = programmeOf(sessions);
  expect(days.map((day) => ids(onDay(day)))).toEqual([['late', 'night'], []]);
  expect(agendaOf(sessions).clashes).toMatchObject([{ minutes: 30 }]);
});

test('a summer session viewed in winter shows its summer time', () => {
  vi.setSystemTime('2027-03-20T12:00Z');
  expect(programmeOf([]).time.clock('2027-04-06T07:00Z')).toBe('09:00');
});

test('a phone in Auckland sees Berlin’s two days, today and reminders', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const sessions = [
    sessionAt('A', '09:00', '10:00'),
    sessionAt('B', '17:00', '18:00'),
    onSecondDay('C', '17:00', '18:00'),
  ];
  const now = berlin('16:00');
  expect(new Date(now).getDate()).toBe(7);
  expect(programmeOf(sessions).days).toEqual(['2027-04-06', SECOND_DAY]);
  expect(openingDay(programmeOf(sessions), now)).toBe('2027-04-06');
  expect(entriesToRemind(agendaOf(sessions).entries, now).map(reminderTime)).toEqual([
    berlin('16:50'),
    berlin('16:50', SECOND_DAY),
  ]);
});

test('outside the congress the agenda opens on the first day with a session, even one off its dates', () => {
  const early = sessionAt('A', '09:00', '10:00', { start: toIso(berlin('18:00', '2027-04-05')) });
  expect(programmeOf([early]).days).toHaveLength(3);
  expect(openingDay(programmeOf([early]), berlin('09:00', '2027-03-20'))).toBe('2027-04-05');
});

test('filters take any chosen track, on any chosen stage, with CME if asked', () => {
  const sessions = [
    sessionAt('A', '09:00', '10:00', { trackId: 'burns', stageId: 'lab', cmeHours: 1 }),
    sessionAt('B', '09:00', '10:00', { trackId: 'blood', stageId: 'hall' }),
    sessionAt('C', '09:00', '10:00'),
  ];
  const found = (filters) => ids(filterSessions(sessions, { ...NO_FILTERS, ...filters }));
  expect(found({})).toEqual(['A', 'B', 'C']);
  expect(found({ trackIds: ['burns', 'blood'] })).toEqual(['A', 'B']);
  expect(found({ trackIds: ['burns', 'blood'], stageIds: ['hall'] })).toEqual(['B']);
  expect(found({ cmeOnly: true })).toEqual(['A']);
});

test('runs of one session share a series, or else both title and speakers', () => {
  const lab = (id, fields) =>
    sessionAt(id, '09:00', '10:00', { title: 'Lab', speakerNames: ['Ana', 'Bo'], ...fields });
  const sessions = [
    lab('this', { series: 'lab' }),
    lab('same series', { series: 'lab', title: 'Lab, repeated' }),
    lab('same people', { speakerNames: ['Bo', 'Ana'] }),
    lab('other people', { speakerNames: ['Cy'] }),
    lab('other series', { series: 'advanced' }),
    lab('cancelled', { cancelled: true }),
  ];
  expect(ids(otherRuns(programmeOf(sessions), sessions[0]))).toEqual(['same series', 'same people']);
});

test.each([
  [berlin('12:00', '2027-03-20'), 'before', ['A', 'B', 'C']],
  [berlin('10:30'), 'during', ['B', 'C', 'D']],
  [berlin('12:00'), 'during', ['D']],
  [berlin('13:00'), 'evening', ['E']],
  [berlin('10:00', SECOND_DAY), 'after', []],
])('at %d the congress is "%s" and Home shows %j', (now, phase, next) => {
  const sessions = [
    sessionAt('A', '09:00', '10:00'),
    sessionAt('B', '10:00', '11:00'),
    sessionAt('off', '10:45', '11:00', { cancelled: true }),
    sessionAt('C', '11:00', '12:00'),
    sessionAt('D', '12:00', '13:00'),
    onSecondDay('E', '09:00', '10:00'),
  ];
  const programme = programmeOf(sessions);
  expect(programmePhase(programme, now)).toBe(phase);
  expect(ids(nextEntries(agendaOf(sessions).entries, programme, now))).toEqual(next);
});
