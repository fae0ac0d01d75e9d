"""Reports in each state, the moderator's rulings, and a block."""

from datetime import datetime
from uuid import UUID

from dev.logins import CITY_CAPTAIN, MODERATOR
from dev.seed.challenges import post_usual_challenge
from dev.seed.context import SeedContext
from tappa.moderation.report_rulings import dismiss_reports, suspend_author
from tappa.moderation.roles import Moderator, get_moderator, set_moderator_role
from tappa.moderation.schemas import SuspensionRequest
from tappa.reports.models import TargetType
from tappa.reports.schemas import ReportRequest
from tappa.reports.service import create_report
from tappa.user_blocking.service import block_user
from tappa.users.models import ViolationReason


async def seed_reports_and_blocks(context: SeedContext) -> None:
    await set_moderator_role(context.session, phone=MODERATOR.phone, is_moderator=True)
    moderator = await get_moderator(context.session, context.players[MODERATOR.display_name])
    await _seed_dismissed_report(context, moderator)
    await _seed_suspension(context, moderator)
    await _seed_auto_hidden_challenge(context)
    await _seed_reported_club(context)
    await _seed_blocked_spammer(context)


async def _seed_dismissed_report(context: SeedContext, moderator: Moderator) -> None:
    club_id, now = context.clubs["deccan"].id, context.get_past_time(days=6)
    texts = {"katraj": "They bring professional players."}
    await _create_reports(context, TargetType.CLUB, club_id, ViolationReason.OTHER, texts, now)
    await dismiss_reports(context.session, target_id=club_id, moderator=moderator, now=now)


async def _seed_suspension(context: SeedContext, moderator: Moderator) -> None:
    now = context.get_past_time(days=1)
    challenge = await post_usual_challenge(
        context,
        "swargate",
        start_at=context.get_weekend_start_time(1),
        note="Kothrud Kings are cheats and cowards. Come here and see what happens to you.",
        now=now,
    )
    texts = {"kothrud": "He is threatening our players."}
    await _create_reports(
        context, TargetType.CHALLENGE, challenge.id, ViolationReason.ABUSE, texts, now
    )
    await suspend_author(
        context.session,
        target_id=challenge.id,
        request=SuspensionRequest(is_permanent=False),
        moderator=moderator,
        now=context.get_past_time(hours=4),
    )


async def _seed_auto_hidden_challenge(context: SeedContext) -> None:
    now = context.get_past_time(hours=5)
    challenge = await post_usual_challenge(
        context,
        "katraj",
        start_at=context.get_weekend_start_time(1),
        note="Winner takes ₹20,000. Side bets welcome, message us for the odds.",
        now=now,
    )
    texts = {"baner": "This is betting, not an entry fee.", "aundh": "Asks for bets.", "warje": ""}
    await _create_reports(
        context, TargetType.CHALLENGE, challenge.id, ViolationReason.SPAM, texts, now
    )


async def _seed_reported_club(context: SeedContext) -> None:
    club_id, now = context.clubs["sinhgad"].id, context.get_past_time(hours=9)
    texts = {"parvati": "Nobody at their ground has heard of this club."}
    await _create_reports(context, TargetType.CLUB, club_id, ViolationReason.FAKE, texts, now)


async def _seed_blocked_spammer(context: SeedContext) -> None:
    spammer_id, now = context.players["Sunny Fantasy Tips"].id, context.get_past_time(days=2)
    texts = {"riverside": "Not a player. He sells fantasy league tips.", "hadapsar": ""}
    await _create_reports(context, TargetType.USER, spammer_id, ViolationReason.SPAM, texts, now)
    blocker_id = context.players[CITY_CAPTAIN.display_name].id
    await block_user(context.session, blocker_id=blocker_id, blocked_id=spammer_id, now=now)


async def _create_reports(
    context: SeedContext,
    target_type: TargetType,
    target_id: UUID,
    reason: ViolationReason,
    texts_by_club_key: dict[str, str],
    now: datetime,
) -> None:
    """The owner of each club in `texts_by_club_key` reports the target."""
    for club_key, text in texts_by_club_key.items():
        request = ReportRequest(
            target_type=target_type, target_id=target_id, reason=reason, text=text
        )
        reporter_id = context.clubs[club_key].owner.id
        await create_report(context.session, request=request, reporter_id=reporter_id, now=now)
