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
app = create_app(settings, event_manager)

# A full collection pauses every socket. This skips the imported modules and makes it rarer.
gc.freeze()
gc.set_threshold(20_000)

event_manager.writer.start_threads(thread_count=1)
# Celery cannot pipeline its messages, so one thread would fall behind concurrent senders.
task_writer.start_threads(thread_count=8)
socketio.start_background_task(monitor_connections, app)
socketio.start_background_task(stream_registry.monitor_streams)
