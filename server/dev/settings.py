from pydantic import HttpUrl, SecretStr

from tappa.core.settings import Settings

DEVELOPMENT_SECRET_KEY = SecretStr("development-key-that-protects-nothing")


def build_development_settings(
    *, database_url: str, media_storage_url: str, public_url: str, scheduler_enabled: bool = True
) -> Settings:
    return Settings(
        database_url=database_url,
        media_storage_url=media_storage_url,
        public_url=HttpUrl(public_url),
        scheduler_enabled=scheduler_enabled,
        secret_key=DEVELOPMENT_SECRET_KEY,
        operator_name="Local Cricket Network",
        operator_email="support@tappa.example",
    )
