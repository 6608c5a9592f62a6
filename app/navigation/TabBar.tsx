import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo } from 'react';
import { CountDot } from '~/components/CountDot';
import { Icon, type IconName } from '~/components/Icon';
import { useKeyboardIsOpen } from '~/components/KeyboardRoom';
import { Column } from '~/components/Stack';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useRowTranslator } from '~/locales/useLanguage';
import { useWaiting } from '~/screens/network/useWaiting';
import { SchemeContext, schemes, size, space, themedStyles } from '~/theme';
import { screenNamed } from './allScreens';
import { TAB_NAMES, tabRoute, type TabName } from './tabs';

const ICONS: Record<TabName, [idle: IconName, active: IconName]> = {
  Home: ['home-variant-outline', 'home-variant'],
  Agenda: ['calendar-month-outline', 'calendar-month'],
  Network: ['account-group-outline', 'account-group'],
  Badge: ['badge-account-horizontal-outline', 'badge-account-horizontal'],
  Map: ['map-outline', 'map'],
  More: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
};

interface TabFaceProps {
  tab: TabName;
  isOpen: boolean;
  count: number;
}

const TabFace = memo(function TabFace({ tab, isOpen, count }: TabFaceProps) {
  const t = useRowTranslator();
  const styles = useStyles();
  return (
    <SchemeContext value="light">
      <Column>
        <Column style={[styles.pill, isOpen && styles.openPill]}>
          <Icon name={ICONS[tab][isOpen ? 1 : 0]} colour={isOpen ? 'plum' : 'onBarMuted'} />
        </Column>
        {count > 0 && (
          <SchemeContext value="dark">
            <CountDot count={count} style={styles.count} />
          </SchemeContext>
        )}
      </Column>
      <Txt
        size="caption"
        weight={isOpen ? 'bold' : 'medium'}
        colour={isOpen ? 'onBar' : 'onBarMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {t(`common.tabs.${tab}`)}
      </Txt>
    </SchemeContext>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useRowTranslator();
  const styles = useStyles();
  const waiting = Object.values(useWaiting()).reduce((sum, count) => sum + count);
  const current = state.routes[state.index];
  if (useKeyboardIsOpen()) return null;
  if (current && screenNamed(getFocusedRouteNameFromRoute(current))?.hidesTabs) return null;

  function open(tab: TabName) {
    const target = state.routes.find(({ name }) => name === tabRoute(tab))?.key;
    // The open tab's stack hears this, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (target !== current?.key) navigation.navigate(tabRoute(tab));
  }

  return (
    <Column role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Column role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((tab) => {
          const isOpen = current?.name === tabRoute(tab);
          const count = tab === 'Network' ? waiting : 0;
          return (
            <Tappable
              key={tab}
              role="tab"
              aria-label={
                count > 0 ? t('common.withCount', { label: t(`common.tabs.${tab}`), count }) : undefined
              }
              aria-selected={isOpen}
              onPress={() => open(tab)}
              style={styles.tab}
            >
              <TabFace tab={tab} isOpen={isOpen} count={count} />
            </Tappable>
          );
        })}
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.bar },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.xs,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: {
    width: 50,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: -4, right: -2 },
  openPill: { backgroundColor: schemes.light.plumTint },
}));
