"""Run from the project root: `PYTHONPATH=server python -m dev.echo_server`. Prints its URL."""

from gevent.pywsgi import WSGIServer

from dev.echo_server.server import EchoServer

http_server = WSGIServer(("127.0.0.1", 0), EchoServer().wsgi_app, log=None)
http_server.start()
print(f"http://127.0.0.1:{http_server.server_port}", flush=True)
http_server.serve_forever()
