"""Reads from and writes to one WebSocket."""

import asyncio
from typing import TypeVar

from pydantic import BaseModel
from starlette.websockets import WebSocket, WebSocketDisconnect

from tappa.core.errors import UnauthenticatedError
from tappa.realtime.schemas import EventType, PingMessage, RealtimeEvent
from tappa.realtime.subscriptions import Subscription

MessageT = TypeVar("MessageT", bound=BaseModel)


async def receive_message(websocket: WebSocket, message_class: type[MessageT]) -> MessageT:
    # WebSocket.receive_text raises KeyError for a binary frame.
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message_class.model_validate_json(frame.get("text") or "")


async def exchange_messages(websocket: WebSocket, subscription: Subscription) -> None:
    """Run until either direction fails, then raise its error in an ExceptionGroup."""
    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(_send_events(websocket, subscription))
        await _answer_pings(websocket, subscription)


async def _send_events(websocket: WebSocket, subscription: Subscription) -> None:
    while event := await subscription.dequeue_event():
        await websocket.send_text(event.model_dump_json())
    raise UnauthenticatedError("The socket's token was revoked")


async def _answer_pings(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        await receive_message(websocket, PingMessage)
        subscription.enqueue_event(RealtimeEvent(type=EventType.PONG))
