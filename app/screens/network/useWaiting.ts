import { relationOf } from '@brassard/domain/network/connections';
import { useUnreadChatCount } from '~/store/api/network/chats';
import { useConnections } from '~/store/api/network/connections';
import { useMeetingsToAnswer } from '~/store/api/network/meetings';

/** How many things wait for the delegate in each section of Network. */
export const useWaiting = () => ({
  matches: 0,
  connections:
    useConnections().data?.filter((connection) => relationOf(connection) === 'incoming').length ?? 0,
  chats: useUnreadChatCount(),
  meetings: useMeetingsToAnswer().length,
});
