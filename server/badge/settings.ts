import { createPrivateKey, X509Certificate } from 'node:crypto';
import * as z from 'zod';

/** A setting that holds PEM text, whose line breaks may be written as `\n`. */
const pem = <Parsed>(parse: (text: string) => Parsed, message: string) =>
  z.string().transform((text, context) => {
    try {
      return parse(text.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });

const certificate = pem((text) => new X509Certificate(text), 'must be a certificate in PEM form');
const privateKey = pem(createPrivateKey, 'must be a private key in PEM form, without a passphrase').refine(
  (key) => (key.asymmetricKeyDetails?.modulusLength ?? 0) >= 2048,
  'must be an RSA key of at least 2048 bits',
);

export const walletSettings = {
  /** Apple's Pass Type ID certificate, which also names the pass type and the team. */
  APPLE_PASS_CERTIFICATE: certificate.optional(),
  APPLE_PASS_KEY: privateKey.optional(),
  APPLE_WWDR_CERTIFICATE: certificate.optional(),
  GOOGLE_WALLET_ISSUER_ID: z.string().regex(/^\d+$/, 'must be the digits of an issuer ID').optional(),
  GOOGLE_WALLET_ACCOUNT: z.email("must be a service account's email address").optional(),
  GOOGLE_WALLET_KEY: privateKey.optional(),
};

export type WalletSettings = z.infer<z.ZodObject<typeof walletSettings>>;
