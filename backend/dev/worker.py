"""Runs the production worker and its schedule with the development defaults."""

import os
import sys

from dev.environment import load_dev_environment

if __name__ == "__main__":
    load_dev_environment()
    os.environ.setdefault("PUBLIC_URL", f"http://localhost:{os.environ['PORT']}")
    arguments = ["--quiet", "--app", "waychime.worker", "worker", "--beat", "--pool", "solo"]
    os.execv(sys.executable, [sys.executable, "-m", "celery", *arguments])
