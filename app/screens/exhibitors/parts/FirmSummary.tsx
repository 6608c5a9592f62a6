import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { summaryOf } from '@brassard/domain/exhibitors/summary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TierTag } from '~/components/exhibitors/TierTag';
import { Excerpt, Ornament } from '~/components/largeText';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { space } from '~/theme';
import { BoothTags } from './BoothTags';
import { FirmLogo } from './FirmLogo';

interface FirmSummaryProps {
  firm: Exhibitor;
  /** In place of its categories. */
  summary?: string;
  logoSize?: number;
  nameSize?: 'body' | 'heading';
  /** In place of its tier's. */
  tags?: ReactNode;
}

/** A firm as a list shows it. */
export const FirmSummary = ({
  firm,
  summary = summaryOf(firm),
  logoSize,
  nameSize,
  tags = <TierTag tier={firm.sponsorTier} />,
}: FirmSummaryProps) => (
  <Row gap="md">
    <Ornament>
      <FirmLogo firm={firm} size={logoSize} />
    </Ornament>
    <Column grow>
      <Txt size={nameSize} weight="bold" style={styles.besideBookmark}>
        {firm.name}
      </Txt>
      {summary ? (
        <Excerpt size="small" colour="muted" lines={1} style={styles.besideBookmark}>
          {summary}
        </Excerpt>
      ) : null}
      <Row wrap gap="xs" style={styles.tags}>
        <BoothTags booths={firm.booths} />
        {tags}
      </Row>
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  besideBookmark: { marginRight: space.xxl },
  tags: { marginTop: space.xs },
});
