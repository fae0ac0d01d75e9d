"""Which of their notifications a viewer may see. A block or a hide also affects older ones."""

from sqlalchemy import ColumnElement, outerjoin
from sqlmodel import and_, col, or_

from tappa.blocks.visibility import IS_VISIBLE_PLAYER
from tappa.challenges.models import Challenge
from tappa.challenges.visibility import SELECT_VISIBLE_CHALLENGES
from tappa.clubs.models import Club
from tappa.clubs.visibility import IS_VISIBLE_CLUB
from tappa.core.statements import VIEWER_ID, inline_enum_values
from tappa.notifications.models import Notification, NotificationSubject, NotificationType
from tappa.users.models import User


def _build_subject_filter(*subjects: NotificationSubject) -> ColumnElement[bool]:
    return col(Notification.type).in_(
        inline_enum_values(member for member in NotificationType if member.subject in subjects)
    )


IS_ABOUT_CHALLENGE = _build_subject_filter(NotificationSubject.CHALLENGE)
IS_ABOUT_USER_OR_MATCH = _build_subject_filter(NotificationSubject.USER, NotificationSubject.MATCH)

# The text of every other type names only clubs.
ACTOR_NAMING_TYPES = (
    NotificationType.CLUB_INVITE_ACCEPTED,
    NotificationType.CLUB_INVITE_DECLINED,
    NotificationType.CLUB_REQUEST_RECEIVED,
    NotificationType.CLUB_MEMBER_LEFT,
)
IS_ACTOR_NAMED = col(Notification.type).in_(inline_enum_values(ACTOR_NAMING_TYPES))

NOTIFICATIONS_WITH_NAMES = outerjoin(
    Notification, Club, col(Club.id) == Notification.club_id
).outerjoin(User, and_(User.id == Notification.actor_id, IS_ACTOR_NAMED))


# PostgreSQL can plan an EXISTS inside an OR as a scan of all challenges. A scalar subquery is
# always a lookup per row.
IS_CHALLENGE_VISIBLE = (
    SELECT_VISIBLE_CHALLENGES.with_only_columns(col(Challenge.id))
    .where(col(Challenge.id) == Notification.ref_id)
    .correlate(Notification)
    .scalar_subquery()
    .is_not(None)
)

# Filters NOTIFICATIONS_WITH_NAMES. An existing match stays visible across a block.
IS_VISIBLE_NOTIFICATION = and_(
    Notification.user_id == VIEWER_ID,
    or_(~IS_ACTOR_NAMED, IS_VISIBLE_PLAYER),
    or_(IS_ABOUT_USER_OR_MATCH, IS_VISIBLE_CLUB),
    or_(~IS_ABOUT_CHALLENGE, IS_CHALLENGE_VISIBLE),
)
