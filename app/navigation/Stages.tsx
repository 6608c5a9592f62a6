import { useEffect } from 'react';
import { AgendaWatcher } from '~/screens/agenda/parts/AgendaWatcher';
import { FirstLoadScreen } from '~/screens/auth/FirstLoadScreen';
import { SignInFlow } from '~/screens/auth/SignInFlow';
import { AccountWatcher } from '~/screens/more/parts/AccountWatcher';
import { useMe } from '~/store/api/account';
import { useCongressDocument } from '~/store/api/congress';
import { useSignInState } from '~/store/api/signIn';
import { AccountContext } from '~/store/context';
import { forgetAddress } from './links';
import { NavigationRoot } from './NavigationRoot';
import { OfflineFrame } from './OfflineFrame';
import { RootStack } from './RootStack';
import { loadedLater } from './screenTable';
import { TabNavigator } from './TabNavigator';

const ProfileSetupScreen = loadedLater('ProfileSetupScreen')();

function SignedInStages() {
  const { profileComplete } = useMe();
  if (!useCongressDocument().data) return <RootStack name="FirstLoad" screen={FirstLoadScreen} />;
  if (!profileComplete) return <RootStack name="ProfileSetup" screen={ProfileSetupScreen} />;
  return (
    <NavigationRoot followsLinks>
      <TabNavigator />
      <AgendaWatcher />
    </NavigationRoot>
  );
}

/** Sign-in, then the profile the first time, then the tabs. */
export function Stages() {
  const { account, endedEmail } = useSignInState();
  // Someone whose token has ended has not left, and comes back to where they were.
  const isInUse = account !== undefined || endedEmail !== undefined;
  useEffect(() => (isInUse ? forgetAddress : undefined), [isInUse]);

  if (!account) return <RootStack key={endedEmail} name="SignIn" screen={SignInFlow} />;
  return (
    <AccountContext value={account}>
      <AccountWatcher />
      <OfflineFrame>
        <SignedInStages />
      </OfflineFrame>
    </AccountContext>
  );
}
