import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, size, space, textSize, themedStyles } from '~/theme';
import { useWindowInsets } from './CoveredEdge';
import { oncePerClick, oncePerTap } from './doubleTap';
import { IconButton } from './IconButton';
import { KeyboardRoom } from './KeyboardRoom';
import { Appear } from './motion/Appear';
import { DragPanel } from './motion/DragPanel';
import { PageScroller } from './PageScroller';
import { Row } from './Stack';
import { SheetToastHost } from './toast';
import { Txt } from './Txt';

/** From this width there is a mouse, and the window's lower edge is far from it. */
const DIALOG_FROM = 900;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Turn it off for content with a list of its own. The sheet is then tall, and gives no padding. */
  scroll?: boolean;
}

export const SheetHandle = () => <View style={useStyles().handle} />;

/** A modal sheet, open for as long as it is rendered. In a wide window it is a centred dialog. */
export function Sheet({ title, onClose, footer, scroll = true, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top: marginTop, bottom: paddingBottom } = useWindowInsets();
  const isDialog = useWindowDimensions().width >= DIALOG_FROM;
  // A browser's Back can cover the page without removing it.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  // A browser would give the keyboard's focus to a Pressable, where nobody could see it.
  const tapOutside = Platform.select<object>({
    web: oncePerClick(onClose),
    default: { onStartShouldSetResponder: () => true, onResponderRelease: oncePerTap(onClose) },
  });
  const grip = (
    <>
      {!isDialog && <SheetHandle />}
      <Row style={[styles.header, isDialog && styles.dialogHeader]}>
        <Txt role="heading" aria-level={2} size="heading" weight="bold" style={styles.title}>
          {title}
        </Txt>
        <IconButton icon="close" colour="muted" label={t('common.close')} onPress={onClose} />
      </Row>
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardRoom>
        <View {...tapOutside} style={StyleSheet.absoluteFill} />
        <View style={styles.spacer} />
        <Appear
          how="rise"
          style={[styles.place, { marginTop }, isDialog && styles.dialogPlace, !scroll && styles.tall]}
        >
          <DragPanel
            grip={grip}
            onSwipe={(direction) => direction === 'down' && onClose()}
            style={[styles.panel, { paddingBottom }, isDialog && styles.dialog]}
          >
            {scroll ? (
              <PageScroller contentContainerStyle={styles.content}>{children}</PageScroller>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </DragPanel>
        </Appear>
        {isDialog && <View style={styles.spacer} />}
      </KeyboardRoom>
      <SheetToastHost />
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  spacer: { flex: 1, pointerEvents: 'none' },
  title: { flex: 1, lineHeight: textSize('body').lineHeight },
  scrim: { backgroundColor: colours.scrim },
  place: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    flexShrink: 1,
    alignSelf: 'center',
  },
  tall: { height: '80%' },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  dialogPlace: { maxWidth: 520 },
  dialog: { borderRadius: radius.sheet, overflow: 'hidden' },
  dialogHeader: { paddingTop: space.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colours.line,
  },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
