import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { ListGroup, ListRow } from '~/components/ListRow';
import { showToast } from '~/components/toast';
import { useGo } from '~/navigation/hooks';
import { ErrorCallout, toastError } from '~/screens/errors';
import { useMe } from '~/store/api/account';
import { useDeleteAccount } from '~/store/api/personalData';
import { useAppStore } from '~/store/context';
import { useUnsentWrites } from '~/store/hooks';
import { useDownload } from '~/store/useDownload';

function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const go = useGo();
  const { signOut } = useAppStore();
  const count = useUnsentWrites().length;

  function review() {
    onClose();
    go('SavedData');
  }

  return (
    <ConfirmSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      tone={count > 0 ? 'red' : 'plum'}
      onConfirm={signOut}
      onClose={onClose}
    >
      {count > 0 && (
        <Callout
          tone="amber"
          title={t('account.signOut.unsent', { count })}
          action={{ label: t('account.signOut.review'), onPress: review }}
        />
      )}
    </ConfirmSheet>
  );
}

function DeleteSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { mutateAsync: deleteAccount, isPending, error } = useDeleteAccount();
  // This sheet is gone by the time it succeeds, and shows the error itself if it does not.
  const confirm = () =>
    deleteAccount().then(
      () => showToast({ title: t('account.delete.done') }),
      () => {},
    );
  return (
    <ConfirmSheet
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      confirmLabel={t('account.delete.confirm')}
      busy={isPending}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Callout message={t('account.delete.kept')} />
      <ErrorCallout error={error} />
    </ConfirmSheet>
  );
}

export function AccountActions() {
  const { t } = useTranslation();
  const { email } = useMe();
  const download = useDownload();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const close = () => setAsking(undefined);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="tray-arrow-down"
          tone="muted"
          title={t('account.download.action')}
          detail={t('account.download.detail')}
          disabled={download.isPending}
          onPress={() => download.mutate('/me/data', { onError: toastError })}
        />
        <ListRow
          icon="logout"
          tone="muted"
          title={t('account.signOut.action')}
          detail={t('more.settings.signedInAs', { email })}
          onPress={() => setAsking('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="red"
          title={t('account.delete.action')}
          onPress={() => setAsking('delete')}
        />
      </ListGroup>
      {asking === 'signOut' && <SignOutSheet onClose={close} />}
      {asking === 'delete' && <DeleteSheet onClose={close} />}
    </>
  );
}
