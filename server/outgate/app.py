"""The application factory."""

from apiflask import APIFlask
from flask import Response
from socketio import Manager
from sqlalchemy.exc import SQLAlchemyError

# These modules register their socket handlers and Celery tasks on import.
import outgate.accounts.tasks
import outgate.alerts.tasks
import outgate.carrier_platform.tasks
import outgate.conversations.events
import outgate.files.tasks
import outgate.jobs.tasks
import outgate.loads.tasks
import outgate.messages.events
import outgate.operators.tasks
import outgate.realtime.events
import outgate.realtime.tasks
import outgate.voice.events
import outgate.voice.tasks  # noqa: F401
from outgate import extension_setup, health
from outgate.accounts import routes as account_routes
from outgate.accounts.authentication import authenticate_request
from outgate.accounts.sso import configure_sso
from outgate.alerts import routes as alert_routes
from outgate.carrier_platform import routes as platform_routes
from outgate.config import Settings, load_settings
from outgate.conversations import routes as conversation_routes
from outgate.database_errors import handle_database_error
from outgate.errors import ApiError, handle_api_error, handle_http_error
from outgate.extensions import mail
from outgate.files import routes as file_routes
from outgate.home import routes as home_routes
from outgate.jobs import commands as job_commands
from outgate.json_provider import PydanticJsonProvider
from outgate.loads import routes as load_routes
from outgate.logs import log_response, start_request_timer
from outgate.messages import routes as message_routes
from outgate.operators import routes as operator_routes
from outgate.realtime.manager import RedisEventManager
from outgate.search import routes as search_routes
from outgate.transaction import commit_successful_request
from outgate.url_converters import IdentifierConverter
from outgate.voice.registry import stream_registry

MAX_REQUEST_BYTES = 1024 * 1024

BLUEPRINTS = [
    account_routes.blueprint,
    alert_routes.blueprint,
    conversation_routes.blueprint,
    file_routes.blueprint,
    health.blueprint,
    home_routes.blueprint,
    load_routes.blueprint,
    message_routes.blueprint,
    operator_routes.blueprint,
    platform_routes.blueprint,
    search_routes.blueprint,
]


def forbid_caching_by_default(response: Response) -> Response:
    """A phone's HTTP cache would keep messages and bearer tokens on disk after sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_api() -> APIFlask:
    """Create the application with its routes only, which is enough to generate OpenAPI."""
    app = APIFlask(
        "outgate",
        title="Outgate API",
        version="1.0.0",
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]  # APIFlask's annotation omits Flask's None.
    )
    app.url_map.converters["identifier"] = IdentifierConverter
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def create_app(
    settings: Settings | None = None,
    socket_manager: Manager | None = None,
    *,
    pool_pre_ping: bool = True,
) -> APIFlask:
    """Create the application. By default it publishes socket events and receives none."""
    settings = settings or load_settings(Settings)
    socket_manager = socket_manager or RedisEventManager(settings, write_only=True)

    app = create_api()
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
    )
    app.json = PydanticJsonProvider(app)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(SQLAlchemyError, handle_database_error)
    app.error_processor(handle_http_error)
    app.before_request(start_request_timer)
    app.before_request(authenticate_request)
    app.after_request(log_response)
    app.after_request(forbid_caching_by_default)
    app.cli.add_command(job_commands.command_group)

    extension_setup.configure_database(app, settings, pool_pre_ping=pool_pre_ping)
    extension_setup.configure_tokens(app, settings)
    extension_setup.configure_cors(app, settings)
    extension_setup.configure_rate_limits(app, settings)
    extension_setup.configure_sockets(app, settings, socket_manager)
    extension_setup.configure_celery(app, settings)
    configure_sso(app, settings)
    mail.init_app(app)
    stream_registry.init_app(app)
    # The last hook runs first, so the other hooks receive the response to a failed commit.
    app.after_request(commit_successful_request)
    return app
