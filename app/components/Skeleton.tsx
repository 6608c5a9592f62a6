import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '~/theme';
import { Card } from './Card';

/** Saved data arrives sooner than this, and then no skeleton flashes. */
const DELAY_MS = 150;
const LINE_WIDTHS = ['80%', '55%', '35%'] as const;

export function Skeleton({ cards = 4, padded }: { cards?: number; padded?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="progressbar" aria-label={t('common.loading')} style={[styles.cards, padded && styles.padded]}>
      {isDue &&
        Array.from({ length: cards }, (_, index) => (
          <Card key={index}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </Card>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cards: { gap: space.md, minHeight: 1 },
  padded: { padding: space.lg },
  line: { height: 16, borderRadius: radius.tag, backgroundColor: colours.mutedTint },
}));
