import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, schemes } from '~/theme';

/** Leaves the four clear modules that scanners want around the smallest QR code, which has 21. */
const MARGIN_SHARE = 4 / 29;

/** Dark on white in both themes, because many scanners cannot read the reverse. `size` includes the margin. */
export function QrCode({ value, label, size }: { value: string; label: string; size: number }) {
  const { card, ink } = schemes.light;
  const padding = Math.ceil(size * MARGIN_SHARE);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ padding, borderRadius: radius.card, backgroundColor: card }}
    >
      <QRCode value={value} size={size - 2 * padding} color={ink} backgroundColor={card} />
    </View>
  );
}
