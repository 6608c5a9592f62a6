import type { Place } from '@brassard/domain/venue/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/Chip';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { useIsTextLarge } from '~/components/largeText';
import { placeName } from '~/components/map/placeNames';
import { Column, Row } from '~/components/Stack';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useLocalValue } from '~/store/hooks';
import { stepFreeChoice } from '~/store/preferences';
import { radius, size, space, themedStyles } from '~/theme';
import type { SheetProps } from '../sheets/sheetProps';
import { startFor } from '../state/spotlight';
import { PlacePicker } from './PlaceList';

export function StepFreeChip() {
  const { t } = useTranslation();
  const [stepFree, setStepFree] = useLocalValue(stepFreeChoice);
  return (
    <Chip
      icon={stepFree ? 'check' : 'wheelchair-accessibility'}
      label={t('map.route.stepFree')}
      selected={stepFree}
      onPress={() => setStepFree(!stepFree)}
    />
  );
}

/** Where a walk starts and, if it has one, its destination. Either opens the list of places. */
export function RouteEnds({ guide, steering, to }: Omit<SheetProps, 'spotlight'> & { to?: Place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const [choosing, setChoosing] = useState<'from' | 'to'>();
  const start = startFor(to, guide);
  const choose = { from: steering.startAt, to: (toId: string) => steering.swap({ kind: 'route', toId }) };

  function reverse() {
    if (!start || !to) return;
    choose.from(to.id);
    choose.to(start.id);
  }

  const field = (end: 'from' | 'to', place: Place | null) => (
    <Tappable onPress={() => setChoosing(end)} style={[styles.field, isTextLarge && styles.stacked]}>
      <Column grow>
        <Txt size="caption" colour="muted">
          {t(`map.route.${end}`)}
        </Txt>
        <Txt size="small" weight="semibold" numberOfLines={2}>
          {place ? placeName(t, place) : t('common.choose')}
        </Txt>
      </Column>
      <Icon name="chevron-down" size={18} colour="muted" />
    </Tappable>
  );

  return (
    <Row gap="xs" wrap={isTextLarge}>
      {field('from', start)}
      {to && (
        <IconButton icon="swap-horizontal" colour="plum" label={t('map.route.swap')} onPress={reverse} />
      )}
      {to && field('to', to)}
      {choosing && (
        <PlacePicker
          title={t(`map.route.choose.${choosing}`)}
          guide={guide}
          drawnOnly
          onPick={({ place }) => place && choose[choosing](place.id)}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: size.field,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.field,
    backgroundColor: colours.mutedTint,
  },
  stacked: { flexBasis: '70%' },
}));
