import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.errors import IdempotencyKeyReusedError
from tappa.core.models import IdempotencyRecord

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=7)


class Resource(Protocol):
    id: UUID


@dataclass(frozen=True)
class IdempotentRequest:
    """A POST, with the `Idempotency-Key` header that the client repeats when it retries."""

    session: AsyncSession
    user_id: UUID
    path: str
    key: str | None
    now: datetime
    body: bytes

    async def create_once(self, create_resource: Callable[[], Awaitable[Resource]]) -> UUID:
        """Return the id stored under `key`, or call `create_resource` and store its id."""
        if self.key is None:
            return (await create_resource()).id

        body_hash = hashlib.sha256(self.body).hexdigest()
        record = await self.session.get(IdempotencyRecord, (self.user_id, self.path, self.key))
        if record is None:
            resource = await create_resource()
            record = IdempotencyRecord(
                user_id=self.user_id,
                path=self.path,
                key=self.key,
                body_hash=body_hash,
                resource_id=resource.id,
                created_at=self.now,
            )
            self.session.add(record)
        elif record.body_hash not in (None, body_hash):
            raise IdempotencyKeyReusedError("Idempotency-Key was used with a different body")
        return record.resource_id
