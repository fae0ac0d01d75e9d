from tappa.core.errors import ConflictError, ForbiddenError, InvalidInputError


class StartTooSoonError(InvalidInputError):
    code = "start_too_soon"
    field = "startAt"


class StartTooLateError(InvalidInputError):
    code = "start_too_late"
    field = "startAt"


class ScheduleUnchangedError(InvalidInputError):
    code = "schedule_unchanged"


class WinnerNotInMatchError(InvalidInputError):
    code = "winner_not_in_match"
    field = "winnerClubId"


class ActingForBothClubsError(ForbiddenError):
    code = "acting_for_both_clubs"


class PlayerNotInSquadError(ForbiddenError):
    code = "player_not_in_squad"


class MatchActionUnavailableError(ConflictError):
    code = "match_action_unavailable"
