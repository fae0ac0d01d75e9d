"""Plays a random season through the API."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import cycle, islice
from random import Random
from uuid import uuid4

from httpx2 import AsyncClient

from tappa.core.database import Database
from tappa.jobs.scheduler import run_all_jobs
from tappa.matches.filters import IS_NOT_FINAL
from tappa.matches.models import Match
from tests.challenges.requests import (
    accept_challenge,
    cancel_challenge,
    create_counter,
    decline_challenge,
    post_challenge,
)
from tests.clock import FrozenClock
from tests.factories import Player, create_captain, create_member, create_membership, create_player
from tests.localities import BANER, BARAMATI, INDIRANAGAR, KOTHRUD
from tests.matches import requests
from tests.rows import list_rows

# Favours the actions that lead to a result, so that a season has many completed matches.
MATCH_ACTION_WEIGHTS = {"submit_result": 12, "accept_proposal": 2, "decline_proposal": 2}
SIMPLE_ACTION_PATHS = {
    "remind_squad": "remind",
    "cancel": "cancel",
    "claim_no_show": "no-show/claim",
    "withdraw_no_show_claim": "no-show/withdraw",
    "admit_no_show": "no-show/admit",
    "deny_no_show": "no-show/deny",
    "propose_call_off": "proposals/call-off",
}
# None leaves the challenge to expire.
CHALLENGE_ANSWERS = [accept_challenge] * 12 + [decline_challenge, cancel_challenge, None]
COUNTER_OVERS = (10, 15)
LEAD_HOURS = (3, 3, 5, 30)
CLOCK_STEP_HOURS = (1, 4, 6, 6, 8, 8, 12, 30, 80, 400)
DISAGREEMENT_PROBABILITY = 0.2


async def create_league(database):
    """Return the captains of four clubs. One player belongs to all of them."""
    localities = (KOTHRUD, BANER, BARAMATI, INDIRANAGAR)
    captains = [await create_captain(database, locality=locality) for locality in localities]
    shared_player = await create_player(database)
    for captain in captains:
        await create_member(database, club_id=captain.club_id)
        await create_membership(database, club_id=captain.club_id, user_id=shared_player.id)
    return captains


@dataclass
class Season:
    """Every action is one that the rules allow, so any refusal fails the test."""

    client: AsyncClient
    database: Database
    clock: FrozenClock
    captains: list[Player]
    random: Random

    async def play_rounds(self, round_count):
        for _ in range(round_count):
            await self._negotiate_challenge()
            await self._act_in_matches(action_count=1)
            await self.advance_clock(timedelta(hours=self.random.choice(CLOCK_STEP_HOURS)))
            await self._act_in_matches(action_count=self.random.randint(1, 3))

    async def advance_clock(self, duration):
        self.clock.advance_time(duration)
        await run_all_jobs(self.database, self.clock.get_time())

    async def _negotiate_challenge(self):
        sender, recipient = self.random.sample(self.captains, 2)
        start_at = self._choose_start_time().isoformat()
        to_club_id = self.random.choice([None, str(recipient.club_id)])
        response = await post_challenge(self.client, sender, startAt=start_at, toClubId=to_club_id)
        challenge_id = response.raise_for_status().json()["id"]
        for overs in self.random.sample(COUNTER_OVERS, self.random.randint(0, 2)):
            challenge_id = await create_counter(
                self.client, challenge_id, recipient, startAt=start_at, overs=overs
            )
            sender, recipient = recipient, sender

        send_answer = self.random.choice(CHALLENGE_ANSWERS)
        if send_answer:
            captain = sender if send_answer is cancel_challenge else recipient
            (await send_answer(self.client, challenge_id, captain)).raise_for_status()

    async def _act_in_matches(self, action_count):
        """The two captains of each open match take turns."""
        matches = await list_rows(self.database, Match, IS_NOT_FINAL)
        for match in sorted(matches, key=lambda match: match.created_at):
            captains = [captain for captain in self.captains if captain.club_id in match.club_ids]
            self.random.shuffle(captains)
            for captain in islice(cycle(captains), action_count):
                await self._act_in_match(match, captain)

    async def _act_in_match(self, match, captain):
        detail = await requests.get_match(self.client, match, captain)
        if detail["endReason"]:
            return
        actions = detail["allowedActions"]
        weights = [MATCH_ACTION_WEIGHTS.get(action, 1) for action in actions]
        [action] = self.random.choices(actions, weights)
        response = await self._send_action(action, match, captain, detail["ownSide"])
        assert response.status_code == 200, f"action={action} failed: {response.text}"

    async def _send_action(self, action, match, captain, own_side):
        arguments = (self.client, match, captain)
        match action:
            case "answer_availability":
                return await requests.answer_availability(*arguments)
            case "mark_availability":
                return await requests.mark_availability(*arguments, player=captain)
            case "share_phone":
                return await requests.set_phone_sharing(*arguments)
            case "submit_result":
                fields = self._choose_submission(match, own_side)
                return await requests.submit_result(*arguments, **fields)
            case "propose_reschedule":
                schedule = {"startAt": self._choose_start_time(), "venueName": uuid4().hex}
                return await requests.propose_reschedule(*arguments, **schedule)
            case "accept_proposal" | "decline_proposal" | "withdraw_proposal":
                proposal_id, answer = own_side["proposal"]["id"], action.removesuffix("_proposal")
                return await requests.answer_proposal(*arguments, proposal_id, answer)
        return await requests.post_match_action(*arguments, SIMPLE_ACTION_PATHS[action])

    def _choose_start_time(self):
        return self.clock.get_time() + timedelta(hours=self.random.choice(LEAD_HOURS))

    def _choose_submission(self, match, own_side):
        winner_ids = [submission["winnerClubId"] for submission in own_side["submissions"]]
        if not winner_ids or self.random.random() < DISAGREEMENT_PROBABILITY:
            winner_ids = [*match.club_ids, None]
        player_ids = [row["player"]["id"] for row in own_side["squad"]]
        attendee_count = self.random.randint(1, len(player_ids))
        return {
            "winnerClubId": self.random.choice(winner_ids),
            "opponentSportsmanship": self.random.randint(1, 5),
            "attendedUserIds": self.random.sample(player_ids, attendee_count),
        }
