import { postChallenge, sendRequest } from '../../../e2e/support/api.mjs';

/** Hides the profile, the club and a challenge of `hiddenCaptain`. Returns the challenge's id. */
export async function createHiddenContent({ hiddenCaptain, opponent, moderator }) {
  const challenge = await postChallenge(hiddenCaptain);
  const targets = { challenge, club: hiddenCaptain.club, user: hiddenCaptain.user };

  for (const [targetType, { id: targetId }] of Object.entries(targets)) {
    const body = { targetType, targetId, reason: 'spam' };
    await sendRequest('POST /reports', { token: opponent.token, body });
    await sendRequest(`POST /moderation/reviews/${targetId}/hide`, { token: moderator.token });
  }
  return challenge.id;
}
