"""Translates `Settings` into each extension's configuration."""

import logging

import psycopg
from flask import Flask
from flask_cors import CORS
from jwt import Key
from kombu import Queue
from pydantic_core import from_json
from socketio import Manager
from sqlalchemy import event
from werkzeug.middleware.proxy_fix import ProxyFix

from outgate.accounts.sessions import load_token_user
from outgate.config import Settings
from outgate.errors import handle_invalid_token
from outgate.extensions import celery, db, get_socket_server, jwt, limiter, socketio
from outgate.jobs.queues import QUEUES_BY_TASK_NAME, BrokerConnection, QueueName
from outgate.realtime.handlers import install_event_handlers
from outgate.realtime.websocket import MAX_FRAME_BYTES, install_bounded_websocket
from outgate.redis_access import REDIS_TIMEOUTS


def configure_database(app: Flask, settings: Settings, *, pool_pre_ping: bool) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": pool_pre_ping,
        "pool_size": 15,
        "json_deserializer": from_json,
        # Parameters hold message text, which must not reach the logs.
        "hide_parameters": True,
        "connect_args": {"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "connect", _raise_prepared_statement_limit)


def _raise_prepared_statement_limit(connection: psycopg.Connection, _record: object) -> None:
    """The server has more statements than psycopg's default of 100."""
    connection.prepared_max = 500


def configure_tokens(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = Key.load(settings.secret_key.get_secret_value(), "HS256")
    jwt.init_app(app)
    jwt.user_lookup_loader(load_token_user)
    jwt.unauthorized_loader(handle_invalid_token)
    jwt.invalid_token_loader(handle_invalid_token)
    jwt.expired_token_loader(handle_invalid_token)
    jwt.user_lookup_error_loader(handle_invalid_token)


def configure_cors(app: Flask, settings: Settings) -> None:
    CORS(app, origins=settings.browser_origins, max_age=3600)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    # Counted in each process, so that a request never waits for Redis.
    app.config["RATELIMIT_STORAGE_URI"] = "memory://"
    limiter.init_app(app)
    # Behind a proxy, every client would otherwise share the limit of the proxy's address.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented middleware hook.
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )


def configure_sockets(app: Flask, settings: Settings, socket_manager: Manager) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent",
        client_manager=socket_manager,
        # Concurrent handlers would reorder one client's messages.
        async_handlers=False,
        # Long polling needs sticky sessions when several processes run.
        transports=["websocket"],
        max_http_buffer_size=MAX_FRAME_BYTES,
        # React Native sends the server's own URL as the Origin header.
        cors_allowed_origins=[settings.public_url, *settings.browser_origins],
        manage_session=False,
        # The default loggers add their own plain-text handlers.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    install_bounded_websocket(get_socket_server().eio)
    install_event_handlers(app)


def configure_celery(app: Flask, settings: Settings) -> None:
    celery.amqp.Connection = BrokerConnection
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_transport_options={
            # Job rows already redeliver. Kombu's emulation can crash a worker that loses Redis.
            "ack_emulation": False,
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            **REDIS_TIMEOUTS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_default_queue=QueueName.DEFAULT.value,
        task_queues=[Queue(name.value, routing_key=name.value) for name in QueueName],
        task_routes={task: {"queue": queue} for task, queue in QUEUES_BY_TASK_NAME.items()},
        # The default scheduler keeps a file, which a killed process can leave corrupt.
        beat_scheduler="celery.beat:Scheduler",
    )
