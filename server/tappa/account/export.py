from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.account.schemas import AccountExport
from tappa.auth.models import AuthSession
from tappa.blocks.models import Block
from tappa.challenges.models import Challenge
from tappa.clubs.models import Membership
from tappa.core.columns import Table
from tappa.matches.models import Appearance, MatchSubmission
from tappa.notifications.models import Notification
from tappa.profiles.current_user import build_current_user_response
from tappa.reports.models import Report
from tappa.users.models import User


async def export_account(session: AsyncSession, user: User, now: datetime) -> AccountExport:
    async def list_user_rows(model: type[Table], user_id_column: Mapped[UUID]) -> list[Table]:
        return list(await session.exec(select(model).where(user_id_column == user.id)))

    return AccountExport(
        exported_at=now,
        registered_at=user.created_at,
        terms_version=user.terms_version,
        terms_accepted_at=user.terms_accepted_at,
        account=await build_current_user_response(session, user, now),
        sign_ins=await list_user_rows(AuthSession, col(AuthSession.user_id)),
        memberships=await list_user_rows(Membership, col(Membership.user_id)),
        challenges=await list_user_rows(Challenge, col(Challenge.created_by)),
        appearances=await list_user_rows(Appearance, col(Appearance.user_id)),
        submissions=await list_user_rows(MatchSubmission, col(MatchSubmission.submitted_by)),
        blocks=await list_user_rows(Block, col(Block.blocker_id)),
        reports=await list_user_rows(Report, col(Report.reporter_id)),
        notifications=await list_user_rows(Notification, col(Notification.user_id)),
    )
