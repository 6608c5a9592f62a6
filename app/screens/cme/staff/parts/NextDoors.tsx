import { doorState } from '@brassard/domain/cme/checkIn';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '~/components/SectionHeading';
import { Column } from '~/components/Stack';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { useGo } from '~/navigation/hooks';
import { useWorkshops } from '~/store/api/cmeStaff';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';
import { doorTags, seatsTag } from './tags';

const SHOWN = 3;

/** Today's workshops whose doors are open, or are the next to open. */
export function NextDoors() {
  const { t } = useTranslation();
  const { time } = useCongress();
  const go = useGo();
  const now = useNow();
  const today = time.programmeDay(now);
  const ahead = useWorkshops(useIsFocused()).data?.filter(
    (one) => !one.cancelled && time.programmeDay(one.start) === today && doorState(one, now) !== 'closed',
  );
  if (!ahead?.length) return null;

  return (
    <Column gap="sm">
      <SectionHeading title={t('cme.staff.nextDoors')} onSeeAll={() => go('StaffWorkshops')} />
      {ahead.slice(0, SHOWN).map((workshop) => (
        <ConsoleRow
          key={workshop.id}
          title={workshop.title}
          facts={[time.clock(workshop.start), workshop.stageName ?? '']}
          tags={[seatsTag(t, workshop), ...doorTags(t, workshop, now)]}
          onPress={() => go('StaffWorkshop', { id: workshop.id })}
        />
      ))}
    </Column>
  );
}
