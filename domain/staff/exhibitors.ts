import * as z from 'zod';
import { boothSchema, exhibitorSchema } from '../exhibitors/schemas';

const MAX_BOOTHS = 100;

export const exhibitorFieldsSchema = exhibitorSchema
  .pick({ name: true, description: true, website: true, country: true, categories: true, sponsorTier: true })
  .extend({
    booths: z
      .array(boothSchema)
      .max(MAX_BOOTHS)
      .overwrite((booths) => booths.filter(({ code, hallId }) => code || hallId)),
  });
export type ExhibitorFields = z.infer<typeof exhibitorFieldsSchema>;
