// Node has these and a phone's Hermes does not, so code or a library that needs one fails here too.
const MISSING = [
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [globalThis, ['crypto']],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
