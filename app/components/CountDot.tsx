import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, themedStyles } from '~/theme';
import { Txt } from './Txt';

export function CountDot({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[useStyles().dot, style]}>
      <Txt size="caption" weight="bold" colour="onTone" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  dot: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.green,
  },
}));
