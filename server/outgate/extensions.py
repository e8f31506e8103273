"""Flask extension instances. `create_app` binds them to the application."""

from celery import Celery
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from socketio import Server

from outgate.database import Model

celery = Celery("outgate")
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
limiter = Limiter(key_func=get_remote_address)
mail = Mail()
socketio = SocketIO()


def get_socket_server() -> Server:
    return socketio.server  # type: ignore[attr-defined]  # The stubs omit this attribute.
