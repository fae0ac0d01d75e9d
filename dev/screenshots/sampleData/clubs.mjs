import { createCaptain, sendRequest } from '../../../e2e/support/api.mjs';
import { getHomeFeed } from './requests.mjs';

function getOwnClub({ token, user }) {
  return sendRequest(`GET /clubs/${user.clubs[0].club.id}`, { token });
}

export async function findSeededClubs({ captain, opponent, playerWithoutClub, villageCaptain }) {
  const { invites } = await getHomeFeed(playerWithoutClub);

  return {
    riverside: await getOwnClub(captain),
    kothrud: await getOwnClub(opponent),
    village: await getOwnClub(villageCaptain),
    inviting: invites[0].club,
  };
}

export async function createArchivedClub() {
  const { token, club } = await createCaptain({
    displayName: 'Ajit Sathe',
    clubName: 'Vanaz Veterans',
  });
  await sendRequest(`POST /clubs/${club.id}/archive`, { token });
  return club;
}
