import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '~/theme';
import { PageScroller } from './PageScroller';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Column } from './Stack';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** In place of the usual header that `title` gives. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** Turn it off for a screen with a list of its own, which then gets no padding either. */
  scroll?: boolean;
  width?: 'column' | 'wide' | 'full';
}

/** The frame of every screen. Its insets leave out whatever the offline banner and the tab bar already cover. */
export function Screen({
  title,
  root,
  actions,
  header,
  footer,
  scroll = true,
  width = 'column',
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const column = [styles.full, styles[width]];
  return (
    <Column
      style={[
        styles.page,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <Column style={column}>
        {title === undefined ? header : <ScreenHeader title={title} root={root} actions={actions} />}
      </Column>
      {scroll ? (
        <PageScroller tabIndex={0} contentContainerStyle={[column, styles.content]}>
          {children}
        </PageScroller>
      ) : (
        <Column style={[column, styles.fill]}>{children}</Column>
      )}
      {footer ? <ScreenFooter style={[column, styles.footer]}>{footer}</ScreenFooter> : null}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  full: { width: '100%', alignSelf: 'center' },
  column: { maxWidth: size.column },
  wide: { maxWidth: size.wideColumn },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
