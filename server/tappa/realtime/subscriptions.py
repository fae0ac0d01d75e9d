"""The authenticated sockets of one worker. Nothing here waits, so no socket delays another."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from tappa.realtime.commands import CloseSocketsCommand, Command, SendEventsCommand
from tappa.realtime.idle_times import IdleTimeTracker
from tappa.realtime.schemas import EventType, ReadyEvent, RealtimeEvent

MAX_QUEUED_EVENT_COUNT = 100
RESYNC_EVENT = RealtimeEvent(type=EventType.RESYNC)


class Subscription:
    """The events that are still to be sent on one socket."""

    def __init__(self, token_hash: str) -> None:
        self.token_hash = token_hash
        self._queue: asyncio.Queue[RealtimeEvent | None] = asyncio.Queue()
        self._is_closed = False

    def enqueue_event(self, event: RealtimeEvent) -> None:
        """A full queue is replaced by one resync event, which bounds a slow client's memory."""
        if self._is_closed:
            return
        if self._queue.qsize() < MAX_QUEUED_EVENT_COUNT:
            self._queue.put_nowait(event)
        else:
            self._replace_queue(RESYNC_EVENT)

    async def dequeue_event(self) -> RealtimeEvent | None:
        """Wait for the next event. None means that the subscription is closed."""
        return await self._queue.get()

    def close(self) -> None:
        self._is_closed = True
        self._replace_queue(None)

    def _replace_queue(self, item: RealtimeEvent | None) -> None:
        while not self._queue.empty():
            self._queue.get_nowait()
        self._queue.put_nowait(item)


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions_by_user_id: dict[UUID, list[Subscription]] = {}
        self._idle_times = IdleTimeTracker()

    @contextmanager
    def subscribe_user(self, user_id: UUID, *, token_hash: str) -> Iterator[Subscription]:
        subscription = Subscription(token_hash)
        user_subscriptions = self._subscriptions_by_user_id.setdefault(user_id, [])
        user_subscriptions.append(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions_by_user_id[user_id]

    def build_ready_event(self, user_id: UUID) -> ReadyEvent:
        return ReadyEvent(type=EventType.READY, idle_ms=self._idle_times.get_idle_ms(user_id))

    def execute_command(self, command: Command) -> None:
        if isinstance(command, SendEventsCommand):
            self._send_events(command.events_by_user_id)
        else:
            self._close_sockets(command)

    def broadcast_resync(self) -> None:
        self._idle_times = IdleTimeTracker()
        self._send_events(dict.fromkeys(self._subscriptions_by_user_id, RESYNC_EVENT))

    def _send_events(self, events_by_user_id: dict[UUID, RealtimeEvent]) -> None:
        for user_id, event in events_by_user_id.items():
            self._idle_times.record_event(user_id)
            for subscription in self._subscriptions_by_user_id.get(user_id, []):
                subscription.enqueue_event(event)

    def _close_sockets(self, command: CloseSocketsCommand) -> None:
        for subscription in self._subscriptions_by_user_id.get(command.user_id, []):
            if command.token_hash in (None, subscription.token_hash):
                subscription.close()
