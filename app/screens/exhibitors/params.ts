export const DIRECTORY_SEGMENTS = ['exhibitors', 'sponsors', 'saved'] as const;
export type DirectorySegment = (typeof DIRECTORY_SEGMENTS)[number];

export type ExhibitorsParams = {
  /** `hall` is the id of a hall to filter by. */
  Exhibitors: { segment?: DirectorySegment; hall?: string } | undefined;
  Exhibitor: { id: string };
  SharedStand: { code?: string; hall?: string } | undefined;
  MyBooth: undefined;
  StaffLogos: undefined;
};
