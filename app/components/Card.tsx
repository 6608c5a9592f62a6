import { radius, space, themedStyles, useColours, type Tone } from '~/theme';
import { boxElement, type BoxProps } from './boxElement';
import { Tappable, type TappableProps } from './Tappable';

interface CardProps extends BoxProps, Pick<TappableProps, 'accessibilityHint'> {
  /** Tinted, in place of white with a border. */
  tone?: Tone;
  /** A card that is pressed as a whole must hold no other control: lay one over it as a sibling. */
  onPress?: () => unknown;
}

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const colours = useColours();
  const tint = tone && colours[`${tone}Tint`];
  const look = [useStyles().card, tint !== undefined && { backgroundColor: tint, borderColor: tint }, style];
  return onPress ? (
    <Tappable {...props} onPress={onPress} style={look} />
  ) : (
    boxElement({ ...props, style: look })
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
}));
