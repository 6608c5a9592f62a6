import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { letterOf, LETTERS, letterStarts, sortByName } from './alphabet';
import { firmsOnStand, indexDirectory } from './directory';
import { applyFilters, countValues, facetsOf, NO_FILTERS } from './filters';
import { logoFileMatcher } from './matchLogoFile';
import { summaryOf } from './summary';
import { listVisits, withVisitChange } from './visits';
import { websiteSchema } from './websiteSchema';
import { websiteLabel } from './website';

const firm = (name, fields = {}) => ({
  id: name,
  name,
  description: '',
  country: '',
  categories: [],
  booths: [],
  sponsorTier: 'none',
  ...fields,
});
const namesOf = (firms) => firms.map(({ name }) => name);
const booth = (code, hallId) => ({ code, hallId });

const FIRMS = [
  firm('Aldermoor', {
    description: 'Tents with room for ventilators',
    booths: [booth('C120', 'one')],
    country: 'GB',
  }),
  firm('Corvane', {
    categories: ['Ventilators', 'Oxygen'],
    booths: [booth('C07', 'two'), booth('C08', 'two')],
    country: 'FR',
  }),
  firm('Éclisse', {
    categories: ['Oxygen'],
    booths: [booth('A01', 'one'), booth('C12', 'two')],
    country: 'FR',
    sponsorTier: 'gold',
  }),
  firm('Zenith Trust', { sponsorTier: 'platinum' }),
];

describe('the order of names', () => {
  test('is that of a printed catalogue', () => {
    const names = [
      '2 Rivers',
      '13 Medics',
      'A. Wendt',
      'abacus',
      'Ärzte Nord',
      'Eagle',
      'Éclisse',
      'EDGE',
      'The Foundry',
      'Łódź Med',
      'O’Neil',
      'Only',
      'Ørsted',
      'Theatre Kit',
      'Unit 9.2',
      'Unit 10',
      '&why',
      'Zeta',
      'Медтех',
      '医疗',
    ];
    expect(namesOf(sortByName(names.map((name) => ({ name })).reverse()))).toEqual(names);
    expect(names.map(letterOf).join('')).toBe('##AAAEEEFLOOOTUUWZ……');
  });

  test('keeps each letter together, whatever the names', () => {
    const name = fc.oneof(fc.string({ maxLength: 4 }), fc.string({ unit: 'grapheme', maxLength: 3 }));
    fc.assert(
      fc.property(fc.array(fc.record({ name }), { size: 'medium' }), (firms) => {
        const sorted = sortByName(firms);
        const letters = namesOf(sorted).map(letterOf);
        expect([...letterStarts(sorted)]).toEqual(
          LETTERS.map((letter) => [letter, letters.indexOf(letter)]).filter(([, start]) => start >= 0),
        );
      }),
      { seed: 4 },
    );
  });
});

test.each([
  ['eclisse', ['Éclisse']],
  ['c12', ['Éclisse', 'Aldermoor']],
  ['C-12', ['Éclisse', 'Aldermoor']],
  ['ventilater', ['Corvane', 'Aldermoor']],
])('searching for "%s" gives %j', (query, names) => {
  expect(namesOf(indexDirectory(FIRMS).search.find(query))).toEqual(names);
});

describe('filters', () => {
  test('widen within a facet and narrow across facets', () => {
    const filters = { ...NO_FILTERS, hall: ['one', 'two'] };
    expect(namesOf(applyFilters(FIRMS, filters))).toEqual(['Aldermoor', 'Corvane', 'Éclisse']);
    expect(namesOf(applyFilters(FIRMS, { ...filters, country: ['GB'] }))).toEqual(['Aldermoor']);
  });

  test('count firms, not booths, under the other facets’ choices', () => {
    const filters = { ...NO_FILTERS, hall: ['one'], category: ['Ventilators'] };
    expect(Object.fromEntries(countValues(FIRMS, 'hall'))).toEqual({ one: 2, two: 2 });
    expect(Object.fromEntries(countValues(FIRMS, 'hall', filters))).toEqual({ one: 0, two: 1 });
  });

  test('are offered only where the directory has values', () => {
    expect(facetsOf([firm('Bare', { country: 'NO', booths: [booth('A1', null)] })])).toEqual(['country']);
  });
});

test('sponsors are listed from platinum down, with or without a booth', () => {
  expect(namesOf(indexDirectory(FIRMS).sponsors)).toEqual(['Zenith Trust', 'Éclisse']);
});

test('a visit lasts as long as it has a mark or a note', () => {
  const noted = withVisitChange([], FIRMS[0], { saved: true, note: 'Ask' });
  const unsaved = withVisitChange(noted, FIRMS[0], { saved: false });
  expect(unsaved).toMatchObject([{ exhibitorName: 'Aldermoor', saved: false, note: 'Ask' }]);
  expect(withVisitChange(unsaved, FIRMS[0], { note: '' })).toEqual([]);
});

test('the list follows a renamed firm, and keeps of a removed one only a note', () => {
  const visits = [
    [{ id: 'Corvane', name: 'Old name' }, { saved: true }],
    [firm('Gone with a note'), { note: 'Quote promised' }],
    [firm('Gone without'), { saved: true }],
  ].reduce((all, [named, change]) => withVisitChange(all, named, change), []);
  expect(namesOf(listVisits(visits, indexDirectory(FIRMS)))).toEqual(['Corvane', 'Gone with a note']);
});

test('firms share a stand when both its code and its hall are the same', () => {
  const directory = indexDirectory([
    ...FIRMS,
    firm('Neighbour', { booths: [booth('C-12', 'two')] }),
    firm('Other hall', { booths: [booth('C12', 'one')] }),
    firm('Unplaced', { booths: [booth('', 'two')] }),
  ]);
  expect(namesOf(firmsOnStand(directory, booth('C12', 'two')))).toEqual(['Éclisse', 'Neighbour']);
  expect(firmsOnStand(directory, booth('', 'two'))).toEqual([]);
});

test.each([
  ['', 'Ventilators · Oxygen'],
  ['corvane', 'Ventilators · Oxygen'],

  ['oxygen', 'Oxygen · Ventilators'],
  ['corvane battery', '…on one battery.'],
  ['batery', '…on one battery.'],
  ['turbines', 'Corvane turbines run for ten hours on one battery.'],
])('found by "%s", a firm is summed up as "%s"', (query, summary) => {
  const description = 'Corvane turbines run for ten hours on one battery.';
  expect(summaryOf({ ...FIRMS[1], description }, query)).toBe(summary);
});

describe('a website', () => {
  test.each([
    ['', ''],
    [' www.example.org ', 'https://www.example.org'],
    ['example.org:8443/a?b=c', 'https://example.org:8443/a?b=c'],
    ['HTTP://Example.org/Path', 'http://Example.org/Path'],
    ['https://médecine.example.org/@team', 'https://médecine.example.org/@team'],
  ])('"%s" is kept as "%s"', (typed, kept) => {
    expect(websiteSchema.parse(typed)).toBe(kept);
  });

  test.each([
    'javascript:alert(1)',
    'javascript://example.org/%0aalert(1)',
    'data:text/html,hello',
    'ftp://example.org',
    'brassard://badge',
    'name@example.org',
    'https://example.org@other.example',
    'https://example.org/a b',
    'https://',
    'none',
    `example.org/${'a'.repeat(485)}`,
  ])('"%s" is refused', (typed) => {
    expect(websiteSchema.safeParse(typed).success).toBe(false);
  });

  test('is shown without its scheme', () => {
    expect(websiteLabel('https://www.example.org/')).toBe('example.org');
  });
});

test.each([
  ['eclisse_logo.PNG', 'Éclisse S.A.'],
  ['HaldenHaemostatics.svg', 'Halden Haemostatics'],
  ['smith-and-sons.jpeg', 'Smith & Sons Ltd'],
  ['logo nordmed gmbh.png', 'Nordmed GmbH'],
  ['医疗.webp', '医疗'],
  ['nordmed.png', undefined],
  ['halden.png', undefined],
  ['logo.png', undefined],
])('the file %s is the logo of %s', (fileName, name) => {
  const names = [
    'Éclisse S.A.',
    'Halden Haemostatics',
    'Smith & Sons Ltd',
    'Nordmed GmbH',
    'Nordmed AB',
    '医疗',
    'AG',
  ];
  expect(logoFileMatcher(names.map((each) => firm(each)))(fileName)?.name).toBe(name);
});
