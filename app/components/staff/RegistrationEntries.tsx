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
}

export function RegistrationEntries({ control, underEmail, badgeHint }: RegistrationEntriesProps) {
  const { t } = useTranslation();
  const entry = (name: keyof Registration) => ({ control, name, label: t(`staff.fields.${name}`) });
  return (
    <>
      <TextEntry {...entry('name')} autoCapitalize="words" autoComplete="off" />
      <TextEntry
        {...entry('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {underEmail}
      <TextEntry {...entry('organisation')} autoCapitalize="words" />
      <ChipsEntry
        {...entry('category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) }))}
      />
      <TextEntry {...entry('badgeNumber')} hint={badgeHint} autoCapitalize="characters" autoCorrect={false} />
    </>
  );
}
