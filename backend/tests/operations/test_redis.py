"""Two servers and a worker that share a redis-server of the test's own."""

import socket

import pytest
import socketio

from tests.accounts.builders import build_route
from tests.accounts.waiting import TIMEOUT_S, wait_until

pytestmark = pytest.mark.redis


@pytest.fixture
def redis(start_process):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    redis = start_process(
        ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    )
    redis.url = f"redis://127.0.0.1:{port}"
    wait_until(lambda: "Ready to accept connections" in redis.read_log())
    return redis


@pytest.fixture
def server(start_server, redis):
    return start_server(REDIS_URL=redis.url, WEB_CONCURRENCY="2")


@pytest.fixture
def other_server(start_server, redis):
    return start_server(REDIS_URL=redis.url)


def upload_route(server, device):
    route = build_route()
    headers = {"Authorization": f"Bearer {device.token}"}
    return server.send_request("PUT", f"/routes/{route['id']}", json=route, headers=headers)


def test_servers_share_one_rate_limit(server, other_server):
    other_server.send_request("GET", "/health")
    for _ in range(30):
        server.send_request("POST", "/describe")

    assert other_server.send_request("POST", "/describe").status_code == 429


def test_upload_to_one_server_notifies_a_socket_on_the_other(server, other_server, sign_in):
    other_server.send_request("GET", "/health")
    with socketio.SimpleClient() as client:
        auth = {"token": sign_in().token}
        client.connect(
            other_server.url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_S
        )

        upload_route(server, sign_in())

        assert client.receive(TIMEOUT_S) == ["changed"]


def test_worker_sends_the_mail_that_a_server_queued(server, redis, start_worker, smtp_server):
    smtp_server.start()
    # Without --beat there is no sweep, so the task can only have come through Redis.
    worker = start_worker(REDIS_URL=redis.url, PYTHONUNBUFFERED="1")
    wait_until(lambda: "[queues]" in worker.read_log())

    server.send_request("POST", "/auth/request", json={"email": "walker@example.org"})

    wait_until(lambda: smtp_server.messages)
    credentials = {"email": "walker@example.org", "code": smtp_server.read_code()}
    assert server.send_request("POST", "/auth/verify", json=credentials).status_code == 200


def test_upload_succeeds_while_redis_is_down(server, redis, sign_in):
    device = sign_in()
    upload_route(server, device)

    redis.kill()

    assert upload_route(server, device).status_code == 200


def test_rate_limit_holds_while_redis_is_down(other_server, redis):
    redis.kill()

    statuses = [other_server.send_request("POST", "/describe").status_code for _ in range(31)]

    assert statuses == [415] * 30 + [429]
