import { MAX_QUERY_LENGTH } from '@brassard/domain/search/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { size, useColours } from '~/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useIsTextLarge } from '../largeText';
import { useEntryStyles } from './entry';

interface SearchBoxProps {
  /** Its name, and its placeholder unless the text is too large for that. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps) {
  const { t } = useTranslation();
  const entry = useEntryStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[entry.box, entry.row, styles.box, isFocused && entry.focused]}>
      <Icon name="magnify" colour="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={useIsTextLarge() ? t('common.search') : label}
        placeholderTextColor={useColours().muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[entry.text, entry.fill, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          colour="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 2 },
  input: { minHeight: size.field - 2 },
});
