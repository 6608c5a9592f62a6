import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { Txt } from '../Txt';

const EXCERPT_LENGTH = 120;
const LEAD_IN_LENGTH = 30;

/** Of a long text, the part where it starts to differ from the other. */
function excerpt(text: string, other: string): string {
  let shared = 0;
  while (shared < text.length && text[shared] === other[shared]) shared++;
  const start = shared > EXCERPT_LENGTH - LEAD_IN_LENGTH ? shared - LEAD_IN_LENGTH : 0;
  const end = start + EXCERPT_LENGTH;
  return (start > 0 ? '…' : '') + text.slice(start, end) + (end < text.length ? '…' : '');
}

interface ChangeLineProps {
  label: string;
  before: string;
  after: string;
}

export function ChangeLine({ label, before, after }: ChangeLineProps) {
  const { t } = useTranslation();
  const from = excerpt(before, after) || t('imports.empty');
  const to = excerpt(after, before) || t('imports.empty');
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={t('imports.change', { field: label, from, to })}
      style={styles.values}
    >
      <Tag label={label} tone="navy" />
      <Txt size="small" colour="muted" style={[styles.shrink, styles.struck]}>
        {from}
      </Txt>
      <Row style={styles.shrink}>
        <Icon name="arrow-right" size={16} />
        <Txt size="small" weight="semibold" style={styles.shrink}>
          {to}
        </Txt>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: 2 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
