"""gunicorn reads this file from its working directory."""

wsgi_app = "outgate.wsgi:app"
worker_class = "gevent"
worker_connections = 5000
# Preloading imports psycopg before gevent patches the standard library, which serializes queries.
preload_app = False
# Sockets stay open until they are closed, and the app reconnects by itself.
graceful_timeout = 5
# Outlasts a load balancer's idle timeout, so that it never reuses a connection as it closes.
keepalive = 75
# The socket would be created in the home directory, which a service account may not have.
control_socket_disable = True
