export const MAX_LOGO_MEGABYTES = 5;
export const MAX_LOGO_BYTES = MAX_LOGO_MEGABYTES * 2 ** 20;
export const LOGOS_IN_A_BATCH = 40;
export const LOGO_FOLDER = '/logos/';
