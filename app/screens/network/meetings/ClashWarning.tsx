import { dotted } from '@brassard/domain/text/dotted';
import { Callout } from '~/components/Callout';
import { Column } from '~/components/Stack';
import { useWords } from '../../agenda/parts/useWords';
import { useClashes, type Slot } from './useClashes';

export function ClashWarning({ slot }: { slot: Slot }) {
  const { t, span, titleOf } = useWords();
  const clashes = useClashes(slot);
  if (clashes.length === 0) return null;
  return (
    <Column role="alert">
      <Callout
        tone="amber"
        title={t('network.meetings.clash', { count: clashes.length })}
        message={clashes.map((entry) => dotted(span(entry), titleOf(entry))).join('\n')}
      />
    </Column>
  );
}
