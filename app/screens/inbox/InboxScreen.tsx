import { reminderTime } from '@brassard/domain/agenda/reminders';
import type { InboxItem } from '@brassard/domain/inbox/schemas';
import { toMillis } from '@brassard/domain/time/clock';
import { NoticeCard, type NoticeCardProps } from '~/components/agenda/NoticeCard';
import { CardList } from '~/components/CardList';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { Column } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useMyAgenda } from '~/store/api/agenda';
import { useInbox } from '~/store/api/inbox';
import { reminderKey, seenReminders, useInboxReminders, useReminderChannel } from '~/store/api/reminders';
import { useLocalValue } from '~/store/hooks';
import { DeviceTimeNote } from '../agenda/parts/DeviceTimeNote';
import { openEntry } from '../agenda/parts/entryLinks';
import { NotificationsOff } from '../agenda/parts/ReminderSettings';
import { reminderOf } from '../agenda/parts/useReminders';
import { useWords } from '../agenda/parts/useWords';
import { Loaded } from '../Loaded';
import { useWhen } from '../useWhen';
import { useNewItems, useNewOnThisVisit } from './useNewItems';
import { wordNotice } from './wording';

type Row = Omit<NoticeCardProps, 'caption'> & { id: string; at: number; isNew: boolean };

function useReminderRows(now: number): Row[] {
  const words = useWords();
  const go = useGo();
  const [seen, setSeen] = useLocalValue(seenReminders);
  const due = useInboxReminders(now);
  const keys = due.map(reminderKey);
  const isNew = useNewOnThisVisit(
    keys.filter((key) => !seen.includes(key)),
    () => setSeen(keys),
  );
  return due.map((entry) => {
    const { title, body } = reminderOf(entry, words);
    return {
      id: entry.id,
      at: reminderTime(entry),
      isNew: isNew(reminderKey(entry)),
      icon: 'alarm',
      tone: 'amber',
      title: words.t('inbox.reminder', { title }),
      text: body,
      onPress: () => openEntry(go, entry),
    };
  });
}

function Items({ items }: { items: InboxItem[] }) {
  const words = useWords();
  const { t } = words;
  const go = useGo();
  const { now, moment } = useWhen();
  const { entries } = useMyAgenda();
  const lacksPermission = useReminderChannel() === 'inbox' && entries.length > 0;
  const newIds = new Set(useNewItems(() => true).map(({ id }) => id));

  // Only a starred session's latest change says where it stands, so only that one names clashes.
  const unmentioned = new Set(entries.map(({ id }) => id));
  const notices = items.map(({ id, notice, createdAt }): Row => {
    const isCurrent = notice.kind === 'sessionChanged' && unmentioned.delete(notice.sessionId);
    const { open, ...wording } = wordNotice(notice, words, isCurrent ? entries : []);
    return {
      ...wording,
      id,
      at: toMillis(createdAt),
      isNew: newIds.has(id),
      onPress: open && (() => open(go)),
    };
  });

  return (
    <CardList
      data={[...useReminderRows(now), ...notices].sort((a, b) => b.at - a.at)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <NoticeCard {...item} caption={moment(item.at)} flag={item.isNew ? t('inbox.new') : undefined} />
      )}
      ListEmptyComponent={
        <EmptyState icon="bell-outline" title={t('inbox.none')} message={t('inbox.noneHint')} />
      }
      ListFooterComponent={
        <Column gap="md">
          {items.length > 0 && <DeviceTimeNote asDifference at={now} />}
          {lacksPermission && <NotificationsOff />}
        </Column>
      }
    />
  );
}

export function InboxScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('inbox.title')} scroll={false}>
      <Loaded from={useInbox()} padded>
        {(items) => <Items items={items} />}
      </Loaded>
    </Screen>
  );
}
