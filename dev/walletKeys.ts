import { generateKeyPairSync } from 'node:crypto';
import { DAY } from '@brassard/domain/time/durations';
import forge from 'node-forge';

const { pki, md } = forge;

/** Apple puts the pass type into the subject's user ID. */
const USER_ID = '0.9.2342.19200300.100.1.1';

interface Party {
  subject: forge.pki.CertificateField[];
  publicKey: string;
  privateKey: string;
}

const newKeyPair = () =>
  generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

function certify(holder: Party, issuer: Party, expiresAt: number): string {
  const certificate = pki.createCertificate();
  certificate.serialNumber = holder === issuer ? '01' : '02';
  certificate.publicKey = pki.publicKeyFromPem(holder.publicKey);
  certificate.validity = { notBefore: new Date(Date.now() - DAY), notAfter: new Date(expiresAt) };
  certificate.setSubject(holder.subject);
  certificate.setIssuer(issuer.subject);
  certificate.setExtensions([{ name: 'basicConstraints', cA: holder === issuer }]);
  certificate.sign(pki.privateKeyFromPem(issuer.privateKey), md.sha256.create());
  return pki.certificateToPem(certificate);
}

/** Wallet settings with throwaway keys. The passes are well formed, but no real wallet trusts their signer. */
export function walletEnvironment(expiresAt = Date.now() + 365 * DAY) {
  const authority = { ...newKeyPair(), subject: [{ shortName: 'CN', value: 'Throwaway authority' }] };
  const signer = {
    ...newKeyPair(),
    subject: [
      { type: USER_ID, value: 'pass.org.example.brassard' },
      { shortName: 'CN', value: 'Pass Type ID: pass.org.example.brassard' },
      { shortName: 'OU', value: 'EXAMPLE123' },
    ],
  };
  return {
    APPLE_PASS_CERTIFICATE: certify(signer, authority, expiresAt),
    APPLE_PASS_KEY: signer.privateKey,
    APPLE_WWDR_CERTIFICATE: certify(authority, authority, expiresAt),
    GOOGLE_WALLET_ISSUER_ID: '3388000000000000000',
    GOOGLE_WALLET_ACCOUNT: 'wallet@example.org',
    GOOGLE_WALLET_KEY: newKeyPair().privateKey,
  };
}
