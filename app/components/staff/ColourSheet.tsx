import { TRACK_COLOURS } from '@brassard/domain/congress/trackColours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '~/theme';
import { Icon } from '../Icon';
import { useIsTextLarge } from '../largeText';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

export const Swatch = ({ colour, size, ticked }: { colour: string; size: number; ticked?: boolean }) => (
  <View style={[styles.swatch, { width: size, height: size, backgroundColor: colour }]}>
    {ticked && <Icon name="check" colour="onBar" />}
  </View>
);

interface ColourSheetProps {
  title: string;
  chosen: string;
  onChoose(colour: string): void;
  onClose(): void;
}

export function ColourSheet({ title, chosen, onChoose, onClose }: ColourSheetProps) {
  const { t } = useTranslation();
  const width = useIsTextLarge() ? '33%' : '25%';
  function choose(colour: string) {
    onChoose(colour);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {TRACK_COLOURS.map((colour) => (
          <Tappable
            key={colour}
            role="radio"
            aria-checked={colour === chosen}
            onPress={() => choose(colour)}
            style={[styles.choice, { width }]}
          >
            <Swatch colour={colour} size={40} ticked={colour === chosen} />
            <Txt size="caption" weight="semibold" centred>
              {t(`staff.colours.${colour}`)}
            </Txt>
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});
