import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { Card } from '../Card';
import { ActionButton } from '../form/ActionButton';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { Txt } from '../Txt';

const LOOKS = {
  queued: { tone: 'amber', icon: 'clock-outline' },
  failed: { tone: 'red', icon: 'alert-circle-outline' },
  refused: { tone: 'red', icon: 'close-circle-outline' },
} as const;

interface UnsentWriteCardProps {
  title: string;
  madeAt: string;
  state: keyof typeof LOOKS;
  reason?: string;
  onRetry(): void;
  onDiscard(): void;
}

export function UnsentWriteCard({ title, madeAt, state, reason, onRetry, onDiscard }: UnsentWriteCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Txt weight="semibold" selectable>
        {title}
      </Txt>
      <Row wrap>
        <Tag label={t(`more.sync.${state}`)} {...LOOKS[state]} />
        <Txt size="small" colour="muted">
          {madeAt}
        </Txt>
      </Row>
      {reason ? <Txt size="small">{reason}</Txt> : null}
      <Row>
        <ActionButton
          label={t('common.discard')}
          look="outlined"
          tone="red"
          compact
          grow
          onPress={onDiscard}
        />
        <ActionButton label={t('common.retry')} compact grow onPress={onRetry} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.md } });
