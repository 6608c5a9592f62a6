import { SignJWT } from 'jose';
import { PLUM } from './mark';
import { filled, type Pass } from './pass';
import type { GoogleKeys } from './walletKeys';

const SAVE_ADDRESS = 'https://pay.google.com/gp/v/save/';
/** Google warns that browsers may cut a longer link short. */
const MAX_LINK_LENGTH = 1800;
/** Long texts are clipped harder and harder, until the link fits. */
const TEXT_LENGTHS = [160, 100, 70, 50, 35, 25, 15, 8];

function payloadOf(pass: Pass, issuerId: string, textLength: number) {
  const clip = (text: string) => {
    const letters = [...text];
    return letters.length > textLength ? `${letters.slice(0, textLength - 1).join('')}…` : text;
  };
  const localised = (text: string) => ({ defaultValue: { language: pass.language, value: clip(text) } });
  const classId = `${issuerId}.brassard`;
  return {
    genericClasses: [{ id: classId }],
    genericObjects: [
      {
        id: `${issuerId}.${pass.serial}`,
        classId,
        hexBackgroundColor: PLUM,
        cardTitle: localised(pass.congress.value),
        subheader: localised(pass.category.value),
        header: localised(pass.name.value),
        barcode: { type: 'QR_CODE', value: pass.number.value, alternateText: clip(pass.number.value) },
        textModulesData: filled(pass.organisation, pass.dates).map(({ label, value }) => ({
          header: label,
          body: clip(value),
        })),
        ...(pass.expiresAt && { validTimeInterval: { end: { date: pass.expiresAt } } }),
      },
    ],
  };
}

/** The link holds the whole pass, so Google learns of a badge only when its owner opens the link. */
export async function googleSaveLink(
  pass: Pass,
  keys: GoogleKeys,
  publicUrl: string,
  now: number,
): Promise<string> {
  let link = '';
  for (const textLength of TEXT_LENGTHS) {
    const payload = payloadOf(pass, keys.issuerId, textLength);
    const token = await new SignJWT({ typ: 'savetowallet', origins: [new URL(publicUrl).origin], payload })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(keys.account)
      .setAudience('google')
      .setIssuedAt(new Date(now))
      .sign(keys.key);
    link = SAVE_ADDRESS + token;
    if (link.length < MAX_LINK_LENGTH) break;
  }
  return link;
}
