import { useInbox } from '~/store/api/inbox';
import { reminderKey, seenReminders, useInboxReminders } from '~/store/api/reminders';
import { useLocalValue } from '~/store/hooks';
import { useNow } from '~/store/useNow';

export function useUnseenCount(): number {
  const [seen] = useLocalValue(seenReminders);
  const reminders = useInboxReminders(useNow()).filter((entry) => !seen.includes(reminderKey(entry)));
  const items = useInbox().data?.filter(({ seenAt }) => !seenAt) ?? [];
  return items.length + reminders.length;
}
