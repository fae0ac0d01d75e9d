// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/me/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Account */
    get: operations['export_account'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/deletion-preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Deletion Preview */
    get: operations['get_deletion_preview'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Current User */
    get: operations['get_current_user'];
    put?: never;
    post?: never;
    /** Delete Account */
    delete: operations['delete_account'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/request-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Code */
    post: operations['request_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify Code */
    post: operations['verify_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Out */
    post: operations['sign_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Blocked Users */
    get: operations['list_blocked_users'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks/{user_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Block User */
    put: operations['block_user'];
    post?: never;
    /** Unblock User */
    delete: operations['unblock_user'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/challenges': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Post Challenge */
    post: operations['post_challenge'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/challenges/{challenge_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Challenge */
    get: operations['get_challenge'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/challenges/{challenge_id}/counter': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Counter Challenge */
    post: operations['counter_challenge'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/challenges/{challenge_id}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Accept Challenge */
    post: operations['accept_challenge'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/challenges/{challenge_id}/decline': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decline Challenge */
    post: operations['decline_challenge'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/challenges/{challenge_id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Challenge */
    post: operations['cancel_challenge'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/challenges': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List User Challenges */
    get: operations['list_user_challenges'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/challenge-defaults': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Challenge Defaults */
    get: operations['get_challenge_defaults'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/logo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Upload Club Logo */
    put: operations['upload_club_logo'];
    post?: never;
    /** Delete Club Logo */
    delete: operations['delete_club_logo'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Club */
    post: operations['create_club'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Club */
    get: operations['get_club'];
    /** Update Club */
    put: operations['update_club'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/archive': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Archive Club */
    post: operations['archive_club'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invite-link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Club By Invite Code */
    get: operations['get_club_by_invite_code'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/invite-link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revoke Invite Code */
    delete: operations['revoke_invite_code'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/discover/players': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Nearby Players */
    get: operations['list_nearby_players'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/discover/players/map': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Player Map */
    get: operations['get_player_map'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/discover/clubs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Nearby Clubs */
    get: operations['list_nearby_clubs'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/discover/clubs/map': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Club Map */
    get: operations['get_club_map'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/discover/challenges': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Nearby Challenges */
    get: operations['list_nearby_challenges'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/discover/challenges/map': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Challenge Map */
    get: operations['get_challenge_map'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check Health */
    get: operations['check_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/home': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Home */
    get: operations['get_home'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/invites/{player_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Invite Player */
    put: operations['invite_player'];
    post?: never;
    /** Withdraw Invite */
    delete: operations['withdraw_invite'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/invite/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Accept Invite */
    post: operations['accept_invite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/invite/decline': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decline Invite */
    post: operations['decline_invite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/join-request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Request To Join */
    put: operations['request_to_join'];
    post?: never;
    /** Withdraw Join Request */
    delete: operations['withdraw_join_request'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/join-requests/{player_id}/approve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approve Join Request */
    post: operations['approve_join_request'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/join-requests/approve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approve Join Requests */
    post: operations['approve_join_requests'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/join-requests/{player_id}/decline': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decline Join Request */
    post: operations['decline_join_request'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leaderboards/clubs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Club Leaderboard */
    get: operations['get_club_leaderboard'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leaderboards/players': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Player Leaderboard */
    get: operations['get_player_leaderboard'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Match */
    post: operations['cancel_match'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/no-show/claim': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Claim No Show */
    post: operations['claim_no_show'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/no-show/withdraw': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Withdraw No Show Claim */
    post: operations['withdraw_no_show_claim'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/no-show/admit': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Admit No Show */
    post: operations['admit_no_show'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/no-show/deny': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Deny No Show */
    post: operations['deny_no_show'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/proposals/call-off': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Propose Call Off */
    post: operations['propose_call_off'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/proposals/reschedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Propose Reschedule */
    post: operations['propose_reschedule'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/proposals/{proposal_id}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Accept Proposal */
    post: operations['accept_proposal'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/proposals/{proposal_id}/decline': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decline Proposal */
    post: operations['decline_proposal'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/proposals/{proposal_id}/withdraw': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Withdraw Proposal */
    post: operations['withdraw_proposal'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/availability': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Answer Availability */
    put: operations['answer_availability'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/availability/{player_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Mark Availability */
    put: operations['mark_availability'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/remind': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Remind Squad */
    post: operations['remind_squad'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/clubs/{club_id}/phone-sharing': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set Phone Sharing */
    put: operations['set_phone_sharing'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Match */
    get: operations['get_match'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/matches/{match_id}/submissions/{club_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Submit Result */
    put: operations['submit_result'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/matches': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List User Matches */
    get: operations['list_user_matches'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/matches': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Club Matches */
    get: operations['list_club_matches'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/players/{player_id}/matches': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Player Matches */
    get: operations['list_player_matches'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/profile': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Profile */
    put: operations['update_profile'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/membership': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Leave Club */
    delete: operations['leave_club'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/members/{player_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove Member */
    delete: operations['remove_member'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/captains/{player_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Promote Member */
    put: operations['promote_member'];
    post?: never;
    /** Demote Captain */
    delete: operations['demote_captain'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/clubs/{club_id}/owner': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Transfer Ownership */
    put: operations['transfer_ownership'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Moderation Counts */
    get: operations['get_moderation_counts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Reviews */
    get: operations['list_reviews'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/reviews/{target_id}/dismiss': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Dismiss Reports */
    post: operations['dismiss_reports'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/reviews/{target_id}/hide': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Hide Content */
    post: operations['hide_content'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/reviews/{target_id}/suspend': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Suspend Author */
    post: operations['suspend_author'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/disputes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Disputes */
    get: operations['list_disputes'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/disputes/{match_id}/adopt-result': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adopt Result */
    post: operations['adopt_result'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/disputes/{match_id}/record-no-show': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Record No Show */
    post: operations['record_no_show'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/disputes/{match_id}/abandon': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Abandon Match */
    post: operations['abandon_match'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/rulings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Rulings */
    get: operations['list_rulings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/moderation/rulings/{ruling_id}/undo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Undo Ruling */
    post: operations['undo_ruling'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Notifications */
    get: operations['list_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/unread-count': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Unread Count */
    get: operations['get_unread_count'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Mark All Notifications Read */
    put: operations['mark_all_notifications_read'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{notification_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Notification */
    get: operations['get_notification'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{notification_id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Mark Notification Read */
    put: operations['mark_notification_read'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reminders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Reminders */
    get: operations['list_reminders'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/places': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Search Places
     * @description The best matches for a name or PIN code, as one page. `lat` and `lng` favour nearby ones.
     */
    get: operations['search_places'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/places/nearest': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Nearest Localities
     * @description The five nearest localities, nearest first. Empty for a point far from India.
     */
    get: operations['list_nearest_localities'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/players/{player_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Player */
    get: operations['get_player'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Upload Profile Photo */
    put: operations['upload_profile_photo'];
    post?: never;
    /** Delete Profile Photo */
    delete: operations['delete_profile_photo'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Report */
    post: operations['create_report'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export interface webhooks {
  'realtime-event': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Receive Realtime Event
     * @description Sent on the WebSocket `/realtime`, after `{"type": "authenticate", "token": "..."}`.
     */
    post: operations['receive_realtime_eventrealtime_event_post'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export interface components {
  schemas: {
    /**
     * AcceptWarning
     * @enum {string}
     */
    AcceptWarning: 'overlapping_match' | 'free_cancellation_ended';
    /** AccountExport */
    AccountExport: {
      /**
       * Exportedat
       * Format: date-time
       */
      exportedAt: string;
      /**
       * Registeredat
       * Format: date-time
       */
      registeredAt: string;
      /** Termsversion */
      termsVersion: string;
      /**
       * Termsacceptedat
       * Format: date-time
       */
      termsAcceptedAt: string;
      account: components['schemas']['CurrentUserResponse'];
      /** Signins */
      signIns: components['schemas']['ExportedSignIn'][];
      /** Memberships */
      memberships: components['schemas']['ExportedMembership'][];
      /** Challenges */
      challenges: components['schemas']['ExportedChallenge'][];
      /** Appearances */
      appearances: components['schemas']['ExportedAppearance'][];
      /** Submissions */
      submissions: components['schemas']['ExportedSubmission'][];
      /** Blocks */
      blocks: components['schemas']['ExportedBlock'][];
      /** Reports */
      reports: components['schemas']['ExportedReport'][];
      /** Notifications */
      notifications: components['schemas']['ExportedNotification'][];
    };
    /**
     * ActingClub
     * @description A club that the viewer captains, and what they may do for it.
     */
    ActingClub: {
      club: components['schemas']['ClubSummary'];
      /** Allowedactions */
      allowedActions: components['schemas']['ChallengeAction'][];
      /** Acceptwarnings */
      acceptWarnings: components['schemas']['AcceptWarning'][];
      /**
       * Accepterrorcode
       * @description The error that accepting would give.
       */
      acceptErrorCode: string | null;
      /** Hasdeclined */
      hasDeclined: boolean;
      /**
       * Repostsonclose
       * @description Whether declining or cancelling reposts the chain's original terms.
       */
      repostsOnClose: boolean;
    };
    /**
     * AnswerStatus
     * @description The state of the invite, join request or match task that a notification announced.
     * @enum {string}
     */
    AnswerStatus: 'pending' | 'accepted' | 'closed';
    /** ApproveJoinRequestsRequest */
    ApproveJoinRequestsRequest: {
      /** Playerids */
      playerIds: string[];
    };
    /** ApproveJoinRequestsResponse */
    ApproveJoinRequestsResponse: {
      /** Approvedcount */
      approvedCount: number;
      /**
       * Pendingcount
       * @description Requests left pending because the club became full.
       */
      pendingCount: number;
    };
    /** Attendee */
    Attendee: {
      player: components['schemas']['PlayerSummary'];
      /**
       * Clubid
       * Format: uuid
       */
      clubId: string;
    };
    /** AvailabilityRequest */
    AvailabilityRequest: {
      /** Available */
      available: boolean;
    };
    /**
     * BallType
     * @enum {string}
     */
    BallType: 'tennis' | 'leather' | 'other';
    /**
     * BattingStyle
     * @enum {string}
     */
    BattingStyle: 'right' | 'left';
    /**
     * BlockedUser
     * @description Has no photo or locality, which would show them to a user who was blocked first.
     */
    BlockedUser: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Displayname */
      displayName: string;
      /**
       * Createdat
       * Format: date-time
       * @description The time of the block.
       */
      createdAt: string;
    };
    /** Body_upload_club_logo */
    Body_upload_club_logo: {
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /** Body_upload_profile_photo */
    Body_upload_profile_photo: {
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /**
     * BowlingStyle
     * @enum {string}
     */
    BowlingStyle:
      | 'right_arm_fast'
      | 'right_arm_medium'
      | 'right_arm_off_spin'
      | 'right_arm_leg_spin'
      | 'left_arm_fast'
      | 'left_arm_medium'
      | 'left_arm_orthodox'
      | 'left_arm_wrist_spin';
    /** CaptainContact */
    CaptainContact: {
      player: components['schemas']['PlayerSummary'];
      /** Phone */
      phone: string;
    };
    /**
     * ChallengeAction
     * @enum {string}
     */
    ChallengeAction: 'accept' | 'counter' | 'decline' | 'cancel';
    /** ChallengeAnswerRequest */
    ChallengeAnswerRequest: {
      /**
       * Clubid
       * Format: uuid
       * @description The club for which the user answers.
       */
      clubId: string;
    };
    /** ChallengeDefaultsResponse */
    ChallengeDefaultsResponse: {
      lastTerms: components['schemas']['MatchTerms'] | null;
      /** Recentvenues */
      recentVenues: components['schemas']['Venue'][];
    };
    /** ChallengeRequest */
    ChallengeRequest: {
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /** Overs */
      overs: number;
      /** Entryfeeinr */
      entryFeeInr: number;
      /** @default tennis */
      ballType: components['schemas']['BallType'];
      /**
       * Fromclubid
       * Format: uuid
       */
      fromClubId: string;
      /**
       * Toclubid
       * @description Null opens it to all clubs.
       */
      toClubId?: string | null;
      /**
       * Note
       * @default
       */
      note: string;
    };
    /** ChallengeResponse */
    ChallengeResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      fromClub: components['schemas']['ClubSummary'];
      toClub: components['schemas']['ClubSummary'] | null;
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Overs */
      overs: number;
      ballType: components['schemas']['BallType'];
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /** Entryfeeinr */
      entryFeeInr: number;
      status: components['schemas']['ChallengeStatus'];
      /** Parentchallengeid */
      parentChallengeId: string | null;
      /**
       * Distancekm
       * @description From a search's centre; null outside a search.
       */
      distanceKm: number | null;
      /**
       * Fromclubid
       * Format: uuid
       */
      fromClubId: string;
      /** Toclubid */
      toClubId: string | null;
      /**
       * Homeclubid
       * Format: uuid
       */
      homeClubId: string;
      /** Note */
      note: string;
      author: components['schemas']['PlayerSummary'];
      /**
       * Createdby
       * Format: uuid
       */
      createdBy: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
      hiddenReason: components['schemas']['ViolationReason'] | null;
      /** Isrepost */
      isRepost: boolean;
      parent: components['schemas']['ParentChallenge'] | null;
      /**
       * Successorid
       * @description The latest counter or repost after this challenge that the viewer may see.
       */
      successorId: string | null;
      /** @description Given only to the members of its clubs. */
      match: components['schemas']['MatchSummary'] | null;
      /** Actingclubs */
      actingClubs: components['schemas']['ActingClub'][];
    };
    /**
     * ChallengeState
     * @enum {string}
     */
    ChallengeState: 'open' | 'closed';
    /**
     * ChallengeStatus
     * @enum {string}
     */
    ChallengeStatus: 'open' | 'countered' | 'accepted' | 'declined' | 'expired' | 'cancelled';
    /** ChallengeSummary */
    ChallengeSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      fromClub: components['schemas']['ClubSummary'];
      toClub: components['schemas']['ClubSummary'] | null;
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Overs */
      overs: number;
      ballType: components['schemas']['BallType'];
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /** Entryfeeinr */
      entryFeeInr: number;
      status: components['schemas']['ChallengeStatus'];
      /** Parentchallengeid */
      parentChallengeId: string | null;
      /**
       * Distancekm
       * @description From a search's centre; null outside a search.
       */
      distanceKm: number | null;
    };
    /** CityRank */
    CityRank: {
      /** Rank */
      rank: number;
      /** Cityname */
      cityName: string;
    };
    /**
     * ClubAction
     * @enum {string}
     */
    ClubAction:
      | 'request_to_join'
      | 'withdraw_request'
      | 'answer_invite'
      | 'leave'
      | 'edit'
      | 'manage_members'
      | 'invite'
      | 'archive'
      | 'post_challenge'
      | 'challenge'
      | 'share'
      | 'report';
    /** ClubInvite */
    ClubInvite: {
      club: components['schemas']['ClubSummary'];
      invitedBy: components['schemas']['PlayerSummary'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ClubLeaderboardResponse */
    ClubLeaderboardResponse: {
      /** Items */
      items: components['schemas']['RankedClub'][];
      /** Nextcursor */
      nextCursor: string | null;
      /** Cityname */
      cityName: string;
      /** @description The pinned row. Null when not ranked in the scope, and after the first page. */
      ownRow: components['schemas']['RankedClub'] | null;
    };
    /**
     * ClubManagement
     * @description The part of a club that only its captains see.
     */
    ClubManagement: {
      /** Invitecode */
      inviteCode: string;
      hiddenReason: components['schemas']['ViolationReason'] | null;
      /** Requestingplayers */
      requestingPlayers: components['schemas']['RequestingPlayer'][];
      /** Invitedplayers */
      invitedPlayers: components['schemas']['PlayerSummary'][];
    };
    /** ClubMember */
    ClubMember: {
      player: components['schemas']['PlayerSummary'];
      role: components['schemas']['ClubRole'];
      /** Allowedactions */
      allowedActions: components['schemas']['MemberAction'][];
    };
    /** ClubRequest */
    ClubRequest: {
      /** Name */
      name: string;
      /**
       * Description
       * @default
       */
      description: string;
      /** Lat */
      lat: number;
      /** Lng */
      lng: number;
      /** Localityid */
      localityId?: number | null;
      /**
       * Recruiting
       * @default false
       */
      recruiting: boolean;
      /**
       * Recruitingroles
       * @default []
       */
      recruitingRoles: components['schemas']['PlayerRole'][];
    };
    /** ClubResponse */
    ClubResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Thumbnailurl */
      thumbnailUrl: string | null;
      /** Locality */
      locality: string;
      /** Trustscore */
      trustScore: number;
      /** Isnew */
      isNew: boolean;
      /** Logourl */
      logoUrl: string | null;
      /** Description */
      description: string;
      /** Lat */
      lat: number;
      /** Lng */
      lng: number;
      /** Localityid */
      localityId: number;
      /**
       * Ownerid
       * Format: uuid
       */
      ownerId: string;
      /** Recruiting */
      recruiting: boolean;
      /** Recruitingroles */
      recruitingRoles: components['schemas']['PlayerRole'][];
      /** Matchcount */
      matchCount: number;
      /** Matchesuntilestablished */
      matchesUntilEstablished: number;
      /** Wins */
      wins: number;
      /** Losses */
      losses: number;
      /** Draws */
      draws: number;
      /** Recentform */
      recentForm: components['schemas']['MatchOutcome'][];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Isarchived */
      isArchived: boolean;
      /** @description Null while the club is new. */
      trustBreakdown: components['schemas']['TrustBreakdown'] | null;
      /** Recentmatches */
      recentMatches: components['schemas']['MatchSummary'][];
      /** Hasmorematches */
      hasMoreMatches: boolean;
      /** Members */
      members: components['schemas']['ClubMember'][];
      /** Maxmembercount */
      maxMemberCount: number;
      viewerStatus: components['schemas']['MembershipStatus'] | null;
      viewerRole: components['schemas']['ClubRole'] | null;
      management: components['schemas']['ClubManagement'] | null;
      /** Allowedactions */
      allowedActions: components['schemas']['ClubAction'][];
    };
    /**
     * ClubRole
     * @enum {string}
     */
    ClubRole: 'owner' | 'captain' | 'player';
    /** ClubSummary */
    ClubSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Thumbnailurl */
      thumbnailUrl: string | null;
      /** Locality */
      locality: string;
      /** Trustscore */
      trustScore: number;
      /** Isnew */
      isNew: boolean;
    };
    /** CounterRequest */
    CounterRequest: {
      /**
       * Clubid
       * Format: uuid
       * @description The club for which the user answers.
       */
      clubId: string;
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /** Overs */
      overs: number;
      /** Entryfeeinr */
      entryFeeInr: number;
      /**
       * Note
       * @default
       */
      note: string;
    };
    /** CurrentUserResponse */
    CurrentUserResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Phone */
      phone: string;
      /** Hasprofile */
      hasProfile: boolean;
      /** Displayname */
      displayName: string | null;
      /** Photourl */
      photoUrl: string | null;
      /** Thumbnailurl */
      thumbnailUrl: string | null;
      role: components['schemas']['PlayerRole'] | null;
      battingStyle: components['schemas']['BattingStyle'] | null;
      bowlingStyle: components['schemas']['BowlingStyle'] | null;
      /** Achievements */
      achievements: string[];
      /** Homelat */
      homeLat: number | null;
      /** Homelng */
      homeLng: number | null;
      /** Homelocality */
      homeLocality: string | null;
      /** Ismoderator */
      isModerator: boolean;
      hiddenReason: components['schemas']['ViolationReason'] | null;
      homePlace?: components['schemas']['PlaceResponse'] | null;
      suspension?: components['schemas']['Suspension'] | null;
      /**
       * Clubs
       * @default []
       */
      clubs: components['schemas']['OwnClub'][];
    };
    /** DeletedAccount */
    DeletedAccount: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
    };
    /** DeletionPreview */
    DeletionPreview: {
      /** Ownershipchanges */
      ownershipChanges: components['schemas']['OwnershipChange'][];
    };
    /** DisputeClubRequest */
    DisputeClubRequest: {
      /**
       * Clubid
       * Format: uuid
       */
      clubId: string;
    };
    /** DisputeItem */
    DisputeItem: {
      match: components['schemas']['MatchSummary'];
      reason: components['schemas']['DisputeReason'];
      /** Submissions */
      submissions: components['schemas']['SubmittedResult'][];
      /** Differingfields */
      differingFields: components['schemas']['ResultField'][];
      noShowClaim: components['schemas']['NoShowClaimResponse'] | null;
      /**
       * Disputedat
       * Format: date-time
       */
      disputedAt: string;
      /**
       * Abandonsat
       * Format: date-time
       */
      abandonsAt: string;
      /**
       * Id
       * Format: uuid
       * @description The id of the match.
       */
      id: string;
      /**
       * Canrule
       * @description False when the moderator belongs to one of the clubs.
       */
      canRule: boolean;
    };
    /**
     * DisputeReason
     * @enum {string}
     */
    DisputeReason: 'results_differ' | 'result_unconfirmed' | 'no_show_claimed';
    /** ErrorResponse */
    ErrorResponse: {
      /**
       * Code
       * @enum {string}
       */
      code:
        | 'account_suspended'
        | 'acting_club_hidden'
        | 'acting_for_both_clubs'
        | 'already_reported'
        | 'already_reviewed'
        | 'challenge_closed'
        | 'challenge_expired'
        | 'challenge_limit_reached'
        | 'club_archived'
        | 'club_full'
        | 'club_limit_reached'
        | 'club_name_taken'
        | 'code_expired'
        | 'code_incorrect'
        | 'code_limit_reached'
        | 'conflict'
        | 'conflict_of_interest'
        | 'forbidden'
        | 'idempotency_key_reused'
        | 'image_too_large'
        | 'internal_error'
        | 'invalid_image'
        | 'invalid_input'
        | 'invite_code_not_found'
        | 'location_outside_india'
        | 'match_action_unavailable'
        | 'membership_changed'
        | 'not_found'
        | 'opponent_unavailable'
        | 'own_club_name_taken'
        | 'own_content_report'
        | 'player_not_in_squad'
        | 'player_unavailable'
        | 'profile_required'
        | 'rate_limited'
        | 'repeated_counter'
        | 'report_limit_reached'
        | 'report_recently_dismissed'
        | 'resend_too_soon'
        | 'schedule_unchanged'
        | 'self_challenge'
        | 'sms_delivery_failed'
        | 'start_too_late'
        | 'start_too_soon'
        | 'suspension_unavailable'
        | 'terms_unchanged'
        | 'unauthenticated'
        | 'unavailable'
        | 'verification_locked'
        | 'winner_not_in_match';
      /** Message */
      message: string;
      /**
       * Fielderrors
       * @description An error code for each refused field.
       */
      fieldErrors: {
        [key: string]: string;
      };
      /** Retryafterseconds */
      retryAfterSeconds?: number | null;
      /** Remainingattemptcount */
      remainingAttemptCount?: number | null;
    };
    /**
     * EventType
     * @enum {string}
     */
    EventType:
      | 'ready'
      | 'pong'
      | 'resync'
      | 'notification_created'
      | 'notifications_read'
      | 'user_changed'
      | 'club_changed'
      | 'challenge_changed'
      | 'match_changed'
      | 'availability_changed';
    /** ExportedAppearance */
    ExportedAppearance: {
      /**
       * Matchid
       * Format: uuid
       */
      matchId: string;
      /**
       * Clubid
       * Format: uuid
       */
      clubId: string;
      /** Available */
      available: boolean | null;
      /** Attended */
      attended: boolean;
    };
    /** ExportedBlock */
    ExportedBlock: {
      /**
       * Blockedid
       * Format: uuid
       */
      blockedId: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ExportedChallenge */
    ExportedChallenge: {
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /** Overs */
      overs: number;
      /** Entryfeeinr */
      entryFeeInr: number;
      /** @default tennis */
      ballType: components['schemas']['BallType'];
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Fromclubid
       * Format: uuid
       */
      fromClubId: string;
      /** Toclubid */
      toClubId: string | null;
      /** Note */
      note: string;
      status: components['schemas']['ChallengeStatus'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ExportedMembership */
    ExportedMembership: {
      /**
       * Clubid
       * Format: uuid
       */
      clubId: string;
      role: components['schemas']['ClubRole'];
      status: components['schemas']['MembershipStatus'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ExportedNotification */
    ExportedNotification: {
      type: components['schemas']['NotificationType'];
      /**
       * Refid
       * Format: uuid
       */
      refId: string;
      /** Read */
      read: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ExportedReport */
    ExportedReport: {
      targetType: components['schemas']['TargetType'];
      /**
       * Targetid
       * Format: uuid
       */
      targetId: string;
      reason: components['schemas']['ViolationReason'];
      /**
       * Text
       * @default
       */
      text: string;
      status: components['schemas']['ReportStatus'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ExportedSignIn */
    ExportedSignIn: {
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
    };
    /** ExportedSubmission */
    ExportedSubmission: {
      /**
       * Winnerclubid
       * @description Null for a draw.
       */
      winnerClubId?: string | null;
      /** Homeruns */
      homeRuns: number;
      /** Homewickets */
      homeWickets: number;
      /** Awayruns */
      awayRuns: number;
      /** Awaywickets */
      awayWickets: number;
      /**
       * Clubid
       * Format: uuid
       */
      clubId: string;
      /**
       * Matchid
       * Format: uuid
       */
      matchId: string;
      /** Opponentsportsmanship */
      opponentSportsmanship: number;
    };
    /** HTTPValidationError */
    HTTPValidationError: {
      /** Detail */
      detail?: components['schemas']['ValidationError'][];
    };
    /**
     * HeadToHead
     * @description All completed matches between the two clubs. Home and away refer to this match.
     */
    HeadToHead: {
      /** Homewins */
      homeWins: number;
      /** Awaywins */
      awayWins: number;
      /** Draws */
      draws: number;
    };
    /** HealthResponse */
    HealthResponse: {
      /**
       * Status
       * @constant
       */
      status: 'ok';
    };
    /** HomeResponse */
    HomeResponse: {
      /**
       * Upcomingmatches
       * @description The first few, soonest first.
       * @default []
       */
      upcomingMatches: components['schemas']['UserMatch'][];
      /**
       * Recentmatches
       * @description The last few, newest first. Empty while a match is upcoming.
       * @default []
       */
      recentMatches: components['schemas']['UserMatch'][];
      /**
       * Invites
       * @default []
       */
      invites: components['schemas']['ClubInvite'][];
      /**
       * Requestedclubs
       * @description The clubs that the user has asked to join, newest request first.
       * @default []
       */
      requestedClubs: components['schemas']['ClubSummary'][];
      /**
       * Joinrequests
       * @default []
       */
      joinRequests: components['schemas']['JoinRequest'][];
      /**
       * Receivedchallenges
       * @default []
       */
      receivedChallenges: components['schemas']['ChallengeSummary'][];
      /**
       * Sentchallengecount
       * @description The open challenges from the clubs that the user captains.
       * @default 0
       */
      sentChallengeCount: number;
      /**
       * Matchtasks
       * @default []
       */
      matchTasks: components['schemas']['MatchTask'][];
      /**
       * Nearbychallenges
       * @description The first few, nearest first.
       */
      nearbyChallenges: components['schemas']['ChallengeSummary'][];
      /**
       * Recruitingclubcount
       * @description 0 once the user has a match.
       * @default 0
       */
      recruitingClubCount: number;
    };
    /**
     * InviteOption
     * @description A club that the viewer captains and that the player could join.
     */
    InviteOption: {
      club: components['schemas']['ClubSummary'];
      /** Isinvited */
      isInvited: boolean;
    };
    /** JoinRequest */
    JoinRequest: {
      club: components['schemas']['ClubSummary'];
      player: components['schemas']['PlayerSummary'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * LeaderboardPeriod
     * @enum {string}
     */
    LeaderboardPeriod: 'last_30_days' | 'all_time';
    /**
     * LeaderboardScope
     * @enum {string}
     */
    LeaderboardScope: 'nearby' | 'city' | 'india';
    /**
     * MapMarker
     * @description All the items in one grid cell, drawn at the point that holds most of them.
     */
    MapMarker: {
      /** Cell */
      cell: string;
      /** Lat */
      lat: number;
      /** Lng */
      lng: number;
      /**
       * Placename
       * @description The locality or venue at that point.
       */
      placeName: string;
      /** Itemcount */
      itemCount: number;
      /** @description Given for a single club or challenge. */
      club: components['schemas']['MarkerClub'] | null;
    };
    /** MapResponse */
    MapResponse: {
      /** Markers */
      markers: components['schemas']['MapMarker'][];
    };
    /** MarkerClub */
    MarkerClub: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Thumbnailurl */
      thumbnailUrl: string | null;
    };
    /**
     * MatchAction
     * @enum {string}
     */
    MatchAction:
      | 'answer_availability'
      | 'mark_availability'
      | 'remind_squad'
      | 'cancel'
      | 'submit_result'
      | 'claim_no_show'
      | 'withdraw_no_show_claim'
      | 'admit_no_show'
      | 'deny_no_show'
      | 'propose_call_off'
      | 'propose_reschedule'
      | 'accept_proposal'
      | 'decline_proposal'
      | 'withdraw_proposal'
      | 'share_phone'
      | 'rematch';
    /**
     * MatchEndReason
     * @enum {string}
     */
    MatchEndReason:
      | 'result_agreed'
      | 'result_adopted'
      | 'early_cancellation'
      | 'late_cancellation'
      | 'no_show'
      | 'club_archived'
      | 'called_off'
      | 'no_result'
      | 'dispute_expired'
      | 'dispute_abandoned';
    /**
     * MatchOutcome
     * @enum {string}
     */
    MatchOutcome: 'win' | 'loss' | 'draw';
    /**
     * MatchPeriod
     * @enum {string}
     */
    MatchPeriod: 'upcoming' | 'past';
    /** MatchResponse */
    MatchResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      homeClub: components['schemas']['ClubSummary'];
      awayClub: components['schemas']['ClubSummary'];
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /**
       * Resultdueat
       * Format: date-time
       */
      resultDueAt: string;
      /** Overs */
      overs: number;
      ballType: components['schemas']['BallType'];
      /** Venuename */
      venueName: string;
      /** Entryfeeinr */
      entryFeeInr: number;
      status: components['schemas']['MatchStatus'];
      endReason: components['schemas']['MatchEndReason'] | null;
      /**
       * Cancelledbyclubid
       * @description The club that cancelled or did not turn up.
       */
      cancelledByClubId: string | null;
      result: components['schemas']['MatchResult'] | null;
      /**
       * Challengeid
       * Format: uuid
       */
      challengeId: string;
      /**
       * Homeclubid
       * Format: uuid
       */
      homeClubId: string;
      /**
       * Awayclubid
       * Format: uuid
       */
      awayClubId: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /**
       * Freecancellationendsat
       * Format: date-time
       * @description From this time on, cancelling counts as a no-show.
       */
      freeCancellationEndsAt: string;
      /**
       * Nexttransitionat
       * @description When the status changes if nobody acts. Null for a final match.
       */
      nextTransitionAt: string | null;
      disputeReason: components['schemas']['DisputeReason'] | null;
      headToHead: components['schemas']['HeadToHead'];
      /**
       * Attendees
       * @description Empty unless the match is completed.
       */
      attendees: components['schemas']['Attendee'][];
      /** Trustscorechanges */
      trustScoreChanges: components['schemas']['TrustScoreChangeResponse'][];
      /** @description Null for a member of neither club. */
      ownSide: components['schemas']['OwnSide'] | null;
      /** Allowedactions */
      allowedActions: components['schemas']['MatchAction'][];
    };
    /** MatchResult */
    MatchResult: {
      /**
       * Winnerclubid
       * @description Null for a draw.
       */
      winnerClubId?: string | null;
      /** Homeruns */
      homeRuns: number;
      /** Homewickets */
      homeWickets: number;
      /** Awayruns */
      awayRuns: number;
      /** Awaywickets */
      awayWickets: number;
    };
    /**
     * MatchSchedule
     * @description The terms that a reschedule can change.
     */
    MatchSchedule: {
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
    };
    /**
     * MatchStatus
     * @enum {string}
     */
    MatchStatus:
      'scheduled' | 'awaiting_result' | 'completed' | 'disputed' | 'cancelled' | 'abandoned';
    /** MatchSummary */
    MatchSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      homeClub: components['schemas']['ClubSummary'];
      awayClub: components['schemas']['ClubSummary'];
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /**
       * Resultdueat
       * Format: date-time
       */
      resultDueAt: string;
      /** Overs */
      overs: number;
      ballType: components['schemas']['BallType'];
      /** Venuename */
      venueName: string;
      /** Entryfeeinr */
      entryFeeInr: number;
      status: components['schemas']['MatchStatus'];
      endReason: components['schemas']['MatchEndReason'] | null;
      /**
       * Cancelledbyclubid
       * @description The club that cancelled or did not turn up.
       */
      cancelledByClubId: string | null;
      result: components['schemas']['MatchResult'] | null;
    };
    /** MatchTask */
    MatchTask: {
      kind: components['schemas']['MatchTaskKind'];
      match: components['schemas']['MatchSummary'];
      /**
       * Clubid
       * Format: uuid
       * @description The user's side.
       */
      clubId: string;
    };
    /**
     * MatchTaskKind
     * @enum {string}
     */
    MatchTaskKind:
      | 'submit_result'
      | 'confirm_result'
      | 'review_dispute'
      | 'answer_no_show_claim'
      | 'answer_call_off'
      | 'answer_reschedule';
    /** MatchTerms */
    MatchTerms: {
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /** Overs */
      overs: number;
      /** Entryfeeinr */
      entryFeeInr: number;
      /** @default tennis */
      ballType: components['schemas']['BallType'];
    };
    /**
     * MemberAction
     * @enum {string}
     */
    MemberAction: 'promote' | 'demote' | 'transfer_ownership' | 'remove';
    /** MembershipResponse */
    MembershipResponse: {
      status: components['schemas']['MembershipStatus'];
    };
    /**
     * MembershipStatus
     * @enum {string}
     */
    MembershipStatus: 'invited' | 'requested' | 'active' | 'removed';
    /** NearbyClub */
    NearbyClub: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Thumbnailurl */
      thumbnailUrl: string | null;
      /** Locality */
      locality: string;
      /** Trustscore */
      trustScore: number;
      /** Isnew */
      isNew: boolean;
      /** Distancekm */
      distanceKm: number;
      /** Membercount */
      memberCount: number;
      /** Recruiting */
      recruiting: boolean;
      /** Recruitingroles */
      recruitingRoles: components['schemas']['PlayerRole'][];
      /** Recentform */
      recentForm: components['schemas']['MatchOutcome'][];
    };
    /** NearbyLocalityResponse */
    NearbyLocalityResponse: {
      place: components['schemas']['PlaceResponse'];
      /** Distancekm */
      distanceKm: number;
    };
    /** NearbyPlayer */
    NearbyPlayer: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** @default visible */
      visibility: components['schemas']['PlayerVisibility'];
      /** Displayname */
      displayName?: string | null;
      /** Thumbnailurl */
      thumbnailUrl?: string | null;
      role?: components['schemas']['PlayerRole'] | null;
      battingStyle?: components['schemas']['BattingStyle'] | null;
      bowlingStyle?: components['schemas']['BowlingStyle'] | null;
      /** Homelocality */
      homeLocality?: string | null;
      /**
       * Distancekm
       * @description Measured to the centre of the player's locality.
       */
      distanceKm: number;
    };
    /** NoShowClaimResponse */
    NoShowClaimResponse: {
      /**
       * Clubid
       * Format: uuid
       * @description The club that made the claim.
       */
      clubId: string;
      /**
       * Claimedat
       * Format: date-time
       */
      claimedAt: string;
      /** Isdenied */
      isDenied: boolean;
    };
    /**
     * NotificationResponse
     * @description `club`, `player` and the terms are set when the text of `type` refers to them.
     */
    NotificationResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['NotificationType'];
      subject: components['schemas']['NotificationSubject'];
      /**
       * Refid
       * Format: uuid
       */
      refId: string;
      /** Read */
      read: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      club: components['schemas']['ClubSummary'] | null;
      player: components['schemas']['PlayerSummary'] | null;
      terms: components['schemas']['NotificationTerms'] | null;
      previousTerms: components['schemas']['NotificationTerms'] | null;
      answerStatus: components['schemas']['AnswerStatus'] | null;
    };
    /**
     * NotificationSubject
     * @description The entity that `ref_id` identifies and that the notification opens.
     * @enum {string}
     */
    NotificationSubject: 'user' | 'club' | 'challenge' | 'match';
    /** NotificationTerms */
    NotificationTerms: {
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Overs */
      overs: number;
      /** Venuename */
      venueName: string;
      /** Entryfeeinr */
      entryFeeInr: number;
    };
    /**
     * NotificationType
     * @description Each value begins with its NotificationSubject.
     * @enum {string}
     */
    NotificationType:
      | 'user_hidden'
      | 'user_suspended'
      | 'club_invite_received'
      | 'club_invite_accepted'
      | 'club_invite_declined'
      | 'club_request_received'
      | 'club_request_approved'
      | 'club_request_declined'
      | 'club_member_left'
      | 'club_member_removed'
      | 'club_member_promoted'
      | 'club_member_demoted'
      | 'club_ownership_transferred'
      | 'club_archived'
      | 'club_hidden'
      | 'challenge_received'
      | 'challenge_countered'
      | 'challenge_declined'
      | 'challenge_cancelled'
      | 'challenge_expired'
      | 'challenge_reposted'
      | 'challenge_hidden'
      | 'match_challenge_accepted'
      | 'match_scheduled'
      | 'match_availability_requested'
      | 'match_phone_shared'
      | 'match_result_due'
      | 'match_result_submitted'
      | 'match_completed'
      | 'match_disputed'
      | 'match_abandoned'
      | 'match_cancelled'
      | 'match_no_show_claimed'
      | 'match_no_show_recorded'
      | 'match_call_off_proposed'
      | 'match_call_off_accepted'
      | 'match_call_off_declined'
      | 'match_reschedule_proposed'
      | 'match_reschedule_accepted'
      | 'match_reschedule_declined';
    /** OwnClub */
    OwnClub: {
      club: components['schemas']['OwnClubSummary'];
      role: components['schemas']['ClubRole'];
    };
    /** OwnClubSummary */
    OwnClubSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Thumbnailurl */
      thumbnailUrl: string | null;
      /** Locality */
      locality: string;
      /** Trustscore */
      trustScore: number;
      /** Isnew */
      isNew: boolean;
      /** Lat */
      lat: number;
      /** Lng */
      lng: number;
    };
    /**
     * OwnSide
     * @description What only a member of one of the two clubs sees.
     */
    OwnSide: {
      /**
       * Clubid
       * Format: uuid
       */
      clubId: string;
      /** Iscaptain */
      isCaptain: boolean;
      /**
       * Available
       * @description The viewer's own availability.
       */
      available: boolean | null;
      /**
       * Squad
       * @description Empty for a final match.
       */
      squad: components['schemas']['SquadPlayer'][];
      /**
       * Nextreminderat
       * @description Set while the daily reminder is used.
       */
      nextReminderAt: string | null;
      /** Submissions */
      submissions: components['schemas']['SubmittedResult'][];
      /** Differingfields */
      differingFields: components['schemas']['ResultField'][];
      /**
       * Ownrating
       * @description The rating that the viewer gave the opponent.
       */
      ownRating: number | null;
      noShowClaim: components['schemas']['NoShowClaimResponse'] | null;
      proposal: components['schemas']['ProposalResponse'] | null;
      /** Isphoneshared */
      isPhoneShared: boolean;
      /** Opponentcontacts */
      opponentContacts: components['schemas']['CaptainContact'][];
    };
    /** OwnershipChange */
    OwnershipChange: {
      club: components['schemas']['ClubSummary'];
      /** @description Null when the club will be archived. */
      successor: components['schemas']['PlayerSummary'] | null;
    };
    /** Page[BlockedUser] */
    Page_BlockedUser_: {
      /** Items */
      items: components['schemas']['BlockedUser'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ChallengeSummary] */
    Page_ChallengeSummary_: {
      /** Items */
      items: components['schemas']['ChallengeSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[DisputeItem] */
    Page_DisputeItem_: {
      /** Items */
      items: components['schemas']['DisputeItem'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MatchSummary] */
    Page_MatchSummary_: {
      /** Items */
      items: components['schemas']['MatchSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[NearbyClub] */
    Page_NearbyClub_: {
      /** Items */
      items: components['schemas']['NearbyClub'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[NearbyLocalityResponse] */
    Page_NearbyLocalityResponse_: {
      /** Items */
      items: components['schemas']['NearbyLocalityResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[NearbyPlayer] */
    Page_NearbyPlayer_: {
      /** Items */
      items: components['schemas']['NearbyPlayer'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[NotificationResponse] */
    Page_NotificationResponse_: {
      /** Items */
      items: components['schemas']['NotificationResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PlaceResponse] */
    Page_PlaceResponse_: {
      /** Items */
      items: components['schemas']['PlaceResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PlayerMatch] */
    Page_PlayerMatch_: {
      /** Items */
      items: components['schemas']['PlayerMatch'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ReviewItem] */
    Page_ReviewItem_: {
      /** Items */
      items: components['schemas']['ReviewItem'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[RulingItem] */
    Page_RulingItem_: {
      /** Items */
      items: components['schemas']['RulingItem'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[UserChallenge] */
    Page_UserChallenge_: {
      /** Items */
      items: components['schemas']['UserChallenge'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[UserMatch] */
    Page_UserMatch_: {
      /** Items */
      items: components['schemas']['UserMatch'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** ParentChallenge */
    ParentChallenge: {
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /** Overs */
      overs: number;
      /** Entryfeeinr */
      entryFeeInr: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** PhoneSharingRequest */
    PhoneSharingRequest: {
      /** Isshared */
      isShared: boolean;
    };
    /** PhotoResponse */
    PhotoResponse: {
      /** Photourl */
      photoUrl: string | null;
      /** Thumbnailurl */
      thumbnailUrl: string | null;
    };
    /** PlaceResponse */
    PlaceResponse: {
      /** Id */
      id: number;
      /** Name */
      name: string;
      /** Label */
      label: string;
      /** City */
      city: string;
      /** District */
      district: string;
      /** State */
      state: string;
      /** Pincode */
      pinCode: string;
      /** Lat */
      lat: number;
      /** Lng */
      lng: number;
    };
    /**
     * PlayerAction
     * @enum {string}
     */
    PlayerAction: 'edit' | 'invite' | 'block' | 'report';
    /** PlayerClub */
    PlayerClub: {
      club: components['schemas']['ClubSummary'];
      role: components['schemas']['ClubRole'];
      /**
       * Joinedat
       * Format: date-time
       */
      joinedAt: string;
    };
    /** PlayerLeaderboardResponse */
    PlayerLeaderboardResponse: {
      /** Items */
      items: components['schemas']['RankedPlayer'][];
      /** Nextcursor */
      nextCursor: string | null;
      /** Cityname */
      cityName: string;
      /** @description The pinned row. Null when not ranked in the scope, and after the first page. */
      ownRow: components['schemas']['RankedPlayer'] | null;
    };
    /** PlayerMatch */
    PlayerMatch: {
      match: components['schemas']['MatchSummary'];
      /**
       * Clubid
       * Format: uuid
       * @description The club for which the player appeared.
       */
      clubId: string;
    };
    /** PlayerResponse */
    PlayerResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** @default visible */
      visibility: components['schemas']['PlayerVisibility'];
      /** Displayname */
      displayName?: string | null;
      /** Thumbnailurl */
      thumbnailUrl?: string | null;
      role?: components['schemas']['PlayerRole'] | null;
      battingStyle?: components['schemas']['BattingStyle'] | null;
      bowlingStyle?: components['schemas']['BowlingStyle'] | null;
      /** Homelocality */
      homeLocality?: string | null;
      /** Photourl */
      photoUrl: string | null;
      /** Achievements */
      achievements: string[];
      /** Clubs */
      clubs: components['schemas']['PlayerClub'][];
      stats: components['schemas']['PlayerStats'];
      /** @description All time. Null before the first match. */
      cityRank: components['schemas']['CityRank'] | null;
      /** Recentmatches */
      recentMatches: components['schemas']['PlayerMatch'][];
      /** Inviteoptions */
      inviteOptions: components['schemas']['InviteOption'][];
      /** Allowedactions */
      allowedActions: components['schemas']['PlayerAction'][];
    };
    /**
     * PlayerRole
     * @enum {string}
     */
    PlayerRole: 'batter' | 'bowler' | 'all_rounder' | 'wicketkeeper';
    /** PlayerStats */
    PlayerStats: {
      /** Matchcount */
      matchCount: number;
      /** Wins */
      wins: number;
      /**
       * Winrate
       * @description From 0 to 1. Null before the first match.
       */
      winRate: number | null;
      /**
       * Attendancerate
       * @description The share attended of the matches for which the player was available.
       */
      attendanceRate: number | null;
      /**
       * Recentform
       * @description Newest first.
       */
      recentForm: components['schemas']['MatchOutcome'][];
    };
    /**
     * PlayerSummary
     * @description A player in a list. The profile fields are null unless `visibility` is `visible`.
     */
    PlayerSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** @default visible */
      visibility: components['schemas']['PlayerVisibility'];
      /** Displayname */
      displayName?: string | null;
      /** Thumbnailurl */
      thumbnailUrl?: string | null;
      role?: components['schemas']['PlayerRole'] | null;
      battingStyle?: components['schemas']['BattingStyle'] | null;
      bowlingStyle?: components['schemas']['BowlingStyle'] | null;
      /** Homelocality */
      homeLocality?: string | null;
    };
    /**
     * PlayerVisibility
     * @enum {string}
     */
    PlayerVisibility: 'visible' | 'anonymous' | 'deleted';
    /** ProfileRequest */
    ProfileRequest: {
      /** Displayname */
      displayName: string;
      role: components['schemas']['PlayerRole'];
      battingStyle: components['schemas']['BattingStyle'];
      bowlingStyle?: components['schemas']['BowlingStyle'] | null;
      /**
       * Achievements
       * @default []
       */
      achievements: string[];
      /** Homelat */
      homeLat: number;
      /** Homelng */
      homeLng: number;
      /** Localityid */
      localityId?: number | null;
    };
    /**
     * ProposalKind
     * @enum {string}
     */
    ProposalKind: 'call_off' | 'reschedule';
    /** ProposalResponse */
    ProposalResponse: {
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['ProposalKind'];
      /**
       * Clubid
       * Format: uuid
       * @description The club that made the proposal.
       */
      clubId: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** QueueCounts */
    QueueCounts: {
      /** Reviewcount */
      reviewCount: number;
      /** Disputecount */
      disputeCount: number;
    };
    /**
     * RadiusKm
     * @enum {integer}
     */
    RadiusKm: 5 | 10 | 25 | 50;
    /** RankedClub */
    RankedClub: {
      /** Rank */
      rank: number;
      club: components['schemas']['ClubSummary'];
      /** Wins */
      wins: number;
    };
    /** RankedPlayer */
    RankedPlayer: {
      /** Rank */
      rank: number;
      player: components['schemas']['PlayerSummary'];
      /** Matchcount */
      matchCount: number;
      /**
       * Winshare
       * @description From 0 to 1: the best among the player's clubs.
       */
      winShare: number;
    };
    /**
     * ReadyEvent
     * @description No event was published for the user in the last `idle_ms`, so newer data is current.
     */
    ReadyEvent: {
      type: components['schemas']['EventType'];
      /** Refid */
      refId?: string | null;
      /** Idlems */
      idleMs: number;
    };
    /**
     * RealtimeEvent
     * @description Names what changed. The client reads the data itself over HTTP.
     */
    RealtimeEvent: {
      type: components['schemas']['EventType'];
      /** Refid */
      refId?: string | null;
    };
    /**
     * Reminder
     * @description A notification that the phone schedules itself, to appear while the app is closed.
     */
    Reminder: {
      type: components['schemas']['ReminderType'];
      /**
       * Triggerat
       * Format: date-time
       */
      triggerAt: string;
      /**
       * Matchid
       * Format: uuid
       */
      matchId: string;
      /** Homeclubname */
      homeClubName: string;
      /** Awayclubname */
      awayClubName: string;
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Venuename */
      venueName: string;
    };
    /**
     * ReminderType
     * @enum {string}
     */
    ReminderType: 'match_upcoming' | 'match_starting' | 'match_result_due';
    /** RemindersResponse */
    RemindersResponse: {
      /** Reminders */
      reminders: components['schemas']['Reminder'][];
    };
    /** ReportRequest */
    ReportRequest: {
      targetType: components['schemas']['TargetType'];
      /**
       * Targetid
       * Format: uuid
       */
      targetId: string;
      reason: components['schemas']['ViolationReason'];
      /**
       * Text
       * @default
       */
      text: string;
    };
    /** ReportResponse */
    ReportResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
    };
    /**
     * ReportStatus
     * @enum {string}
     */
    ReportStatus: 'open' | 'dismissed' | 'actioned';
    /** ReportSummary */
    ReportSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      reason: components['schemas']['ViolationReason'];
      /** Text */
      text: string;
    };
    /** ReportedContent */
    ReportedContent: {
      targetType: components['schemas']['TargetType'];
      /**
       * Targetid
       * Format: uuid
       */
      targetId: string;
      /** @description The player, the club's owner or the poster. */
      author: components['schemas']['PlayerSummary'];
      /** @description The club, or the club that sent the challenge. */
      club: components['schemas']['ClubSummary'] | null;
      /** Photourl */
      photoUrl: string | null;
      /**
       * Texts
       * @description Achievements, the description, or the venue and note.
       */
      texts: string[];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** RequestCodeRequest */
    RequestCodeRequest: {
      /** Phone */
      phone: string;
    };
    /** RequestCodeResponse */
    RequestCodeResponse: {
      /** Phone */
      phone: string;
      /** Resendafterseconds */
      resendAfterSeconds: number;
    };
    /** RequestingPlayer */
    RequestingPlayer: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** @default visible */
      visibility: components['schemas']['PlayerVisibility'];
      /** Displayname */
      displayName?: string | null;
      /** Thumbnailurl */
      thumbnailUrl?: string | null;
      role?: components['schemas']['PlayerRole'] | null;
      battingStyle?: components['schemas']['BattingStyle'] | null;
      bowlingStyle?: components['schemas']['BowlingStyle'] | null;
      /** Homelocality */
      homeLocality?: string | null;
      /** Matchcount */
      matchCount: number;
    };
    /**
     * ResultField
     * @enum {string}
     */
    ResultField: 'winner_club_id' | 'home_runs' | 'home_wickets' | 'away_runs' | 'away_wickets';
    /**
     * ReviewAction
     * @enum {string}
     */
    ReviewAction: 'dismiss' | 'hide' | 'suspend';
    /** ReviewItem */
    ReviewItem: {
      /**
       * Id
       * Format: uuid
       * @description The id of the reported item.
       */
      id: string;
      content: components['schemas']['ReportedContent'];
      reason: components['schemas']['ViolationReason'];
      /** Reports */
      reports: components['schemas']['ReportSummary'][];
      /** Isautohidden */
      isAutoHidden: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Allowedactions */
      allowedActions: components['schemas']['ReviewAction'][];
    };
    /** RulingItem */
    RulingItem: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      type: components['schemas']['RulingType'];
      moderator: components['schemas']['PlayerSummary'];
      content: components['schemas']['ReportedContent'] | null;
      match: components['schemas']['MatchSummary'] | null;
      /** Isundoable */
      isUndoable: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * RulingType
     * @enum {string}
     */
    RulingType:
      | 'dismiss'
      | 'hide'
      | 'suspend_for_7_days'
      | 'suspend_permanently'
      | 'undo_hide'
      | 'undo_suspension'
      | 'adopt_result'
      | 'record_no_show'
      | 'abandon_match';
    /** SignInResponse */
    SignInResponse: {
      /** Token */
      token: string;
      user: components['schemas']['CurrentUserResponse'];
    };
    /** SquadPlayer */
    SquadPlayer: {
      player: components['schemas']['PlayerSummary'];
      /**
       * Available
       * @description Null until the player or a captain answers.
       */
      available: boolean | null;
      /** Ismarkedbycaptain */
      isMarkedByCaptain: boolean;
      /** Attended */
      attended: boolean;
    };
    /** SubmissionRequest */
    SubmissionRequest: {
      /**
       * Winnerclubid
       * @description Null for a draw.
       */
      winnerClubId?: string | null;
      /** Homeruns */
      homeRuns: number;
      /** Homewickets */
      homeWickets: number;
      /** Awayruns */
      awayRuns: number;
      /** Awaywickets */
      awayWickets: number;
      /** Opponentsportsmanship */
      opponentSportsmanship: number;
      /**
       * Attendeduserids
       * @default []
       */
      attendedUserIds: string[];
    };
    /**
     * SubmittedResult
     * @description One club's submission, without its rating of the opponent.
     */
    SubmittedResult: {
      /**
       * Winnerclubid
       * @description Null for a draw.
       */
      winnerClubId?: string | null;
      /** Homeruns */
      homeRuns: number;
      /** Homewickets */
      homeWickets: number;
      /** Awayruns */
      awayRuns: number;
      /** Awaywickets */
      awayWickets: number;
      /**
       * Clubid
       * Format: uuid
       */
      clubId: string;
    };
    /** Suspension */
    Suspension: {
      /**
       * Until
       * @description Null for a permanent suspension.
       */
      until: string | null;
      reason: components['schemas']['ViolationReason'] | null;
    };
    /** SuspensionRequest */
    SuspensionRequest: {
      /**
       * Ispermanent
       * @description False suspends for 7 days.
       */
      isPermanent: boolean;
      /**
       * Hidecontent
       * @default true
       */
      hideContent: boolean;
    };
    /**
     * TargetType
     * @enum {string}
     */
    TargetType: 'user' | 'club' | 'challenge';
    /** TransferOwnershipRequest */
    TransferOwnershipRequest: {
      /**
       * Playerid
       * Format: uuid
       */
      playerId: string;
    };
    /** TrustBreakdown */
    TrustBreakdown: {
      participation: components['schemas']['TrustPoints'];
      attendance: components['schemas']['TrustPoints'];
      sportsmanship: components['schemas']['TrustPoints'];
      performance: components['schemas']['TrustPoints'];
      /** Opponentcount */
      opponentCount: number;
      /** Noshowcount */
      noShowCount: number;
    };
    /** TrustPoints */
    TrustPoints: {
      /** Points */
      points: number;
      /** Maxpoints */
      maxPoints: number;
    };
    /** TrustScoreChangeResponse */
    TrustScoreChangeResponse: {
      /**
       * Clubid
       * Format: uuid
       */
      clubId: string;
      /** Trustscore */
      trustScore: number;
      /** Difference */
      difference: number;
    };
    /** UnreadCountResponse */
    UnreadCountResponse: {
      /** Unreadcount */
      unreadCount: number;
    };
    /** UserChallenge */
    UserChallenge: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      fromClub: components['schemas']['ClubSummary'];
      toClub: components['schemas']['ClubSummary'] | null;
      /**
       * Startat
       * Format: date-time
       */
      startAt: string;
      /** Overs */
      overs: number;
      ballType: components['schemas']['BallType'];
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
      /** Entryfeeinr */
      entryFeeInr: number;
      status: components['schemas']['ChallengeStatus'];
      /** Parentchallengeid */
      parentChallengeId: string | null;
      /**
       * Distancekm
       * @description From a search's centre; null outside a search.
       */
      distanceKm: number | null;
      /** @description The away side of the match, once accepted. */
      awayClub: components['schemas']['ClubSummary'] | null;
    };
    /** UserMatch */
    UserMatch: {
      match: components['schemas']['MatchSummary'];
      /**
       * Clubid
       * Format: uuid
       * @description The user's side.
       */
      clubId: string;
      /** Iscaptain */
      isCaptain: boolean;
      /** Available */
      available: boolean | null;
      /** Canansweravailability */
      canAnswerAvailability: boolean;
    };
    /** ValidationError */
    ValidationError: {
      /** Location */
      loc: (string | number)[];
      /** Message */
      msg: string;
      /** Error Type */
      type: string;
      /** Input */
      input?: unknown;
      /** Context */
      ctx?: Record<string, never>;
    };
    /** Venue */
    Venue: {
      /** Venuename */
      venueName: string;
      /** Venuelat */
      venueLat: number;
      /** Venuelng */
      venueLng: number;
    };
    /** VerifyCodeRequest */
    VerifyCodeRequest: {
      /** Phone */
      phone: string;
      /** Code */
      code: string;
    };
    /**
     * ViolationReason
     * @description The reason for a report, and for the hiding or suspension that follows it.
     * @enum {string}
     */
    ViolationReason: 'abuse' | 'spam' | 'fake' | 'other';
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type AcceptWarning = components['schemas']['AcceptWarning'];
export type AccountExport = components['schemas']['AccountExport'];
export type ActingClub = components['schemas']['ActingClub'];
export type AnswerStatus = components['schemas']['AnswerStatus'];
export type ApproveJoinRequestsRequest = components['schemas']['ApproveJoinRequestsRequest'];
export type ApproveJoinRequestsResponse = components['schemas']['ApproveJoinRequestsResponse'];
export type Attendee = components['schemas']['Attendee'];
export type AvailabilityRequest = components['schemas']['AvailabilityRequest'];
export type BallType = components['schemas']['BallType'];
export type BattingStyle = components['schemas']['BattingStyle'];
export type BlockedUser = components['schemas']['BlockedUser'];
export type BodyUploadClubLogo = components['schemas']['Body_upload_club_logo'];
export type BodyUploadProfilePhoto = components['schemas']['Body_upload_profile_photo'];
export type BowlingStyle = components['schemas']['BowlingStyle'];
export type CaptainContact = components['schemas']['CaptainContact'];
export type ChallengeAction = components['schemas']['ChallengeAction'];
export type ChallengeAnswerRequest = components['schemas']['ChallengeAnswerRequest'];
export type ChallengeDefaultsResponse = components['schemas']['ChallengeDefaultsResponse'];
export type ChallengeRequest = components['schemas']['ChallengeRequest'];
export type ChallengeResponse = components['schemas']['ChallengeResponse'];
export type ChallengeState = components['schemas']['ChallengeState'];
export type ChallengeStatus = components['schemas']['ChallengeStatus'];
export type ChallengeSummary = components['schemas']['ChallengeSummary'];
export type CityRank = components['schemas']['CityRank'];
export type ClubAction = components['schemas']['ClubAction'];
export type ClubInvite = components['schemas']['ClubInvite'];
export type ClubLeaderboardResponse = components['schemas']['ClubLeaderboardResponse'];
export type ClubManagement = components['schemas']['ClubManagement'];
export type ClubMember = components['schemas']['ClubMember'];
export type ClubRequest = components['schemas']['ClubRequest'];
export type ClubResponse = components['schemas']['ClubResponse'];
export type ClubRole = components['schemas']['ClubRole'];
export type ClubSummary = components['schemas']['ClubSummary'];
export type CounterRequest = components['schemas']['CounterRequest'];
export type CurrentUserResponse = components['schemas']['CurrentUserResponse'];
export type DeletedAccount = components['schemas']['DeletedAccount'];
export type DeletionPreview = components['schemas']['DeletionPreview'];
export type DisputeClubRequest = components['schemas']['DisputeClubRequest'];
export type DisputeItem = components['schemas']['DisputeItem'];
export type DisputeReason = components['schemas']['DisputeReason'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type EventType = components['schemas']['EventType'];
export type ExportedAppearance = components['schemas']['ExportedAppearance'];
export type ExportedBlock = components['schemas']['ExportedBlock'];
export type ExportedChallenge = components['schemas']['ExportedChallenge'];
export type ExportedMembership = components['schemas']['ExportedMembership'];
export type ExportedNotification = components['schemas']['ExportedNotification'];
export type ExportedReport = components['schemas']['ExportedReport'];
export type ExportedSignIn = components['schemas']['ExportedSignIn'];
export type ExportedSubmission = components['schemas']['ExportedSubmission'];
export type HttpValidationError = components['schemas']['HTTPValidationError'];
export type HeadToHead = components['schemas']['HeadToHead'];
export type HealthResponse = components['schemas']['HealthResponse'];
export type HomeResponse = components['schemas']['HomeResponse'];
export type InviteOption = components['schemas']['InviteOption'];
export type JoinRequest = components['schemas']['JoinRequest'];
export type LeaderboardPeriod = components['schemas']['LeaderboardPeriod'];
export type LeaderboardScope = components['schemas']['LeaderboardScope'];
export type MapMarker = components['schemas']['MapMarker'];
export type MapResponse = components['schemas']['MapResponse'];
export type MarkerClub = components['schemas']['MarkerClub'];
export type MatchAction = components['schemas']['MatchAction'];
export type MatchEndReason = components['schemas']['MatchEndReason'];
export type MatchOutcome = components['schemas']['MatchOutcome'];
export type MatchPeriod = components['schemas']['MatchPeriod'];
export type MatchResponse = components['schemas']['MatchResponse'];
export type MatchResult = components['schemas']['MatchResult'];
export type MatchSchedule = components['schemas']['MatchSchedule'];
export type MatchStatus = components['schemas']['MatchStatus'];
export type MatchSummary = components['schemas']['MatchSummary'];
export type MatchTask = components['schemas']['MatchTask'];
export type MatchTaskKind = components['schemas']['MatchTaskKind'];
export type MatchTerms = components['schemas']['MatchTerms'];
export type MemberAction = components['schemas']['MemberAction'];
export type MembershipResponse = components['schemas']['MembershipResponse'];
export type MembershipStatus = components['schemas']['MembershipStatus'];
export type NearbyClub = components['schemas']['NearbyClub'];
export type NearbyLocalityResponse = components['schemas']['NearbyLocalityResponse'];
export type NearbyPlayer = components['schemas']['NearbyPlayer'];
export type NoShowClaimResponse = components['schemas']['NoShowClaimResponse'];
export type NotificationResponse = components['schemas']['NotificationResponse'];
export type NotificationSubject = components['schemas']['NotificationSubject'];
export type NotificationTerms = components['schemas']['NotificationTerms'];
export type NotificationType = components['schemas']['NotificationType'];
export type OwnClub = components['schemas']['OwnClub'];
export type OwnClubSummary = components['schemas']['OwnClubSummary'];
export type OwnSide = components['schemas']['OwnSide'];
export type OwnershipChange = components['schemas']['OwnershipChange'];
export type PageBlockedUser = components['schemas']['Page_BlockedUser_'];
export type PageChallengeSummary = components['schemas']['Page_ChallengeSummary_'];
export type PageDisputeItem = components['schemas']['Page_DisputeItem_'];
export type PageMatchSummary = components['schemas']['Page_MatchSummary_'];
export type PageNearbyClub = components['schemas']['Page_NearbyClub_'];
export type PageNearbyLocalityResponse = components['schemas']['Page_NearbyLocalityResponse_'];
export type PageNearbyPlayer = components['schemas']['Page_NearbyPlayer_'];
export type PageNotificationResponse = components['schemas']['Page_NotificationResponse_'];
export type PagePlaceResponse = components['schemas']['Page_PlaceResponse_'];
export type PagePlayerMatch = components['schemas']['Page_PlayerMatch_'];
export type PageReviewItem = components['schemas']['Page_ReviewItem_'];
export type PageRulingItem = components['schemas']['Page_RulingItem_'];
export type PageUserChallenge = components['schemas']['Page_UserChallenge_'];
export type PageUserMatch = components['schemas']['Page_UserMatch_'];
export type ParentChallenge = components['schemas']['ParentChallenge'];
export type PhoneSharingRequest = components['schemas']['PhoneSharingRequest'];
export type PhotoResponse = components['schemas']['PhotoResponse'];
export type PlaceResponse = components['schemas']['PlaceResponse'];
export type PlayerAction = components['schemas']['PlayerAction'];
export type PlayerClub = components['schemas']['PlayerClub'];
export type PlayerLeaderboardResponse = components['schemas']['PlayerLeaderboardResponse'];
export type PlayerMatch = components['schemas']['PlayerMatch'];
export type PlayerResponse = components['schemas']['PlayerResponse'];
export type PlayerRole = components['schemas']['PlayerRole'];
export type PlayerStats = components['schemas']['PlayerStats'];
export type PlayerSummary = components['schemas']['PlayerSummary'];
export type PlayerVisibility = components['schemas']['PlayerVisibility'];
export type ProfileRequest = components['schemas']['ProfileRequest'];
export type ProposalKind = components['schemas']['ProposalKind'];
export type ProposalResponse = components['schemas']['ProposalResponse'];
export type QueueCounts = components['schemas']['QueueCounts'];
export type RadiusKm = components['schemas']['RadiusKm'];
export type RankedClub = components['schemas']['RankedClub'];
export type RankedPlayer = components['schemas']['RankedPlayer'];
export type ReadyEvent = components['schemas']['ReadyEvent'];
export type RealtimeEvent = components['schemas']['RealtimeEvent'];
export type Reminder = components['schemas']['Reminder'];
export type ReminderType = components['schemas']['ReminderType'];
export type RemindersResponse = components['schemas']['RemindersResponse'];
export type ReportRequest = components['schemas']['ReportRequest'];
export type ReportResponse = components['schemas']['ReportResponse'];
export type ReportStatus = components['schemas']['ReportStatus'];
export type ReportSummary = components['schemas']['ReportSummary'];
export type ReportedContent = components['schemas']['ReportedContent'];
export type RequestCodeRequest = components['schemas']['RequestCodeRequest'];
export type RequestCodeResponse = components['schemas']['RequestCodeResponse'];
export type RequestingPlayer = components['schemas']['RequestingPlayer'];
export type ResultField = components['schemas']['ResultField'];
export type ReviewAction = components['schemas']['ReviewAction'];
export type ReviewItem = components['schemas']['ReviewItem'];
export type RulingItem = components['schemas']['RulingItem'];
export type RulingType = components['schemas']['RulingType'];
export type SignInResponse = components['schemas']['SignInResponse'];
export type SquadPlayer = components['schemas']['SquadPlayer'];
export type SubmissionRequest = components['schemas']['SubmissionRequest'];
export type SubmittedResult = components['schemas']['SubmittedResult'];
export type Suspension = components['schemas']['Suspension'];
export type SuspensionRequest = components['schemas']['SuspensionRequest'];
export type TargetType = components['schemas']['TargetType'];
export type TransferOwnershipRequest = components['schemas']['TransferOwnershipRequest'];
export type TrustBreakdown = components['schemas']['TrustBreakdown'];
export type TrustPoints = components['schemas']['TrustPoints'];
export type TrustScoreChangeResponse = components['schemas']['TrustScoreChangeResponse'];
export type UnreadCountResponse = components['schemas']['UnreadCountResponse'];
export type UserChallenge = components['schemas']['UserChallenge'];
export type UserMatch = components['schemas']['UserMatch'];
export type ValidationError = components['schemas']['ValidationError'];
export type Venue = components['schemas']['Venue'];
export type VerifyCodeRequest = components['schemas']['VerifyCodeRequest'];
export type ViolationReason = components['schemas']['ViolationReason'];
export type $defs = Record<string, never>;
export interface operations {
  export_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountExport'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_deletion_preview: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletionPreview'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_current_user: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CurrentUserResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletedAccount'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  request_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RequestCodeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RequestCodeResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  verify_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerifyCodeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sign_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_blocked_users: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_BlockedUser_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  block_user: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  unblock_user: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  post_challenge: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChallengeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChallengeResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_challenge: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        challenge_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChallengeResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  counter_challenge: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path: {
        challenge_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CounterRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChallengeResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  accept_challenge: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path: {
        challenge_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChallengeAnswerRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  decline_challenge: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        challenge_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChallengeAnswerRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChallengeResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancel_challenge: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        challenge_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChallengeResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_user_challenges: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        state?: components['schemas']['ChallengeState'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_UserChallenge_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_challenge_defaults: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChallengeDefaultsResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  upload_club_logo: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_upload_club_logo'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PhotoResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_club_logo: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_club: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClubRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClubResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_club: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClubResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_club: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ClubRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClubResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  archive_club: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_club_by_invite_code: {
    parameters: {
      query: {
        /** @description A code, or text that contains an invite link. */
        code: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClubResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  revoke_invite_code: {
    parameters: {
      query: {
        /** @description A code, or text that contains an invite link. */
        code: string;
      };
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_nearby_players: {
    parameters: {
      query: {
        cursor?: string | null;
        limit?: number;
        lat: number;
        lng: number;
        radiusKm?: components['schemas']['RadiusKm'];
        q?: string | null;
        /** @description Keeps only the items of one map marker. */
        cell?: string | null;
        role?: components['schemas']['PlayerRole'] | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_NearbyPlayer_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_player_map: {
    parameters: {
      query: {
        lat: number;
        lng: number;
        radiusKm?: components['schemas']['RadiusKm'];
        q?: string | null;
        /** @description Keeps only the items of one map marker. */
        cell?: string | null;
        role?: components['schemas']['PlayerRole'] | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MapResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_nearby_clubs: {
    parameters: {
      query: {
        cursor?: string | null;
        limit?: number;
        lat: number;
        lng: number;
        radiusKm?: components['schemas']['RadiusKm'];
        q?: string | null;
        /** @description Keeps only the items of one map marker. */
        cell?: string | null;
        /** @description Keeps only the recruiting clubs. */
        recruiting?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_NearbyClub_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_club_map: {
    parameters: {
      query: {
        lat: number;
        lng: number;
        radiusKm?: components['schemas']['RadiusKm'];
        q?: string | null;
        /** @description Keeps only the items of one map marker. */
        cell?: string | null;
        /** @description Keeps only the recruiting clubs. */
        recruiting?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MapResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_nearby_challenges: {
    parameters: {
      query: {
        cursor?: string | null;
        limit?: number;
        lat: number;
        lng: number;
        radiusKm?: components['schemas']['RadiusKm'];
        q?: string | null;
        /** @description Keeps only the items of one map marker. */
        cell?: string | null;
        ballType?: components['schemas']['BallType'] | null;
        /** @description Keeps only this week's Saturday and Sunday, in IST. */
        thisWeekend?: boolean;
        /** @description Keeps only the challenges with no entry fee. */
        free?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ChallengeSummary_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_challenge_map: {
    parameters: {
      query: {
        lat: number;
        lng: number;
        radiusKm?: components['schemas']['RadiusKm'];
        q?: string | null;
        /** @description Keeps only the items of one map marker. */
        cell?: string | null;
        ballType?: components['schemas']['BallType'] | null;
        /** @description Keeps only this week's Saturday and Sunday, in IST. */
        thisWeekend?: boolean;
        /** @description Keeps only the challenges with no entry fee. */
        free?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MapResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  check_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_home: {
    parameters: {
      query: {
        lat: number;
        lng: number;
        radiusKm?: components['schemas']['RadiusKm'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HomeResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  invite_player: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MembershipResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  withdraw_invite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  accept_invite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  decline_invite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  request_to_join: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MembershipResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  withdraw_join_request: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  approve_join_request: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  approve_join_requests: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ApproveJoinRequestsRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApproveJoinRequestsResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  decline_join_request: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_club_leaderboard: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        scope?: components['schemas']['LeaderboardScope'];
        period?: components['schemas']['LeaderboardPeriod'];
        /** @description The centre of the nearby scope. Defaults to the home locality. */
        lat?: number | null;
        lng?: number | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClubLeaderboardResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_player_leaderboard: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        scope?: components['schemas']['LeaderboardScope'];
        period?: components['schemas']['LeaderboardPeriod'];
        /** @description The centre of the nearby scope. Defaults to the home locality. */
        lat?: number | null;
        lng?: number | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlayerLeaderboardResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancel_match: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  claim_no_show: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  withdraw_no_show_claim: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  admit_no_show: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deny_no_show: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  propose_call_off: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  propose_reschedule: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MatchSchedule'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  accept_proposal: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        proposal_id: string;
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  decline_proposal: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        proposal_id: string;
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  withdraw_proposal: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        proposal_id: string;
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  answer_availability: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AvailabilityRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  mark_availability: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        player_id: string;
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AvailabilityRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  remind_squad: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  set_phone_sharing: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PhoneSharingRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_match: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  submit_result: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SubmissionRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MatchResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_user_matches: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        period?: components['schemas']['MatchPeriod'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_UserMatch_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_club_matches: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MatchSummary_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_player_matches: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PlayerMatch_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_profile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CurrentUserResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  leave_club: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  remove_member: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  promote_member: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  demote_captain: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  transfer_ownership: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        club_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TransferOwnershipRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_moderation_counts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QueueCounts'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_reviews: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ReviewItem_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  dismiss_reports: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        target_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  hide_content: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        target_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  suspend_author: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        target_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SuspensionRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_disputes: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_DisputeItem_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  adopt_result: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DisputeClubRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  record_no_show: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DisputeClubRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  abandon_match: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        match_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_rulings: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_RulingItem_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  undo_ruling: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ruling_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_notifications: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_NotificationResponse_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_unread_count: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadCountResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  mark_all_notifications_read: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_notification: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        notification_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  mark_notification_read: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        notification_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_reminders: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RemindersResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  search_places: {
    parameters: {
      query: {
        q: string;
        lat?: number | null;
        lng?: number | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PlaceResponse_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_nearest_localities: {
    parameters: {
      query: {
        lat: number;
        lng: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_NearbyLocalityResponse_'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_player: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        player_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PlayerResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  upload_profile_photo: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_upload_profile_photo'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PhotoResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_profile_photo: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_report: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReportResponse'];
        };
      };
      /** @description The request can be sent again. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description The request was refused. */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  receive_realtime_eventrealtime_event_post: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json':
          components['schemas']['RealtimeEvent'] | components['schemas']['ReadyEvent'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Validation Error */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HTTPValidationError'];
        };
      };
    };
  };
}
