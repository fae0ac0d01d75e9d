import { useSelector } from 'react-redux';

import { selectCurrentUser } from '../store/sessionSlice';

/** Returns the last response of `GET /me`, also offline. It is null only on the sign-in screens. */
export function useSignedInUser() {
  return useSelector(selectCurrentUser);
}
