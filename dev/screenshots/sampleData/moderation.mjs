import { createPlayer, postChallenge, sendRequest } from '../../../e2e/support/api.mjs';

function sendReport({ token }, body) {
  return sendRequest('POST /reports', { token, body });
}

function reportPlayer(reporter, { user }, reason, text) {
  return sendReport(reporter, { targetType: 'user', targetId: user.id, reason, text });
}

function hideTarget({ token }, targetId) {
  return sendRequest(`POST /moderation/reviews/${targetId}/hide`, { token });
}

/** Hides the profile, the club and a challenge of `hiddenCaptain`. Returns the challenge's id. */
export async function createHiddenContent({ hiddenCaptain, opponent, moderator }) {
  const challenge = await postChallenge(hiddenCaptain);
  const targets = { challenge, club: hiddenCaptain.club, user: hiddenCaptain.user };

  for (const [targetType, { id: targetId }] of Object.entries(targets)) {
    await sendReport(opponent, { targetType, targetId, reason: 'spam' });
    await hideTarget(moderator, targetId);
  }
  return challenge.id;
}

/** Adds two reports to the queue, and a deleted and a permanently suspended player to the log. */
export async function createReviews(sessions) {
  const { villageCaptain, playerWithPhoto, permanentlySuspendedPlayer, moderator } = sessions;
  await reportPlayer(villageCaptain, playerWithPhoto, 'fake', 'This is my cousin’s photo.');
  await reportPlayer(villageCaptain, moderator, 'other', 'She ruled against us unfairly.');

  const deletedPlayer = await createPlayer({ displayName: 'Pintu Gaikwad' });
  await reportPlayer(villageCaptain, deletedPlayer, 'abuse');
  await hideTarget(moderator, deletedPlayer.user.id);
  await sendRequest('DELETE /me', { token: deletedPlayer.token });

  await reportPlayer(villageCaptain, permanentlySuspendedPlayer, 'fake');
  await sendRequest(`POST /moderation/reviews/${permanentlySuspendedPlayer.user.id}/suspend`, {
    token: moderator.token,
    body: { isPermanent: true },
  });
}
