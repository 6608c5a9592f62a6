import plan from '@brassard/map/bundled/plan';
import { expect, test } from 'vitest';
import { berlin, meetingAt, programmeOf, sessionAt } from '../../test/support/programme';
import { endedLast, firmsByPlace, lastPlaceOf, mainStandsOf, sessionsIn, standsIn, standsOf } from './guide';
import { linkPlaces } from './links';

const named = (name) => ({ id: name, name, hallId: null, floorPlanNodeId: null });
const links = linkPlaces(plan, {
  halls: ['Hall 1', 'Hall 2', 'Boardroom'].map(named),
  stages: ['Stage B', 'Auditorium'].map(named),
  boothLinks: [],
});
const firm = (name, hallId, ...codes) => ({ name, booths: codes.map((code) => ({ code, hallId })) });
const firms = [
  firm('Halden', 'Hall 2', 'Z99', 'C12', 'c-12'),
  firm('Norrby', 'Hall 2', 'C12'),
  firm('Late Entry', 'Hall 1', 'C12'),
];

test('a booth lists each of its firms once, and none from another hall', () => {
  const listed = [...firmsByPlace(standsOf(firms, links))];
  expect(listed.map(([place, on]) => [place.name, on.map(({ name }) => name)])).toEqual([
    ['C12', ['Halden', 'Norrby']],
  ]);
});

test('a hall lists its booths that are not drawn too', () => {
  expect(standsIn(links.hall('Hall 1'), standsOf(firms, links), links)).toMatchObject([
    { firm: { name: 'Late Entry' }, place: null },
  ]);
});

test("a tour calls at each firm's first drawn booth", () => {
  expect(mainStandsOf(firms, links).map(({ place }) => place?.name)).toEqual(['C12', 'C12', undefined]);
});

test('a hall lists the sessions of the stages in it, now and next first', () => {
  const stageId = 'Stage B';
  const programme = programmeOf([
    sessionAt('next', '11:00', '12:00', { stageId }),
    sessionAt('ended', '09:00', '10:00', { stageId }),
    sessionAt('now', '10:00', '11:00', { stageId }),
    sessionAt('elsewhere', '10:00', '11:00', { stageId: 'Auditorium' }),
  ]);
  const listed = endedLast(sessionsIn(links.hall('Hall 2'), programme, links), berlin('10:00'));
  expect(listed.map(({ id }) => id)).toEqual(['now', 'next', 'ended']);
});

test.each([
  ['08:59', undefined],
  ['09:00', 'Boardroom'],
  ['10:15', 'Boardroom'],
  ['18:00', 'Hall 1'],
])('at %s a walk starts from %s', (clock, name) => {
  const day = [
    { ...meetingAt('first', '09:00', '09:30'), hallId: 'Boardroom' },
    meetingAt('nowhere', '10:00', '10:30'),
    { ...meetingAt('last', '11:00', '11:30'), hallId: 'Hall 1' },
  ];
  expect(lastPlaceOf(day, links, berlin(clock))?.name).toBe(name);
});
