import type { ComponentProps, PropsWithChildren } from 'react';
import { useTextScale } from '~/theme';
import { Column } from './Stack';
import { Txt, type TxtProps } from './Txt';

export const useIsTextLarge = (): boolean => useTextScale() >= 1.5;

/** A picture beside text, which gives its room to the text once that is large. */
export const Ornament = ({ children }: PropsWithChildren) => (useIsTextLarge() ? null : children);

/** The text of a row that wraps. When it would get less than `least`, what is beside it goes under it. */
export function TextColumn({
  least = 130,
  style,
  ...props
}: ComponentProps<typeof Column> & { least?: number }) {
  return (
    <Column {...props} style={[{ flexGrow: 1, flexShrink: 1, flexBasis: least * useTextScale() }, style]} />
  );
}

/** Text that ends in an ellipsis after some lines. Larger text gets more of them, and so says as much. */
export function Excerpt({ lines, ...props }: TxtProps & { lines: number | undefined }) {
  const scale = useTextScale();
  return <Txt {...props} numberOfLines={lines && Math.ceil(lines * scale)} />;
}
