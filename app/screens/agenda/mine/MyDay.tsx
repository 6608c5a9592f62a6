import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { useAgendaSelection } from '~/store/api/agenda';
import type { DayViewProps } from '../parts/props';
import { MyList } from './MyList';
import { MyTimeline } from './MyTimeline';

export function MyDay({ asList, action, ...props }: DayViewProps) {
  const { t } = useTranslation();
  const { programme, day } = props;
  const entries = useAgendaSelection((agenda) =>
    agenda.entries.filter(({ start }) => programme.time.programmeDay(start) === day),
  );
  if (entries.length === 0)
    return (
      <EmptyState
        icon="star-outline"
        title={t('agenda.empty.mine')}
        message={t('agenda.empty.mineHint')}
        action={action}
      />
    );
  const Layout = asList ? MyList : MyTimeline;
  return <Layout key={day} {...props} entries={entries} />;
}
