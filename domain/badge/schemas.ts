import * as z from 'zod';
import { instantSchema } from '../fields';
import { WALLETS } from './wallets';

const keyStateSchema = z.enum(['ready', 'missing', 'expired', 'invalid']);
export type KeyState = z.infer<typeof keyStateSchema>;

const keyStatusSchema = z.object({
  state: keyStateSchema,
  /** The server settings to mend. */
  settings: z.array(z.string()),
  expiresAt: instantSchema.nullable(),
});
export type KeyStatus = z.infer<typeof keyStatusSchema>;

/** What staff see of each wallet's signing keys. */
export const walletStatusSchema = z.record(z.enum(WALLETS), keyStatusSchema);
export type WalletStatus = z.infer<typeof walletStatusSchema>;

export const passLinkSchema = z.object({ url: z.string() });
export type PassLink = z.infer<typeof passLinkSchema>;

export const APPLE_PASS_TYPE = 'application/vnd.apple.pkpass';
