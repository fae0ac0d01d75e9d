from tappa.core.errors import ConflictError, InvalidInputError, RateLimitedError


class OwnContentReportError(InvalidInputError):
    code = "own_content_report"


class AlreadyReportedError(ConflictError):
    code = "already_reported"


class ReportRecentlyDismissedError(ConflictError):
    code = "report_recently_dismissed"


class ReportLimitReachedError(RateLimitedError):
    code = "report_limit_reached"
