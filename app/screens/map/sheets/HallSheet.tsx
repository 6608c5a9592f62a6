import type { Session } from '@brassard/domain/agenda/schemas';
import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import { dotted } from '@brassard/domain/text/dotted';
import { endedLast, sessionsIn, standsIn } from '@brassard/domain/venue/guide';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/Chip';
import { MapSheet } from '~/components/map/MapSheet';
import { levelName, placeName } from '~/components/map/placeNames';
import { SheetHeader } from '~/components/map/SheetHeader';
import { Row } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { DeviceTimeNote } from '~/screens/agenda/parts/DeviceTimeNote';
import { StarButton } from '~/screens/agenda/parts/StarButton';
import { useNow } from '~/store/useNow';
import { standEntry, type Entry } from '../parts/entries';
import { EntryRow } from '../parts/EntryRow';
import { TimedRow } from '../parts/TimedRow';
import { DirectionsButton, WayThere } from '../parts/WayThere';
import type { Destination } from '../state/destination';
import type { SheetProps } from './sheetProps';

/** A hall or service, with the sessions and firms that are in it. */
export function HallSheet({ destination, ...sheet }: SheetProps & { destination: Destination }) {
  const { t } = useTranslation();
  const go = useGo();
  const now = useNow();
  const { place, session: linked, name, hallName } = destination;
  const { programme, stands, links, congress } = sheet.guide;
  const [wantsSessions, setWantsSessions] = useState(linked !== undefined);

  const sessions = useMemo(() => {
    const here = place && programme ? endedLast(sessionsIn(place, programme, links), now) : [];
    return linked && !linked.cancelled ? [linked, ...here.filter((session) => session !== linked)] : here;
  }, [place, programme, links, now, linked]);
  const firms = useMemo(
    () =>
      sortByName((place ? standsIn(place, stands, links) : []).map((stand) => standEntry(stand, congress))),
    [place, stands, links, congress],
  );

  const { programmeDay } = congress.time;
  const today = sessions.filter(({ start }) => programmeDay(start) === programmeDay(now)).length;
  const hasBoth = sessions.length > 0 && firms.length > 0;
  const showsSessions = hasBoth ? wantsSessions : firms.length === 0;
  const tally = showsSessions
    ? today > 0 && t('map.sessionsToday', { count: today })
    : t('map.firms', { count: firms.length });

  const row = (item: Session | Entry) =>
    'link' in item ? (
      <EntryRow
        entry={item}
        detail={item.place ? dotted(placeName(t, item.place), item.firm?.categories[0]) : undefined}
        onPick={({ link }) => sheet.steering.open({ kind: 'link', link })}
      />
    ) : (
      <TimedRow
        span={item}
        title={item.title}
        trailing={<StarButton session={item} />}
        onPress={() => go('Session', { id: item.id })}
      />
    );

  return (
    <MapSheet<Session | Entry>
      header={
        <SheetHeader
          title={name}
          detail={dotted(hallName, place && levelName(t, place.level), tally)}
          trailing={<DirectionsButton {...sheet} />}
        />
      }
      rows={showsSessions ? sessions : firms}
      renderRow={row}
      moreLabel={showsSessions && today < sessions.length ? t('map.showAllDays') : undefined}
      peek={hasBoth && !showsSessions ? 1 : 2}
      onDismiss={sheet.steering.close}
    >
      <WayThere {...sheet} />
      {hasBoth && (
        <Row wrap role="radiogroup">
          <Chip
            kind="radio"
            label={t('map.exhibitors')}
            selected={!showsSessions}
            onPress={() => setWantsSessions(false)}
          />
          <Chip
            kind="radio"
            label={t('map.sessions')}
            selected={showsSessions}
            onPress={() => setWantsSessions(true)}
          />
        </Row>
      )}
      {showsSessions && sessions[0] && <DeviceTimeNote asDifference at={sessions[0].start} />}
    </MapSheet>
  );
}
