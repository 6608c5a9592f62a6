import { onlyChanges } from '@brassard/domain/staff/changes';
import { registrationSchema, type Registrant } from '@brassard/domain/staff/registrants';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Monogram } from '~/components/Monogram';
import { SideBySide } from '~/components/SideBySide';
import { Column, Row } from '~/components/Stack';
import { registrantTags } from '~/components/staff/registrantTags';
import { RegistrationEntries } from '~/components/staff/RegistrationEntries';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import { useGo, useParams } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useExhibitors } from '~/store/api/exhibitors';
import { useEditRegistrant, useRegistrant } from '~/store/api/staffConsole';
import { ConfirmedRow } from './parts/ConfirmedRow';
import { FormScreen, useFinish } from './parts/FormScreen';
import { RecordLoader } from './parts/RecordLoader';
import { useStaffForm } from './parts/useStaffForm';

function RegistrantEditor({ person }: { person: Registrant }) {
  const { id, name, email, organisation, category, badgeNumber, isStaff, withdrawn } = person;
  const { t } = useTranslation();
  const go = useGo();
  const isOwn = useMe().authUserId === id;
  const firm = useExhibitors().data?.exhibitor(person.exhibitorId);
  const { mutateAsync: save } = useEditRegistrant();
  const finish = useFinish();
  const initial = { name, email, organisation, category, badgeNumber };
  const form = useStaffForm(registrationSchema, initial, async (registration, opened) => {
    await save({ id, edit: onlyChanges(opened, registration) });
    finish(t('staff.saved'));
  });
  const emailWarning = form.formState.dirtyFields.email && (
    <Callout
      tone="amber"
      message={t(isOwn ? 'staff.registrant.ownEmailWarning' : 'staff.registrant.emailWarning', { email })}
    />
  );

  return (
    <FormScreen title={t('staff.registrant.title')} form={form}>
      <Row gap="md">
        <Monogram name={name} size={56} />
        <Column grow gap="xs">
          <Txt size="heading" weight="bold">
            {name}
          </Txt>
          <Row wrap gap="xs">
            {person.hasSignedIn && !withdrawn && (
              <Tag tone="green" icon="check" label={t('staff.registrant.signedIn')} />
            )}
            {registrantTags(person, t).map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
        </Column>
      </Row>
      <SideBySide minWidth={400} gap="xl">
        <RegistrationEntries control={form.control} underEmail={emailWarning} />
        <ListGroup>
          <ListRow
            icon="school-outline"
            tone="green"
            title={t('staff.registrant.cme')}
            onPress={() => go('StaffCmeRecord', { id })}
          />
          {firm && (
            <ListRow
              icon="storefront-outline"
              tone="navy"
              title={firm.name}
              detail={t('staff.registrant.isRep')}
              onPress={() => go('StaffExhibitor', { id: firm.id })}
            />
          )}
          {!withdrawn && (
            <ConfirmedRow
              step={isStaff ? 'takeRights' : 'giveRights'}
              name={name}
              onConfirm={() => save({ id, edit: { isStaff: !isStaff } })}
            />
          )}
          <ConfirmedRow
            step={withdrawn ? 'reinstate' : 'withdraw'}
            name={name}
            onConfirm={() => save({ id, edit: { withdrawn: !withdrawn } })}
          />
        </ListGroup>
      </SideBySide>
    </FormScreen>
  );
}

export function RegistrantScreen() {
  const { t } = useTranslation();
  const registrant = useRegistrant(useParams<'StaffRegistrant'>().id);
  return (
    <RecordLoader title={t('staff.registrant.title')} from={registrant} record={registrant.data}>
      {(person) => <RegistrantEditor key={person.id} person={person} />}
    </RecordLoader>
  );
}
