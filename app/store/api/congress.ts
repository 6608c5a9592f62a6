import { indexCongress, type IndexedCongress } from '@brassard/domain/congress/indexCongress';
import type { Congress, OrganiserTexts } from '@brassard/domain/congress/schemas';
import memoizeOne from 'memoize-one';
import type { Account, Area } from '../account';
import { wholeDocument } from '../documents';
import { useDocument, useSaved } from '../hooks';

export const congressDocument = wholeDocument<Congress>('congress', '/congress', { essential: true });
const textsDocument = wholeDocument<OrganiserTexts>('texts', '/congress/texts', { deferred: true });

export const congressArea: Area = { documents: [congressDocument, textsDocument] };

const indexed = memoizeOne(indexCongress);

export function readCongress(account: Account): IndexedCongress | undefined {
  const congress = account.read(congressDocument);
  return congress && indexed(congress);
}

/** The tabs open only once the congress is saved, so no screen shows a time in the wrong zone. */
export function useCongress(): IndexedCongress {
  const congress = useSaved(congressDocument);
  if (!congress) throw new Error('This screen was opened before the congress was saved.');
  return indexed(congress);
}

export const useCongressDocument = () => useDocument(congressDocument);
export const useOrganiserTexts = () => useDocument(textsDocument);
