import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColours, type ColourName } from '~/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Screen readers skip icons: the control or the text beside one carries its meaning. */
export function Icon({ name, size = 24, colour = 'ink' }: IconProps) {
  return <MaterialCommunityIcons name={name} size={size} color={useColours()[colour]} aria-hidden />;
}
