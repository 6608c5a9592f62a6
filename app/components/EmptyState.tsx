import { ScrollView, StyleSheet } from 'react-native';
import { space, type Tone } from '~/theme';
import { ActionButton, type Action } from './form/ActionButton';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsTextLarge } from './largeText';
import { Column } from './Stack';
import { Txt } from './Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: Action;
}

const Notice = ({ icon, title, message, tone, action }: EmptyStateProps) => (
  <Column gap="md" style={styles.frame}>
    <IconTile icon={icon} tone={tone} size={64} round />
    <Column gap="xs" style={styles.words}>
      <Txt size="heading" weight="bold" centred>
        {title}
      </Txt>
      {message ? (
        <Txt size="small" colour="muted" centred>
          {message}
        </Txt>
      ) : null}
    </Column>
    {action && <ActionButton {...action} look="outlined" compact />}
  </Column>
);

/** With large text it can outgrow a screen that does not scroll, and so scrolls itself. */
export const EmptyState = (props: EmptyStateProps) =>
  useIsTextLarge() ? (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
      <Notice {...props} />
    </ScrollView>
  ) : (
    <Notice {...props} />
  );

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  frame: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 360 },
});
