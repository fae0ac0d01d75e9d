import typer

from tappa.core.schemas import Schema


class SmsMessage(Schema):
    phone: str
    code: str


class FakeSmsGateway:
    """Keeps each code in memory instead of sending it."""

    def __init__(self) -> None:
        self.messages: list[SmsMessage] = []

    async def send_code(self, *, phone: str, code: str) -> None:
        self.messages.append(SmsMessage(phone=phone, code=code))

    def find_last_message(self, phone: str | None = None) -> SmsMessage | None:
        matches = (message for message in reversed(self.messages) if phone in (None, message.phone))
        return next(matches, None)


class ConsoleSmsGateway(FakeSmsGateway):
    """Also prints each code, for signing in on a device."""

    async def send_code(self, *, phone: str, code: str) -> None:
        await super().send_code(phone=phone, code=code)
        typer.echo(f"SMS to {phone}: {code}")
