import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './form/ActionButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Txt } from './Txt';

export interface Choice extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> {
  /** Asked first, for a choice that cannot be undone. */
  question?: { title: string; message: string };
  onChoose(): unknown;
}

interface MenuSheetProps {
  title: string;
  choices: (Choice | false)[];
  onClose(): void;
}

/** A list of actions. A question takes the list's place in the same sheet, since iOS shows one modal at a time. */
export function MenuSheet({ title, choices, onClose }: MenuSheetProps) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Choice>();

  function carryOut({ onChoose }: Choice): void {
    onClose();
    onChoose();
  }

  function row(choice: Choice) {
    const { question, onChoose, ...look } = choice;
    return (
      <ListRow
        key={look.title}
        {...look}
        trailing={false}
        onPress={() => (question ? setAsked : carryOut)(choice)}
      />
    );
  }

  return (
    <Sheet title={asked?.question?.title ?? title} onClose={onClose}>
      {asked ? (
        <>
          <Txt colour="muted">{asked.question?.message}</Txt>
          <ActionButton label={asked.title} tone="red" onPress={() => carryOut(asked)} />
          <ActionButton label={t('common.cancel')} look="plain" compact onPress={onClose} />
        </>
      ) : (
        <Column>{choices.map((choice) => choice && row(choice))}</Column>
      )}
    </Sheet>
  );
}
