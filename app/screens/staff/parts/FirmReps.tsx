import type { Registrant } from '@brassard/domain/staff/registrants';
import { dotted } from '@brassard/domain/text/dotted';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/IconButton';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Monogram } from '~/components/Monogram';
import { Sheet } from '~/components/Sheet';
import { ConsoleList } from '~/components/staff/ConsoleList';
import { EntryFrame } from '~/components/form/entry';
import { ListTools } from '~/components/staff/ListTools';
import { showToast } from '~/components/toast';
import { toastError } from '~/screens/errors';
import { Loaded } from '~/screens/Loaded';
import { useExhibitors } from '~/store/api/exhibitors';
import { useEditRegistrant, useRegistrants } from '~/store/api/staffConsole';
import { NoMatch } from './NothingListed';

function RegistrantSheet({ onChoose, onClose }: { onChoose(person: Registrant): void; onClose(): void }) {
  const { t } = useTranslation();
  const [q, setQuery] = useState('');
  const registrants = useRegistrants({ q });
  const directory = useExhibitors().data;

  function detailOf({ email, exhibitorId }: Registrant) {
    const firm = directory?.exhibitor(exhibitorId);
    return dotted(email, firm && t('staff.reps.represents', { name: firm.name }));
  }

  return (
    <Sheet title={t('staff.reps.add')} onClose={onClose} scroll={false}>
      <ListTools search={{ label: t('staff.registrants.search'), value: q, onChange: setQuery }} />
      <Loaded from={registrants} padded>
        {(people) => (
          <ConsoleList
            subject={q}
            data={people.filter(({ withdrawn }) => !withdrawn)}
            ListEmptyComponent={<NoMatch />}
            onEndReached={registrants.loadMore}
            row={(person) => (
              <ListRow
                leading={<Monogram name={person.name} size={40} />}
                title={person.name}
                detail={detailOf(person)}
                onPress={() => onChoose(person)}
              />
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export function FirmReps({ exhibitorId }: { exhibitorId: string }) {
  const { t } = useTranslation();
  const reps = useRegistrants({ exhibitorId });
  const { mutateAsync: save } = useEditRegistrant();
  const [isAdding, setAdding] = useState(false);

  function link({ id, name, exhibitorId: before }: Registrant, after: string | null) {
    const undo = {
      label: t('common.undo'),
      onPress: () => save({ id, edit: { exhibitorId: before } }).catch(toastError),
    };
    setAdding(false);
    save({ id, edit: { exhibitorId: after } }).then(
      () =>
        showToast({ title: t(after ? 'staff.reps.added' : 'staff.reps.removed', { name }), action: undo }),
      toastError,
    );
  }

  return (
    <EntryFrame label={t('staff.reps.title')} hint={t('staff.reps.hint')}>
      <Loaded from={reps}>
        {(people) => (
          <ListGroup>
            {people.map((person) => (
              <ListRow
                key={person.id}
                title={person.name}
                detail={person.email}
                trailing={
                  <IconButton
                    icon="close"
                    colour="muted"
                    label={t('staff.reps.remove', { name: person.name })}
                    onPress={() => link(person, null)}
                  />
                }
              />
            ))}
            <ListRow
              icon="account-plus-outline"
              title={t('staff.reps.add')}
              onPress={() => setAdding(true)}
            />
          </ListGroup>
        )}
      </Loaded>
      {isAdding && (
        <RegistrantSheet onChoose={(person) => link(person, exhibitorId)} onClose={() => setAdding(false)} />
      )}
    </EntryFrame>
  );
}
