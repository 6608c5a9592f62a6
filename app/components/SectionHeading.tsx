import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Txt } from './Txt';

export function SectionHeading({ title, onSeeAll }: { title: string; onSeeAll?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Txt role="heading" aria-level={2} size="heading" weight="bold" style={styles.title}>
        {title}
      </Txt>
      {onSeeAll && (
        <IconButton
          icon="arrow-right"
          colour="plum"
          label={t('common.seeAll', { section: title })}
          onPress={onSeeAll}
          style={styles.arrow}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, arrow: { margin: -space.sm } });
