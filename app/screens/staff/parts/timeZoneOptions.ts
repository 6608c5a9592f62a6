import { zoneNamed } from '@brassard/domain/time/zones';
import zones from '@vvo/tzdb/raw-time-zones.json';
import type { Option } from '~/components/options';
import type { Format } from '~/locales/useFormat';

const CITIES_NAMED = 2;

/** Zones by country and city, as organisers know them. `current` is always among them, under its own name. */
export function timeZoneOptions(current: string, format: Format): Option[] {
  const own =
    zones.find(({ name }) => name === current) ?? zones.find(({ group }) => group.includes(current));
  const options = zones
    .filter((zone) => zone === own || zoneNamed(zone.name).isValid)
    .map((zone) => ({
      value: zone === own ? current : zone.name,
      label: [format.country(zone.countryCode), zone.mainCities.slice(0, CITIES_NAMED).join(', ')]
        .filter(Boolean)
        .join(' · '),
    }))
    .sort((a, b) => a.label.localeCompare(b.label, format.language));
  return own ? options : [{ value: current, label: current }, ...options];
}
