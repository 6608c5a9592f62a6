import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '~/components/Screen';
import { SideBySide } from '~/components/SideBySide';
import { Column, Row } from '~/components/Stack';
import { useIsWide } from '~/components/staff/useIsWide';
import { useCongress } from '~/store/api/congress';
import { useOverview } from '~/store/api/staffConsole';
import { Loaded } from '../Loaded';
import { Attention } from './parts/Attention';
import { CongressFigures, CongressStatus } from './parts/CongressStatus';
import { ConsoleMenu, QuickActions } from './parts/ConsoleMenu';
import { DailyCharts, MostStarred } from './parts/OverviewCharts';
import { SetupChecklist } from './parts/SetupChecklist';

export function ConsoleScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isSetUp = useCongress().days.length > 0;
  const overview = useOverview(useIsFocused());
  const hasProgramme = overview.data?.done.sessions;

  const status = (
    <>
      <CongressStatus />
      <Loaded from={overview}>
        {(data) => (
          <>
            {hasProgramme && <CongressFigures counts={data.counts} />}
            {data.incidents.length > 0 && <Attention overview={data} />}
            <SetupChecklist done={data.done} />
            {data.incidents.length === 0 && <Attention overview={data} />}
          </>
        )}
      </Loaded>
    </>
  );
  if (!isSetUp) return <Screen title={t('staff.title')}>{status}</Screen>;

  const charted = hasProgramme && overview.data;
  const daily = charted && <DailyCharts overview={charted} />;
  const onTheDay = (
    <ConsoleMenu section="day">
      <QuickActions />
    </ConsoleMenu>
  );
  return (
    <Screen title={t('staff.title')} width={isWide ? 'wide' : 'column'}>
      {isWide ? (
        <Row gap="xl" style={styles.columns}>
          <Column grow gap="lg">
            {status}
            {daily}
          </Column>
          <Column style={styles.menu}>{onTheDay}</Column>
        </Row>
      ) : (
        <>
          {status}
          {onTheDay}
          {daily}
        </>
      )}
      <SideBySide minWidth={300} gap="xl">
        {charted && <MostStarred mostStarred={charted.mostStarred} />}
        <ConsoleMenu section="files" />
        <ConsoleMenu section="congress" />
      </SideBySide>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' }, menu: { width: 360 } });
