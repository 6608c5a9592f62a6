import type { Stage } from '@brassard/domain/congress/schemas';
import { sortByName } from '@brassard/domain/exhibitors/alphabet';
import { stageFormSchema } from '@brassard/domain/staff/programme';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { EntryProblem } from '~/components/form/entry';
import { PickerEntry } from '~/components/form/PickerEntry';
import { TextEntry } from '~/components/form/TextEntry';
import type { Option } from '~/components/options';
import { OptionSheet } from '~/components/OptionSheet';
import { Sheet } from '~/components/Sheet';
import { ListScreen } from '~/components/staff/ListScreen';
import { namedOptions } from '~/components/staff/namedOptions';
import { showToast } from '~/components/toast';
import { useCongress } from '~/store/api/congress';
import { useAddStage, useEditStage } from '~/store/api/staffConsole';
import { toastError } from '../errors';
import { NotImported } from './parts/NothingListed';
import { SearchedList } from './parts/SearchedList';
import { useSessionsColumn } from './parts/useSessionsColumn';
import { useStaffForm } from './parts/useStaffForm';

const FIELDS = [({ name }: Stage) => name];

function NewStageSheet({ halls, onClose }: { halls: Option[]; onClose(): void }) {
  const { t } = useTranslation();
  const add = useAddStage();
  const { control, submit, isSending, problem } = useStaffForm(
    stageFormSchema,
    { name: '', hallId: '' },
    async (stage) => {
      await add.mutateAsync(stage);
      onClose();
      showToast({ title: t('staff.stages.added') });
    },
  );
  return (
    <Sheet
      title={t('staff.stages.add')}
      onClose={onClose}
      footer={<ActionButton label={t('common.save')} busy={isSending} onPress={submit} />}
    >
      <TextEntry control={control} name="name" label={t('staff.fields.name')} autoCapitalize="words" />
      <PickerEntry control={control} name="hallId" label={t('staff.fields.hallId')} options={halls} />
      {problem ? <EntryProblem message={problem} /> : null}
    </Sheet>
  );
}

export function StagesScreen() {
  const { t } = useTranslation();
  const { stages, halls, hall } = useCongress();
  const { mutateAsync: save } = useEditStage();
  const [open, setOpen] = useState<Stage>();
  const [isAdding, setAdding] = useState(false);
  const hallOptions = namedOptions(halls, t('staff.stages.noHall'));
  const sorted = useMemo(() => sortByName(stages), [stages]);
  const sessions = useSessionsColumn('stageId');

  function whereIs({ hallId }: Stage) {
    const name = hall(hallId)?.name;
    return name ? t('staff.stages.inHall', { name }) : t('staff.stages.noHall');
  }

  return (
    <ListScreen
      title={t('staff.menu.stages')}
      add={{ icon: 'plus', label: t('staff.stages.add'), onPress: () => setAdding(true) }}
    >
      <SearchedList
        items={sorted}
        searchLabel={t('common.search')}
        fields={FIELDS}
        columns={[
          { heading: t('staff.fields.stageId'), share: 3, text: ({ name }) => name },
          {
            heading: t('staff.fields.hallId'),
            share: 3,
            text: ({ hallId }) => hall(hallId)?.name ?? t('staff.stages.noHall'),
            onCard: whereIs,
          },
          sessions,
        ]}
        onOpen={setOpen}
        empty={<NotImported kind="sessions" />}
      />
      {open && (
        <OptionSheet
          title={t('staff.stages.hallOf', { name: open.name })}
          options={hallOptions}
          selected={[open.hallId ?? '']}
          onChange={([hallId]) => save({ id: open.id, edit: { hallId: hallId || null } }).catch(toastError)}
          onClose={() => setOpen(undefined)}
        />
      )}
      {isAdding && <NewStageSheet halls={hallOptions} onClose={() => setAdding(false)} />}
    </ListScreen>
  );
}
