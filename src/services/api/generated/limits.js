// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  ApproveJoinRequestsRequest: { playerIds: { maxItems: 50, minItems: 1 } },
  ClubRequest: {
    name: { maxLength: 50, minLength: 3 },
    description: { maxLength: 500 },
    lat: { maximum: 90, minimum: -90 },
    lng: { maximum: 180, minimum: -180 },
    localityId: { maximum: 2147483647, minimum: 1 },
    recruitingRoles: { maxItems: 4 },
  },
  MatchResult: {
    homeRuns: { maximum: 999, minimum: 0 },
    homeWickets: { maximum: 10, minimum: 0 },
    awayRuns: { maximum: 999, minimum: 0 },
    awayWickets: { maximum: 10, minimum: 0 },
  },
  MatchSchedule: {
    venueName: { maxLength: 120, minLength: 2 },
    venueLat: { maximum: 90, minimum: -90 },
    venueLng: { maximum: 180, minimum: -180 },
  },
  ProfileRequest: {
    displayName: { maxLength: 40, minLength: 2 },
    achievements: { maxItems: 10, items: { maxLength: 120, minLength: 1 } },
    homeLat: { maximum: 90, minimum: -90 },
    homeLng: { maximum: 180, minimum: -180 },
    localityId: { maximum: 2147483647, minimum: 1 },
  },
  ProposalResponse: {
    venueName: { maxLength: 120, minLength: 2 },
    venueLat: { maximum: 90, minimum: -90 },
    venueLng: { maximum: 180, minimum: -180 },
  },
  RequestCodeRequest: { phone: { maxLength: 40 } },
  SubmissionRequest: {
    homeRuns: { maximum: 999, minimum: 0 },
    homeWickets: { maximum: 10, minimum: 0 },
    awayRuns: { maximum: 999, minimum: 0 },
    awayWickets: { maximum: 10, minimum: 0 },
    opponentSportsmanship: { maximum: 5, minimum: 1 },
    attendedUserIds: { maxItems: 60 },
  },
  SubmittedResult: {
    homeRuns: { maximum: 999, minimum: 0 },
    homeWickets: { maximum: 10, minimum: 0 },
    awayRuns: { maximum: 999, minimum: 0 },
    awayWickets: { maximum: 10, minimum: 0 },
  },
  VerifyCodeRequest: { phone: { maxLength: 40 }, code: { maxLength: 6, minLength: 6 } },
};
