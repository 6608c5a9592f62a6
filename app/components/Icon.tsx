import { useColours, type ColourName } from '~/theme';
import { IconSet, type IconName } from '~/theme/icons';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Screen readers skip icons: the control or the text beside one carries its meaning. */
export function Icon({ name, size = 24, colour = 'ink' }: IconProps) {
  return <IconSet name={name} size={size} color={useColours()[colour]} aria-hidden />;
}
