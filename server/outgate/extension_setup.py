"""Translates `Settings` into each extension's configuration."""

from flask import Flask
from flask_cors import CORS
from jwt import Key
from kombu import Queue
from socketio import Manager
from werkzeug.middleware.proxy_fix import ProxyFix

from outgate.accounts.sessions import load_token_user
from outgate.config import Settings
from outgate.errors import handle_invalid_token
from outgate.extensions import celery, db, jwt, limiter, socketio

MAX_SOCKET_FRAME_BYTES = 256 * 1024
REDIS_TIMEOUTS = {"socket_timeout": 2, "socket_connect_timeout": 2}


def configure_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        "pool_size": 15,
        # Parameters hold message text, which must not reach the logs.
        "hide_parameters": True,
        "connect_args": {"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
    }
    db.init_app(app)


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
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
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
        max_http_buffer_size=MAX_SOCKET_FRAME_BYTES,
        # React Native sends the server's own URL as the Origin header.
        cors_allowed_origins=[settings.public_url, *settings.browser_origins],
        manage_session=False,
    )


def configure_celery(app: Flask, settings: Settings) -> None:
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            **REDIS_TIMEOUTS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # File processing is slow, so it has its own queue and cannot delay replies or alerts.
        task_default_queue="default",
        task_queues=[Queue(name, routing_key=name) for name in ("default", "files")],
        task_routes={"files.*": {"queue": "files"}},
    )
