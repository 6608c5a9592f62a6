import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import { toMillis } from '@brassard/domain/time/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '~/components/ListRow';
import { OptionSheet } from '~/components/OptionSheet';
import { useNow } from '~/store/useNow';
import { useWhen } from '../../../useWhen';
import { seatsTaken } from './tags';

interface WorkshopChoiceProps {
  workshops: Workshop[];
  chosen: Workshop | undefined;
  onChoose(id: string | undefined): void;
}

/** Offers the workshops nearest in time first. */
export function WorkshopChoice({ workshops, chosen, onChoose }: WorkshopChoiceProps) {
  const { t } = useTranslation();
  const { moment } = useWhen();
  const now = useNow();
  const [isOpen, setOpen] = useState(false);
  const distance = ({ start }: Workshop) => Math.abs(toMillis(start) - now);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="school-outline"
          title={chosen?.title ?? t('cme.staff.badge.chooseWorkshop')}
          detail={chosen && seatsTaken(t, chosen)}
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <OptionSheet
          title={t('cme.staff.badge.chooseWorkshop')}
          options={[...workshops]
            .sort((a, b) => distance(a) - distance(b))
            .map(({ id, title, start }) => ({ value: id, label: title, detail: moment(start) }))}
          selected={chosen ? [chosen.id] : []}
          onChange={([id]) => onChoose(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
