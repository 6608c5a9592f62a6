import * as z from 'zod';
import { idSchema, instantSchema, requiredText } from '../fields';

export const MAX_LEVELS = 12;
export const MAX_DRAWINGS_MEGABYTES = 20;

/** One level's SVG. The file's name gives the level, as in `level-0.svg`. */
const drawingSchema = z.object({ name: requiredText(200), svg: z.string() });
export type Drawing = z.infer<typeof drawingSchema>;

export const venueUploadSchema = z.object({ drawings: z.array(drawingSchema).min(1).max(MAX_LEVELS) });

/** Made from the plan's content, so the same drawings always give the same version. */
export const planVersionSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** A null place takes the link away, which leaves the link by name. */
export const placeLinkSchema = z.object({ placeId: requiredText(2000).nullable() });

export const boothLinkSchema = placeLinkSchema.extend({
  hallId: idSchema.nullable(),
  code: requiredText(60),
});
export type BoothLink = z.infer<typeof boothLinkSchema>;

export const venueStateSchema = z.object({
  /** The published plan, or null while the bundled one is in use. */
  version: planVersionSchema.nullable(),
  /** Staff have neither confirmed the bundled plan nor published their own. */
  provisional: z.boolean(),
  decidedAt: instantSchema.nullable(),
  boothLinks: z.array(boothLinkSchema),
});
export type VenueState = z.infer<typeof venueStateSchema>;

/** Drawings with problems make no plan, and so have no version. */
export const venueDraftSchema = z.object({
  version: planVersionSchema.nullable(),
  problems: z.array(z.object({ file: z.string(), code: z.string(), message: z.string() })),
});
export type VenueDraft = z.infer<typeof venueDraftSchema>;
