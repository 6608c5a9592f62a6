import { IANAZone } from 'luxon';

/** Hermes accepts only the zones that the phone lists. iOS lists India's by its former name, and older Androids the others. */
const FORMER_NAMES = new Map([
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['America/Nuuk', 'America/Godthab'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

export function zoneNamed(name: string): IANAZone {
  const zone = IANAZone.create(name);
  return zone.isValid ? zone : IANAZone.create(FORMER_NAMES.get(name) ?? name);
}
