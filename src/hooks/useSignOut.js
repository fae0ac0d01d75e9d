import { useDispatch } from 'react-redux';

import { useSignOutMutation } from '../services/api';
import { endSession } from '../store/sessionSlice';

/** `signOut` revokes the token, and ends the local session even when the server is unreachable. */
export function useSignOut() {
  const dispatch = useDispatch();
  const [revokeToken, { isLoading }] = useSignOutMutation();

  async function signOut() {
    await revokeToken();
    dispatch(endSession());
  }

  return { signOut, isBusy: isLoading };
}
