import { MAX_MEETING_NOTE_LENGTH } from '@brassard/domain/network/limits';
import { MEETING_DURATIONS } from '@brassard/domain/network/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/Chip';
import { ChipsEntry } from '~/components/form/ChipsEntry';
import { EntryFrame } from '~/components/form/entry';
import { PickerEntry } from '~/components/form/PickerEntry';
import { TextEntry } from '~/components/form/TextEntry';
import { nameOf } from '~/components/network/personWords';
import { OptionSheet } from '~/components/OptionSheet';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useCongress } from '~/store/api/congress';
import { useSuggestedStarts } from '~/store/api/network/meetings';
import { size } from '~/theme';
import { DeviceTimeNote } from '../../agenda/parts/DeviceTimeNote';
import { useWhen } from '../../useWhen';
import { ClashWarning } from './ClashWarning';
import type { Invitee } from './useInvitees';
import type { MeetingForm } from './useMeetingForm';

function SuggestedTimes({ form }: { form: MeetingForm }) {
  const { t } = useTranslation();
  const { time } = useCongress();
  const { starts, isAvailable } = useSuggestedStarts(form.query);
  if (!isAvailable) return null;
  return (
    <EntryFrame label={t('network.form.suggested')}>
      <Row
        wrap
        role="radiogroup"
        aria-label={t('network.form.suggested')}
        style={{ rowGap: 0, minHeight: size.target }}
      >
        {starts?.map((start) => (
          <Chip
            key={start}
            kind="radio"
            label={time.clock(start)}
            selected={start === form.start}
            onPress={() => form.fill('clock', time.clock(start))}
          />
        ))}
        {!starts?.length && (
          <Txt size="small" colour="muted">
            {t(starts ? 'network.form.noSuggestions' : 'network.form.suggesting')}
          </Txt>
        )}
      </Row>
    </EntryFrame>
  );
}

function PlaceEntry({ form }: { form: MeetingForm }) {
  const { t } = useTranslation();
  const { halls } = useCongress();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Column gap="xs">
      <TextEntry
        control={form.control}
        name="place"
        label={t('network.form.place')}
        placeholder={t('network.form.placeExample')}
      />
      {halls.length > 0 && (
        <Row>
          <Chip
            kind="button"
            icon="map-marker-outline"
            label={t('network.form.chooseHall')}
            onPress={() => setChoosing(true)}
          />
        </Row>
      )}
      {isChoosing && (
        <OptionSheet
          title={t('network.form.chooseHall')}
          options={halls.map(({ name }) => ({ value: name, label: name }))}
          selected={[]}
          onChange={([name = '']) => form.fill('place', name)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Column>
  );
}

export function MeetingEntries({ form, invitees }: { form: MeetingForm; invitees: Invitee[] }) {
  const { t } = useTranslation();
  const { time } = useCongress();
  const when = useWhen();
  const { control, start, query } = form;
  const people = useMemo(
    () =>
      invitees.map(({ person, firm }) => ({
        value: person.id,
        label: dotted(nameOf(person, firm?.name), firm?.name ?? person.organisation),
      })),
    [invitees],
  );

  return (
    <>
      <PickerEntry control={control} name="inviteeId" label={t('network.form.invitee')} options={people} />
      <ChipsEntry
        control={control}
        name="day"
        label={t('network.form.day')}
        options={form.days.map((day) => ({ value: day, label: when.day(day) }))}
      />
      <ChipsEntry
        control={control}
        name="durationMin"
        label={t('network.form.duration')}
        options={MEETING_DURATIONS.map((minutes) => ({
          value: minutes,
          label: t('network.meetings.minutes', { minutes }),
        }))}
      />
      <SuggestedTimes form={form} />
      <Column gap="sm">
        <PickerEntry
          control={control}
          name="clock"
          label={t('network.form.start')}
          options={form.starts.map(time.clock).map((clock) => ({ value: clock, label: clock }))}
        />
        {start ? <DeviceTimeNote at={start} /> : null}
        {start ? <ClashWarning slot={{ id: '', start, durationMin: query.durationMin }} /> : null}
      </Column>
      <PlaceEntry form={form} />
      <TextEntry
        control={control}
        name="note"
        label={t('network.form.note')}
        placeholder={t('network.form.noteExample')}
        multiline
        countUpTo={MAX_MEETING_NOTE_LENGTH}
      />
    </>
  );
}
