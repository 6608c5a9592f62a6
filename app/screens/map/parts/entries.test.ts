import { linkPlaces } from '@brassard/domain/venue/links';
import plan from '@brassard/map/bundled/plan';
import { expect, test } from 'vitest';
import { i18n } from '~/locales/i18n';
import { searchOf, whereIs } from './entries';

const congress = { halls: [], stages: [], hall: () => undefined };
const links = linkPlaces(plan, { ...congress, boothLinks: [] });
const rowsFor = (query, all = []) =>
  searchOf(i18n.t, plan, links, congress, { all })
    .find(query)
    .map((entry) => `${entry.name}: ${whereIs(i18n.t, entry)}`);

test('the search finds every firm, and says which have no booth or one that is not drawn', () => {
  const firm = (name, ...codes) => ({
    id: name,
    name,
    categories: [],
    booths: codes.map((code) => ({ code, hallId: null })),
  });
  const all = [firm('Tern Splints', 'C12'), firm('Tern Foundation'), firm('Tern Optics', 'Z99')];
  expect(rowsFor('tern', all)).toEqual([
    'Tern Foundation: No booth in the exhibition',
    'Tern Optics: Z99 · Not on the floor plan',
    'Tern Splints: C12 · Ground floor',
  ]);
});

test('services of one name are told apart by the hall beside each', () => {
  const rows = rowsFor('toilets');
  expect(rows).toContain('Toilets: Near Room 1.01 · Level 1');
  expect([...new Set(rows)]).toEqual(rows);
});
