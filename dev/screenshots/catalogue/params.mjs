// Each function returns the `getParams` of a state, for an item of the sample data.
export const selectChallenge =
  name =>
  ({ challengeIds }) => ({ challengeId: challengeIds[name] });
export const selectClub =
  name =>
  ({ clubs }) => ({ clubId: clubs[name].id });
export const selectMatch =
  name =>
  ({ matchIds }) => ({ matchId: matchIds[name] });
export const selectPlayer =
  login =>
  ({ sessions }) => ({ playerId: sessions[login].user.id });
