import type { NamedFirm } from '@brassard/domain/exhibitors/visits';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/Chip';
import { haptics } from '~/services/haptics';
import { useChangeVisit, useVisit } from '~/store/api/exhibitors';

export function VisitedButton({ firm }: { firm: NamedFirm }) {
  const { t } = useTranslation();
  const changeVisit = useChangeVisit();
  const visited = useVisit(firm.id)?.visited ?? false;

  function toggle() {
    haptics.tick();
    return changeVisit(firm, { visited: !visited });
  }

  return (
    <Chip
      icon={visited ? 'check-circle' : 'check'}
      label={t(visited ? 'exhibitors.visit.visited' : 'exhibitors.visit.mark')}
      selected={visited}
      onPress={toggle}
    />
  );
}
