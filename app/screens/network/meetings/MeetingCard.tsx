import { groupOf } from '@brassard/domain/network/meetings';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { Quote } from '~/components/network/Quote';
import { Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Tappable } from '~/components/Tappable';
import { useGo } from '~/navigation/hooks';
import type { HeldMeeting } from '~/store/api/network/documents';
import { useAccount } from '~/store/context';
import { useNow } from '~/store/useNow';
import { space } from '~/theme';
import { AnswerButtons } from './AnswerButtons';
import { MapButton } from './MapButton';
import { MeetingSummary } from './MeetingSummary';
import { useClashes } from './useClashes';

export const MeetingCard = memo(function MeetingCard(props: {
  meeting: HeldMeeting;
  withoutPerson?: boolean;
}) {
  const { meeting } = props;
  const { t } = useTranslation();
  const go = useGo();
  const group = groupOf(meeting, useAccount().delegate.id, useNow());
  const [clash] = useClashes(group === 'toAnswer' ? meeting : undefined);
  return (
    <Card style={{ padding: space.md, gap: space.md }}>
      <Tappable onPress={() => go('Meeting', { id: meeting.id })} style={{ gap: space.sm }}>
        <MeetingSummary {...props} />
        {group === 'toAnswer' && <Quote text={meeting.note} lines={3} />}
        {clash && (
          <Row>
            <Tag
              tone="amber"
              icon="alert"
              label={t('network.meetings.clashesWith', { title: clash.title })}
            />
          </Row>
        )}
      </Tappable>
      {group === 'toAnswer' && <AnswerButtons meeting={meeting} compact />}
      {group === 'accepted' && <MapButton meeting={meeting} />}
    </Card>
  );
});
