import { useSignedInUser } from '../hooks/useSignedInUser';
import { useServices } from '../hooks/useServices';
import { authScreens } from '../screens/auth';
import { challengeScreens } from '../screens/challenges';
import { clubScreens } from '../screens/clubs';
import { matchScreens } from '../screens/matches';
import { moderationScreens } from '../screens/moderation';
import { placeScreens } from '../screens/places';
import { playerScreens } from '../screens/players';
import { safetyScreens } from '../screens/safety';
import { settingsScreens } from '../screens/settings';
import { api } from '../services/api';
import { useLinkListener } from './deepLinks';
import { MainTabs } from './MainTabs';
import { Routes } from './routes';
import { ScreenStack } from './ScreenStack';

const { [Routes.PROFILE_SETUP]: ProfileSetupScreen, ...profileScreens } = playerScreens;

const SCREENS_BY_SESSION_STATUS = {
  signedOut: authScreens,
  profileMissing: { [Routes.PROFILE_SETUP]: ProfileSetupScreen, ...placeScreens },
  signedIn: {
    [Routes.MAIN_TABS]: MainTabs,
    ...challengeScreens,
    ...clubScreens,
    ...matchScreens,
    ...moderationScreens,
    ...placeScreens,
    ...profileScreens,
    ...safetyScreens,
    ...settingsScreens,
  },
};

function getSessionStatus(user) {
  if (!user) {
    return 'signedOut';
  }
  return user.hasProfile ? 'signedIn' : 'profileMissing';
}

export function RootNavigator() {
  const { launchScreen } = useServices();
  const user = useSignedInUser();
  const sessionStatus = getSessionStatus(user);

  // The session slice copies each response, so this subscription keeps `useSignedInUser` current.
  api.endpoints.getCurrentUser.useQuerySubscription(undefined, { skip: !user });
  useLinkListener();

  // The key unmounts all screens at once on sign-out, so none of them renders without a user.
  // It is unchanged by Profile setup, whose photo upload can still open a dialog over Home.
  return (
    <ScreenStack
      key={user?.id}
      screens={SCREENS_BY_SESSION_STATUS[sessionStatus]}
      onReady={launchScreen.hide}
    />
  );
}
