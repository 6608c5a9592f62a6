import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { isWebsite, websiteLabel } from '@brassard/domain/exhibitors/website';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useFormat } from '~/locales/useFormat';
import { size, space, textSize } from '~/theme';
import { Icon, type IconName } from '../Icon';
import { Excerpt, TextColumn } from '../largeText';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { Tappable, type TappableProps } from '../Tappable';
import { Txt } from '../Txt';
import { LogoTile } from './LogoTile';
import { TierTag } from './TierTag';

/** Past these, the booth would be pushed off the first screen. */
const LONG_DESCRIPTION = 360;
const FOLDED_LENGTH = 240;
const LONG_NAME = 24;

const TextLink = ({ label, icon, ...props }: TappableProps & { label: string; icon: IconName }) => (
  <Tappable {...props} style={styles.link}>
    <Excerpt size="small" weight="bold" colour="plum" lines={1} style={styles.shrink}>
      {label}
    </Excerpt>
    <Icon name={icon} size={16} colour="plum" />
  </Tappable>
);

function Description({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isLong = text.length > LONG_DESCRIPTION;
  return (
    <>
      <Txt selectable colour="muted">
        {isLong && !isOpen ? `${text.slice(0, FOLDED_LENGTH).replace(/\s+\S*$/, '')}…` : text}
      </Txt>
      {isLong && (
        <TextLink
          aria-expanded={isOpen}
          label={t(isOpen ? 'exhibitors.detail.readLess' : 'exhibitors.detail.readMore')}
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </>
  );
}

/** What a firm says about itself: the top of its page, and its rep's preview of that. */
export function FirmProfile({ firm, logoUri }: { firm: Exhibitor; logoUri: string | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, sponsorTier, country, categories, description, website } = firm;
  return (
    <Column gap="md">
      <Row wrap gap="lg">
        <LogoTile name={name} uri={logoUri} size={76} />
        <TextColumn gap="xs" least={170}>
          <Txt
            role="heading"
            aria-level={2}
            size={name.length > LONG_NAME ? 'heading' : 'title'}
            weight="bold"
            style={styles.name}
          >
            {name}
          </Txt>
          {country ? (
            <Txt size="small" colour="muted">
              {format.country(country)}
            </Txt>
          ) : null}
        </TextColumn>
      </Row>
      {(sponsorTier !== 'none' || categories.length > 0) && (
        <Row wrap gap="xs">
          <TierTag tier={sponsorTier} />
          {categories.map((category) => (
            <Tag key={category} label={category} />
          ))}
        </Row>
      )}
      {description ? <Description text={description} /> : null}
      {isWebsite(website) && (
        <TextLink
          role="link"
          aria-label={t('exhibitors.detail.website', { address: websiteLabel(website) })}
          label={websiteLabel(website)}
          icon="open-in-new"
          onPress={() => Linking.openURL(website)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { lineHeight: textSize('heading').lineHeight },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size.target,
    marginVertical: -space.md,
  },
  shrink: { flexShrink: 1 },
});
