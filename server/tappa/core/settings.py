from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Server configuration. Each field is read from the environment variable of its name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern="^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    media_storage_url: str
    public_url: HttpUrl
    operator_name: str
    operator_email: str
    play_store_url: HttpUrl | None = None
    app_store_url: HttpUrl | None = None
    # A JSON array of the SHA-256 fingerprints of the certificates that sign the Android app.
    android_certificate_fingerprints: list[str] = []
    apple_team_id: str | None = None
    scheduler_enabled: bool = True
