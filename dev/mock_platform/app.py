"""A carrier operations platform for development and tests, with one blueprint per subject."""

from http import HTTPStatus

from flask import Flask
from pydantic import ValidationError

from dev.mock_platform import accounting, accounts, control, mail, oidc, orgs, seeding
from dev.mock_platform.config import MockSettings
from dev.mock_platform.contract import require_api_key
from dev.mock_platform.store import Store

BLUEPRINTS = [
    accounting.blueprint,
    accounts.blueprint,
    control.blueprint,
    mail.blueprint,
    oidc.blueprint,
    orgs.blueprint,
    seeding.blueprint,
]


def get_health() -> dict[str, str]:
    return {"status": "ok"}


def handle_validation_error(error: ValidationError) -> tuple[dict[str, str], int]:
    return {"error": str(error)}, HTTPStatus.UNPROCESSABLE_ENTITY


def create_mock_app(settings: MockSettings) -> Flask:
    app = Flask(__name__)
    app.config["SETTINGS"] = settings
    app.extensions["store"] = Store(settings.mock_platform_state_file)
    app.extensions["oidc"] = oidc.ProviderState()
    app.before_request(require_api_key)
    app.register_error_handler(ValidationError, handle_validation_error)
    app.add_url_rule("/health", view_func=get_health)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
