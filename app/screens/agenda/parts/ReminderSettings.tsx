import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout } from '~/components/Callout';
import { SwitchRow } from '~/components/form/SwitchRow';
import { ListRow } from '~/components/ListRow';
import { Column } from '~/components/Stack';
import { askForPush, pushPermission, useReminderChannel } from '~/store/api/reminders';
import { useAccount, useServices } from '~/store/context';
import { useLocalValue } from '~/store/hooks';
import { remindersChoice } from '~/store/preferences';
import { space } from '~/theme';

/** Says where reminders go without permission, and how to give it. */
export function NotificationsOff() {
  const { t } = useTranslation();
  const account = useAccount();
  const [permission] = useLocalValue(pushPermission);
  const { openSettings } = account.services.push;
  const action =
    permission === 'undetermined'
      ? { label: t('agenda.reminders.allow'), onPress: () => askForPush(account) }
      : openSettings && { label: t('agenda.reminders.openSettings'), onPress: openSettings };
  return (
    <Callout
      icon="bell-off-outline"
      title={t('agenda.reminders.off')}
      message={t(action ? 'agenda.reminders.inInbox' : 'agenda.reminders.inBrowser')}
      action={action}
    />
  );
}

/** Rows for a group in Settings. */
export function ReminderSettings() {
  const { t } = useTranslation();
  const [areWanted, setWanted] = useLocalValue(remindersChoice);
  const channel = useReminderChannel();
  const { openExactAlarmSettings } = useServices().push;
  return (
    <Column style={channel === 'inbox' && styles.withCallout}>
      <SwitchRow
        icon="bell-outline"
        title={t('agenda.reminders.title')}
        detail={t('agenda.reminders.detail')}
        value={areWanted}
        onChange={setWanted}
      />
      {channel === 'inbox' && <NotificationsOff />}
      {channel === 'push' && openExactAlarmSettings && (
        <ListRow
          icon="alarm"
          title={t('agenda.reminders.exact')}
          detail={t('agenda.reminders.exactHint')}
          onPress={openExactAlarmSettings}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ withCallout: { paddingBottom: space.md } });
