import type { MapScene } from '@brassard/map/messages';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '~/theme';
import { Offstage } from '../Offstage';
import { CONTROLS_HEIGHT } from './MapControls';
import { SHARES, SheetRoom } from './MapSheet';

/** From this width, a screen has the panel beside the picture rather than over it. */
const WIDE = { upright: 760, onItsSide: 560 };

export function useIsSideBySide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= (width > height ? WIDE.onItsSide : WIDE.upright);
}

/** A hidden tab measures nothing, which is no reason to move the camera. */
function useHeight(initial = 0) {
  const [height, setHeight] = useState(initial);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setHeight((last) => Math.round(layout.height) || last);
  return [height, measure] as const;
}

interface MapLayoutProps {
  /** It is told how much of it the rest covers. Without one, the panel has the screen. */
  picture?: (insets: MapScene['insets']) => ReactNode;
  controls: ReactNode;
  bar: ReactNode;
  panel: ReactNode;
  /** On a phone, the panel hides the picture, as search results do. */
  panelCovers: boolean;
  /** Another screen is in front. */
  isCovered: boolean;
}

/** The picture keeps its place in the tree in every arrangement, so its page never starts again. */
function Arrangement({ picture, controls, bar, panel, panelCovers }: MapLayoutProps) {
  const styles = useStyles();
  const safe = useSafeAreaInsets();
  const isBeside = useIsSideBySide() && picture !== undefined;
  const isSheet = !isBeside && !panelCovers && picture !== undefined;
  const [room, measureRoom] = useHeight(useWindowDimensions().height);
  const [barHeight, measureBar] = useHeight();
  const [sheetHeight, measureSheet] = useHeight();

  const top = isBeside ? safe.top + space.lg : barHeight;
  // A raised sheet slides over the picture and its controls, which would be of no use in the strip that is left.
  const covered = isBeside ? 0 : Math.min(sheetHeight, Math.ceil((room - barHeight) * SHARES.low));
  const isRaised = !isBeside && sheetHeight > covered;
  const side = isBeside ? space.lg : 0;
  const insets = useMemo(
    () => ({ top, right: side, bottom: covered + CONTROLS_HEIGHT, left: side }),
    [top, side, covered],
  );

  return (
    <View onLayout={measureRoom} style={[styles.screen, { marginLeft: safe.left, marginRight: safe.right }]}>
      <View
        style={[!picture ? styles.alone : isBeside ? styles.beside : styles.over, !isSheet && styles.solid]}
      >
        <View onLayout={measureBar} style={[styles.bar, { paddingTop: safe.top + space.md }]}>
          {bar}
        </View>
        <SheetRoom value={isSheet ? room - barHeight : null}>
          <View
            key={String(isSheet)}
            onLayout={isSheet ? measureSheet : undefined}
            style={!isSheet && styles.fill}
          >
            {panel}
          </View>
        </SheetRoom>
      </View>
      {picture && (
        <Offstage when={panelCovers && !isBeside} staysLive>
          {picture(insets)}
          {!isRaised && <View style={[styles.controls, { bottom: covered }]}>{controls}</View>}
        </Offstage>
      )}
    </View>
  );
}

/** A covered map stands still, so that it adds nothing to what a star or a bookmark costs in front of it. */
export const MapLayout = memo(Arrangement, (before, now) => before.isCovered && now.isCovered);

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, flexDirection: 'row', justifyContent: 'center', overflow: 'hidden' },
  over: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  beside: { width: 390, maxWidth: '50%', borderRightWidth: 1, borderRightColor: colours.line },
  alone: { flex: 1, maxWidth: size.column },
  solid: { backgroundColor: colours.card, pointerEvents: 'auto' },
  bar: { gap: space.xs, paddingBottom: space.xs, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
}));
