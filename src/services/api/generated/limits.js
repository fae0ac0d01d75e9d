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
  ProfileRequest: {
    displayName: { maxLength: 40, minLength: 2 },
    achievements: { maxItems: 10, items: { maxLength: 120, minLength: 1 } },
    homeLat: { maximum: 90, minimum: -90 },
    homeLng: { maximum: 180, minimum: -180 },
    localityId: { maximum: 2147483647, minimum: 1 },
  },
  RequestCodeRequest: { phone: { maxLength: 40 } },
  VerifyCodeRequest: { phone: { maxLength: 40 }, code: { maxLength: 6, minLength: 6 } },
};
