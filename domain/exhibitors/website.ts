import * as z from 'zod';

/** No user name before the host: it would let one site pass for another. */
const HOST_AND_PATH = /^[\p{L}\p{N}_-]+(\.[\p{L}\p{N}_-]+)+(:\d{1,5})?([/?#]\S*)?$/u;
const WEB_SCHEME = /^https?:\/\//i;

/** Only these are stored or opened. */
export const isWebsite = (address: string): boolean =>
  WEB_SCHEME.test(address) && HOST_AND_PATH.test(address.replace(WEB_SCHEME, ''));

/** People write "www.example.org", and Android finds no browser for "HTTPS:". */
const withScheme = (address: string): string =>
  HOST_AND_PATH.test(address)
    ? `https://${address}`
    : address.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase());

const MAX_WEBSITE_LENGTH = 500;

export const websiteSchema = z
  .string()
  .trim()
  .overwrite(withScheme)
  .max(MAX_WEBSITE_LENGTH)
  .refine((address) => address === '' || isWebsite(address), { params: { rule: 'website' } });

/** An address as it would be printed on a stand. */
export const websiteLabel = (address: string): string =>
  address.replace(WEB_SCHEME, '').replace(/^www\.|\/$/g, '');
