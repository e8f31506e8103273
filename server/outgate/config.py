"""Settings, read from environment variables of the same name."""

from pathlib import Path
from typing import Annotated, Self

from flask import current_app
from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_SSO_REDIRECT_URI = "outgate://auth/sso"

Secret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """A field without a default is required: the server does not start without it."""

    redis_url: str
    redis_key_prefix: str = "outgate"
    secret_key: Secret
    public_url: str
    browser_origins: list[str] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    file_directory: Path
    # For each API process. Every session runs a recognizer process.
    voice_max_sessions: int = Field(default=4, ge=1)

    platform_url: str
    platform_api_key: SecretStr
    platform_webhook_secret: Secret

    mail_server: str | None = None
    mail_port: int = 587
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    # Defaults to no-reply at the host of `public_url`.
    mail_sender: str | None = None

    oidc_issuer: str | None = None
    oidc_client_id: str | None = None
    oidc_client_secret: SecretStr | None = None
    sso_redirect_uris: list[str] = [APP_SSO_REDIRECT_URI]

    @model_validator(mode="after")
    def require_complete_oidc_settings(self) -> Self:
        values = [self.oidc_issuer, self.oidc_client_id, self.oidc_client_secret]
        if any(values) and not all(values):
            raise ValueError("Set all or none of OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET")
        return self


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
