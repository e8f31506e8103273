"""One database serves the whole run. Tests are isolated by each using its own org."""

import secrets

import pytest
from socketio import Manager
from sqlalchemy import delete

from dev.database import get_redis_url, open_temporary_database
from outgate.app import create_app
from outgate.config import Settings
from outgate.extensions import celery, db
from outgate.jobs.models import Job
from tests.support.clients import IsolatedHttpClient, SocketClient
from tests.support.factories import create_org, create_token, create_user

pytest_plugins = ["tests.support.mail", "tests.support.mock_platform", "tests.support.voice"]


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with open_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=get_redis_url(),
            redis_key_prefix=f"outgate-test-{secrets.token_hex(8)}",
            secret_key=secrets.token_hex(32),
            public_url="http://localhost",
            file_directory=tmp_path_factory.mktemp("files"),
            platform_url="http://platform.invalid",
            platform_api_key=secrets.token_hex(32),
            platform_webhook_secret=secrets.token_hex(32),
        )


@pytest.fixture(scope="session")
def app(settings):
    # Flask-SocketIO's test client requires an in-process manager.
    app = create_app(settings, Manager())
    app.test_client_class = IsolatedHttpClient
    # No worker runs: tests call run_pending_jobs.
    celery.conf.broker_url = "memory://localhost"
    return app


@pytest.fixture
def app_context(app):
    with app.app_context():
        db.session.execute(delete(Job))
        db.session.commit()
        yield


@pytest.fixture
def client(app, app_context):
    return app.test_client()


@pytest.fixture
def connect_socket(app, app_context):
    sockets = []

    def connect_user(user):
        sockets.append(SocketClient(app, {"token": create_token(user)}))
        return sockets[-1]

    yield connect_user
    for socket in sockets:
        socket.close_connection()


@pytest.fixture
def org(app_context):
    return create_org()


@pytest.fixture
def user(org):
    return create_user(org, display_name="Maria Chen")
