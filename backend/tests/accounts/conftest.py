from dataclasses import dataclass
from datetime import UTC, datetime

import pytest
from flask import Flask

from tests.accounts.smtp_server import SmtpServer
from waychime.application.accounts.sign_in import issue_code


@dataclass
class Device:
    """A signed-in API client. Each request uses a new test client, so threads can share it."""

    app: Flask
    token: str
    user_id: str

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def upload_route(self, route):
        return self.send_request("PUT", f"/routes/{route['id']}", json=route)

    def pull_changes(self, cursor=""):
        return self.send_request("GET", "/sync", query_string={"since": cursor}).json


@pytest.fixture
def create_code(app, session):
    def create_code(email="walker@example.org", now=None):
        return issue_code(session, app.config["SECRET_KEY"], email, now or datetime.now(UTC))

    return create_code


@pytest.fixture
def sign_in(app, client, create_code):
    def sign_in(email="walker@example.org"):
        body = client.post("/auth/verify", json={"email": email, "code": create_code(email)}).json
        return Device(app, body["token"], body["userId"])

    return sign_in


@pytest.fixture
def device(sign_in):
    return sign_in()


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    yield server
    server.stop()
