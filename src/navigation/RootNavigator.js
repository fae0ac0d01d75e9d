import { useServices } from '../hooks/useServices';
import { useSignedInUser } from '../hooks/useSignedInUser';
import { api } from '../services/api';
import { useLinkListener } from './deepLinks';
import { ScreenStack } from './ScreenStack';
import { getStackScreens } from './stackScreens';

export function RootNavigator() {
  const { launchScreen } = useServices();
  const user = useSignedInUser();

  // The session slice copies each response, so this subscription keeps `useSignedInUser` current.
  api.endpoints.getCurrentUser.useQuerySubscription(undefined, { skip: !user });
  useLinkListener();

  // The key unmounts all screens at once on sign-out, so none of them renders without a user.
  // It is unchanged by Profile setup, whose photo upload can still open a dialog over Home.
  return <ScreenStack key={user?.id} screens={getStackScreens(user)} onReady={launchScreen.hide} />;
}
