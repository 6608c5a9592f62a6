import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams, type ToastProps } from 'react-native-toast-message';
import { create } from 'zustand';
import { useSettled } from '~/hooks/useSettled';
import { floating, radius, SchemeContext, size, space, themedStyles, type Tone } from '~/theme';
import { TONE_ICONS } from './Callout';
import { useWindowInsets } from './CoveredEdge';
import { ActionButton, type Action } from './form/ActionButton';
import { Icon } from './Icon';
import { Ornament, TextColumn } from './largeText';
import { useReducedMotion } from './motion/reducedMotion';
import { Row } from './Stack';
import { Txt } from './Txt';

const ABOVE_TAB_BAR = 80;

interface Footer {
  height: number;
  hasTabBar: boolean;
}

const useFooter = create<{ footer?: Footer }>(() => ({}));

/** Keeps toasts above a screen's footer, until the returned function is called. */
export function raiseToasts(footer: Footer): () => void {
  useFooter.setState({ footer });
  return () => useFooter.setState((state) => (state.footer === footer ? { footer: undefined } : state));
}

const riseFor = (footer?: Footer) =>
  footer ? Math.max(0, footer.height - (footer.hasTabBar ? 0 : ABOVE_TAB_BAR)) : 0;

interface ToastContent {
  title: string;
  detail?: string;
  tone?: Tone;
  action?: Action;
}

let showing: ToastContent | undefined;

function present(content: ToastContent): void {
  showing = content;
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action || content.detail ? 7000 : 3500,
    onHide() {
      if (showing === content) showing = undefined;
    },
  });
}

export function showToast(content: ToastContent): void {
  present(content);
  AccessibilityInfo.announceForAccessibility([content.title, content.detail].join(' '));
}

export function hideToast(): void {
  showing = undefined;
  Toast.hide();
}

function ToastCard({ title, detail, tone = 'green', action }: ToastContent) {
  const styles = useStyles();
  function act() {
    hideToast();
    action?.onPress();
  }
  return (
    <Row wrap style={styles.card}>
      <Ornament>
        <Icon name={TONE_ICONS[tone]} colour={tone} />
      </Ornament>
      <TextColumn>
        <Txt size="small" weight="bold" numberOfLines={4}>
          {title}
        </Txt>
        {detail ? (
          <Txt size="small" numberOfLines={10}>
            {detail}
          </Txt>
        ) : null}
      </TextColumn>
      {action && <ActionButton label={action.label} look="plain" compact onPress={act} />}
    </Row>
  );
}

/** A toast is dark in both schemes. Its live region is always there, so that a browser announces each one. */
function ToastRegion({ isVisible, position, props }: ToastConfigParams<ToastContent>) {
  const marginBottom = useFooter(({ footer }) => (position === 'bottom' ? riseFor(footer) : 0));
  return (
    <View role="status" style={[useStyles().region, { marginBottom }]}>
      <SchemeContext value="dark">{isVisible && <ToastCard {...props} />}</SchemeContext>
    </View>
  );
}

const config: ToastConfig = { message: (params) => <ToastRegion {...params} /> };

/** The library's spring keeps moving Undo for most of a second. */
const SLIDE = { type: 'timing', duration: 160 } as const;
const AT_ONCE = { type: 'timing', duration: 0 } as const;

const Host = (props: ToastProps) => (
  <Toast {...props} config={config} type="message" animationConfig={useReducedMotion() ? AT_ONCE : SLIDE} />
);

/** Goes inside a `KeyboardRoom`, since the library avoids the keyboard only on iOS. */
export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;
  // The first screen does not wait for the library and its animations to load.
  const isDue = useSettled(true, false);
  useEffect(() => {
    if (isDue && showing) present(showing);
  }, [isDue]);
  return isDue && <Host position="bottom" avoidKeyboard={false} bottomOffset={bottomOffset} />;
}

/** A sheet covers the app's toasts, so it shows them itself, and hands back the one that outlasts it. */
export function SheetToastHost() {
  useEffect(() => {
    const earlier = showing;
    return () => {
      if (showing && showing !== earlier) present(showing);
    };
  }, []);
  const topOffset = useWindowInsets().top + space.md;
  return <Host position="top" topOffset={topOffset} />;
}

const useStyles = themedStyles((colours) => ({
  region: { width: '100%', maxWidth: size.column, paddingHorizontal: space.md },
  card: {
    ...floating,
    justifyContent: 'flex-end',
    alignContent: 'center',
    columnGap: space.md,
    rowGap: 0,
    minHeight: 60,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.mutedTint,
  },
}));
