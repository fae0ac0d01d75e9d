from typing import Protocol

import httpx2
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from tappa.auth.errors import SmsDeliveryError
from tappa.core.logging import log_error

SMS_TIMEOUT_SECONDS = 10


class SmsGateway(Protocol):
    async def send_code(self, *, phone: str, code: str) -> None:
        """Send `code` to `phone`, or raise SmsDeliveryError."""


class SmsSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMS_", env_ignore_empty=True, hide_input_in_errors=True
    )

    gateway_url: HttpUrl
    gateway_token: SecretStr
    sender_id: str
    dlt_entity_id: str
    dlt_template_id: str
    # Carriers drop a message that differs from the registered DLT template.
    message_template: str = Field(
        default="{code} is your Tappa code. It is valid for 10 minutes.", pattern=r"\{code\}"
    )


class HttpSmsGateway:
    """Posts each message as JSON to the operator's SMS endpoint."""

    def __init__(self, settings: SmsSettings, http_client: httpx2.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client

    async def send_code(self, *, phone: str, code: str) -> None:
        settings = self._settings
        try:
            response = await self._http_client.post(
                str(settings.gateway_url),
                headers={"Authorization": f"Bearer {settings.gateway_token.get_secret_value()}"},
                json={
                    "to": phone,
                    "message": settings.message_template.replace("{code}", code),
                    "senderId": settings.sender_id,
                    "dltEntityId": settings.dlt_entity_id,
                    "dltTemplateId": settings.dlt_template_id,
                },
                timeout=SMS_TIMEOUT_SECONDS,
            )
            response.raise_for_status()
        except httpx2.HTTPError as error:
            log_error("sms_delivery_failed", error)
            raise SmsDeliveryError(f"SMS gateway request failed: {type(error).__name__}") from error
