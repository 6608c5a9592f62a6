import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '~/components/form/ActionButton';
import { Icon } from '~/components/Icon';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { space } from '~/theme';
import { errorText } from '../../errors';

interface ChatStartProps {
  /** Given while there are earlier messages to load. */
  earlier?: { isPending: boolean; error: Error | null; mutate(): void };
}

/** What stands above a chat's first line. */
export function ChatStart({ earlier }: ChatStartProps) {
  const { t } = useTranslation();
  const note = earlier ? earlier.error && errorText(earlier.error) : t('network.chat.privateHint');
  return (
    <Column gap="xs" style={styles.start}>
      {earlier ? (
        <ActionButton
          label={t('network.chat.earlier')}
          look="plain"
          compact
          busy={earlier.isPending}
          onPress={earlier.mutate}
        />
      ) : (
        <Icon name="lock-outline" size={18} colour="muted" />
      )}
      {note ? (
        <Txt size="caption" colour="muted" centred>
          {note}
        </Txt>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  start: { minHeight: 80, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
});
