import { remembered } from '@brassard/domain/remembered';
import { PKPass } from 'passkit-generator';
import sharp from 'sharp';
import { MARK, PLUM } from './mark';
import { filled, type Pass } from './pass';
import type { AppleKeys } from './walletKeys';

/** The side of each picture in points. Wallet refuses a pass that has no icon. */
const PICTURES = { icon: 38, logo: 50 };
const SCALES = { '': 1, '@2x': 2, '@3x': 3 };

const drawMark = remembered((pixels: number) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${MARK.side} ${MARK.side}">
        <rect width="100%" height="100%" fill="${PLUM}"/>
        <path d="${MARK.band}" fill="#fff"/>
        <path d="${MARK.pulse}" fill="none" stroke="${PLUM}" stroke-width="${MARK.pulseWidth}"
          stroke-linecap="round" stroke-linejoin="round"/>
      </svg>`,
    ),
  )
    .png()
    .toBuffer(),
);

export async function signApplePass({ pass, keys }: { pass: Pass; keys: AppleKeys }): Promise<Uint8Array> {
  const file = new PKPass(
    {},
    // As Buffers, because the library's warnings quote a key that is given as a string.
    {
      wwdr: Buffer.from(keys.authority.toString()),
      signerCert: Buffer.from(keys.certificate.toString()),
      signerKey: Buffer.from(keys.key.export({ type: 'pkcs8', format: 'pem' })),
    },
    {
      formatVersion: 1,
      passTypeIdentifier: keys.passTypeIdentifier,
      teamIdentifier: keys.teamIdentifier,
      serialNumber: pass.serial,
      organizationName: pass.congress.value,
      logoText: pass.congress.value,
      description: pass.description,
      backgroundColor: 'rgb(134, 48, 95)',
      foregroundColor: 'rgb(255, 255, 255)',
      labelColor: 'rgb(246, 236, 241)',
      sharingProhibited: true,
    },
  );
  file.type = 'eventTicket';
  file.primaryFields.push(pass.name);
  file.secondaryFields.push(...filled(pass.organisation));
  file.auxiliaryFields.push(...filled(pass.category, pass.dates));
  file.backFields.push(...filled(pass.congress, pass.venue, pass.number));
  file.setBarcodes({
    format: 'PKBarcodeFormatQR',
    message: pass.number.value,
    messageEncoding: 'utf-8',
    altText: pass.number.value,
  });
  if (pass.expiresAt) file.setExpirationDate(new Date(pass.expiresAt));

  for (const [name, points] of Object.entries(PICTURES)) {
    for (const [suffix, scale] of Object.entries(SCALES)) {
      file.addBuffer(`${name}${suffix}.png`, await drawMark(points * scale));
    }
  }
  return file.getAsBuffer();
}
