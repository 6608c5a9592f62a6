import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { useGo } from '~/navigation/hooks';
import { useAccount } from '~/store/context';

export function RequestMeetingButton({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const go = useGo();
  const { delegate } = useAccount();
  if (exhibitor.reps.every(({ id }) => id === delegate.id)) return null;
  return (
    <ActionButton
      label={t('network.meetings.request')}
      icon="calendar-plus"
      grow
      onPress={() => go('NewMeeting', { exhibitor: exhibitor.id })}
    />
  );
}
