"""What a moderator may do with a reported item. Services and responses share these rules."""

from enum import StrEnum

from tappa.challenges.models import Challenge
from tappa.moderation.errors import ConflictOfInterestError, SuspensionUnavailableError
from tappa.moderation.roles import Moderator
from tappa.reports.targets import Target, get_author_id, get_club_id
from tappa.users.models import User, UserStatus


class ReviewAction(StrEnum):
    DISMISS = "dismiss"
    HIDE = "hide"
    SUSPEND = "suspend"


def list_review_actions(target: Target, author: User, moderator: Moderator) -> list[ReviewAction]:
    if has_conflict_of_interest(target, moderator):
        return []
    if author.status == UserStatus.DELETED or author.is_permanently_suspended:
        return [ReviewAction.DISMISS, ReviewAction.HIDE]
    return list(ReviewAction)


def require_review_action(
    action: ReviewAction, target: Target, author: User, moderator: Moderator
) -> None:
    require_no_conflict_of_interest(target, moderator)
    if action not in list_review_actions(target, author, moderator):
        raise SuspensionUnavailableError(f"user_id={author.id} is deleted or permanently suspended")


def has_conflict_of_interest(target: Target, moderator: Moderator) -> bool:
    opponent_club_id = target.to_club_id if isinstance(target, Challenge) else None
    is_author = get_author_id(target) == moderator.id
    return is_author or moderator.belongs_to_any_club(get_club_id(target), opponent_club_id)


def require_no_conflict_of_interest(target: Target, moderator: Moderator) -> None:
    if has_conflict_of_interest(target, moderator):
        raise ConflictOfInterestError(
            f"target_id={target.id} concerns the moderator or the moderator's club"
        )
