import { expect, test } from 'vitest';
import { linkPlaces } from './links';
import { findUnlinked, placeablesOf } from './unlinked';

const shape = (kind, name, parentId = null) => ({
  id: parentId ? `${parentId}/${name}` : name,
  kind,
  name,
  parentId,
});
const plan = {
  places: [
    ...['Hall 1.1', 'Hall 11', 'Room 1.01', 'Théâtre', '主会场'].map((name) => shape('hall', name)),
    shape('hall', 'Start-ups', 'Hall 11'),
    shape('service', 'Café'),
    shape('booth', 'A01', 'Hall 1.1'),
    shape('booth', 'A01', 'Hall 11'),
    shape('booth', 'C12', 'Hall 11'),
    shape('booth', 'S1', 'Hall 11/Start-ups'),
  ],
};
const named = (name, fields = {}) => ({ id: name, name, hallId: null, floorPlanNodeId: null, ...fields });
const link = (given) => linkPlaces(plan, { halls: [], stages: [], boothLinks: [], ...given });

test.each([
  ['HALL-11', 'Hall 11'],
  ['hall 1-1', 'Hall 1.1'],
  ['Room 101', 'Room 1.01'],
  [' theatre ', 'Théâtre'],
  ['主会场', '主会场'],
  ['cafe', 'Café'],
  ['Hall 1', undefined],
  ['C12', undefined],
  ['?', undefined],
])('the hall "%s" links to %s', (name, id) => {
  expect(link({ halls: [named(name)] }).hall(name)?.id).toBe(id);
});

test('a saved link outranks the name for as long as its shape is drawn', () => {
  const links = link({
    halls: [named('Hall 11', { floorPlanNodeId: 'Théâtre' }), named('Café', { floorPlanNodeId: 'Gone' })],
  });
  expect([links.hall('Hall 11').id, links.hall('Café').id]).toEqual(['Théâtre', 'Café']);
});

test('a stage with no shape uses its hall’s', () => {
  const stages = [
    named('Start ups', { hallId: 'Hall 11' }),
    named('Corner', { hallId: 'Hall 11' }),
    named('Tent'),
  ];
  const links = link({ halls: [named('Hall 11')], stages });
  expect(stages.map(({ id }) => links.stage(id)?.name)).toEqual(['Start-ups', 'Hall 11', undefined]);
});

test.each([
  ['c-12', 'Hall 11', 'Hall 11/C12'],
  ['a1', 'Hall 1.1', 'Hall 1.1/A01'],
  ['S1', 'Hall 11', 'Hall 11/Start-ups/S1'],
  ['C12', null, 'Hall 11/C12'],
  ['A01', null, undefined],
  ['C12', 'Hall 1.1', undefined],
  ['C12', 'Marquee', undefined],
  ['', 'Hall 11', undefined],
  ['z 9', 'Marquee', 'Café'],
])('booth "%s" in %s is at %s', (code, hallId, id) => {
  const halls = ['Hall 1.1', 'Hall 11', 'Marquee'].map((name) => named(name));
  const links = link({ halls, boothLinks: [{ hallId: 'Marquee', code: 'Z9', placeId: 'Café' }] });
  expect(links.booth({ code, hallId })?.id).toBe(id);
});

test.each([
  ['Booth A01, Hall 11', 'Hall 11', 'Hall 11/A01'],
  ['Stand a-1, Hall 1.1', null, 'Hall 1.1/A01'],
  ['booth C12', null, 'Hall 11/C12'],
  ['C12', null, 'Hall 11/C12'],
  ['Booth Z9, Hall 11', 'Hall 11', 'Hall 11'],
  ['Booth C12, Hall 1.1', null, 'Hall 1.1'],
  ['Booth C12, the other fair', null, undefined],
  ['Booth C12, C13, Hall 11', 'Hall 11', 'Hall 11'],
  ['Booth S1,5', null, undefined],
  ['Booth A01', null, undefined],
  ['Hall 11', 'Hall 11', 'Hall 11'],
  ['cafe', null, 'Café'],
  ['By the flags', null, undefined],
  ['', null, undefined],
])('a meeting at "%s" in %s is at %s', (place, hallId, id) => {
  const links = link({ halls: [named('Hall 1.1'), named('Hall 11')] });
  expect(links.meeting({ place, hallId })?.id).toBe(id);
});

test('what is not drawn is listed, a shared booth once', () => {
  const firm = (name, code) => ({ name, booths: [{ code, hallId: 'Hall 11' }] });
  const congress = {
    halls: [named('Hall 11'), named('Marquee')],
    stages: [named('Tent')],
    exhibitors: [firm('Alder', 'Z9'), firm('Birch', 'z-9'), firm('Cedar', 'C12'), firm('Damson', '')],
  };
  expect(findUnlinked(link(congress), placeablesOf(congress, congress.exhibitors))).toMatchObject({
    halls: [{ name: 'Marquee' }],
    stages: [{ name: 'Tent' }],
    booths: [{ name: 'Z9', hallId: 'Hall 11', firms: ['Alder', 'Birch'] }],
  });
});
