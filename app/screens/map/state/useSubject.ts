import type { Service } from '@brassard/domain/venue/plan';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useParams } from '~/navigation/hooks';
import { useHardwareBack } from '~/navigation/useHardwareBack';
import type { MapLink } from '../params';

/** What the map has been asked to show. It holds only ids, so it stays right as data arrives or changes. */
export type Subject =
  | { kind: 'level' | 'day' | 'saved' | 'tour' }
  | { kind: 'link'; link: MapLink }
  | { kind: 'service'; service: Service }
  | { kind: 'route'; toId: string };

interface Trail {
  link: MapLink | undefined;
  /** The last is shown, and Back returns to the one before. */
  subjects: Subject[];
  cameByLink: boolean;
  /** Where the person said that they are. */
  startId: string | null;
}

const WHOLE_LEVEL: Subject = { kind: 'level' };

function trailOf(link: MapLink | undefined): Trail {
  const namesTarget = link && (link.exhibitor ?? link.session ?? link.hall ?? link.place) !== undefined;
  const subjects: Subject[] = namesTarget ? [{ kind: 'link', link }] : link?.tour ? [{ kind: 'tour' }] : [];
  return { link, subjects, cameByLink: subjects.length > 0, startId: null };
}

export function useSubject() {
  const navigation = useNavigation();
  const link = useParams<'Map'>();
  const [kept, setTrail] = useState(() => trailOf(link));
  // Every link is a new object, so the same one twice running is followed twice.
  const arrived = kept.link === link ? undefined : trailOf(link);
  const trail = arrived?.cameByLink ? arrived : kept;
  if (arrived) setTrail({ ...trail, link });
  const { subjects, cameByLink, startId } = trail;

  const close = useCallback(() => {
    setTrail({ ...trailOf(undefined), link });
    if (link) navigation.dispatch(CommonActions.replaceParams({}));
  }, [navigation, link]);

  const back = useCallback(() => {
    if (subjects.length > 1) return setTrail((now) => ({ ...now, subjects: subjects.slice(0, -1) }));
    close();
    if (cameByLink && navigation.canGoBack()) navigation.goBack();
  }, [navigation, subjects, cameByLink, close]);

  useHardwareBack(subjects.length > 0 ? back : undefined);

  const after = (keep: number) => (subject: Subject) =>
    setTrail((now) => ({ ...now, subjects: [...now.subjects.slice(0, keep), subject] }));

  return {
    subject: subjects[subjects.length - 1] ?? WHOLE_LEVEL,
    startId,
    /** Whether Back leads to somewhere other than the plain map. */
    hasWayBack: cameByLink || subjects.length > 1,
    back,
    close,
    /** Shows a subject in place of all before it. */
    show: after(0),
    /** Shows a subject in place of this one. */
    swap: after(-1),
    /** Shows a subject from which Back returns to this one. */
    open: after(Infinity),
    startAt: (placeId: string) => setTrail((now) => ({ ...now, startId: placeId })),
  };
}

export type Steering = ReturnType<typeof useSubject>;
