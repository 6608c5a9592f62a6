import type { PropsWithChildren } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { radius, size, space, textSize, themedStyles, typeface } from '~/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Txt } from '../Txt';

/** What every entry of a form takes. */
export interface EntryProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface EntryFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
  /** Shown at the right of the label, such as a count of characters. */
  aside?: string;
}

export function EntryProblem({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" size={16} colour="red" />
      <Txt size="small" weight="semibold" colour="red" style={useEntryStyles().shrink}>
        {message}
      </Txt>
    </Row>
  );
}

/** A label above a control, with its hint or error below. */
export const EntryFrame = ({ label, hint, error, aside, children }: EntryFrameProps) => (
  <Column gap="xs">
    <Row>
      <Column grow>
        <Txt size="small" weight="bold">
          {label}
        </Txt>
      </Column>
      {aside ? (
        <Txt size="caption" colour="muted">
          {aside}
        </Txt>
      ) : null}
    </Row>
    {children}
    {error ? <EntryProblem message={error} /> : null}
    {hint ? (
      <Txt size="small" colour="muted">
        {hint}
      </Txt>
    ) : null}
  </Column>
);

export const useEntryStyles = themedStyles((colours) => ({
  box: {
    minHeight: size.field,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // The box's own border shows the focus, in place of the browser's ring.
  text: {
    ...typeface('medium'),
    fontSize: textSize('body').fontSize,
    paddingVertical: 9,
    color: colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
  focused: { borderColor: colours.plum, boxShadow: `0 0 0 1px ${colours.plum}` },
  wrong: { borderColor: colours.red },
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
}));
