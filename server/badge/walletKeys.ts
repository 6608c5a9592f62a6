import type { KeyObject, X509Certificate } from 'node:crypto';
import type { KeyState, KeyStatus, WalletStatus } from '@brassard/domain/badge/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { Refusal } from '../refusal';
import { walletSettings, type WalletSettings } from './settings';

export interface AppleKeys {
  certificate: X509Certificate;
  authority: X509Certificate;
  key: KeyObject;
  passTypeIdentifier: string;
  teamIdentifier: string;
}

export interface GoogleKeys {
  issuerId: string;
  account: string;
  key: KeyObject;
}

type SettingName = keyof WalletSettings;

/** Has keys only when they are fit to sign with. */
interface Inspected<Keys> {
  status: KeyStatus;
  keys?: Keys;
}

function missing(settings: WalletSettings, prefix: 'APPLE_' | 'GOOGLE_'): Inspected<never> {
  const unset = Object.keys(walletSettings).filter((name) => name.startsWith(prefix) && !(name in settings));
  return { status: { state: 'missing', settings: unset, expiresAt: null } };
}

const subjectField = ({ subject }: X509Certificate, name: string) =>
  new RegExp(`^${name}=(.+)$`, 'm').exec(subject)?.[1];

export function inspectAppleKeys(settings: WalletSettings, now: number): Inspected<AppleKeys> {
  const {
    APPLE_PASS_CERTIFICATE: certificate,
    APPLE_WWDR_CERTIFICATE: authority,
    APPLE_PASS_KEY: key,
  } = settings;
  if (!certificate || !authority || !key) return missing(settings, 'APPLE_');

  const expiresAt = toIso(Math.min(Date.parse(certificate.validTo), Date.parse(authority.validTo)));
  const found = (state: KeyState, ...names: SettingName[]) => ({
    status: { state, settings: names, expiresAt },
  });
  const passTypeIdentifier = subjectField(certificate, 'UID');
  const teamIdentifier = subjectField(certificate, 'OU');

  if (!passTypeIdentifier || !teamIdentifier) return found('invalid', 'APPLE_PASS_CERTIFICATE');
  if (!certificate.checkPrivateKey(key)) return found('invalid', 'APPLE_PASS_KEY');
  if (!certificate.verify(authority.publicKey)) return found('invalid', 'APPLE_WWDR_CERTIFICATE');
  if (now > Date.parse(certificate.validTo)) return found('expired', 'APPLE_PASS_CERTIFICATE');
  if (now > Date.parse(authority.validTo)) return found('expired', 'APPLE_WWDR_CERTIFICATE');
  return { ...found('ready'), keys: { certificate, authority, key, passTypeIdentifier, teamIdentifier } };
}

export function inspectGoogleKeys(settings: WalletSettings): Inspected<GoogleKeys> {
  const {
    GOOGLE_WALLET_ISSUER_ID: issuerId,
    GOOGLE_WALLET_ACCOUNT: account,
    GOOGLE_WALLET_KEY: key,
  } = settings;
  if (!issuerId || !account || !key) return missing(settings, 'GOOGLE_');
  return { status: { state: 'ready', settings: [], expiresAt: null }, keys: { issuerId, account, key } };
}

export function requireKeys<Keys>({ status, keys }: Inspected<Keys>): Keys {
  if (keys) return keys;
  throw new Refusal(
    409,
    `badge.errors.${status.state === 'expired' ? 'wallet_expired' : 'wallet_not_set_up'}`,
  );
}

export const walletStatus = (settings: WalletSettings, now: number): WalletStatus => ({
  apple: inspectAppleKeys(settings, now).status,
  google: inspectGoogleKeys(settings).status,
});
