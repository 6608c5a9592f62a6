import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Frozen } from '~/components/Frozen';
import { Offstage } from '~/components/Offstage';
import { useSettled } from '~/hooks/useSettled';

const PAGES = [0, 1, 2];
const UNSEEN = {};

interface DayPagesProps {
  days: string[];
  day: string;
  children(day: string): ReactNode;
}

/** Shows a day, and keeps the two beside it drawn out of sight. They catch up with a change once it has been shown. */
export function DayPages(props: DayPagesProps) {
  const { days, day, children: draw } = props;
  const isAtRest = useSettled<object>(props, UNSEEN) === props;
  const shown = days.indexOf(day);
  return PAGES.map((page) => {
    const index = [shown, shown + 1, shown - 1].find((near) => near % PAGES.length === page) ?? -1;
    const held = days[index];
    return (
      <Offstage
        key={page}
        when={held !== day}
        style={[StyleSheet.absoluteFill, held !== day && styles.unseen]}
      >
        <Frozen when={held !== day && !(held && isAtRest)}>
          {held && (held === day || isAtRest) && draw(held)}
        </Frozen>
      </Offstage>
    );
  });
}

const styles = StyleSheet.create({
  // On a phone, Offstage leaves its page in sight.
  unseen: Platform.select({ native: { opacity: 0, pointerEvents: 'none' }, default: {} }),
});
