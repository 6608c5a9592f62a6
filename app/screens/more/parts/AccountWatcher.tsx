import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from '~/components/toast';
import { useFormat } from '~/locales/useFormat';
import { useMe, useSavePreferences } from '~/store/api/account';
import { useAccount } from '~/store/context';
import type { Mishap } from '~/store/outbox';

/** Tells the user of writes that went wrong, and the server which language to mail them in. */
export function AccountWatcher() {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { language } = useFormat();
  const me = useMe();
  const savePreferences = useSavePreferences();

  const tell = useEffectEvent(({ what, write }: Mishap) =>
    showToast({
      tone: what === 'failed' ? 'amber' : 'red',
      title: t(`common.mishap.${what}`, { write: outbox.kindOf(write)?.describe(write.payload, t) }),
      detail: what === 'unsaved' ? t('common.mishap.storageFull') : write.refusal?.message,
      action:
        what === 'failed' ? { label: t('common.retry'), onPress: () => outbox.retry(write.id) } : undefined,
    }),
  );
  useEffect(() => {
    // The outbox starts sending before the first screen is drawn.
    const { mishap: early } = outbox.state.getState();
    if (early) tell(early);
    const unsubscribe = outbox.state.subscribe(
      ({ mishap }, before) => mishap && mishap !== before.mishap && tell(mishap),
    );
    return () => {
      unsubscribe();
      hideToast();
    };
  }, [outbox]);

  // Only a change made on this phone is sent, or two phones in two languages would take turns for ever.
  const sendLanguage = useEffectEvent(() => {
    if (language !== me.language) void savePreferences({ language, mailDigest: me.mailDigest });
  });
  useEffect(() => sendLanguage(), [language]);

  return null;
}
