import { createCaptain, createPlayer, generatePhone } from '../../../e2e/support/api.mjs';
import { API_ORIGIN } from '../../../e2e/support/origins.mjs';
import { signIn } from '../../preview/devApi.mjs';
import { createMultiClubCaptain } from './multiClubCaptain.mjs';

/** Returns a session for each `login` of the catalogue. */
export async function createAccounts() {
  return {
    captain: await signIn(API_ORIGIN, '+919000000001'),
    opponent: await signIn(API_ORIGIN, '+919000000002'),
    member: await signIn(API_ORIGIN, '+919000000003'),
    playerWithoutClub: await signIn(API_ORIGIN, '+919000000004'),
    villageCaptain: await signIn(API_ORIGIN, '+919000000005'),
    moderator: await signIn(API_ORIGIN, '+919000000006'),
    suspendedCaptain: await signIn(API_ORIGIN, '+919000000007'),

    userWithoutProfile: await signIn(API_ORIGIN, generatePhone()),
    signedOutUser: { ...(await signIn(API_ORIGIN, generatePhone())), token: 'revoked' },
    newPlayer: await createPlayer({ displayName: 'Tanvi Gokhale' }),
    newCaptain: await createCaptain({ displayName: 'Omkar Jadhav', clubName: 'Paud Road Royals' }),
    homeCaptain: await createCaptain({ displayName: 'Aditya Rane', clubName: 'Erandwane Eagles' }),
    awayCaptain: await createCaptain({ displayName: 'Zaid Inamdar', clubName: 'Pashan Pirates' }),
    hiddenCaptain: await createCaptain({ displayName: 'Bunty Lad', clubName: 'Prime Punters' }),
    multiClubCaptain: await createMultiClubCaptain(),
  };
}
