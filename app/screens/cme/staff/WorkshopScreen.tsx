import { arrivedLate } from '@brassard/domain/cme/checkIn';
import type { StaffAttendance } from '@brassard/domain/cme/staffSchemas';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { reasonOf, statusTag } from '~/components/cme/wording';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { IconButton } from '~/components/IconButton';
import { Monogram } from '~/components/Monogram';
import { Screen } from '~/components/Screen';
import { Row } from '~/components/Stack';
import { AboveList } from '~/components/staff/ConsoleList';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { useGo, useParams } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { useAttendanceList, useWorkshop } from '~/store/api/cmeStaff';
import { useCongress } from '~/store/api/congress';
import { ATTENDEE_FIELDS, SearchedList } from './parts/SearchedList';
import { SeatCount } from './parts/SeatCount';
import { lateTag, overlapTag } from './parts/tags';

const hasOverlap = ({ overlapsWith }: StaffAttendance) => overlapsWith.length > 0;

/** A workshop's attendance list. */
export function WorkshopScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'StaffWorkshop'>();
  const { time } = useCongress();
  const go = useGo();
  const isFocused = useIsFocused();
  const workshop = useWorkshop(id, isFocused).data;
  const attendances = useAttendanceList(id, isFocused);

  const addByHand = (
    <IconButton
      icon="account-plus-outline"
      label={t('cme.staff.addByHand')}
      onPress={() => go('StaffAddAttendance', { id })}
    />
  );
  const footer = (
    <Row wrap>
      <ActionButton
        label={t('cme.staff.scanBadges')}
        icon="line-scan"
        look="outlined"
        compact
        grow
        onPress={() => go('StaffBadgeScan', { sessionId: id })}
      />
      <ActionButton
        label={t('cme.staff.doorCode')}
        icon="qrcode"
        compact
        grow
        onPress={() => go('StaffDoor', { id })}
      />
    </Row>
  );
  const row = (one: StaffAttendance) => (
    <ConsoleRow
      title={one.name}
      leading={<Monogram name={one.name} />}
      facts={[
        one.badgeNumber,
        one.source === 'staff' ? t('cme.staff.addedByHand') : time.clock(one.scannedAt),
        reasonOf(t, one),
      ]}
      tags={[statusTag(t, one.status), arrivedLate(one) && lateTag(t), hasOverlap(one) && overlapTag(t)]}
      onPress={() => go('StaffAttendance', { sessionId: id, registrantId: one.registrantId })}
    />
  );

  return (
    <Screen
      title={workshop?.title ?? t('cme.staff.attendance')}
      actions={workshop && addByHand}
      footer={workshop && footer}
      scroll={false}
      width="wide"
    >
      {workshop && (
        <AboveList>
          <SeatCount workshop={workshop} />
        </AboveList>
      )}
      <Loaded from={attendances} padded>
        {(list) => (
          <SearchedList<StaffAttendance>
            items={list}
            searchLabel={t('cme.staff.searchPeople')}
            fields={ATTENDEE_FIELDS}
            filters={[
              {
                value: 'rejected',
                label: t('cme.status.rejected'),
                keeps: ({ status }) => status === 'rejected',
              },
              { value: 'late', label: t('cme.staff.arrivedLate'), keeps: arrivedLate },
              { value: 'overlap', label: t('cme.staff.overlap'), keeps: hasOverlap },
            ]}
            row={row}
            empty={
              <EmptyState
                icon="account-clock-outline"
                title={t('cme.staff.nobody.title')}
                message={t('cme.staff.nobody.message')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
