import type { ListedVisit } from '@brassard/domain/exhibitors/visits';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { Icon } from '~/components/Icon';
import { Excerpt } from '~/components/largeText';
import { Column, Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { radius, space, themedStyles } from '~/theme';
import { FirmFrame } from './FirmFrame';
import { FirmSummary } from './FirmSummary';
import { VisitedButton } from './VisitedButton';

/** A firm on the delegate's list, with their note and what they need on the way there. */
export const VisitCard = memo(function VisitCard({ id, name, firm, visit }: ListedVisit) {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const controls = firm && firm.booths.length > 0 && (
    <>
      <ActionButton
        icon="map-marker"
        label={t('venue.locator.showBooth')}
        look="plain"
        compact
        onPress={() => go('Map', { exhibitor: id })}
      />
      <VisitedButton firm={firm} />
    </>
  );
  return (
    <FirmFrame firm={{ id, name }} controls={controls}>
      {firm ? (
        <FirmSummary firm={firm} />
      ) : (
        <Row wrap style={styles.gone}>
          <Txt weight="bold">{name}</Txt>
          <Tag tone="muted" label={t('exhibitors.gone.tag')} />
        </Row>
      )}
      {visit.note ? (
        <Row style={styles.note}>
          <Icon name="note-text-outline" size={18} colour="muted" />
          <Column grow>
            <Excerpt size="small" lines={3}>
              {visit.note}
            </Excerpt>
          </Column>
        </Row>
      ) : null}
    </FirmFrame>
  );
});

const useStyles = themedStyles((colours) => ({
  gone: { marginRight: space.xxl },
  note: {
    alignItems: 'flex-start',
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colours.mutedTint,
  },
}));
