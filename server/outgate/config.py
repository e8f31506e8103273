"""Settings, read from environment variables of the same name."""

import sys
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from flask import current_app
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

APP_SSO_REDIRECT_URI = "outgate://auth/sso"
# On this status, gunicorn stops instead of restarting its worker.
INVALID_SETTINGS_EXIT_STATUS = 4

Secret = Annotated[SecretStr, Field(min_length=32)]
BaseUrl = Annotated[str, Field(pattern="^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
LogLevel = Annotated[Literal["INFO", "WARNING", "ERROR"], BeforeValidator(str.upper)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://")


class Settings(DatabaseSettings):
    """A field without a default is required: the server does not start without it."""

    redis_url: str = Field(pattern="^rediss?://")
    redis_key_prefix: str = "outgate"
    secret_key: Secret
    public_url: BaseUrl
    browser_origins: list[str] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    file_directory: Path
    log_level: LogLevel = "INFO"
    # For each API process. Every session runs a recognizer process.
    voice_max_sessions: int = Field(default=4, ge=1)

    platform_url: BaseUrl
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


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [_describe_problem(details) for details in error.errors()]
    except SettingsError as error:
        problems = [f"{error}: expected a JSON array"]
    print("Outgate cannot start:", *problems, sep="\n  ", file=sys.stderr)
    sys.exit(INVALID_SETTINGS_EXIT_STATUS)


def _describe_problem(details: ErrorDetails) -> str:
    if not details["loc"]:
        return details["msg"]
    name = str(details["loc"][0]).upper()
    return f"{name} is not set" if details["type"] == "missing" else f"{name}: {details['msg']}"


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
