import { ClubRole } from '../services/api';
import { useSignedInUser } from './useSignedInUser';

/** @returns {import('../services/api/generated/types').OwnClubSummary[]} */
export function useCaptainedClubs() {
  const { clubs } = useSignedInUser();
  return clubs.filter(({ role }) => role !== ClubRole.PLAYER).map(({ club }) => club);
}
