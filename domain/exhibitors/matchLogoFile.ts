import { wordsOfName } from './alphabet';
import type { Exhibitor } from './schemas';

/** Words that a file's name adds to a firm's name, and legal forms that it leaves out. */
const INCIDENTAL_WORDS = new Set(
  `logo logos logotype final rgb the and
   ab ag aps as bv co corp ev gmbh inc kg limited llc ltd ltda nv oy plc pty sa sarl sas sl spa srl`.split(
    /\s+/,
  ),
);

const exactKey = (name: string) => wordsOfName(name).join('');
const looseKey = (name: string) =>
  wordsOfName(name)
    .filter((word) => !INCIDENTAL_WORDS.has(word))
    .join('');

function lookUpBy<Firm extends { name: string }>(firms: readonly Firm[], keyOf: (name: string) => string) {
  const byKey = new Map<string, Firm | undefined>();
  for (const firm of firms) {
    const key = keyOf(firm.name);
    if (key) byKey.set(key, byKey.has(key) ? undefined : firm);
  }
  return (name: string) => byKey.get(keyOf(name));
}

/**
 * Finds the firm that a file is named after: "eclisse_logo.png" belongs to Éclisse S.A. A name that could mean
 * two firms matches neither, because a wrong logo is worse than none.
 */
export function logoFileMatcher<Firm extends Pick<Exhibitor, 'name'>>(firms: readonly Firm[]) {
  const exactly = lookUpBy(firms, exactKey);
  const loosely = lookUpBy(firms, looseKey);
  return (fileName: string): Firm | undefined => {
    const name = fileName.replace(/\.\w{3,4}$/, '');
    return exactly(name) ?? exactly(name.replace(/logo/i, '')) ?? loosely(name);
  };
}
