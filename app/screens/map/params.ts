export interface MapLink {
  hall?: string;
  session?: string;
  exhibitor?: string;
  /** With `exhibitor`: which of the firm's booths, counted from 0. */
  booth?: string;
  place?: string;
  /** The walk round the saved booths that are not yet visited. */
  tour?: 'saved';
}

export type MapParams = { Map: MapLink | undefined };
