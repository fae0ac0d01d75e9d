from tappa.core.errors import ConflictError, NotFoundError, RateLimitedError


class ClubNameTakenError(ConflictError):
    code = "club_name_taken"
    field = "name"


class OwnClubNameTakenError(ConflictError):
    code = "own_club_name_taken"
    field = "name"


class ClubLimitReachedError(RateLimitedError):
    code = "club_limit_reached"


class InviteCodeNotFoundError(NotFoundError):
    code = "invite_code_not_found"
    field = "code"


class ClubArchivedError(ConflictError):
    code = "club_archived"


class ClubFullError(ConflictError):
    code = "club_full"


class MembershipChangedError(ConflictError):
    code = "membership_changed"


class PlayerUnavailableError(ConflictError):
    code = "player_unavailable"
