"""The part of Match detail that depends on the viewer's club."""

from collections.abc import Container
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.matches.actions import MatchAction, is_phone_sharing_open, list_match_actions
from tappa.matches.availability import find_next_reminder_time
from tappa.matches.models import Appearance, Match
from tappa.matches.participants import Participant
from tappa.matches.phone_sharing import list_sharing_captains
from tappa.matches.schemas import CaptainContact, OwnSide, SquadPlayer
from tappa.matches.squads import get_squad
from tappa.matches.state import MatchState
from tappa.users.schemas import PlayerSummary
from tappa.users.summaries import build_player_summary


async def build_own_side(
    session: AsyncSession,
    state: MatchState,
    participant: Participant,
    blocked_user_ids: Container[UUID],
    now: datetime,
) -> OwnSide:
    match, club_id = state.match, participant.club_id
    can_use_phones = participant.is_captain and is_phone_sharing_open(match, now)
    contacts = await _list_opponent_contacts(session, match, participant) if can_use_phones else []
    next_reminder_at = None
    if MatchAction.REMIND_SQUAD in list_match_actions(state, participant, now):
        next_reminder_at = await find_next_reminder_time(session, match.id, club_id, now)
    return OwnSide(
        club_id=club_id,
        is_captain=participant.is_captain,
        available=participant.available,
        squad=await _list_squad_players(session, match, club_id, blocked_user_ids),
        next_reminder_at=next_reminder_at,
        submissions=state.submitted_results,
        differing_fields=state.differing_fields,
        own_rating=_find_own_rating(state, participant),
        no_show_claim=state.no_show_claim,
        proposal=state.pending_proposal,
        is_phone_shared=can_use_phones and participant.is_phone_shared,
        opponent_contacts=contacts,
    )


async def _list_squad_players(
    session: AsyncSession, match: Match, club_id: UUID, blocked_user_ids: Container[UUID]
) -> list[SquadPlayer]:
    if match.is_final:
        return []

    squad = await get_squad(session, match, club_id)
    return [
        _build_squad_player(
            build_player_summary(player, blocked_user_ids), squad.find_appearance(player.id)
        )
        for player in squad.players
    ]


def _build_squad_player(player: PlayerSummary, appearance: Appearance | None) -> SquadPlayer:
    if appearance is None:
        return SquadPlayer(
            player=player, available=None, is_marked_by_captain=False, attended=False
        )
    return SquadPlayer(
        player=player,
        available=appearance.available,
        is_marked_by_captain=appearance.is_marked_by_captain,
        attended=appearance.attended,
    )


async def _list_opponent_contacts(
    session: AsyncSession, match: Match, participant: Participant
) -> list[CaptainContact]:
    opponent_id = match.get_opponent_id(participant.club_id)
    captains = await list_sharing_captains(
        session, match_id=match.id, club_id=opponent_id, viewer_id=participant.user_id
    )
    return [
        CaptainContact(player=build_player_summary(captain), phone=captain.phone)
        for captain in captains
    ]


def _find_own_rating(state: MatchState, participant: Participant) -> int | None:
    # Only the author sees a rating, because a teammate can also belong to the rated club.
    submission = state.submissions.get(participant.club_id)
    if submission and submission.submitted_by == participant.user_id:
        return submission.opponent_sportsmanship
    return None
