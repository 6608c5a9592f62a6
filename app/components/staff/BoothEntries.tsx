import type { Hall } from '@brassard/domain/congress/schemas';
import type { ExhibitorEntries, ExhibitorFields } from '@brassard/domain/staff/exhibitors';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../form/ActionButton';
import { PickerEntry } from '../form/PickerEntry';
import { TextEntry } from '../form/TextEntry';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { namedOptions } from './namedOptions';

interface BoothEntriesProps {
  control: Control<ExhibitorEntries, unknown, ExhibitorFields>;
  halls: Hall[];
}

export function BoothEntries({ control, halls }: BoothEntriesProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'booths' });
  return (
    <Column gap="sm">
      {fields.map(({ id }, index) => (
        <Row key={id} style={styles.booth}>
          <Column grow>
            <TextEntry
              control={control}
              name={`booths.${index}.code`}
              label={t('staff.exhibitor.booth')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Column>
          <Column grow>
            <PickerEntry
              control={control}
              name={`booths.${index}.hallId`}
              label={t('staff.fields.hallId')}
              options={namedOptions(halls, t('staff.stages.noHall'))}
            />
          </Column>
          <IconButton
            icon="close"
            colour="muted"
            label={t('staff.exhibitor.removeBooth', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <ActionButton
        label={t('staff.exhibitor.addBooth')}
        icon="plus"
        look="outlined"
        compact
        onPress={() => append({ code: '', hallId: fields.at(-1)?.hallId ?? '' })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ booth: { alignItems: 'flex-end' } });
