"""The terms of the challenges and matches that notifications refer to."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge
from tappa.matches.models import Match
from tappa.notification_feed.schemas import NotificationTerms

ParentChallenge = aliased(Challenge)

REF_IDS = bindparam("ref_ids", type_=ARRAY(Uuid()))
SELECT_MATCHES = select(Match).where(Match.id == any_(REF_IDS))
SELECT_CHALLENGES = (
    select(Challenge, ParentChallenge)
    .outerjoin(ParentChallenge, col(ParentChallenge.id) == Challenge.parent_challenge_id)
    .where(Challenge.id == any_(REF_IDS))
)


class SubjectTerms(NamedTuple):
    current: NotificationTerms | None = None
    previous: NotificationTerms | None = None


async def get_terms_by_ref_id(
    session: AsyncSession, ref_ids: Sequence[UUID]
) -> dict[UUID, SubjectTerms]:
    matches = await session.exec(SELECT_MATCHES, params={"ref_ids": ref_ids})
    challenges = await session.exec(SELECT_CHALLENGES, params={"ref_ids": ref_ids})
    match_terms = {match.id: _build_subject_terms(match) for match in matches}
    challenge_terms = {
        challenge.id: _build_subject_terms(challenge, parent) for challenge, parent in challenges
    }
    return match_terms | challenge_terms


def _build_subject_terms(
    subject: Challenge | Match, parent: Challenge | None = None
) -> SubjectTerms:
    return SubjectTerms(
        current=NotificationTerms.model_validate(subject),
        previous=NotificationTerms.model_validate(parent) if parent else None,
    )
