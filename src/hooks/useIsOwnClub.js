import { useSignedInUser } from './useSignedInUser';

export function useIsOwnClub(clubId) {
  return useSignedInUser().clubs.some(({ club }) => club.id === clubId);
}
