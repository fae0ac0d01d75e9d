from tappa.core.errors import ConflictError, ForbiddenError


class ConflictOfInterestError(ForbiddenError):
    code = "conflict_of_interest"


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"


class SuspensionUnavailableError(ConflictError):
    code = "suspension_unavailable"
