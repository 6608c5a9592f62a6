import * as z from 'zod';
import { boothSchema, exhibitorSchema } from '../exhibitors/schemas';
import { pickedId, typedLines } from './entries';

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

export const exhibitorFormSchema = exhibitorFieldsSchema.extend({
  categories: typedLines(exhibitorSchema.shape.categories),
  booths: z.array(boothSchema.extend({ hallId: pickedId })),
});
export type ExhibitorEntries = z.input<typeof exhibitorFormSchema>;

export function exhibitorEntriesOf(firm: ExhibitorFields): ExhibitorEntries {
  const { name, description, website, country, sponsorTier } = firm;
  return {
    ...{ name, description, website, country, sponsorTier },
    categories: firm.categories.join('\n'),
    booths: firm.booths.map(({ code, hallId }) => ({ code, hallId: hallId ?? '' })),
  };
}
