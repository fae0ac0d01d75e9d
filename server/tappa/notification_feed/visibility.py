"""Which of their notifications a viewer may see. A block or a hide also affects older ones."""

from uuid import UUID

from sqlalchemy import ColumnElement, outerjoin
from sqlmodel import and_, col, or_

from tappa.blocks.visibility import build_player_visibility_filter
from tappa.challenges.models import Challenge
from tappa.challenges.visibility import select_visible_challenges
from tappa.clubs.models import Club
from tappa.clubs.visibility import build_club_visibility_filter
from tappa.notifications.models import Notification, NotificationSubject, NotificationType
from tappa.users.models import User


def _build_subject_filter(*subjects: NotificationSubject) -> ColumnElement[bool]:
    return col(Notification.type).in_(
        [member for member in NotificationType if member.subject in subjects]
    )


IS_ABOUT_CHALLENGE = _build_subject_filter(NotificationSubject.CHALLENGE)
IS_ABOUT_USER_OR_MATCH = _build_subject_filter(NotificationSubject.USER, NotificationSubject.MATCH)

# The text of every other type names only clubs.
IS_ACTOR_NAMED = col(Notification.type).in_(
    [
        NotificationType.CLUB_INVITE_ACCEPTED,
        NotificationType.CLUB_INVITE_DECLINED,
        NotificationType.CLUB_REQUEST_RECEIVED,
        NotificationType.CLUB_MEMBER_LEFT,
    ]
)

NOTIFICATIONS_WITH_NAMES = outerjoin(
    Notification, Club, col(Club.id) == Notification.club_id
).outerjoin(User, and_(User.id == Notification.actor_id, IS_ACTOR_NAMED))


def build_notification_visibility_filter(viewer_id: UUID) -> ColumnElement[bool]:
    """Filter NOTIFICATIONS_WITH_NAMES. An existing match stays visible across a block."""
    # PostgreSQL can plan an EXISTS inside an OR as a scan of all challenges. A scalar subquery is
    # always a lookup per row.
    is_challenge_visible = (
        select_visible_challenges(viewer_id)
        .with_only_columns(col(Challenge.id))
        .where(col(Challenge.id) == Notification.ref_id)
        .correlate(Notification)
        .scalar_subquery()
        .is_not(None)
    )
    return and_(
        Notification.user_id == viewer_id,
        or_(~IS_ACTOR_NAMED, build_player_visibility_filter(viewer_id)),
        or_(IS_ABOUT_USER_OR_MATCH, build_club_visibility_filter(viewer_id)),
        or_(~IS_ABOUT_CHALLENGE, is_challenge_visible),
    )
