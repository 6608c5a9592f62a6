import { CATEGORIES } from '@brassard/domain/account/schemas';
import type { Registration } from '@brassard/domain/staff/registrants';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsEntry } from '../form/ChipsEntry';
import { TextEntry } from '../form/TextEntry';

interface RegistrationEntriesProps {
  control: Control<Registration, unknown, Registration>;
  underEmail?: ReactNode;
  badgeHint?: string;
  autoFocus?: boolean;
  onEnter?: () => void;
}

export function RegistrationEntries(props: RegistrationEntriesProps) {
  const { control, underEmail, badgeHint, autoFocus, onEnter } = props;
  const { t } = useTranslation();
  const entry = (name: keyof Registration) => ({ control, name, label: t(`staff.fields.${name}`) });
  const typed = (name: keyof Registration) => ({ ...entry(name), onSubmitEditing: onEnter });
  return (
    <>
      <TextEntry {...typed('name')} autoCapitalize="words" autoComplete="off" autoFocus={autoFocus} />
      <TextEntry
        {...typed('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {underEmail}
      <TextEntry {...typed('organisation')} autoCapitalize="words" />
      <ChipsEntry
        {...entry('category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) }))}
      />
      <TextEntry {...typed('badgeNumber')} hint={badgeHint} autoCapitalize="characters" autoCorrect={false} />
    </>
  );
}
