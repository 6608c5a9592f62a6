import { expect, test } from 'vitest';
import { i18n, setLanguage } from '~/locales/i18n';
import { placeName } from './placeNames';

test('a service’s plain name is translated, and a name of its own is kept', async () => {
  await setLanguage('fr');
  const inFrench = (name, service) => placeName(i18n.t, { kind: 'service', name, service });
  expect(inFrench('First aid', 'firstAid')).toBe('Premiers secours');
  expect(inFrench('Main entrance', 'entrance')).toBe('Entrée principale');
  expect(inFrench('Terrace Restaurant', 'food')).toBe('Terrace Restaurant');
});
