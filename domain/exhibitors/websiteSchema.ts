import * as z from 'zod';
import { isWebsite, withScheme } from './website';

const MAX_WEBSITE_LENGTH = 500;

export const websiteSchema = z
  .string()
  .trim()
  .overwrite(withScheme)
  .max(MAX_WEBSITE_LENGTH)
  .refine((address) => address === '' || isWebsite(address), { params: { rule: 'website' } });
