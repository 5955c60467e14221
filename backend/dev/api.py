"""Serves the development app with the production server, reloading when its source changes."""

import os
import sys

from dev.environment import load_dev_environment

if __name__ == "__main__":
    load_dev_environment()
    # An open Socket.IO connection would delay each reload by the default 30 s.
    options = ["--reload", "--graceful-timeout", "1"]
    os.execv(
        sys.executable, [sys.executable, "-m", "gunicorn", *options, "dev.app:create_dev_app()"]
    )
