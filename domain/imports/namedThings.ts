import { remembered } from '../remembered';
import { nameKey } from './text';

export interface Named {
  id: string;
  name: string;
}

export type NamedThings = ReturnType<typeof namedThings>;

/** The tracks or the halls: those that exist, and those that a file brings by naming them. */
export function namedThings(existing: Named[], newId: () => string) {
  const byName = new Map(existing.map((thing) => [thing.name, thing]));
  const byKey = new Map(existing.map((thing) => [nameKey(thing.name), thing]));
  const nameById = new Map(existing.map(({ id, name }) => [id, name]));
  const added = new Set<Named>();

  const find = remembered((name: string): Named => {
    const thing = byName.get(name) ?? byKey.get(nameKey(name)) ?? { id: newId(), name };
    byKey.set(nameKey(name), thing);
    return thing;
  });

  return {
    added,
    nameOf: (id: string | null = null): string => (id && nameById.get(id)) ?? '',
    spell: (name: string): string => name && find(name).name,
    idOf(name?: string): string | null {
      if (!name) return null;
      const thing = find(name);
      if (!nameById.has(thing.id)) added.add(thing);
      nameById.set(thing.id, thing.name);
      return thing.id;
    },
  };
}
