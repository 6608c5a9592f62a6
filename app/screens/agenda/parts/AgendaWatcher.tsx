import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useServices } from '~/store/context';
import { useInboxToasts } from '../../inbox/useInboxToasts';
import { useMessageToasts } from '../../network/chat/useMessageToasts';
import { useScheduledReminders } from './useReminders';

/** Mounted beside the tabs for as long as someone is signed in. */
export function AgendaWatcher() {
  const { push } = useServices();
  const container = use(NavigationContainerRefContext);
  const linkTo = useLinkTo();

  function open(path: string) {
    if (container?.isReady()) linkTo(`/${path}`);
    else container?.addListener('ready', () => linkTo(`/${path}`));
  }

  useScheduledReminders();
  useInboxToasts(open);
  useMessageToasts(open);
  const openTapped = useEffectEvent(open);
  useEffect(() => push.onReceive(({ path }) => openTapped(path)), [push]);
  return null;
}
