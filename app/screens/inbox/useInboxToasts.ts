import { reminderTime } from '@brassard/domain/agenda/reminders';
import type { Notice } from '@brassard/domain/inbox/schemas';
import { showToast } from '~/components/toast';
import { useOnChange } from '~/hooks/useOnChange';
import { readMyAgenda } from '~/store/api/agenda';
import { useInbox, useMarkSeen } from '~/store/api/inbox';
import { useInboxReminders } from '~/store/api/reminders';
import { useAccount } from '~/store/context';
import { useNow } from '~/store/useNow';
import { reminderOf } from '../agenda/parts/useReminders';
import { useWords } from '../agenda/parts/useWords';
import { wordNotice } from './wording';

/** A request can be answered on its own page, so its toast leads straight there. */
function pathOfRequest(notice: Notice): string | undefined {
  if (notice.kind === 'meetingRequested') return `meetings/${notice.meetingId}`;
  return notice.kind === 'connectionRequested' ? `people/${notice.personId}` : undefined;
}

/** Announces what reaches the inbox while the app is open. What is there at the first load is not announced. */
export function useInboxToasts(open: (path: string) => void): void {
  const account = useAccount();
  const words = useWords();
  const items = useInbox().data;
  const markSeen = useMarkSeen();
  const now = useNow();
  const reminders = useInboxReminders(now);
  const view = (path: string, onOpen?: () => unknown) => ({
    label: words.t('inbox.view'),
    onPress() {
      onOpen?.();
      open(path);
    },
  });

  useOnChange(items, (before) => {
    if (!before || !items) return;
    const known = new Set(before.map(({ id }) => id));
    const [first, ...others] = items.filter(({ id, seenAt }) => !seenAt && !known.has(id));
    if (!first) return;
    const { tone, title, text } = wordNotice(first.notice, words, readMyAgenda(account).entries);
    const said =
      others.length === 0
        ? { title, detail: text }
        : { title: words.t('inbox.arrived', { count: others.length + 1 }), detail: title };
    const subject = others.length === 0 ? pathOfRequest(first.notice) : undefined;
    const action = view(subject ?? 'inbox', () => subject && markSeen([first.id]));
    showToast({ ...said, tone, action });
  });

  useOnChange(now, (before) => {
    const due = reminders.find((entry) => reminderTime(entry) > before && entry.start > now);
    if (!due) return;
    const { title, body, path } = reminderOf(due, words);
    showToast({ tone: 'plum', title, detail: body, action: view(path) });
  });
}
