import { Screen } from '~/components/Screen';
import { StatTiles } from '~/components/StatTile';
import { useReadyBehind } from '~/navigation/useReadyBehind';
import { UpNext } from '../agenda/parts/UpNext';
import { CheckInPrompt } from '../cme/parts/CheckInPrompt';
import { CmeTile } from '../cme/parts/CmeTile';
import { SponsorRow } from '../exhibitors/parts/SponsorRow';
import { MeetingRequestsTile } from '../network/parts/MeetingRequestsTile';
import { PeopleToMeet } from '../network/parts/PeopleToMeet';
import { UnreadChatsTile } from '../network/parts/UnreadChatsTile';
import { AroundTheCongress } from './parts/AroundTheCongress';
import { HomeHeader } from './parts/HomeHeader';
import { LatestAnnouncement } from './parts/LatestAnnouncement';
import { OwnBooth } from './parts/OwnBooth';
import { SuggestedSessions } from './parts/SuggestedSessions';

export function HomeScreen() {
  useReadyBehind('Exhibitors');
  return (
    <Screen header={<HomeHeader />}>
      <UpNext />
      <CheckInPrompt />
      <AroundTheCongress />
      <StatTiles>
        <CmeTile />
        <MeetingRequestsTile />
        <UnreadChatsTile />
      </StatTiles>
      <LatestAnnouncement />
      <OwnBooth />
      <PeopleToMeet />
      <SuggestedSessions />
      <SponsorRow />
    </Screen>
  );
}
