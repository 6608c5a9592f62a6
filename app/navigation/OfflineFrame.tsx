import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoveredEdge } from '~/components/CoveredEdge';
import { Icon } from '~/components/Icon';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useRowTranslator } from '~/locales/useLanguage';
import { useIsOnline } from '~/store/hooks';
import { space, themedStyles } from '~/theme';

const PADDING = 6;

/** Puts the offline banner above every screen. */
export function OfflineFrame({ children }: PropsWithChildren) {
  const t = useRowTranslator();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isOffline = !useIsOnline();
  return (
    <Column grow>
      <Column aria-live="polite">
        {isOffline && (
          <Row style={[styles.banner, { paddingTop: top + PADDING }]}>
            <Icon name="cloud-off-outline" size={18} colour="amber" />
            <Txt size="small" weight="semibold" colour="amber" style={styles.words}>
              {t('common.offline')}
            </Txt>
          </Row>
        )}
      </Column>
      <CoveredEdge edge="top" when={isOffline}>
        {children}
      </CoveredEdge>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: PADDING,
    backgroundColor: colours.amberTint,
  },
  words: { flexShrink: 1 },
}));
