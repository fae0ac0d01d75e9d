from tappa.core.errors import ConflictError, ForbiddenError, InvalidInputError, RateLimitedError


class SelfChallengeError(InvalidInputError):
    code = "self_challenge"
    field = "toClubId"


class TermsUnchangedError(InvalidInputError):
    code = "terms_unchanged"


class OpponentUnavailableError(ForbiddenError):
    """Covers both an archived opponent and a block, so that the code reveals no block."""

    code = "opponent_unavailable"


class ActingClubHiddenError(ForbiddenError):
    code = "acting_club_hidden"


class RepeatedCounterError(ForbiddenError):
    code = "repeated_counter"


class ChallengeLimitReachedError(RateLimitedError):
    code = "challenge_limit_reached"


class ChallengeClosedError(ConflictError):
    code = "challenge_closed"


class ChallengeExpiredError(ConflictError):
    code = "challenge_expired"
