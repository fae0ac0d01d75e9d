import { resetServer, sendRequest } from '../../../e2e/support/api.mjs';
import { createAccounts } from './accounts.mjs';
import { createChallenges, findSeededChallenges } from './challenges.mjs';
import { createArchivedClub, findSeededClubs } from './clubs.mjs';
import { createMatches, findSeededMatches } from './matches.mjs';
import { createHiddenContent, createReviews } from './moderation.mjs';

/** Loads the seed, adds the states that it lacks, and returns the sessions and ids by name. */
async function createSampleData() {
  await resetServer();
  await sendRequest('POST /dev/seed');
  const sessions = await createAccounts();
  await createReviews(sessions);

  const challengeIds = {
    ...(await findSeededChallenges(sessions)),
    ...(await createChallenges(sessions)),
    hidden: await createHiddenContent(sessions),
  };
  const matchIds = { ...(await findSeededMatches(sessions)), ...(await createMatches(sessions)) };
  const clubs = {
    ...(await findSeededClubs(sessions)),
    new: sessions.newCaptain.club,
    hidden: sessions.hiddenCaptain.club,
    archived: await createArchivedClub(),
  };
  return { sessions, challengeIds, matchIds, clubs };
}

export function readSampleData() {
  return JSON.parse(process.env.SAMPLE_DATA);
}

// Playwright's workers inherit the environment.
export default async function storeSampleData() {
  process.env.SAMPLE_DATA = JSON.stringify(await createSampleData());
}
