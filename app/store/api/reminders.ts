import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import { entriesDue } from '@brassard/domain/agenda/reminders';
import type { PushPermission } from '~/services/push/pushGateway';
import type { Account } from '../account';
import { useLocalValue } from '../hooks';
import type { LocalValue } from '../localValues';
import { remindersChoice } from '../preferences';
import { useAgendaSelection } from './agenda';

export const pushPermission: LocalValue<PushPermission> = {
  name: 'pushPermission',
  owner: 'device',
  initial: 'undetermined',
};
const askedForPush: LocalValue<boolean> = { name: 'askedForPush', owner: 'device', initial: false };
export const seenReminders: LocalValue<string[]> = { name: 'seenReminders', owner: 'account', initial: [] };

/** A session that moves is worth a new reminder. */
export const reminderKey = ({ id, start }: AgendaEntry): string => `${id} ${start}`;

const remember = ({ values, services }: Account, answer: Promise<PushPermission>) =>
  answer.then((permission) => values.device.set(pushPermission, permission), services.crashes.report);

/** The user may have changed it in the system's settings. */
export const refreshPushPermission = (account: Account) =>
  remember(account, account.services.push.permission());

export function askForPush(account: Account): void {
  void account.values.device.set(askedForPush, true);
  void remember(account, account.services.push.register());
}

export function askForPushOnce(account: Account): void {
  const { device } = account.values;
  if (device.get(remindersChoice) && !device.get(askedForPush)) askForPush(account);
}

export function useReminderChannel(): 'push' | 'inbox' | 'none' {
  const [areWanted] = useLocalValue(remindersChoice);
  const [permission] = useLocalValue(pushPermission);
  return !areWanted ? 'none' : permission === 'granted' ? 'push' : 'inbox';
}

/** The reminders that the inbox shows in place of notifications. They come from the saved agenda, so they work offline. */
export function useInboxReminders(now: number): AgendaEntry[] {
  const channel = useReminderChannel();
  return useAgendaSelection(({ entries }) => (channel === 'inbox' ? entriesDue(entries, now) : []));
}
