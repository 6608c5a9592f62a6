import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '~/components/Screen';
import { SideBySide } from '~/components/SideBySide';
import { Column, Row } from '~/components/Stack';
import { useHasSideMenu, useIsWide } from '~/components/staff/useIsWide';
import { useCongress } from '~/store/api/congress';
import { useOverview } from '~/store/api/staffConsole';
import { NextDoors } from '../cme/staff/parts/NextDoors';
import { Loaded } from '../Loaded';
import { Attention } from './parts/Attention';
import { CongressFigures, CongressStatus } from './parts/CongressStatus';
import { ConsoleMenu, QuickActions } from './parts/ConsoleMenu';
import { DailyCharts, MostStarred } from './parts/OverviewCharts';
import { SetupChecklist } from './parts/SetupChecklist';

export function ConsoleScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const hasSideMenu = useHasSideMenu();
  const isSetUp = useCongress().days.length > 0;
  const overview = useOverview(useIsFocused());
  const charted = overview.data?.done.sessions && overview.data;

  const status = (
    <>
      <CongressStatus />
      {isSetUp && !hasSideMenu && <QuickActions />}
      <Loaded from={overview}>
        {(data) => (
          <>
            {charted && <CongressFigures counts={data.counts} />}
            {data.incidents.length > 0 && <Attention overview={data} />}
            <SetupChecklist done={data.done} />
            {data.incidents.length === 0 && <Attention overview={data} />}
          </>
        )}
      </Loaded>
    </>
  );
  if (!isSetUp) return <Screen title={t('staff.title')}>{status}</Screen>;

  const onTheDay = (
    <>
      <NextDoors />
      {!hasSideMenu && <ConsoleMenu section="day" />}
    </>
  );
  const daily = charted && <DailyCharts overview={charted} />;
  const starred = charted && <MostStarred mostStarred={charted.mostStarred} />;
  const hasColumns = isWide && charted;
  return (
    <Screen
      title={t(hasSideMenu ? 'staff.menu.overview' : 'staff.title')}
      width={hasColumns ? 'wide' : 'column'}
    >
      {hasColumns ? (
        <Row gap="xl" style={styles.columns}>
          <Column gap="lg" style={styles.main}>
            {status}
            {daily}
          </Column>
          <Column gap="lg" style={styles.side}>
            {onTheDay}
            {starred}
          </Column>
        </Row>
      ) : (
        <>
          {status}
          {onTheDay}
          {daily}
          {starred}
        </>
      )}
      {!hasSideMenu && (
        <SideBySide minWidth={300} gap="xl">
          <ConsoleMenu section="files" />
          <ConsoleMenu section="congress" />
        </SideBySide>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  main: { flex: 5 },
  side: { flex: 3 },
});
