import { walkInSchema, type Registrant, type Registration } from '@brassard/domain/staff/registrants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { EmptyState } from '~/components/EmptyState';
import { IconTile } from '~/components/IconTile';
import { SideBySide } from '~/components/SideBySide';
import { Column } from '~/components/Stack';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import { RegistrationEntries } from '~/components/staff/RegistrationEntries';
import { useIsWide } from '~/components/staff/useIsWide';
import { showToast } from '~/components/toast';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useAddWalkIn } from '~/store/api/staffConsole';
import { FormScreen } from './parts/FormScreen';
import { useStaffForm } from './parts/useStaffForm';

const BLANK: Registration = { name: '', email: '', organisation: '', category: 'delegate', badgeNumber: '' };
const SHOWN_ON_A_LAPTOP = 6;

function WalkInForm({ added, onAdded }: { added: Registrant[]; onAdded(person: Registrant): void }) {
  const { t } = useTranslation();
  const go = useGo();
  const isWide = useIsWide();
  const add = useAddWalkIn();
  const form = useStaffForm(walkInSchema, BLANK, async (walkIn) => {
    onAdded(await add.mutateAsync(walkIn));
    showToast({ title: t('staff.walkIn.added', { name: walkIn.name }) });
  });

  const latest = added
    .slice(0, isWide ? SHOWN_ON_A_LAPTOP : 1)
    .map(({ id, name, email, badgeNumber }) => (
      <ConsoleRow
        key={id}
        leading={<IconTile icon="account-check-outline" tone="green" />}
        title={name}
        facts={[t('badge.number', { number: badgeNumber }), email]}
        onPress={() => go('StaffRegistrant', { id })}
      />
    ));

  return (
    <FormScreen title={t('staff.walkIn.title')} form={form} submitLabel={t('staff.walkIn.submit')}>
      <SideBySide minWidth={400} gap="xl">
        <>
          {!isWide && latest}
          <Txt colour="muted">{t('staff.walkIn.introduction')}</Txt>
          <RegistrationEntries
            control={form.control}
            badgeHint={t('staff.walkIn.badgeHint')}
            autoFocus={isWide}
            onEnter={isWide ? () => form.submit() : undefined}
          />
        </>
        {isWide && (
          <Column gap="sm">
            {latest.length > 0 ? (
              latest
            ) : (
              <Card>
                <EmptyState
                  icon="account-plus-outline"
                  title={t('staff.walkIn.none')}
                  message={t('staff.walkIn.noneHint')}
                />
              </Card>
            )}
          </Column>
        )}
      </SideBySide>
    </FormScreen>
  );
}

/** Walk-ins come in a queue, so each one added leaves a blank form for the next. */
export function WalkInScreen() {
  const [added, setAdded] = useState<Registrant[]>([]);
  return <WalkInForm key={added.length} added={added} onAdded={(person) => setAdded([person, ...added])} />;
}
