import { emailSchema } from '@brassard/domain/account/schemas';
import * as z from 'zod';
import { walletSettings } from './badge/settings';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set')
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/brassard'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an address such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z.string('must be set').regex(/\S@\S/, 'must hold an email address'),
  APP_SECRET: z.string('must be set').min(16, 'must be at least 16 characters long'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://congress.example.org' })
    .transform((url) => url.replace(/\/+$/, '')),
  FIRST_STAFF_EMAIL: emailSchema.optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  /** How many proxies stand in front of the server, so that it can tell callers' addresses apart. */
  PROXY_HOPS: z.coerce.number('must be a whole number').int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** With these, a phone opens the congress's links in the installed app. */
  IOS_APP_ID: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle id')
    .optional(),
  ANDROID_APP_ID: z.string().default('org.brassard.app'),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be a SHA-256 fingerprint with colons')
    .optional(),
  ...walletSettings,
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws one line for each missing or bad setting. A setting left empty counts as missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
}
