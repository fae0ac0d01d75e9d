import { addMember, createCaptain, createPlayer, sendRequest } from '../../../e2e/support/api.mjs';
import { uploadImage } from './uploadImage.mjs';

// Over 50 km from every seeded club, so that these players are in no other account's lists.
const LOCALITY = 'Junnar';
const FIRST_NAMES = ['Ajay', 'Bilal', 'Chetan', 'Daniel', 'Girish', 'Harpreet', 'Mayur', 'Yash'];
const SURNAMES = ['Aher', 'Borse', 'Sonawane', 'Wagh'];

function createPlayers() {
  const names = SURNAMES.flatMap(surname => FIRST_NAMES.map(name => `${name} ${surname}`));
  return Promise.all(names.map(displayName => createPlayer({ displayName, locality: LOCALITY })));
}

async function fillSquad(captain) {
  const { token, club } = captain;
  const [requestingPlayer, invitedPlayer, ...otherPlayers] = await createPlayers();
  const members = otherPlayers.slice(0, club.maxMemberCount - club.members.length);

  await sendRequest(`PUT /clubs/${club.id}/join-request`, { token: requestingPlayer.token });
  await sendRequest(`PUT /clubs/${club.id}/invites/${invitedPlayer.user.id}`, { token });
  for (const member of members) {
    await addMember(captain, member);
  }
  await sendRequest(`PUT /blocks/${members[0].user.id}`, { token });
}

/**
 * Returns the session of a captain of two clubs. Its `club` has a logo, a full squad with one
 * blocked member, a join request and an invite.
 */
export async function createMultiClubCaptain() {
  const captain = await createCaptain({
    displayName: 'Kedar Bhosale',
    clubName: 'Shivneri Giants',
    locality: LOCALITY,
  });
  const { token, club } = captain;
  const secondClub = { name: 'Junnar Juniors', lat: club.lat, lng: club.lng };

  await sendRequest('POST /clubs', { token, body: secondClub });
  await uploadImage(`/clubs/${club.id}/logo`, { token, fileName: 'clubLogo.png' });
  await fillSquad(captain);
  return { ...captain, user: await sendRequest('GET /me', { token }) };
}
