import { dotted } from '@brassard/domain/text/dotted';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { Excerpt, Ornament } from '~/components/largeText';
import { nameOf } from '~/components/network/personWords';
import { Column, Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import type { HeldMeeting } from '~/store/api/network/documents';
import type { Tone } from '~/theme';
import { useWhen } from '../../useWhen';

const LOOKS: Record<HeldMeeting['status'] | 'unsent' | 'returned', { tone: Tone; icon: IconName }> = {
  unsent: { tone: 'amber', icon: 'clock-outline' },
  returned: { tone: 'red', icon: 'calendar-alert' },
  requested: { tone: 'navy', icon: 'calendar-clock' },
  accepted: { tone: 'green', icon: 'calendar-check' },
  declined: { tone: 'red', icon: 'calendar-remove' },
  cancelled: { tone: 'muted', icon: 'calendar-remove' },
};

interface MeetingSummaryProps {
  meeting: HeldMeeting;
  /** For a place where it is plain whom the meeting is with. */
  withoutPerson?: boolean;
  state?: keyof typeof LOOKS;
}

export function MeetingSummary(props: MeetingSummaryProps) {
  const { meeting, withoutPerson, state = meeting.unsent ? 'unsent' : meeting.status } = props;
  const { t } = useTranslation();
  const when = useWhen();
  const { person, exhibitorName, place } = meeting;
  const who = [nameOf(person, exhibitorName), person.name ? person.organisation : exhibitorName];
  return (
    <Row gap="md" style={styles.top}>
      <Ornament>
        <IconTile {...LOOKS[state]} size={44} />
      </Ornament>
      <Column grow>
        <Row wrap gap="xs" style={styles.apart}>
          <Txt weight="bold" style={styles.time}>
            {when.meeting(meeting)}
          </Txt>
          <Tag tone={LOOKS[state].tone} label={t(`network.meetings.states.${state}`)} />
        </Row>
        {!withoutPerson && (
          <Excerpt size="small" weight="semibold" lines={3}>
            {dotted(...who)}
          </Excerpt>
        )}
        <Txt size="small" colour="muted">
          {place}
        </Txt>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  apart: { justifyContent: 'space-between' },
  time: { maxWidth: '100%' },
});
