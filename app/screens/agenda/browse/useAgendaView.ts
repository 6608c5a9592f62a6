import { NO_FILTERS } from '@brassard/domain/agenda/filters';
import { openingDay, type Programme } from '@brassard/domain/agenda/programme';
import { useState } from 'react';
import { useParams } from '~/navigation/hooks';
import { useLocalValue } from '~/store/hooks';
import type { LocalValue } from '~/store/localValues';

const programmeAsList: LocalValue<boolean> = { name: 'programmeAsList', owner: 'device', initial: true };
const myAgendaAsList: LocalValue<boolean> = { name: 'myAgendaAsList', owner: 'device', initial: false };

/** What the Agenda tab shows. A link may choose the day and whose agenda; the rest is the delegate's. */
export function useAgendaView(programme: Programme, now: number) {
  const link = useParams<'Agenda'>();
  const [followed, setFollowed] = useState<typeof link>();
  const [chosenDay, setDay] = useState<string>();
  const [isMine, setMine] = useState(false);
  const [filters, setFilters] = useState(NO_FILTERS);
  /** Undefined while the search box is closed. */
  const [query, setQuery] = useState<string>();
  const [asList, setAsList] = useLocalValue(isMine ? myAgendaAsList : programmeAsList);

  if ((link?.show || link?.day) && link !== followed) {
    setFollowed(link);
    setDay(link.day);
    setMine(link.show === 'mine');
    setQuery(undefined);
  }

  const day = chosenDay && programme.days.includes(chosenDay) ? chosenDay : openingDay(programme, now);
  return { day, setDay, isMine, setMine, filters, setFilters, query, setQuery, asList, setAsList };
}

export type AgendaView = ReturnType<typeof useAgendaView>;
