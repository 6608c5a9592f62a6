import { remembered } from '@brassard/domain/remembered';
import { dotted } from '@brassard/domain/text/dotted';
import { placeOfEntry } from '@brassard/domain/venue/guide';
import type { MapScene } from '@brassard/map/messages';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Spotlight } from './spotlight';
import type { Guide } from './useGuide';
import type { Subject } from './useSubject';

type Camera = Pick<MapScene, 'level' | 'focus'>;

/** Keeps each part the same object while its content is the same, so that the page is sent no idle change. */
function useSteady<Value>(value: Value): Value {
  const last = useRef(value);
  return (last.current = replaceEqualDeep(last.current, value));
}

/** What lies on several levels is shown in the stack. */
function cameraFor({ places, route }: Spotlight): Partial<Camera> & Pick<Camera, 'focus'> {
  const [level, another] = new Set(
    (places.length > 0 ? places : (route?.legs ?? [])).map((part) => part.level),
  );
  if (level === undefined) return { focus: { on: 'level' } };
  return {
    level: another === undefined ? level : 'all',
    focus: places.length > 0 ? { on: 'places', placeIds: places.map(({ id }) => id) } : { on: 'route' },
  };
}

/** The camera follows each new subject, and in between the person's own choice of level. */
export function useCamera(subject: Subject, spotlight: Spotlight, { plan, entrance }: Guide) {
  const homeLevel = entrance?.level ?? plan.levels[0]?.number ?? 0;
  const asked = cameraFor(spotlight);
  const wanted = useSteady({ ...asked, legs: asked.focus.on === 'route' && spotlight.route?.legs });
  const [camera, setCamera] = useState({
    subject,
    wanted,
    level: wanted.level ?? homeLevel,
    focus: wanted.focus,
  });

  if (camera.subject !== subject || camera.wanted !== wanted) {
    // Closing a sheet leaves the picture where it is.
    const focus: Camera['focus'] = subject.kind === 'level' ? { on: 'nothing' } : { ...wanted.focus };
    setCamera({ subject, wanted, level: wanted.level ?? camera.level, focus });
  }

  const exists = camera.level === 'all' || plan.levels.some(({ number }) => number === camera.level);
  return {
    level: exists ? camera.level : homeLevel,
    focus: camera.focus,
    showLevel: (level: Camera['level'], focus: Camera['focus'] = { on: 'level' }) =>
      setCamera({ ...camera, level, focus }),
  };
}

/** What is drawn on the building for this delegate and this subject. */
export function useOverlays(subject: Subject, { pin, route }: Spotlight, guide: Guide) {
  const { t } = useTranslation();
  const { plan, links, firmsOn, saved, today, congress } = guide;

  const captions = useMemo(() => {
    const byPlace: Record<string, string> = {};
    const several = remembered((count: number) => t('map.firms', { count }));
    firmsOn.forEach((firms, { id }) => {
      byPlace[id] = firms[0] && firms.length === 1 ? firms[0].name : several(firms.length);
    });
    for (const entry of today) {
      const id = placeOfEntry(entry, links)?.id;
      if (id) byPlace[id] = dotted(byPlace[id], congress.time.clock(entry.start));
    }
    return byPlace;
  }, [firmsOn, today, links, congress, t]);

  const marks: MapScene['marks'] = {};
  const marked = {
    starred: today.map((entry) => placeOfEntry(entry, links)),
    saved: saved.map(({ place }) => place),
    found: subject.kind === 'service' ? plan.places.filter(({ service }) => service === subject.service) : [],
  };
  for (const mark of ['starred', 'saved', 'found'] as const) {
    for (const place of marked[mark]) if (place) marks[place.id] = mark;
  }

  return useSteady({
    captions,
    marks,
    pin: pin ? { placeId: pin.place.id, text: pin.text } : null,
    route: route
      ? { legs: route.legs, stopIds: 'stops' in route ? route.stops.map(({ id }) => id) : [] }
      : null,
  });
}
