import type { CalendarEvent } from '@brassard/domain/agenda/calendar';
import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import { IconButton } from '~/components/IconButton';
import { provideRandomUuid } from '~/services/randomUuid';
import { saveFile } from '~/services/saveFile';
import { useMyAgenda } from '~/store/api/agenda';
import { useCongress } from '~/store/api/congress';
import { useServices } from '~/store/context';
import { toastError } from '../../errors';
import { pathOfEntry } from '../parts/entryLinks';
import { useWords } from '../parts/useWords';

/** Hands over the whole agenda as an .ics file. Private notes stay out of it. */
export function CalendarButton() {
  const { t, titleOf } = useWords();
  const { entries } = useMyAgenda();
  const congress = useCongress();
  const { clock, newId, serverUrl } = useServices();

  function eventOf(entry: AgendaEntry): CalendarEvent {
    const about =
      entry.kind === 'session' ? [entry.session.speakerNames.join(', '), entry.session.description] : [];
    const places = new Set([entry.place, congress.hall(entry.hallId)?.name, congress.venueName]);
    return {
      ...entry,
      summary: titleOf(entry),
      description: about.filter(Boolean).join('\n\n'),
      location: [...places].filter(Boolean).join(', '),
      url: `${serverUrl}/app/${pathOfEntry(entry)}`,
    };
  }

  async function exportAgenda() {
    const { toCalendar } = await import('@brassard/domain/agenda/calendar');
    provideRandomUuid(newId);
    const content = toCalendar(congress.name, entries.map(eventOf), clock.now());
    await saveFile({ name: 'agenda.ics', mimeType: 'text/calendar', content });
  }

  if (entries.length === 0) return null;
  return (
    <IconButton
      icon="calendar-export"
      label={t('agenda.calendar.export')}
      onPress={() => exportAgenda().catch(toastError)}
    />
  );
}
