import { expect, test } from 'vitest';
import { schemes } from './colours';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const pairs = [
  ['onBar', 'bar'],
  ['onBarMuted', 'bar'],
  ...['plum', 'green', 'navy', 'amber', 'red', 'muted'].flatMap((tone) => [
    [tone, 'page'],
    [tone, 'card'],
    [tone, `${tone}Tint`],
    ['muted', `${tone}Tint`],
    ['onTone', tone],
  ]),
];

test.each(Object.keys(schemes))('%s text has a contrast of 4.5 on each of its surfaces', (scheme) => {
  for (const pair of pairs) {
    const [darker, lighter] = pair.map((name) => luminance(schemes[scheme][name])).sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05), pair.join(' on ')).toBeGreaterThanOrEqual(4.5);
  }
});
