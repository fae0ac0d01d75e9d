import {
  createCaptain,
  createPlayer,
  generatePhone,
  sendRequest,
} from '../../../e2e/support/api.mjs';
import { API_ORIGIN } from '../../../e2e/support/origins.mjs';
import { signIn } from '../../preview/devApi.mjs';
import { createMultiClubCaptain } from './multiClubCaptain.mjs';
import { uploadImage } from './uploadImage.mjs';

// The maximum number of achievements. The second has the maximum length.
const ACHIEVEMENTS = [
  'Best bowler, Ganesh Cup 2026',
  'Took 6 for 14 and then scored 52 not out against Narayangaon in the final of the Shivneri Taluka Tennis Ball Trophy 2025',
  'Hat-trick in the Diwali Cup',
  'तालुका लीग में मैन ऑफ़ द सीरीज़',
  '100 wickets for my college',
  'Under-19 district squad',
  'Fastest fifty, 19 balls',
  'Best fielder, Monsoon League',
  'Five catches in one match',
  'School captain for two years',
];

async function createPlayerWithPhoto() {
  const { token, user } = await createPlayer({ displayName: 'Arjun Kale', locality: 'Junnar' });
  const body = {
    displayName: user.displayName,
    role: 'all_rounder',
    battingStyle: 'left',
    bowlingStyle: 'left_arm_wrist_spin',
    achievements: ACHIEVEMENTS,
    homeLat: user.homeLat,
    homeLng: user.homeLng,
  };
  await uploadImage('/me/photo', { token, fileName: 'playerPhoto.png' });
  return { token, user: await sendRequest('PUT /me/profile', { token, body }) };
}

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
    playerWithPhoto: await createPlayerWithPhoto(),
    playerToDelete: await createPlayer({ displayName: 'Sachin More', locality: 'Junnar' }),
    permanentlySuspendedPlayer: await createPlayer({ displayName: 'Top Player 99' }),
    newCaptain: await createCaptain({ displayName: 'Omkar Jadhav', clubName: 'Paud Road Royals' }),
    homeCaptain: await createCaptain({ displayName: 'Aditya Rane', clubName: 'Erandwane Eagles' }),
    awayCaptain: await createCaptain({ displayName: 'Zaid Inamdar', clubName: 'Pashan Pirates' }),
    hiddenCaptain: await createCaptain({ displayName: 'Bunty Lad', clubName: 'Prime Punters' }),
    multiClubCaptain: await createMultiClubCaptain(),
  };
}
