import { useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { schemes, useColours } from '~/theme';
import { Monogram } from '../Monogram';

interface LogoTileProps {
  name: string;
  uri: string | null;
  size?: number;
  /** For a file that the server has not yet laid on white. */
  onWhite?: boolean;
}

/** A firm's logo, or its monogram when it has none that can be shown. */
export function LogoTile({ name, uri, size = 52, onWhite }: LogoTileProps) {
  const borderColor = useColours().line;
  const [damagedUri, setDamagedUri] = useState<string | null>(null);
  const onError = useCallback(() => setDamagedUri(uri), [uri]);
  if (!uri || uri === damagedUri) return <Monogram name={name} size={size} shape="square" />;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, borderColor }]}
    >
      {/* The key keeps a recycled row from showing the last firm's logo while this one loads. */}
      <Image
        key={uri}
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        onError={onError}
        style={[styles.image, onWhite && styles.white]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1, overflow: 'hidden' },
  white: { backgroundColor: schemes.light.card },
  image: { width: '100%', height: '100%' },
});
