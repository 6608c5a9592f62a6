import type { Category, Delegate } from '@brassard/domain/account/schemas';
import { formatCongressDates } from '@brassard/domain/congress/formatDates';
import type { CongressSummary } from '@brassard/domain/congress/schemas';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import armband from '~/assets/armband.png';
import { useFormat } from '~/locales/useFormat';
import { floating, radius, schemes, space, themedStyles, type Tone } from '~/theme';
import { Ornament } from '../largeText';
import { QrCode } from '../QrCode';
import { Column, Row } from '../Stack';
import { Txt } from '../Txt';

export const CATEGORY_TONES: Record<Category, Tone> = {
  delegate: 'green',
  speaker: 'navy',
  exhibitor: 'amber',
  staff: 'plum',
  press: 'red',
};

/** A usual badge's code and its margin. Sized in whole multiples of this, its edges stay sharp. */
const QR_MODULES = 29;
const QR_SHARE_OF_HEIGHT = 0.32;

const sizeOfName = ({ length }: string) => (length > 40 ? 'heading' : length > 20 ? 'title' : 'display');

export function BadgeCard({ holder, congress }: { holder: Delegate; congress: CongressSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const room = Math.min(width - 2 * space.xl, height * QR_SHARE_OF_HEIGHT);
  const moduleSize = Math.max(6, Math.min(10, Math.floor(room / QR_MODULES)));
  const whenAndWhere = [formatCongressDates(congress, format.language), congress.venueName];
  const origin = [holder.organisation, format.country(holder.country)].filter(Boolean).join(' · ');

  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <View style={styles.slot} />
        <Row gap="xs">
          <Ornament>
            <Image source={armband} alt="" aria-hidden style={styles.mark} />
          </Ornament>
          <Column grow>
            <Txt size="small" weight="bold" colour="onBar">
              {congress.name}
            </Txt>
            <Txt size="caption" colour="onBarMuted">
              {whenAndWhere.filter(Boolean).join(' · ')}
            </Txt>
          </Column>
        </Row>
      </View>
      <View style={styles.code}>
        <QrCode
          value={holder.badgeNumber}
          label={t('badge.qr', { number: holder.badgeNumber })}
          size={moduleSize * QR_MODULES}
        />
      </View>
      <Column gap="xs" style={styles.holder}>
        <Txt size={sizeOfName(holder.name)} weight="bold" centred>
          {holder.name}
        </Txt>
        {origin ? (
          <Txt colour="muted" centred>
            {origin}
          </Txt>
        ) : null}
        <Txt size="small" weight="semibold" colour="muted" centred selectable>
          {t('badge.number', { number: holder.badgeNumber })}
        </Txt>
      </Column>
      <View style={[styles.band, { backgroundColor: schemes.light[CATEGORY_TONES[holder.category]] }]}>
        <Txt weight="bold" colour="onBar" centred style={styles.category}>
          {t(`common.categories.${holder.category}`)}
        </Txt>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { ...floating, borderRadius: radius.hero, backgroundColor: colours.card },
  head: {
    padding: space.md,
    gap: space.sm,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colours.bar,
  },
  slot: {
    alignSelf: 'center',
    width: 52,
    height: 8,
    borderRadius: 4,
    backgroundColor: colours.page,
  },
  mark: { width: 72, height: 72, marginVertical: -space.lg, marginLeft: -space.sm },
  code: { alignItems: 'center', paddingTop: space.lg },
  holder: { padding: space.lg, paddingTop: space.sm },
  band: { padding: space.md, borderBottomLeftRadius: radius.hero, borderBottomRightRadius: radius.hero },
  category: { textTransform: 'uppercase', letterSpacing: 3 },
}));
