import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tappa.api.context import AppContext
from tappa.api.dependencies import Context, get_detached_user
from tappa.auth.hashing import hash_token
from tappa.core.errors import RateLimitedError, UnauthenticatedError
from tappa.realtime.messaging import exchange_messages, receive_message
from tappa.realtime.schemas import AuthenticateMessage, CloseCode, ReadyEvent, RealtimeEvent

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()

# OpenAPI cannot describe a WebSocket, so a webhook carries the schema of its events.
event_router = APIRouter()


@event_router.post("realtime-event")
def receive_realtime_event(event: RealtimeEvent | ReadyEvent) -> None:
    """Sent on the WebSocket `/realtime`, after `{"type": "authenticate", "token": "..."}`."""


@router.websocket("/realtime")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        await _serve_socket(websocket, context)
    except* WebSocketDisconnect:
        pass
    except* ValidationError:
        await _close_socket(websocket, CloseCode.INVALID_MESSAGE)
    except* UnauthenticatedError:
        await _close_socket(websocket, CloseCode.UNAUTHENTICATED)
    except* TimeoutError:
        await _close_socket(websocket, CloseCode.AUTHENTICATION_TIMEOUT)
    except* RateLimitedError:
        await _close_socket(websocket, CloseCode.RATE_LIMITED)
    except* (OperationalError, PoolTimeoutError):
        await _close_socket(websocket, CloseCode.UNAVAILABLE)


async def _serve_socket(websocket: WebSocket, context: AppContext) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = (await receive_message(websocket, AuthenticateMessage)).token
    user_id = (await get_detached_user(context, token, context.clock.get_time())).id
    token_hash = hash_token(token)
    with context.subscriptions.subscribe_user(user_id, token_hash=token_hash) as subscription:
        subscription.enqueue_event(context.subscriptions.build_ready_event(user_id))
        await exchange_messages(websocket, subscription)


async def _close_socket(websocket: WebSocket, close_code: CloseCode) -> None:
    # A client that signs out closes its side at the same moment.
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code, close_code.name.lower())
