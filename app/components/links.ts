import { Linking } from 'react-native';

/** A web address, an email address or an international phone number. */
const LINK = /(https?:\/\/\S*[^\s.,;:!?)]|[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+|\+\d[\d ]{6,}\d)/;

/** The text in pieces, of which every second one is a link. */
export const splitAtLinks = (text: string): string[] => text.split(LINK);

export const linksIn = (text: string): string[] => [
  ...new Set(splitAtLinks(text).filter((_, index) => index % 2 === 1)),
];

function addressOf(link: string): string {
  if (/^https?:/.test(link)) return link;
  return link.includes('@') ? `mailto:${link}` : `tel:${link.replaceAll(' ', '')}`;
}

/** A tablet has nothing to open a phone number with, and the number stays there to be read. */
export const openLink = (link: string): Promise<unknown> => Linking.openURL(addressOf(link)).catch(() => {});
