import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearch } from './createSearch';

const TEXTS = [
  'Marta Díaz',
  'Tomasz Wójcik',
  'Łukasz Nowak',
  'Søren Ødegård',
  'Tourniquet conversion lab',
  'Haemorrhage control',
  'Burn care',
  'Turn-around times',
  '戰地輸血的開源工具',
  '用Python分析資料',
  'Полевая хирургия',
  'Booth C-12',
  'Cardiac monitors, B12',
  'Stand A01',
  'COVID-19 at sea',
];
const find = createSearch(TEXTS, [(text) => text]).find;

test.each([
  ['diaz', 'Marta Díaz'],
  ['wojcik', 'Tomasz Wójcik'],
  ['lukasz', 'Łukasz Nowak'],
  ['ODEGARD soren', 'Søren Ødegård'],
  ['tourn', 'Tourniquet conversion lab'],
  ['tourniqet', 'Tourniquet conversion lab'],
  ['tourniqeut lab', 'Tourniquet conversion lab'],
  ['hemor', 'Haemorrhage control'],
  ['burn', 'Burn care'],
  ['開源', '戰地輸血的開源工具'],
  ['具', '戰地輸血的開源工具'],
  ['python 分析', '用Python分析資料'],
  ['хирургея', 'Полевая хирургия'],
  ['c12', 'Booth C-12'],
  ['C 12', 'Booth C-12'],
  ['b-12', 'Cardiac monitors, B12'],
  ['a1', 'Stand A01'],
  ['a0', 'Stand A01'],
  ['covid19', 'COVID-19 at sea'],
])('"%s" finds only "%s"', (query, text) => {
  expect(find(query)).toEqual([text]);
});

test.each(['c13', '源開', 'burn lab', '.*', '(['])('"%s" finds nothing', (query) => {
  expect(find(query)).toEqual([]);
});

test('a blank query gives everything, and an empty list gives nothing', () => {
  expect(find('  ')).toEqual(TEXTS);
  expect(createSearch([], [String]).find('blood')).toEqual([]);
});

test('ranks by spelling, then field, then whole word, then the order given', () => {
  const items = [
    { title: 'Transfuzion', text: '' },
    { title: 'Logistics', text: 'transfusion' },
    { title: 'Transfusions', text: '' },
    { title: 'Transfusion at sea', text: '' },
    { title: 'Transfusion by air', text: '' },
  ];
  const found = createSearch(items, [({ title }) => title, ({ text }) => text]).find('transfusion');
  expect(found.map((item) => items.indexOf(item))).toEqual([3, 4, 2, 1, 0]);
});

test('a slice reads a small part of a large list, titles first, and can already be searched', () => {
  const read = { titles: 0, descriptions: 0 };
  const items = Array.from({ length: 10_000 }, (_, index) => `Session ${index}`);
  const search = createSearch(items, [
    (title) => (read.titles++, title),
    () => (read.descriptions++, 'An abstract'),
  ]);
  expect(read.titles).toBe(0);

  search.indexSlice();
  expect(search.findSoFar('s')).toHaveLength(read.titles);
  expect(read.titles).toBeGreaterThan(100);
  expect(read.titles).toBeLessThan(500);
  expect(read.descriptions).toBe(0);
  while (!search.isIndexed(1)) search.indexSlice();
  expect(read.titles).toBe(10_000);
  expect(search.isIndexed()).toBe(false);
  expect(search.find('abstract')).toHaveLength(10_000);
});

test('any text with a letter in it finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), fc.string(), (unusual, plain) => {
      const text = `${unusual}${plain} x`;
      expect(createSearch([text], [String]).find(text)).toEqual([text]);
    }),
    { seed: 3 },
  );
});

test('among equal matches the items before the first go last, and a better match still leads', () => {
  const search = createSearch(['Burn', 'Burns at sea', 'Triage', 'Burns in the field'], [(text) => text]);
  search.indexSlice();
  expect(search.findSoFar('burn', 2)).toEqual(['Burn', 'Burns in the field', 'Burns at sea']);
  expect(search.findSoFar('', 2)).toEqual(['Triage', 'Burns in the field', 'Burn', 'Burns at sea']);
  expect(search.findSoFar('triage', 9)).toEqual(['Triage']);
});
