"""Production server settings; gunicorn reads this file from the working directory.

Import nothing here that loads psycopg or ssl: gevent must patch the standard library first.
"""

import os

from dotenv import load_dotenv

from waychime.log_format import LOGGING_CONFIG

load_dotenv()

wsgi_app = "waychime.wsgi:app"
bind = f"{os.environ.get('HOST') or '0.0.0.0'}:{os.environ.get('PORT') or 8000}"

# Each open Socket.IO connection would hold a thread of the threaded worker.
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY") or 1)
if workers > 1 and not os.environ.get("REDIS_URL"):
    raise SystemExit("WEB_CONCURRENCY above 1 requires REDIS_URL for rate limits and Socket.IO.")

# Above the 60 s for which proxies pool a connection, so that none is closed as a request is sent.
keepalive = 75

control_socket_disable = True

logconfig_dict = LOGGING_CONFIG
# Method, path, status, bytes and duration. The default format logs coordinates in the query string.
access_log_format = "%(m)s %(U)s %(s)s %(B)s %(M)sms"
