/** Metres, as drawn: x to the right and y down the page. In the 3D model the page's y is z, and y is up. */
export type Point = [x: number, y: number];

export const SERVICES = [
  'entrance',
  'registration',
  'information',
  'toilets',
  'food',
  'firstAid',
  'prayer',
  'cloakroom',
  'lounge',
  'stairs',
  'lift',
] as const;
export type Service = (typeof SERVICES)[number];

export interface Level {
  /** 0 is the ground floor. */
  number: number;
  /** The floor's outer edges: one ring for each separate building. */
  outlines: Point[][];
}

/** A named shape of the drawing. */
export interface Place {
  /** Made from the shape's names, so it survives a redrawing. `floorPlanNodeId` holds one of these. */
  id: string;
  kind: 'hall' | 'booth' | 'service';
  /** A hall's or service's name, or a booth's code. */
  name: string;
  level: number;
  outline: Point[];
  /** A point well inside the outline, for the label and the pin. */
  centre: Point;
  /** How tall it stands in the model, in metres. */
  height: number;
  /** What its floor is made of, if it has one of its own. */
  floor: Surface | null;
  /** The hall that it stands in. */
  parentId: string | null;
  service: Service | null;
}

export interface WalkNode {
  level: number;
  point: Point;
}

export interface WalkEdge {
  from: number;
  to: number;
  kind: 'walk' | 'stairs' | 'lift';
  /** The name of the stairs or lift that it lies in. */
  via?: string;
}

export interface WalkGraph {
  nodes: WalkNode[];
  edges: WalkEdge[];
  /** For each place id, the nodes at which a walk to it ends. */
  doors: Record<string, number[]>;
}

export interface VenuePlan {
  levels: Level[];
  places: Place[];
  graph: WalkGraph;
}

/** The materials of a level's model. The page colours each by theme. */
export const SURFACES = [
  'slab',
  'floor',
  'exhibitionFloor',
  'roomFloor',
  'labFloor',
  'areaFloor',
  'serviceFloor',
  'foodFloor',
  'deck',
  'wall',
  'wallTop',
  'glass',
  'booth',
  'seating',
  'stage',
  'screen',
  'stairs',
  'furniture',
  'plant',
] as const;
export type Surface = (typeof SURFACES)[number];

export interface BuiltVenue {
  plan: VenuePlan;
  /**
   * A binary glTF in base64 for each of `plan.levels`, with its floor at y = 0 and one mesh for each
   * surface, named after it. Meshes carry no normals, which in glTF means flat shading.
   */
  models: string[];
}

/** The part of a route that lies on one level. */
export interface RouteLeg {
  level: number;
  points: Point[];
}

export type Turn = 'start' | 'straight' | 'left' | 'right';

/** One written step of a route, for the app to word. */
/** `points` is where the step is taken: the two ends of a walk, or one spot. */
export type RouteStep = RouteLeg &
  (
    | { kind: 'walk'; turn: Turn; metres: number; into: Place | null; past: Place | null }
    | { kind: 'stairs' | 'lift'; name: string; toLevel: number }
    | { kind: 'arrive'; place: Place; side: 'left' | 'right' | 'ahead' }
  );

export interface Route {
  from: Place;
  to: Place;
  metres: number;
  minutes: number;
  legs: RouteLeg[];
  steps: RouteStep[];
}

/** A route through several stops: `to` is the last, and each has an `arrive` step. */
export interface Tour extends Route {
  stops: Place[];
}
