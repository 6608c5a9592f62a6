import { arrivedLate } from '@brassard/domain/cme/checkIn';
import type { StaffAttendance } from '@brassard/domain/cme/staffSchemas';
import { dotted } from '@brassard/domain/text/dotted';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reasonOf, statusTag } from '~/components/cme/wording';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { ListScreen } from '~/components/staff/ListScreen';
import { PERSON_FIELDS, personListing } from '~/components/staff/personListing';
import { useIsWide } from '~/components/staff/useIsWide';
import { useGo, useParams } from '~/navigation/hooks';
import { Loaded } from '~/screens/Loaded';
import { SearchedList } from '~/screens/staff/parts/SearchedList';
import { useAttendanceList, useWorkshop } from '~/store/api/cmeStaff';
import { useCongress } from '~/store/api/congress';
import { space } from '~/theme';
import { lateTag, overlapTag } from './parts/tags';
import { WorkshopHeader } from './parts/WorkshopHeader';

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

  const header = workshop && <WorkshopHeader workshop={workshop} />;
  // A long title, large text or the keyboard would leave a phone's list no room.
  const scrollsAway = !useIsWide() && Boolean(attendances.data?.length);
  const buttons = (
    <>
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
    </>
  );
  const scanOf = (one: StaffAttendance) =>
    dotted(one.source === 'staff' ? t('cme.staff.addedByHand') : time.clock(one.scannedAt), reasonOf(t, one));

  return (
    <ListScreen
      title={t('cme.staff.attendance')}
      add={
        workshop && {
          icon: 'account-plus-outline',
          label: t('cme.staff.addByHand'),
          onPress: () => go('StaffAddAttendance', { id }),
        }
      }
      buttons={workshop && buttons}
    >
      {!scrollsAway && <View style={styles.header}>{header}</View>}
      <Loaded from={attendances} padded>
        {(list) => (
          <SearchedList
            items={list}
            header={scrollsAway ? header : undefined}
            searchLabel={t('cme.staff.searchPeople')}
            fields={PERSON_FIELDS}
            filters={[
              {
                value: 'rejected',
                label: t('cme.status.rejected'),
                keeps: ({ status }) => status === 'rejected',
              },
              { value: 'late', label: t('cme.staff.arrivedLate'), keeps: arrivedLate },
              { value: 'overlap', label: t('cme.staff.overlap'), keeps: hasOverlap },
            ]}
            {...personListing(t, { heading: t('staff.columns.scan'), share: 3, text: scanOf })}
            tags={(one) => [
              statusTag(t, one.status),
              arrivedLate(one) && lateTag(t),
              hasOverlap(one) && overlapTag(t),
            ]}
            onOpen={({ registrantId }) => go('StaffAttendance', { sessionId: id, registrantId })}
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
    </ListScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg, paddingTop: space.xs } });
