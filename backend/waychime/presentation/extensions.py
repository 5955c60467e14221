"""The rate limiter and Socket.IO. Both share their state through Redis when it is configured."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_socketio import SocketIO

# While Redis is unreachable, each process counts for itself rather than failing the request.
limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)


def init_extensions(app: Flask) -> None:
    limiter.init_app(app)
    SocketIO(
        app,
        async_mode="gevent",
        message_queue=app.config["REDIS_URL"],
        cors_allowed_origins=app.config["SOCKETIO_ALLOWED_ORIGINS"],
        # Long polling needs sticky sessions, which gunicorn's processes do not have.
        transports=["websocket"],
    )


def get_socketio(app: Flask) -> SocketIO:
    """Return the app's Socket.IO server, to register handlers or emit events."""
    return app.extensions["socketio"]
