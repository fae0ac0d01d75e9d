// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'account',
  'me',
  'auth',
  'blocks',
  'challenges',
  'clubs',
  'discover',
  'health',
  'home',
  'memberships',
  'leaderboards',
  'matches',
  'moderation',
  'notifications',
  'places',
  'players',
  'reports',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      exportAccount: build.query({
        query: () => ({ url: `/me/export` }),
        providesTags: ['account'],
      }),
      getDeletionPreview: build.query({
        query: () => ({ url: `/me/deletion-preview` }),
        providesTags: ['account'],
      }),
      getCurrentUser: build.query({
        query: () => ({ url: `/me` }),
        providesTags: ['me'],
      }),
      deleteAccount: build.mutation({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      requestCode: build.mutation({
        query: queryArg => ({
          url: `/auth/request-code`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      listBlockedUsers: build.query({
        query: queryArg => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['blocks'],
      }),
      blockUser: build.mutation({
        query: queryArg => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['blocks'],
      }),
      unblockUser: build.mutation({
        query: queryArg => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['blocks'],
      }),
      postChallenge: build.mutation({
        query: queryArg => ({
          url: `/challenges`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['challenges'],
      }),
      getChallenge: build.query({
        query: queryArg => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.challengeId))}`,
        }),
        providesTags: ['challenges'],
      }),
      counterChallenge: build.mutation({
        query: queryArg => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.challengeId))}/counter`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['challenges'],
      }),
      acceptChallenge: build.mutation({
        query: queryArg => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.challengeId))}/accept`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['challenges'],
      }),
      declineChallenge: build.mutation({
        query: queryArg => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.challengeId))}/decline`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['challenges'],
      }),
      cancelChallenge: build.mutation({
        query: queryArg => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.challengeId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['challenges'],
      }),
      listUserChallenges: build.query({
        query: queryArg => ({
          url: `/me/challenges`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            state: queryArg.state,
          },
        }),
        providesTags: ['challenges'],
      }),
      getChallengeDefaults: build.query({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/challenge-defaults`,
        }),
        providesTags: ['challenges'],
      }),
      uploadClubLogo: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/logo`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['clubs'],
      }),
      deleteClubLogo: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/logo`,
          method: 'DELETE',
        }),
        invalidatesTags: ['clubs'],
      }),
      createClub: build.mutation({
        query: queryArg => ({
          url: `/clubs`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['clubs'],
      }),
      getClub: build.query({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}`,
        }),
        providesTags: ['clubs'],
      }),
      updateClub: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['clubs'],
      }),
      archiveClub: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/archive`,
          method: 'POST',
        }),
        invalidatesTags: ['clubs'],
      }),
      getClubByInviteCode: build.query({
        query: queryArg => ({
          url: `/invite-link`,
          params: {
            code: queryArg.code,
          },
        }),
        providesTags: ['clubs'],
      }),
      revokeInviteCode: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/invite-link`,
          method: 'DELETE',
          params: {
            code: queryArg.code,
          },
        }),
        invalidatesTags: ['clubs'],
      }),
      listNearbyPlayers: build.query({
        query: queryArg => ({
          url: `/discover/players`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            q: queryArg.q,
            cell: queryArg.cell,
            role: queryArg.role,
          },
        }),
        providesTags: ['discover'],
      }),
      getPlayerMap: build.query({
        query: queryArg => ({
          url: `/discover/players/map`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            q: queryArg.q,
            cell: queryArg.cell,
            role: queryArg.role,
          },
        }),
        providesTags: ['discover'],
      }),
      listNearbyClubs: build.query({
        query: queryArg => ({
          url: `/discover/clubs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            q: queryArg.q,
            cell: queryArg.cell,
            recruiting: queryArg.recruiting,
          },
        }),
        providesTags: ['discover'],
      }),
      getClubMap: build.query({
        query: queryArg => ({
          url: `/discover/clubs/map`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            q: queryArg.q,
            cell: queryArg.cell,
            recruiting: queryArg.recruiting,
          },
        }),
        providesTags: ['discover'],
      }),
      listNearbyChallenges: build.query({
        query: queryArg => ({
          url: `/discover/challenges`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            q: queryArg.q,
            cell: queryArg.cell,
            ballType: queryArg.ballType,
            thisWeekend: queryArg.thisWeekend,
            free: queryArg.free,
          },
        }),
        providesTags: ['discover'],
      }),
      getChallengeMap: build.query({
        query: queryArg => ({
          url: `/discover/challenges/map`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            q: queryArg.q,
            cell: queryArg.cell,
            ballType: queryArg.ballType,
            thisWeekend: queryArg.thisWeekend,
            free: queryArg.free,
          },
        }),
        providesTags: ['discover'],
      }),
      checkHealth: build.query({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getHome: build.query({
        query: queryArg => ({
          url: `/home`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
          },
        }),
        providesTags: ['home'],
      }),
      invitePlayer: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/invites/${encodeURIComponent(String(queryArg.playerId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['memberships'],
      }),
      withdrawInvite: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/invites/${encodeURIComponent(String(queryArg.playerId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
      }),
      acceptInvite: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/invite/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['memberships'],
      }),
      declineInvite: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/invite/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['memberships'],
      }),
      requestToJoin: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/join-request`,
          method: 'PUT',
        }),
        invalidatesTags: ['memberships'],
      }),
      withdrawJoinRequest: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/join-request`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
      }),
      approveJoinRequest: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/join-requests/${encodeURIComponent(String(queryArg.playerId))}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['memberships'],
      }),
      approveJoinRequests: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/join-requests/approve`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['memberships'],
      }),
      declineJoinRequest: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/join-requests/${encodeURIComponent(String(queryArg.playerId))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['memberships'],
      }),
      getClubLeaderboard: build.query({
        query: queryArg => ({
          url: `/leaderboards/clubs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
            period: queryArg.period,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['leaderboards'],
      }),
      getPlayerLeaderboard: build.query({
        query: queryArg => ({
          url: `/leaderboards/players`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
            period: queryArg.period,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['leaderboards'],
      }),
      cancelMatch: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      claimNoShow: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/no-show/claim`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      withdrawNoShowClaim: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/no-show/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      admitNoShow: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/no-show/admit`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      denyNoShow: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/no-show/deny`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      proposeCallOff: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/proposals/call-off`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      proposeReschedule: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/proposals/reschedule`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['matches'],
      }),
      acceptProposal: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/proposals/${encodeURIComponent(String(queryArg.proposalId))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      declineProposal: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/proposals/${encodeURIComponent(String(queryArg.proposalId))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      withdrawProposal: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/proposals/${encodeURIComponent(String(queryArg.proposalId))}/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      answerAvailability: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/availability`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['matches'],
      }),
      markAvailability: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/availability/${encodeURIComponent(String(queryArg.playerId))}`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['matches'],
      }),
      remindSquad: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/remind`,
          method: 'POST',
        }),
        invalidatesTags: ['matches'],
      }),
      setPhoneSharing: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/clubs/${encodeURIComponent(String(queryArg.clubId))}/phone-sharing`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['matches'],
      }),
      getMatch: build.query({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}`,
        }),
        providesTags: ['matches'],
      }),
      submitResult: build.mutation({
        query: queryArg => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/submissions/${encodeURIComponent(String(queryArg.clubId))}`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['matches'],
      }),
      listUserMatches: build.query({
        query: queryArg => ({
          url: `/me/matches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ['matches'],
      }),
      listClubMatches: build.query({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/matches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['matches'],
      }),
      listPlayerMatches: build.query({
        query: queryArg => ({
          url: `/players/${encodeURIComponent(String(queryArg.playerId))}/matches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['matches'],
      }),
      updateProfile: build.mutation({
        query: queryArg => ({
          url: `/me/profile`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['me'],
      }),
      leaveClub: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/membership`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
      }),
      removeMember: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/members/${encodeURIComponent(String(queryArg.playerId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
      }),
      promoteMember: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/captains/${encodeURIComponent(String(queryArg.playerId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['memberships'],
      }),
      demoteCaptain: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/captains/${encodeURIComponent(String(queryArg.playerId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
      }),
      transferOwnership: build.mutation({
        query: queryArg => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.clubId))}/owner`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['memberships'],
      }),
      getModerationCounts: build.query({
        query: () => ({ url: `/moderation/counts` }),
        providesTags: ['moderation'],
      }),
      listReviews: build.query({
        query: queryArg => ({
          url: `/moderation/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['moderation'],
      }),
      dismissReports: build.mutation({
        query: queryArg => ({
          url: `/moderation/reviews/${encodeURIComponent(String(queryArg.targetId))}/dismiss`,
          method: 'POST',
        }),
        invalidatesTags: ['moderation'],
      }),
      hideContent: build.mutation({
        query: queryArg => ({
          url: `/moderation/reviews/${encodeURIComponent(String(queryArg.targetId))}/hide`,
          method: 'POST',
        }),
        invalidatesTags: ['moderation'],
      }),
      suspendAuthor: build.mutation({
        query: queryArg => ({
          url: `/moderation/reviews/${encodeURIComponent(String(queryArg.targetId))}/suspend`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['moderation'],
      }),
      listDisputes: build.query({
        query: queryArg => ({
          url: `/moderation/disputes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['moderation'],
      }),
      adoptResult: build.mutation({
        query: queryArg => ({
          url: `/moderation/disputes/${encodeURIComponent(String(queryArg.matchId))}/adopt-result`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['moderation'],
      }),
      recordNoShow: build.mutation({
        query: queryArg => ({
          url: `/moderation/disputes/${encodeURIComponent(String(queryArg.matchId))}/record-no-show`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['moderation'],
      }),
      abandonMatch: build.mutation({
        query: queryArg => ({
          url: `/moderation/disputes/${encodeURIComponent(String(queryArg.matchId))}/abandon`,
          method: 'POST',
        }),
        invalidatesTags: ['moderation'],
      }),
      listRulings: build.query({
        query: queryArg => ({
          url: `/moderation/rulings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['moderation'],
      }),
      undoRuling: build.mutation({
        query: queryArg => ({
          url: `/moderation/rulings/${encodeURIComponent(String(queryArg.rulingId))}/undo`,
          method: 'POST',
        }),
        invalidatesTags: ['moderation'],
      }),
      listNotifications: build.query({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      getUnreadCount: build.query({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation({
        query: () => ({ url: `/notifications/read`, method: 'PUT' }),
        invalidatesTags: ['notifications'],
      }),
      getNotification: build.query({
        query: queryArg => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}`,
        }),
        providesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation({
        query: queryArg => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: 'PUT',
        }),
        invalidatesTags: ['notifications'],
      }),
      listReminders: build.query({
        query: () => ({ url: `/reminders` }),
        providesTags: ['notifications'],
      }),
      searchPlaces: build.query({
        query: queryArg => ({
          url: `/places`,
          params: {
            q: queryArg.q,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['places'],
      }),
      listNearestLocalities: build.query({
        query: queryArg => ({
          url: `/places/nearest`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['places'],
      }),
      getPlayer: build.query({
        query: queryArg => ({
          url: `/players/${encodeURIComponent(String(queryArg.playerId))}`,
        }),
        providesTags: ['players'],
      }),
      uploadProfilePhoto: build.mutation({
        query: queryArg => ({
          url: `/me/photo`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['me'],
      }),
      deleteProfilePhoto: build.mutation({
        query: () => ({ url: `/me/photo`, method: 'DELETE' }),
        invalidatesTags: ['me'],
      }),
      createReport: build.mutation({
        query: queryArg => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['reports'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export const {
  useExportAccountQuery,
  useLazyExportAccountQuery,
  useGetDeletionPreviewQuery,
  useLazyGetDeletionPreviewQuery,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useDeleteAccountMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  usePostChallengeMutation,
  useGetChallengeQuery,
  useLazyGetChallengeQuery,
  useCounterChallengeMutation,
  useAcceptChallengeMutation,
  useDeclineChallengeMutation,
  useCancelChallengeMutation,
  useListUserChallengesQuery,
  useLazyListUserChallengesQuery,
  useGetChallengeDefaultsQuery,
  useLazyGetChallengeDefaultsQuery,
  useUploadClubLogoMutation,
  useDeleteClubLogoMutation,
  useCreateClubMutation,
  useGetClubQuery,
  useLazyGetClubQuery,
  useUpdateClubMutation,
  useArchiveClubMutation,
  useGetClubByInviteCodeQuery,
  useLazyGetClubByInviteCodeQuery,
  useRevokeInviteCodeMutation,
  useListNearbyPlayersQuery,
  useLazyListNearbyPlayersQuery,
  useGetPlayerMapQuery,
  useLazyGetPlayerMapQuery,
  useListNearbyClubsQuery,
  useLazyListNearbyClubsQuery,
  useGetClubMapQuery,
  useLazyGetClubMapQuery,
  useListNearbyChallengesQuery,
  useLazyListNearbyChallengesQuery,
  useGetChallengeMapQuery,
  useLazyGetChallengeMapQuery,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useInvitePlayerMutation,
  useWithdrawInviteMutation,
  useAcceptInviteMutation,
  useDeclineInviteMutation,
  useRequestToJoinMutation,
  useWithdrawJoinRequestMutation,
  useApproveJoinRequestMutation,
  useApproveJoinRequestsMutation,
  useDeclineJoinRequestMutation,
  useGetClubLeaderboardQuery,
  useLazyGetClubLeaderboardQuery,
  useGetPlayerLeaderboardQuery,
  useLazyGetPlayerLeaderboardQuery,
  useCancelMatchMutation,
  useClaimNoShowMutation,
  useWithdrawNoShowClaimMutation,
  useAdmitNoShowMutation,
  useDenyNoShowMutation,
  useProposeCallOffMutation,
  useProposeRescheduleMutation,
  useAcceptProposalMutation,
  useDeclineProposalMutation,
  useWithdrawProposalMutation,
  useAnswerAvailabilityMutation,
  useMarkAvailabilityMutation,
  useRemindSquadMutation,
  useSetPhoneSharingMutation,
  useGetMatchQuery,
  useLazyGetMatchQuery,
  useSubmitResultMutation,
  useListUserMatchesQuery,
  useLazyListUserMatchesQuery,
  useListClubMatchesQuery,
  useLazyListClubMatchesQuery,
  useListPlayerMatchesQuery,
  useLazyListPlayerMatchesQuery,
  useUpdateProfileMutation,
  useLeaveClubMutation,
  useRemoveMemberMutation,
  usePromoteMemberMutation,
  useDemoteCaptainMutation,
  useTransferOwnershipMutation,
  useGetModerationCountsQuery,
  useLazyGetModerationCountsQuery,
  useListReviewsQuery,
  useLazyListReviewsQuery,
  useDismissReportsMutation,
  useHideContentMutation,
  useSuspendAuthorMutation,
  useListDisputesQuery,
  useLazyListDisputesQuery,
  useAdoptResultMutation,
  useRecordNoShowMutation,
  useAbandonMatchMutation,
  useListRulingsQuery,
  useLazyListRulingsQuery,
  useUndoRulingMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadCountQuery,
  useLazyGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useGetNotificationQuery,
  useLazyGetNotificationQuery,
  useMarkNotificationReadMutation,
  useListRemindersQuery,
  useLazyListRemindersQuery,
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useListNearestLocalitiesQuery,
  useLazyListNearestLocalitiesQuery,
  useGetPlayerQuery,
  useLazyGetPlayerQuery,
  useUploadProfilePhotoMutation,
  useDeleteProfilePhotoMutation,
  useCreateReportMutation,
} = injectedRtkApi;
