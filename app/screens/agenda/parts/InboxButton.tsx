import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/IconButton';
import { useGo } from '~/navigation/hooks';
import { useInbox } from '~/store/api/inbox';
import { reminderKey, seenReminders, useInboxReminders } from '~/store/api/reminders';
import { useLocalValue } from '~/store/hooks';
import { useNow } from '~/store/useNow';

export function InboxButton() {
  const { t } = useTranslation();
  const go = useGo();
  const [seen] = useLocalValue(seenReminders);
  const reminders = useInboxReminders(useNow()).filter((entry) => !seen.includes(reminderKey(entry)));
  const items = useInbox().data?.filter(({ seenAt }) => !seenAt) ?? [];
  return (
    <IconButton
      icon="bell-outline"
      label={t('inbox.title')}
      count={items.length + reminders.length}
      onPress={() => go('Inbox')}
    />
  );
}
