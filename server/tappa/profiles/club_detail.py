"""Assembles the one response that every screen of a club shows."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import get_blocked_user_ids
from tappa.clubs.access import ClubAccess, get_club_access
from tappa.clubs.actions import ClubAction, list_club_actions, list_member_actions
from tappa.clubs.membership_queries import list_squad
from tappa.clubs.models import MAX_MEMBER_COUNT
from tappa.core.pagination import PageQuery
from tappa.matches.club_records import get_trust_breakdown
from tappa.matches.history import list_club_matches
from tappa.profiles.club_management import get_club_management
from tappa.profiles.club_schemas import ClubMember, ClubProfile, ClubResponse
from tappa.users.models import User
from tappa.users.summaries import build_player_summary

RECENT_MATCHES_QUERY = PageQuery(limit=2)


async def get_club_detail(
    session: AsyncSession, club_id: UUID, viewer: User, now: datetime
) -> ClubResponse:
    access = await get_club_access(session, club_id, viewer)
    club = access.club
    allowed_actions = list_club_actions(club, access.viewer)
    can_manage = ClubAction.MANAGE_MEMBERS in allowed_actions
    match_page = await list_club_matches(session, club_id=club_id, query=RECENT_MATCHES_QUERY)
    return ClubResponse(
        **dict(ClubProfile.model_validate(club)),
        trust_breakdown=None if club.is_new else await get_trust_breakdown(session, club_id, now),
        recent_matches=match_page.items,
        has_more_matches=match_page.next_cursor is not None,
        members=await _list_members(session, access),
        max_member_count=MAX_MEMBER_COUNT,
        viewer_status=access.viewer.status,
        viewer_role=access.viewer.role,
        management=await get_club_management(session, club, viewer.id) if can_manage else None,
        allowed_actions=allowed_actions,
    )


async def _list_members(session: AsyncSession, access: ClubAccess) -> list[ClubMember]:
    blocked_user_ids = await get_blocked_user_ids(session, access.viewer_id)
    return [
        ClubMember(
            player=build_player_summary(user, blocked_user_ids),
            role=membership.role,
            allowed_actions=list_member_actions(
                membership.role, access.viewer.role, is_blocked=user.id in blocked_user_ids
            ),
        )
        for user, membership in await list_squad(session, access.club.id)
    ]
