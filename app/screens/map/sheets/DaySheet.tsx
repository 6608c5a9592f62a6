import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import { endedLast, placeOfEntry } from '@brassard/domain/venue/guide';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { MapSheet } from '~/components/map/MapSheet';
import { SheetHeader } from '~/components/map/SheetHeader';
import { useFormat } from '~/locales/useFormat';
import { useGo } from '~/navigation/hooks';
import { DeviceTimeNote } from '~/screens/agenda/parts/DeviceTimeNote';
import { useNow } from '~/store/useNow';
import { whereIs } from '../parts/entries';
import { TimedRow } from '../parts/TimedRow';
import { meetingLink } from '../state/useMeetingLink';
import type { SheetProps } from './sheetProps';

/** Today's starred sessions and meetings, with what is still to come first. */
export function DaySheet({ guide: { today, links, congress }, steering }: SheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const now = useNow();

  function row(entry: AgendaEntry) {
    const link = entry.kind === 'session' ? { session: entry.id } : meetingLink(entry, links);
    return (
      <TimedRow
        span={entry}
        title={entry.kind === 'session' ? entry.title : t('map.meetingWith', { name: entry.title })}
        detail={whereIs(t, { within: entry.place, place: placeOfEntry(entry, links) })}
        onPress={() => (link ? steering.open({ kind: 'link', link }) : go('Meeting', { id: entry.id }))}
      />
    );
  }

  return (
    <MapSheet
      header={<SheetHeader title={format.day(congress.time.programmeDay(now), 'long')} />}
      rows={endedLast(today, now)}
      renderRow={row}
      onDismiss={steering.close}
    >
      {today.length > 0 && <DeviceTimeNote asDifference at={now} />}
      {today.length === 0 && (
        <Callout
          icon="star-outline"
          message={t('map.empty.day')}
          action={{ label: t('map.browse.day'), onPress: () => go('Agenda') }}
        />
      )}
    </MapSheet>
  );
}
