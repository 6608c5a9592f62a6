import type { Session } from '@brassard/domain/agenda/schemas';
import type { Booth, Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import type { MeetingPlace, PlaceLinks } from '@brassard/domain/venue/links';
import type { Place } from '@brassard/domain/venue/plan';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '~/components/Card';
import { ActionButton, type Action } from '~/components/form/ActionButton';
import { TextColumn } from '~/components/largeText';
import { levelName } from '~/components/map/placeNames';
import { Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { PlaceSketch, SKETCH_HEIGHT } from '~/components/venue/PlaceSketch';
import { useGo } from '~/navigation/hooks';
import { useMapAhead } from '~/screens/map/state/useMapAhead';
import { useMeetingLink } from '~/screens/map/state/useMeetingLink';
import { useCongress } from '~/store/api/congress';
import { useVenue } from '~/store/api/venue';
import { space } from '~/theme';

interface LocatorProps {
  title: string;
  hallId: string | null;
  find(links: PlaceLinks): Place | null;
  saved?: Booth[];
  action: Action;
}

/** Shows the hall in place of something that is not drawn, and no picture when the hall is not drawn either. */
function Locator({ title, hallId, find, saved = [], action }: LocatorProps) {
  const { t } = useTranslation();
  const { data: venue, error } = useVenue();
  useMapAhead();
  const hall = useCongress().hall(hallId);
  const exact = venue && find(venue.links);
  const target = exact ?? venue?.links.hall(hallId);
  const around = hall && hall.name !== title ? hall : exact && venue.links.place(exact.parentId);
  const whereabouts = dotted(
    around && !title.endsWith(around.name) && around.name,
    target && levelName(t, target.level),
  );
  const caveat = venue && (exact ? venue.provisional && t('venue.locator.provisional') : t('map.notOnPlan'));

  return (
    <Card style={styles.card}>
      {!venue && !error && <View style={styles.awaited} />}
      {venue && target && (
        <Pressable aria-hidden tabIndex={-1} onPress={action.onPress}>
          <PlaceSketch plan={venue.plan} target={target} saved={new Set(saved.map(venue.links.booth))} />
        </Pressable>
      )}
      <Row wrap style={styles.caption}>
        <TextColumn>
          <Txt weight="semibold">{title}</Txt>
          {whereabouts ? (
            <Txt size="small" colour="muted">
              {whereabouts}
            </Txt>
          ) : null}
          {caveat ? (
            <Txt size="small" colour="amber">
              {caveat}
            </Txt>
          ) : null}
        </TextColumn>
        <ActionButton {...action} icon="map-marker" look="outlined" compact />
      </Row>
    </Card>
  );
}

/** Shows nothing for a session that has no stage yet. */
export function SessionLocator({ session }: { session: Pick<Session, 'id' | 'stageId'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const stage = useCongress().stage(session.stageId);
  if (!stage) return null;
  return (
    <Locator
      title={stage.name}
      hallId={stage.hallId}
      find={(links) => links.stage(stage.id)}
      action={{ label: t('venue.locator.showOnMap'), onPress: () => go('Map', { session: session.id }) }}
    />
  );
}

/** Shows nothing for a place in free text that is not a name on the plan. */
export function MeetingLocator({ meeting }: { meeting: MeetingPlace }) {
  const { t } = useTranslation();
  const go = useGo();
  const link = useMeetingLink(meeting);
  if (!link) return null;
  return (
    <Locator
      title={meeting.place}
      hallId={meeting.hallId}
      find={(links) => links.meeting(meeting)}
      action={{ label: t('venue.locator.showOnMap'), onPress: () => go('Map', link) }}
    />
  );
}

interface BoothLocatorProps {
  firm: Pick<Exhibitor, 'id' | 'booths'>;
  /** Which of the firm's booths. */
  index: number;
  saved?: Booth[];
}

export function BoothLocator({ firm, index, saved }: BoothLocatorProps) {
  const { t } = useTranslation();
  const go = useGo();
  const booth = firm.booths[index];
  if (!booth) return null;
  const link = { exhibitor: firm.id, ...(index > 0 && { booth: String(index) }) };
  return (
    <Locator
      title={booth.code ? t('map.booth', { code: booth.code }) : t('venue.locator.noBooth')}
      hallId={booth.hallId}
      find={(links) => (booth.code ? links.booth(booth) : links.hall(booth.hallId))}
      saved={saved}
      action={{
        label: t(booth.code ? 'venue.locator.showBooth' : 'venue.locator.showOnMap'),
        onPress: () => go('Map', link),
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  awaited: { height: SKETCH_HEIGHT },
  caption: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
