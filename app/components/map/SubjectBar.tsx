import { useTranslation } from 'react-i18next';
import { radius, size, themedStyles } from '~/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Txt } from '../Txt';

/** Stands in the search box's place while the map shows something. */
export function SubjectBar({ title, onBack, onClose }: { title: string; onBack(): void; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <Txt role="heading" weight="semibold" numberOfLines={2} style={styles.title}>
        {title}
      </Txt>
      <IconButton icon="close" colour="muted" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    minHeight: size.field,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  title: { flex: 1 },
}));
