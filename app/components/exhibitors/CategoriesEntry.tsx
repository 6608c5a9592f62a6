import { categorySchema, type BoothTexts } from '@brassard/domain/exhibitors/schemas';
import { fold } from '@brassard/domain/text/fold';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../Chip';
import { ActionButton } from '../form/ActionButton';
import { EntryFrame, useEntryStyles } from '../form/entry';
import { TextBox } from '../form/TextBox';
import { toggled } from '../options';
import { Row } from '../Stack';

const SUGGESTIONS = 6;

/** `newCategory` is typed but not yet added. It is part of the form, so that saving or leaving cannot lose it. */
export type BoothForm = BoothTexts & { newCategory: string };

/** Adds a category as other firms spell it, so that one filter finds them all. */
export function withCategory(categories: string[], typed: string, known: string[]): string[] {
  const name = typed.trim();
  const spelling = [...categories, ...known].find((other) => fold(other) === fold(name)) ?? name;
  return name === '' || categories.includes(spelling) ? categories : [...categories, spelling];
}

/** `known` are the directory's categories, the most used first. */
export function CategoriesEntry({ control, known }: { control: Control<BoothForm>; known: string[] }) {
  const { t } = useTranslation();
  const { field: chosen, fieldState } = useController({ control, name: 'categories' });
  const { field: typed } = useController({ control, name: 'newCategory' });
  const suggestions = known
    .filter(
      (category) => !chosen.value.includes(category) && fold(category).includes(fold(typed.value.trim())),
    )
    .slice(0, SUGGESTIONS);

  function add(category: string) {
    chosen.onChange(withCategory(chosen.value, category, known));
    typed.onChange('');
  }

  return (
    <EntryFrame
      label={t('exhibitors.myBooth.categories')}
      hint={t('exhibitors.myBooth.categoriesHint')}
      error={fieldState.error?.message}
    >
      <Row wrap style={styles.chips}>
        {chosen.value.map((category) => (
          <Chip
            key={category}
            label={category}
            icon="close"
            selected
            onPress={() => chosen.onChange(toggled(chosen.value, category))}
          />
        ))}
      </Row>
      <Row>
        <TextBox
          label={t('exhibitors.myBooth.addCategory')}
          placeholder={t('exhibitors.myBooth.addCategory')}
          value={typed.value}
          onChangeText={typed.onChange}
          onSubmitEditing={() => add(typed.value)}
          maxLength={categorySchema.maxLength ?? undefined}
          enterKeyHint="done"
          style={useEntryStyles().fill}
        />
        <ActionButton
          label={t('exhibitors.myBooth.add')}
          look="outlined"
          disabled={typed.value.trim() === ''}
          onPress={() => add(typed.value)}
        />
      </Row>
      <Row wrap role="group" aria-label={t('exhibitors.myBooth.suggestions')} style={styles.chips}>
        {suggestions.map((category) => (
          <Chip key={category} label={category} icon="plus" kind="button" onPress={() => add(category)} />
        ))}
      </Row>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
