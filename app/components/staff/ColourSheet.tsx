import { TRACK_COLOURS } from '@brassard/domain/congress/trackColours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '~/theme';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

export const Swatch = ({ colour, ticked }: { colour: string; ticked?: boolean }) => (
  <View style={[styles.swatch, { backgroundColor: colour }]}>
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
            style={styles.choice}
          >
            <Swatch colour={colour} ticked={colour === chosen} />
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
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { width: '25%', alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});
