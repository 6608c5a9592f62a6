import { remembered } from '../../remembered';
import type { Provenance } from '../matchRecords';
import type { Named } from '../namedThings';
import type { Values } from '../schemas';
import { nameKey } from '../text';

export type FirmKind = 'exhibitors' | 'sponsors';

/** Two kinds of file describe a firm, and each is compared with its own last import. */
export type FirmName = Named & Provenance<Partial<Record<FirmKind, Values>>>;

/** Returns a function that finds a firm by its name, by a name that a file last gave it, or by its `id`. */
export function firmFinder(firms: FirmName[]): (name: string) => FirmName | null {
  const keyed = (nameOf: (firm: FirmName) => string | null | undefined) =>
    firms.map((firm) => [nameKey(nameOf(firm) ?? ''), firm] as const);
  const byKey = new Map([
    ...keyed(({ importKey }) => importKey),
    ...keyed(({ lastImport }) => lastImport?.sponsors?.name),
    ...keyed(({ lastImport }) => lastImport?.exhibitors?.name),
    ...keyed(({ name }) => name),
  ]);
  return remembered((name: string) => (name && byKey.get(nameKey(name))) || null);
}
