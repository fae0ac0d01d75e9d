from tappa.core.errors import ForbiddenError


class ProfileRequiredError(ForbiddenError):
    code = "profile_required"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
