import type { InboxItem, Notice } from '@brassard/domain/inbox/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsInView } from '~/hooks/useIsInView';
import { useInbox, useMarkSeen } from '~/store/api/inbox';

/**
 * Reports each unseen id once, when this screen is really in view, and says which ids are new to this visit.
 * What arrives while the phone is in a pocket stays unseen, and so is still mailed.
 */
export function useNewOnThisVisit(
  unseenIds: string[],
  onSeen: (ids: string[]) => unknown,
): (id: string) => boolean {
  const isInView = useIsInView();
  const [reported, setReported] = useState<string[]>([]);
  const fresh = unseenIds.filter((id) => !reported.includes(id));

  const report = useEffectEvent(() => {
    setReported([...reported, ...fresh]);
    onSeen(fresh);
  });
  const [firstFresh] = fresh;
  useEffect(() => {
    if (isInView && firstFresh) report();
  }, [isInView, firstFresh]);

  return (id) => reported.includes(id) || fresh.includes(id);
}

/** The unseen inbox items that this screen shows. They are marked as seen, but stay new here until it is left. */
export function useNewItems(isShown: (notice: Notice) => boolean): InboxItem[] {
  const items = useInbox().data?.filter(({ notice }) => isShown(notice)) ?? [];
  const unseenIds = items.filter(({ seenAt }) => !seenAt).map(({ id }) => id);
  const isNew = useNewOnThisVisit(unseenIds, useMarkSeen());
  return items.filter(({ id }) => isNew(id)).map((item) => ({ ...item, seenAt: null }));
}
