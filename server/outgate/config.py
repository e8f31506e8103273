"""Settings, read from environment variables of the same name."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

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
    file_directory: Path

    platform_url: str
    platform_api_key: SecretStr
    platform_webhook_secret: Secret


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
