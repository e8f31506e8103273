from pathlib import Path

from flask import current_app
from pydantic_settings import BaseSettings


class MockSettings(BaseSettings):
    """Read from the environment. Names without a prefix are shared with the server."""

    platform_url: str = "http://localhost:8001"
    public_url: str = "http://localhost:8000"
    platform_api_key: str
    platform_webhook_secret: str
    oidc_client_id: str | None = None
    oidc_client_secret: str | None = None
    # The control routes have no authentication, so the default is the loopback interface.
    mock_platform_host: str = "127.0.0.1"
    mock_platform_state_file: Path | None = None
    mock_platform_mail_directory: Path | None = None


def get_mock_settings() -> MockSettings:
    settings: MockSettings = current_app.config["SETTINGS"]
    return settings
