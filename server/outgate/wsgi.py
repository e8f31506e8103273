"""Entry point of an API process; see gunicorn.conf.py."""

import gc

from outgate.app import create_app
from outgate.config import Settings, load_settings
from outgate.extensions import socketio
from outgate.jobs.service import task_writer
from outgate.logs import configure_logging
from outgate.realtime.connections import monitor_connections
from outgate.realtime.manager import RedisEventManager
from outgate.voice.registry import stream_registry

settings = load_settings(Settings)
configure_logging(settings.log_level)
event_manager = RedisEventManager(settings, write_only=False)
# `monitor_connections` already finds a broken pool, without a round trip for each request.
app = create_app(settings, event_manager, pool_pre_ping=False)

# A collection pauses every socket. These keep the frequent ones short and the full ones rare.
gc.freeze()
gc.set_threshold(2000, 10, 100)

event_manager.writer.start_thread()
task_writer.start_thread(pause_seconds=0.05)
socketio.start_background_task(monitor_connections, app)
socketio.start_background_task(stream_registry.monitor_streams)
