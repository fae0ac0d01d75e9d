from dataclasses import dataclass

from starlette.requests import HTTPConnection

from tappa.api.rate_limits import RateLimiter
from tappa.auth.sms import SmsGateway
from tappa.core.clock import Clock
from tappa.core.database import Database
from tappa.core.settings import Settings
from tappa.media.storage import PhotoStorage
from tappa.realtime.subscriptions import SubscriptionRegistry


@dataclass(frozen=True)
class AppContext:
    """The objects that live as long as the worker process."""

    settings: Settings
    clock: Clock
    database: Database
    sms_gateway: SmsGateway
    photo_storage: PhotoStorage
    rate_limiter: RateLimiter
    subscriptions: SubscriptionRegistry


async def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context
