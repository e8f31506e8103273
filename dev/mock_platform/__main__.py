"""Run from the project root: `PYTHONPATH=server python -m dev.mock_platform`."""

import logging
from urllib.parse import urlsplit

from werkzeug.serving import make_server

from dev.mock_platform.app import create_mock_app
from dev.mock_platform.config import MockSettings

logging.getLogger("werkzeug").setLevel(logging.WARNING)

settings = MockSettings()
app = create_mock_app(settings)
port = urlsplit(settings.platform_url).port or 80
# Threads let the server call the contract routes while it handles a webhook.
make_server(settings.mock_platform_host, port, app, threaded=True).serve_forever()
