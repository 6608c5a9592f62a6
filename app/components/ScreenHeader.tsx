import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { holdPageTitle } from '~/services/pageTitle';
import { space, textSize, useTextScale } from '~/theme';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

/** The narrowest window in which a title of the usual size fits between the buttons. */
const ONE_ROW_WIDTH = 190;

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
  useFocusEffect(useCallback(() => holdPageTitle(title), [title]));
  const isOneRow = useWindowDimensions().width >= ONE_ROW_WIDTH * useTextScale() || !actions;
  const heading = (
    <Txt
      role="heading"
      size={root ? 'title' : 'heading'}
      weight="bold"
      style={[styles.title, !root && styles.close]}
    >
      {title}
    </Txt>
  );
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {!root && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
        <View style={styles.middle}>{isOneRow && heading}</View>
        {actions}
      </View>
      {!isOneRow && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  middle: { flex: 1 },
  title: { paddingHorizontal: space.sm },
  close: { lineHeight: textSize('body').lineHeight },
});
