import { laterDownload } from '../download';

/** Its own download, because three.js is larger than all the screens around it. */
export const [downloadMapPage, useMapPage] = laterDownload(() => import('@brassard/map/bundled/page'));
