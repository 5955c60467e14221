"""Runs the production server and worker as real processes."""

import os
import signal
import socket
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import pytest
import requests

from dev.environment import BACKEND_DIRECTORY
from tests.accounts.conftest import create_code, sign_in, smtp_server
from tests.accounts.waiting import TIMEOUT_S

__all__ = ["create_code", "sign_in", "smtp_server"]

# These override the values in a developer's backend/.env.
DEFAULT_VARIABLES = {
    "WEB_CONCURRENCY": "1",
    **dict.fromkeys(["REDIS_URL", "TRUSTED_PROXY_COUNT", "VISION_MODEL_URL"], ""),
}


@dataclass
class Process:
    popen: subprocess.Popen
    log_path: Path
    url: str = ""

    def send_request(self, method, path, **options):
        return requests.request(method, self.url + path, timeout=TIMEOUT_S, **options)

    def read_log(self):
        return self.log_path.read_text()

    def kill(self):
        if self.popen.poll() is None:
            os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()


@pytest.fixture
def start_process(app, environment, tmp_path):
    processes = []

    def start_process(command, variables=None, **options):
        log_path = tmp_path / f"process_{len(processes)}.log"
        with log_path.open("w") as log_file:
            popen = subprocess.Popen(
                command,
                cwd=BACKEND_DIRECTORY,
                env={"PATH": os.environ["PATH"], **DEFAULT_VARIABLES, **environment}
                | (variables or {}),
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **options,
            )
        processes.append(Process(popen, log_path))
        return processes[-1]

    yield start_process
    for process in processes:
        process.kill()


@pytest.fixture
def start_server(start_process):
    """The server inherits a listening socket, so a request waits until it has started."""

    def start_server(**variables):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            command = [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"]
            server = start_process(command, variables, pass_fds=[listener.fileno()])
            server.url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        return server

    return start_server


@pytest.fixture
def start_worker(start_process, smtp_server):
    def start_worker(*options, **variables):
        command = [sys.executable, "-m", "celery", "--app", "waychime.worker", "worker"]
        defaults = {**smtp_server.environment, "PUBLIC_URL": "https://api.example.org"}
        return start_process([*command, "--concurrency", "1", *options], defaults | variables)

    return start_worker
