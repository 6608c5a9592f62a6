import { problem } from '../findings';
import type { StoredRecord } from '../matchRecords';
import type { Entry } from '../merge';

/** Rejects each row that asks for a number which someone else will still hold. Two rows may swap theirs. */
export function rejectTakenBadgeNumbers(entries: Entry[], records: StoredRecord[]): void {
  const asking = entries.filter(
    ({ values, stored }) => values.badge_number && values.badge_number !== stored?.values.badge_number,
  );
  const askedBy = new Map(asking.map((entry) => [entry.values.badge_number, entry]));
  const givingUp = new Set(asking.map(({ stored }) => stored));

  // A rejected row keeps its old number, so it joins the holders that this loop has yet to visit.
  const holders = new Set(records.filter((record) => !givingUp.has(record)));
  for (const { values } of holders) {
    const entry = askedBy.get(values.badge_number);
    entry?.row.reject('badge_number', problem('badgeTaken', { name: values.name }));
    if (entry?.stored) holders.add(entry.stored);
  }
}
