import type { AgendaParams } from '~/screens/agenda/params';
import type { BadgeParams } from '~/screens/badge/params';
import type { CmeParams } from '~/screens/cme/params';
import type { ExhibitorsParams } from '~/screens/exhibitors/params';
import type { HomeParams } from '~/screens/home/params';
import type { ImportsParams } from '~/screens/imports/params';
import type { MapParams } from '~/screens/map/params';
import type { MoreParams } from '~/screens/more/params';
import type { NetworkParams } from '~/screens/network/params';
import type { StaffParams } from '~/screens/staff/params';
import type { VenueParams } from '~/screens/venue/params';

/** Every screen's parameters. All are text, because each screen has a link. */
export type ScreenParams = AgendaParams &
  BadgeParams &
  CmeParams &
  ExhibitorsParams &
  HomeParams &
  ImportsParams &
  MapParams &
  MoreParams &
  NetworkParams &
  StaffParams &
  VenueParams;

export type ScreenName = keyof ScreenParams;
