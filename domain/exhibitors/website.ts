/** No user name before the host: it would let one site pass for another. */
const HOST_AND_PATH = /^[\p{L}\p{N}_-]+(\.[\p{L}\p{N}_-]+)+(:\d{1,5})?([/?#]\S*)?$/u;
const WEB_SCHEME = /^https?:\/\//i;

/** Only these are stored or opened. */
export const isWebsite = (address: string): boolean =>
  WEB_SCHEME.test(address) && HOST_AND_PATH.test(address.replace(WEB_SCHEME, ''));

/** People write "www.example.org", and Android finds no browser for "HTTPS:". */
export const withScheme = (address: string): string =>
  HOST_AND_PATH.test(address)
    ? `https://${address}`
    : address.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase());

/** An address as it would be printed on a stand. */
export const websiteLabel = (address: string): string =>
  address.replace(WEB_SCHEME, '').replace(/^www\.|\/$/g, '');
