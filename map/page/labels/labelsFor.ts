import { area } from '@brassard/domain/venue/geometry';
import type { Place, Point } from '@brassard/domain/venue/plan';
import type { MapScene, Mark } from '../../messages';
import type { Layout, Storey } from '../layout';
import { standingHeight } from '../scene/highlights';
import type { Face, Label } from './layer';

/** How many pixels across a booth must be to carry its code, and its firm too. */
const BOOTH_PIXELS = { code: 23, firm: 52 };
const LARGE_HALL_PIXELS = 80;
const NAMED_SERVICE_PIXELS = 44;
/** Pixels a metre from which these show. */
const SCALES = { serviceName: 5.5, hallCaption: 4.5, boothsOnly: 8 };

const widthOf = (place: Place) => Math.sqrt(area(place.outline));

function facesOf(
  place: Place,
  width: number,
  mark: Mark | undefined,
  caption: string | undefined,
  hasBooths: boolean,
): Face[] {
  // "Room 1.01" may take two lines, but "Stage A" leaves no letter alone on one.
  const title = place.name.replace(/ (?=\S{1,2}$)/, '\u00a0');
  const style = `${place.service ? 'service' : place.kind} ${mark ?? ''}`;
  const icon = mark === 'found' ? undefined : mark;
  if (place.service) {
    return [
      {
        style,
        icon: place.service,
        title,
        hangs: 'byIcon',
        from: mark === 'starred' ? 0 : Math.min(SCALES.serviceName, NAMED_SERVICE_PIXELS / width),
      },
      { style, icon: place.service },
    ];
  }
  if (place.kind === 'booth') {
    return [
      { style, icon, title, caption, from: BOOTH_PIXELS.firm / width },
      { style, icon, title, from: BOOTH_PIXELS.code / width },
    ];
  }
  const until = hasBooths ? SCALES.boothsOnly : undefined;
  return [
    ...(caption ? [{ style, icon, title, caption, from: SCALES.hallCaption, until }] : []),
    { style, icon, title, from: LARGE_HALL_PIXELS / width, until },
    { style: `${style} small`, icon, title, until },
  ];
}

function placeLabels(
  { marks, wording, pin, level, focus }: MapScene,
  layout: Layout,
  { places }: Storey,
): Label[] {
  const withBooths = new Set(places.filter(({ kind }) => kind === 'booth').map(({ parentId }) => parentId));
  const rankOf = (place: Place) =>
    place.id === pin?.placeId
      ? 0
      : (marks[place.id] ? 1 : 4) + ['hall', 'service', 'booth'].indexOf(place.kind);

  // A stack that is there to show a route or a day names only what belongs to it.
  const isNamedInStack = (place: Place) =>
    focus.on !== 'route' && (marks[place.id] || (place.kind === 'hall' && focus.on !== 'places'));

  return places
    .filter((place) => level !== 'all' || isNamedInStack(place))
    .map((place) => ({ place, rank: rankOf(place), width: widthOf(place) }))
    .sort((a, b) => a.rank - b.rank || b.width - a.width)
    .map(({ place, width }) => {
      const selected = place.id === pin?.placeId;
      const isBooth = place.kind === 'booth';
      const spot = layout.spot(place.level, place.centre, isBooth ? standingHeight(place, selected) : 1.5);
      if (selected)
        return {
          spot,
          faces: isBooth
            ? [{ style: 'booth selected', title: place.name, from: BOOTH_PIXELS.code / width }]
            : [],
        };
      return {
        spot,
        faces: facesOf(place, width, marks[place.id], wording.captions[place.id], withBooths.has(place.id)),
        // A booth is tapped by its block, which its neighbour's label may overhang.
        tapped: isBooth ? undefined : { type: 'placeTapped', placeId: place.id },
      };
    });
}

function pinLabels({ pin }: MapScene, layout: Layout, storey: Storey): Label[] {
  const place = pin && layout.place(pin.placeId);
  if (!pin || place?.level !== storey.number) return [];
  return [
    {
      spot: layout.spot(place.level, place.centre, standingHeight(place, true)),
      faces: [{ style: 'pin', title: pin.text, hangs: 'byFoot' }],
      tapped: { type: 'placeTapped', placeId: place.id },
    },
  ];
}

function routeLabels({ route, wording, level, focus }: MapScene, layout: Layout, storey: Storey): Label[] {
  if (!route) return [];
  const labels: Label[] = [];
  const walkerAt = (point: Point): Label => ({
    spot: layout.spot(storey.number, point),
    faces: [{ style: 'badge', icon: 'start' }],
  });
  route.legs.forEach((leg, index) => {
    const [first, last, next] = [leg.points[0], leg.points.at(-1), route.legs[index + 1]];
    if (leg.level !== storey.number || !first || !last) return;
    if (next && next.level !== leg.level && level !== 'all') {
      labels.push({
        spot: layout.spot(leg.level, last),
        faces: [
          {
            style: 'badge',
            icon: next.level > leg.level ? 'up' : 'down',
            title: wording.levelNames[next.level],
          },
        ],
        tapped: { type: 'levelTapped', level: next.level },
      });
    }
    if (focus.on === 'step') return;
    if (index === 0 || (route.legs[index - 1]?.level !== leg.level && level !== 'all')) {
      labels.push(walkerAt(first));
    }
  });
  if (focus.on === 'step') labels.push(...focus.points.slice(0, 1).map(walkerAt));
  route.stopIds.forEach((placeId, index) => {
    const place = layout.place(placeId);
    if (place?.level !== storey.number) return;
    labels.push({
      spot: layout.spot(place.level, place.centre, place.height),
      faces: [{ style: 'badge', title: String(index + 1) }],
      tapped: { type: 'placeTapped', placeId },
    });
  });
  return labels;
}

function levelLabels({ level, wording }: MapScene, layout: Layout, { number, outlines }: Storey): Label[] {
  const [farLeft] = outlines.flat().sort(([ax, ay], [bx, by]) => ax + ay - bx - by);
  if (level !== 'all' || !farLeft) return [];
  return [
    {
      spot: layout.spot(number, farLeft),
      faces: [{ style: 'badge level', title: wording.levelNames[number], hangs: 'bySide' }],
      tapped: { type: 'levelTapped', level: number },
    },
  ];
}

/** Every label of the levels in view, the most wanted first. */
export const labelsFor = (scene: MapScene, layout: Layout): Label[] =>
  [pinLabels, routeLabels, levelLabels, placeLabels].flatMap((labelsOf) =>
    layout.storeysOf(scene.level).flatMap((storey) => labelsOf(scene, layout, storey)),
  );
