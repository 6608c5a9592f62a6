import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '~/components/form/ActionButton';
import { EntryProblem } from '~/components/form/entry';
import { LeaveGuard } from '~/components/form/LeaveGuard';
import { Screen } from '~/components/Screen';
import { Column } from '~/components/Stack';
import { useIsWide } from '~/components/staff/useIsWide';
import { showToast } from '~/components/toast';
import type { StaffForm } from './useStaffForm';

interface FormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: StaffForm<Input, Output>;
  submitLabel?: string;
}

export function FormScreen<Input extends FieldValues, Output>(props: FormScreenProps<Input, Output>) {
  const { title, form, submitLabel, children } = props;
  const { t } = useTranslation();
  const footer = (
    <Column gap="sm" style={useIsWide() && styles.atRight}>
      {form.problem ? <EntryProblem message={form.problem} /> : null}
      <ActionButton
        label={submitLabel ?? t('common.save')}
        busy={form.isSending}
        onPress={form.submit}
        style={styles.button}
      />
    </Column>
  );
  return (
    <Screen title={title} width="wide" footer={footer}>
      {children}
      <LeaveGuard control={form.control} />
    </Screen>
  );
}

/** Says that it worked, and returns to where the form was opened. */
export function useFinish(): (title: string) => void {
  const navigation = useNavigation();
  return (title) => {
    showToast({ title });
    if (navigation.isFocused()) navigation.goBack();
  };
}

const styles = StyleSheet.create({ atRight: { alignItems: 'flex-end' }, button: { minWidth: 240 } });
