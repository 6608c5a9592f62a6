import { Image } from 'react-native';
import mark from '~/assets/mark.png';

/** The armband with its pulse line, on plum. */
export const BrandMark = ({ size = 72 }: { size?: number }) => (
  <Image source={mark} alt="" aria-hidden style={{ width: size, height: size, borderRadius: size / 4 }} />
);
