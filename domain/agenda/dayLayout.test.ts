import { expect, test } from 'vitest';
import { berlin, sessionAt } from '../../test/support/programme';
import { headingAt, inStageColumns, openingColumn, underHeadings } from './dayLayout';

const sessions = [
  sessionAt('posters', '08:00', '17:00', { stageId: 'gallery' }),
  sessionAt('long', '10:00', '11:00', { stageId: 'hall' }),
  sessionAt('short', '10:00', '10:15'),
  sessionAt('afternoon', '14:00', '15:00', { stageId: 'hall' }),
];

test.each([
  ['07:00', 'posters'],
  ['10:30', 'long'],
  ['12:00', 'afternoon'],
  ['20:00', 'afternoon'],
])('at %s the day opens on "%s", whatever runs all day', (clock, id) => {
  const { rows, headings } = underHeadings(sessions);
  expect(rows[headingAt(headings, berlin(clock)).index + 1].id).toBe(id);
});

test('the timetable has the busiest stage first, no empty one, and a column for sessions without a stage', () => {
  const columns = inStageColumns(sessions, [{ id: 'empty' }, { id: 'gallery' }, { id: 'hall' }]);
  expect(columns.map(({ stage, blocks }) => [stage?.id, blocks.length])).toEqual([
    ['hall', 2],
    ['gallery', 1],
    [undefined, 1],
  ]);
});

test.each([
  ['10:00', '11:00', 'hall'],
  ['12:00', '13:00', 'gallery'],
  ['20:00', '21:00', 'hall'],
])('from %s to %s a timetable one column wide opens on "%s"', (from, until, id) => {
  const columns = inStageColumns(sessions, [{ id: 'gallery' }, { id: 'hall' }]);
  expect(columns[openingColumn(columns, 1, { start: berlin(from), end: berlin(until) })].stage.id).toBe(id);
});
