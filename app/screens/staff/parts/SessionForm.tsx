import { clashesWith } from '@brassard/domain/agenda/clashes';
import type { Stage } from '@brassard/domain/congress/schemas';
import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import { typedSpan, type SessionDraft, type SessionEntries } from '@brassard/domain/staff/sessionForm';
import { dotted } from '@brassard/domain/text/dotted';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ChipsEntry } from '~/components/form/ChipsEntry';
import { PickerEntry } from '~/components/form/PickerEntry';
import { SwitchEntry } from '~/components/form/SwitchEntry';
import { TextEntry } from '~/components/form/TextEntry';
import { ListGroup } from '~/components/ListRow';
import { SideBySide } from '~/components/SideBySide';
import { LongTextEntry } from '~/components/staff/LongTextEntry';
import { namedOptions } from '~/components/staff/namedOptions';
import { useFormat } from '~/locales/useFormat';
import { useCongress } from '~/store/api/congress';
import { useAllSessions } from '~/store/api/staffConsole';

const RIVALS_NAMED = 3;

interface SessionFormProps extends PropsWithChildren {
  control: Control<SessionEntries, unknown, SessionDraft>;
  sessionId?: string;
  /** Goes under the time and the stage. */
  aboutMove?: ReactNode;
}

function SlotEntries({ control, sessionId = '' }: SessionFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { time, days, stages, hall } = useCongress();
  const sessions = useAllSessions().data ?? [];
  const [day, clock, minutes, stageId] = useWatch({ control, name: ['day', 'clock', 'minutes', 'stageId'] });
  const span = typedSpan({ day, clock, minutes }, time);
  const atThatTime = span ? clashesWith({ id: sessionId, ...span }, sessions) : [];
  const rivals = atThatTime.filter((session) => session.stageId === stageId).slice(0, RIVALS_NAMED);
  const taken = new Set(atThatTime.map((session) => session.stageId));
  const freeFirst = sortByName(stages).sort((a, b) => Number(taken.has(a.id)) - Number(taken.has(b.id)));

  function aboutStage({ id, name, hallId }: Stage) {
    const hallName = hall(hallId)?.name;
    const state = span && t(taken.has(id) ? 'staff.session.takenThen' : 'staff.session.freeThen');
    return dotted(state, hallName !== name && hallName);
  }

  return (
    <>
      <ChipsEntry
        control={control}
        name="day"
        label={t('staff.session.day')}
        options={[...new Set([...days, day])]
          .sort()
          .map((value) => ({ value, label: format.day(value, 'short') }))}
      />
      <SideBySide minWidth={130}>
        <TextEntry
          control={control}
          name="clock"
          label={t('staff.fields.start')}
          hint={t('staff.session.clockHint')}
          inputMode="numeric"
        />
        <TextEntry
          control={control}
          name="minutes"
          label={t('staff.session.minutes')}
          hint={span && t('staff.session.endsAt', { clock: time.clock(span.end) })}
          inputMode="numeric"
        />
      </SideBySide>
      <PickerEntry
        control={control}
        name="stageId"
        label={t('staff.fields.stageId')}
        options={namedOptions(freeFirst, t('staff.session.noStage'), aboutStage)}
      />
      {rivals.length > 0 && (
        <Callout
          tone="amber"
          title={t('staff.session.stageTaken')}
          message={rivals
            .map(({ title, start, end }) => `${time.clock(start)}–${time.clock(end)} · ${title}`)
            .join('\n')}
        />
      )}
    </>
  );
}

export function SessionForm({ control, sessionId, aboutMove, children }: SessionFormProps) {
  const { t } = useTranslation();
  const { tracks } = useCongress();
  const entry = (name: Exclude<keyof SessionEntries, 'day' | 'clock' | 'minutes'>) => ({
    control,
    name,
    label: t(`staff.fields.${name}`),
  });

  return (
    <SideBySide minWidth={400} gap="xl">
      <>
        <TextEntry {...entry('title')} />
        <SlotEntries control={control} sessionId={sessionId} />
        {aboutMove}
        <PickerEntry
          {...entry('trackId')}
          options={namedOptions(sortByName(tracks), t('staff.session.noTrack'))}
        />
      </>
      <>
        <TextEntry {...entry('speakerNames')} hint={t('staff.onePerLine')} multiline autoCapitalize="words" />
        <LongTextEntry {...entry('description')} />
        <ListGroup>
          <SwitchEntry {...entry('isWorkshop')} hint={t('staff.session.workshopHint')} />
        </ListGroup>
        <SideBySide minWidth={130}>
          <TextEntry {...entry('cmeHours')} placeholder="0" inputMode="decimal" />
          <TextEntry {...entry('capacity')} placeholder={t('staff.session.noLimit')} inputMode="numeric" />
        </SideBySide>
        {children}
      </>
    </SideBySide>
  );
}
