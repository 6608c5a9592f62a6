import type { Role } from '@brassard/domain/account/schemas';
import type { Person } from '@brassard/domain/network/schemas';
import { matchGrounds } from '@brassard/domain/network/score';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { Avatar } from '~/components/network/PersonLine';
import { nameOf } from '~/components/network/personWords';
import { ReasonTags } from '~/components/network/ReasonTags';
import { ScoreRing } from '~/components/network/ScoreRing';
import { SectionHeading } from '~/components/SectionHeading';
import { Column, Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { TrackTag } from '~/components/TrackTag';
import { Txt } from '~/components/Txt';
import { useFormat } from '~/locales/useFormat';
import { useMe } from '~/store/api/account';
import { useCongress } from '~/store/api/congress';
import { space, type Tone } from '~/theme';

const ROLE_TONES: Record<Role, Tone> = {
  clinician: 'plum',
  nurse: 'plum',
  researcher: 'navy',
  student: 'navy',
  commander: 'green',
  government: 'green',
  industry: 'amber',
  other: 'muted',
};

/** Its children are further tags. */
export function ProfileHeading({ person, children }: PropsWithChildren<{ person: Person }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { organisation, profile } = person;
  return (
    <Column gap="sm">
      <Row style={styles.centred}>
        <Avatar person={person} size={88} />
      </Row>
      <Column>
        <Txt role="heading" aria-level={2} size="title" weight="bold" centred>
          {nameOf(person)}
        </Txt>
        {organisation ? (
          <Txt colour="muted" centred>
            {organisation}
          </Txt>
        ) : null}
      </Column>
      <Row wrap gap="xs" style={styles.centred}>
        {profile && <Tag tone={ROLE_TONES[profile.role]} label={t(`common.roles.${profile.role}`)} />}
        {profile?.country ? <Tag tone="muted" icon="earth" label={format.country(profile.country)} /> : null}
        {children}
      </Row>
    </Column>
  );
}

const TagSection = ({ title, children }: { title: string; children: ReactElement[] }) =>
  children.length > 0 && (
    <Column gap="sm">
      <SectionHeading title={title} />
      <Row wrap gap="xs">
        {children}
      </Row>
    </Column>
  );

interface ProfileProps {
  profile: NonNullable<Person['profile']>;
}

export function WhyYouMatch({ profile }: ProfileProps) {
  const { t } = useTranslation();
  const me = useMe();
  const { tracks } = useCongress();
  if (me.interests.length === 0) return null;
  const grounds = matchGrounds(me, profile);
  return (
    <Card>
      <Row gap="md">
        <ScoreRing score={grounds.score} />
        <Column grow>
          <SectionHeading title={t('network.person.why')} />
        </Column>
      </Row>
      <ReasonTags grounds={grounds} tracks={tracks} />
    </Card>
  );
}

export function ProfileDetails({ profile }: ProfileProps) {
  const { t } = useTranslation();
  const { tracks } = useCongress();
  const interests = tracks.filter(({ id }) => profile.interests.includes(id));
  if (!profile.bio && interests.length + profile.goals.length === 0) return null;
  return (
    <Card style={styles.details}>
      {profile.bio ? (
        <Column gap="xs">
          <SectionHeading title={t('network.person.about')} />
          <Txt selectable>{profile.bio}</Txt>
        </Column>
      ) : null}
      <TagSection title={t('network.person.interests')}>
        {interests.map((track) => (
          <TrackTag key={track.id} track={track} />
        ))}
      </TagSection>
      <TagSection title={t('network.person.goals')}>
        {profile.goals.map((goal) => (
          <Tag key={goal} tone="muted" label={t(`common.goals.${goal}`)} />
        ))}
      </TagSection>
    </Card>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' }, details: { gap: space.lg } });
