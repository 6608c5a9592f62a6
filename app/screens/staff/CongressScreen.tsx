import { congressSetupSchema } from '@brassard/domain/congress/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import { venueTime } from '@brassard/domain/time/venueTime';
import { SystemZone } from 'luxon';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { DayEntry } from '~/components/form/DayEntry';
import { PickerEntry } from '~/components/form/PickerEntry';
import { TextEntry } from '~/components/form/TextEntry';
import { SideBySide } from '~/components/SideBySide';
import { CongressBanner } from '~/components/staff/CongressBanner';
import { useIsWide } from '~/components/staff/useIsWide';
import { useFormat } from '~/locales/useFormat';
import { useCongress } from '~/store/api/congress';
import { useSetUpCongress } from '~/store/api/staffConsole';
import { useNow } from '~/store/useNow';
import { FormScreen, useFinish } from './parts/FormScreen';
import { timeZoneOptions } from './parts/timeZoneOptions';
import { useStaffForm } from './parts/useStaffForm';

export function CongressScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, venueName, firstDay, lastDay, time } = useCongress();
  const now = useNow();
  const isWide = useIsWide();
  const setUp = useSetUpCongress();
  const finish = useFinish();
  const timeZone = firstDay ? time.timeZone : SystemZone.instance.name;
  const zones = useMemo(() => timeZoneOptions(timeZone, format), [timeZone, format]);

  const initial = { name, venueName, timeZone, firstDay: firstDay ?? '', lastDay: lastDay ?? '' };
  const form = useStaffForm(congressSetupSchema, initial, async (setup) => {
    await setUp.mutateAsync(setup);
    finish(t('staff.saved'));
  });
  const { control } = form;
  const typed = { ...initial, ...useWatch({ control }) };
  const near = typed.firstDay || time.calendarDay(now);
  const clock = venueTime(typed.timeZone).clock(now);
  const dates =
    typed.firstDay && typed.firstDay <= typed.lastDay && format.dayRange(typed.firstDay, typed.lastDay);

  return (
    <FormScreen title={t(firstDay ? 'staff.menu.congress' : 'staff.setup.steps.congress')} form={form}>
      <SideBySide minWidth={400} gap="xl">
        <>
          <TextEntry
            control={control}
            name="name"
            label={t('staff.congress.name')}
            hint={t('staff.congress.nameHint')}
            autoCapitalize="words"
          />
          <TextEntry
            control={control}
            name="venueName"
            label={t('staff.congress.venueName')}
            autoCapitalize="words"
          />
          <SideBySide minWidth={200}>
            <DayEntry control={control} name="firstDay" label={t('staff.congress.firstDay')} near={near} />
            <DayEntry control={control} name="lastDay" label={t('staff.congress.lastDay')} near={near} />
          </SideBySide>
          <PickerEntry
            control={control}
            name="timeZone"
            label={t('staff.congress.timeZone')}
            hint={t('staff.congress.clockThere', { clock })}
            options={zones}
          />
          {firstDay && typed.timeZone !== timeZone && (
            <Callout tone="amber" message={t('staff.congress.zoneWarning')} />
          )}
        </>
        {isWide && (
          <CongressBanner
            status={t('staff.status.clock', { clock })}
            name={typed.name || t('staff.congress.name')}
            detail={dotted(dates, typed.venueName)}
          />
        )}
      </SideBySide>
    </FormScreen>
  );
}
