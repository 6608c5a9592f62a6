import { SERVICES, SURFACES } from '@brassard/domain/venue/plan';
import * as z from 'zod/mini';

const point = z.tuple([z.number(), z.number()]);
const textById = z.record(z.string(), z.string());

const place = z.object({
  id: z.string(),
  kind: z.enum(['hall', 'booth', 'service']),
  name: z.string(),
  level: z.int(),
  outline: z.array(point),
  centre: point,
  height: z.number(),
  parentId: z.nullable(z.string()),
  service: z.nullable(z.enum(SERVICES)),
  floor: z.nullable(z.enum(SURFACES)),
});

/** All that the page shows. The app owns it, so a page that starts late or starts again misses nothing. */
const sceneSchema = z.object({
  venue: z.object({
    levels: z.array(z.object({ number: z.int(), outlines: z.array(z.array(point)) })),
    places: z.array(place),
  }),
  look: z.object({ theme: z.enum(['light', 'dark']), reduceMotion: z.boolean(), textScale: z.number() }),
  wording: z.object({
    language: z.string(),
    /** What a screen reader says of the picture. */
    description: z.string(),
    /** A line about the keys, shown while the keyboard is on the picture. */
    keys: z.string(),
    levelNames: textById,
    /** The second line of a place's label, such as the firm on a booth. */
    captions: textById,
  }),
  marks: z.record(z.string(), z.enum(['saved', 'starred', 'found'])),
  level: z.union([z.int(), z.literal('all')]),
  pin: z.nullable(z.object({ placeId: z.string(), text: z.string() })),
  route: z.nullable(
    z.object({
      legs: z.array(z.object({ level: z.int(), points: z.array(point) })),
      /** Places to number in this order. */
      stopIds: z.array(z.string()),
    }),
  ),
  /** How much of each edge the app's own controls cover, in CSS pixels. */
  insets: z.object({ top: z.number(), right: z.number(), bottom: z.number(), left: z.number() }),
  /** Another screen is in front, which a frame or a WebView cannot tell for itself. */
  isCovered: z.boolean(),
  /** The camera flies each time that this is sent. With `nothing`, it stays where it is. */
  focus: z.discriminatedUnion('on', [
    z.object({ on: z.enum(['level', 'route', 'nothing']) }),
    z.object({ on: z.literal('places'), placeIds: z.array(z.string()) }),
    z.object({ on: z.literal('step'), points: z.array(point) }),
  ]),
});
export type MapScene = z.infer<typeof sceneSchema>;
export type Mark = MapScene['marks'][string];

const appMessageSchema = z.discriminatedUnion('type', [
  // A level's binary glTF in base64. It comes before the first scene that shows that level.
  z.object({ type: z.literal('model'), level: z.int(), glb: z.string() }),
  z.object({ type: z.literal('show'), scene: sceneSchema }),
  z.object({ type: z.literal('change'), changes: z.partial(sceneSchema) }),
  z.object({ type: z.literal('zoom'), factor: z.number().check(z.positive()) }),
]);
export type AppMessage = z.infer<typeof appMessageSchema>;

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('drawn') }),
  z.object({ type: z.literal('placeTapped'), placeId: z.nullable(z.string()) }),
  z.object({ type: z.literal('levelTapped'), level: z.int() }),
  z.object({ type: z.literal('contextLost') }),
  z.object({ type: z.literal('cannotDraw') }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** Browser extensions post to windows too, so what is not one of our messages is null and no error. */
const reader =
  <Message>(schema: z.ZodMiniType<Message>) =>
  (data: unknown): Message | null => {
    try {
      return schema.parse(JSON.parse(String(data)));
    } catch {
      return null;
    }
  };

export const readAppMessage = reader(appMessageSchema);
export const readPageMessage = reader(pageMessageSchema);
