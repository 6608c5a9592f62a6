import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Monogram } from '~/components/Monogram';
import { Screen } from '~/components/Screen';
import { useGo } from '~/navigation/hooks';
import { useReadyBehind } from '~/navigation/useReadyBehind';
import { useMe } from '~/store/api/account';
import { useUnsentWrites } from '~/store/hooks';
import { useUnseenCount } from '../inbox/useUnseenCount';

export function MoreScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const go = useGo();
  const unseen = useUnseenCount();
  const waiting = useUnsentWrites().length;
  useReadyBehind('Exhibitors');
  return (
    <Screen title={t('common.tabs.More')} root>
      <ListGroup>
        <ListRow
          leading={<Monogram name={me.name} size={56} />}
          title={me.name}
          detail={t(me.discoverable ? 'more.profileShown' : 'more.profileHidden')}
          onPress={() => go('MyProfile')}
        />
      </ListGroup>
      {(me.isStaff || me.exhibitorId !== null) && (
        <ListGroup>
          {me.exhibitorId !== null && (
            <ListRow
              icon="storefront-edit-outline"
              tone="navy"
              title={t('more.myBooth')}
              onPress={() => go('MyBooth')}
            />
          )}
          {me.isStaff && (
            <ListRow
              icon="view-dashboard-outline"
              tone="navy"
              title={t('more.staffConsole')}
              onPress={() => go('StaffConsole')}
            />
          )}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow icon="storefront-outline" title={t('more.exhibitors')} onPress={() => go('Exhibitors')} />
        <ListRow icon="school-outline" tone="green" title={t('more.cme')} onPress={() => go('Cme')} />
        <ListRow icon="note-text-outline" tone="amber" title={t('more.notes')} onPress={() => go('Notes')} />
        <ListRow
          icon="bell-outline"
          tone="navy"
          title={t('more.inbox')}
          detail={unseen > 0 ? t('inbox.arrived', { count: unseen }) : undefined}
          onPress={() => go('Inbox')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="cog-outline"
          tone="muted"
          title={t('more.settings.title')}
          onPress={() => go('Settings')}
        />
        <ListRow
          icon={waiting > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
          tone={waiting > 0 ? 'amber' : 'muted'}
          title={t('more.sync.title')}
          detail={waiting > 0 ? t('more.sync.waitingCount', { count: waiting }) : undefined}
          onPress={() => go('SavedData')}
        />
        <ListRow
          icon="help-circle-outline"
          tone="muted"
          title={t('more.help.title')}
          onPress={() => go('Help')}
        />
      </ListGroup>
    </Screen>
  );
}
