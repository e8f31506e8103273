"""Entry point of an API process; see gunicorn.conf.py."""

from outgate.app import create_app
from outgate.config import Settings
from outgate.extensions import socketio
from outgate.realtime.connections import monitor_connections
from outgate.realtime.publish import create_redis_manager
from outgate.voice.registry import stream_registry

settings = Settings()
app = create_app(settings, create_redis_manager(settings, write_only=False))
socketio.start_background_task(monitor_connections, app)
socketio.start_background_task(stream_registry.monitor_streams)
