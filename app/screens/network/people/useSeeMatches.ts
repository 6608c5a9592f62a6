import { useTranslation } from 'react-i18next';
import type { Action } from '~/components/form/ActionButton';
import { useGo } from '~/navigation/hooks';

/** The way on from any list that is empty because the delegate knows nobody yet. */
export function useSeeMatches(): Action {
  const { t } = useTranslation();
  const go = useGo();
  return { label: t('network.connections.seeMatches'), onPress: () => go('Network', { section: 'matches' }) };
}
