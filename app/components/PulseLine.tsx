import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '~/theme';

/** The mark's pulse, faint and large, for the back of a plum surface. */
export const PulseLine = ({ style }: { style: StyleProp<ViewStyle> }) => (
  <View aria-hidden style={[{ position: 'absolute', zIndex: -1, pointerEvents: 'none' }, style]}>
    <Svg width={190} height={96}>
      <Path
        d="M6 50h44l17-38 28 72 21-53 12 19h62"
        fill="none"
        stroke={useColours().onBar}
        strokeOpacity={0.1}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);
