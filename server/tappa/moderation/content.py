"""Loads reported items for display. Moderators see them regardless of blocks and hides."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge
from tappa.clubs.models import Club
from tappa.clubs.schemas import ClubSummary
from tappa.moderation.photos import build_signed_photo_url
from tappa.moderation.schemas import ReportedContent
from tappa.reports.models import TargetType
from tappa.reports.targets import Target
from tappa.users.models import User
from tappa.users.summaries import build_player_summary


@dataclass(frozen=True)
class TargetRow:
    target: Target
    author: User
    club: Club | None


async def load_target_rows(
    session: AsyncSession, target_ids: Collection[UUID]
) -> dict[UUID, TargetRow]:
    users = await session.exec(select(User).where(col(User.id).in_(target_ids)))
    clubs = await session.exec(
        select(Club, User)
        .join(User, col(User.id) == Club.owner_id)
        .where(col(Club.id).in_(target_ids))
    )
    challenges = await session.exec(
        select(Challenge, User, Club)
        .join(User, col(User.id) == Challenge.created_by)
        .join(Club, col(Club.id) == Challenge.from_club_id)
        .where(col(Challenge.id).in_(target_ids))
    )
    rows = [
        *(TargetRow(user, user, None) for user in users),
        *(TargetRow(club, owner, club) for club, owner in clubs),
        *(TargetRow(challenge, creator, club) for challenge, creator, club in challenges),
    ]
    return {row.target.id: row for row in rows}


def build_reported_content(row: TargetRow, secret_key: SecretStr) -> ReportedContent:
    target = row.target
    match target:
        case User():
            target_type, photo_id, texts = TargetType.USER, target.photo_id, target.achievements
        case Club():
            target_type, photo_id, texts = TargetType.CLUB, target.logo_id, [target.description]
        case Challenge():
            target_type, photo_id = TargetType.CHALLENGE, None
            texts = [target.venue_name, target.note]

    return ReportedContent(
        target_type=target_type,
        target_id=target.id,
        author=build_player_summary(row.author),
        club=ClubSummary.model_validate(row.club) if row.club else None,
        photo_url=build_signed_photo_url(photo_id, secret_key) if photo_id else None,
        texts=[text for text in texts if text],
        created_at=target.created_at,
    )
