import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_GROWTH, space } from '~/theme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

export interface ScreenHeaderProps {
  title: string;
  /** The first screen of a tab: a large title and no way back. */
  root?: boolean;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, root, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!root && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
      <Txt
        role="heading"
        size={root ? 'title' : 'heading'}
        weight="bold"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_GROWTH}
        style={styles.title}
      >
        {title}
      </Txt>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.sm },
  title: { flex: 1, paddingHorizontal: space.sm },
});
