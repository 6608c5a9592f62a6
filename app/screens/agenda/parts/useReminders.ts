import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import { entriesToRemind, reminderTime } from '@brassard/domain/agenda/reminders';
import { dotted } from '@brassard/domain/text/dotted';
import { useDeferredValue, useEffect, useMemo, useReducer } from 'react';
import type { PushPayload } from '~/services/push/pushGateway';
import { createScheduler } from '~/services/push/scheduler';
import { useMyAgenda, useProgramme } from '~/store/api/agenda';
import { refreshPushPermission, useReminderChannel } from '~/store/api/reminders';
import { useAccount } from '~/store/context';
import { pathOfEntry } from './entryLinks';
import { useWords, type Words } from './useWords';

export const reminderOf = (entry: AgendaEntry, { t, time, titleOf }: Words): PushPayload => ({
  id: entry.id,
  title: titleOf(entry),
  body: dotted(t('agenda.reminders.startsAt', { time: time.clock(entry.start) }), entry.place),
  path: pathOfEntry(entry),
});

/** Works the notifications out afresh at each start, each change to the agenda and each return to the app. */
export function useScheduledReminders(): void {
  const account = useAccount();
  const { push, crashes, clock } = account.services;
  const schedule = useMemo(() => createScheduler(push, crashes.report), [push, crashes]);
  const words = useWords();
  // A star shows before its reminder is worked out.
  const { entries } = useDeferredValue(useMyAgenda());
  const isAgendaRead = useProgramme().data !== undefined;
  const channel = useReminderChannel();
  const [returns, countReturn] = useReducer((count: number) => count + 1, 0);

  useEffect(() => account.connection.onWake(countReturn), [account]);
  useEffect(() => void refreshPushPermission(account), [account, returns]);
  useEffect(() => {
    if (!isAgendaRead) return;
    const pending = channel === 'push' ? entriesToRemind(entries, clock.now()) : [];
    void schedule(pending.map((entry) => ({ at: reminderTime(entry), payload: reminderOf(entry, words) })));
  }, [schedule, isAgendaRead, channel, entries, words, clock, returns]);
  // Nothing of an account stays on the phone after sign-out.
  useEffect(() => () => void schedule([]), [schedule]);
}
