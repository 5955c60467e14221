import pytest
from sqlalchemy import text

from tests.accounts.builders import build_route
from tests.accounts.waiting import TIMEOUT_S, wait_until
from tests.scene.photos import draw_sign, encode_image


def test_server_refuses_to_start_without_its_secret_key(start_server):
    server = start_server(SECRET_KEY="")

    assert server.popen.wait(TIMEOUT_S) != 0
    assert "SECRET_KEY is not set" in server.read_log()


def test_server_refuses_two_processes_without_redis(start_server):
    server = start_server(WEB_CONCURRENCY="2")

    assert server.popen.wait(TIMEOUT_S) != 0
    assert "requires REDIS_URL" in server.read_log()


def test_server_loads_the_text_reader_before_the_first_photo(start_server):
    server = start_server()

    wait_until(lambda: "The text recognition models" in server.read_log())

    assert "models are loaded" in server.read_log()


def test_server_reads_a_sign_in_its_thread_pool(start_server):
    jpeg = encode_image(draw_sign("PHARMACY"))

    response = start_server().send_request(
        "POST", "/describe", data=jpeg, headers={"Content-Type": "image/jpeg"}
    )

    assert response.json() == {"text": "Text in view: PHARMACY."}


def test_log_has_no_coordinates_codes_or_tokens(start_server, create_code):
    server = start_server()
    code = create_code("walker@example.org")
    credentials = {"email": "walker@example.org", "code": code}
    token = server.send_request("POST", "/auth/verify", json=credentials).json()["token"]
    route = build_route()
    headers = {"Authorization": f"Bearer {token}"}
    server.send_request("PUT", f"/routes/{route['id']}", json=route, headers=headers)
    server.send_request("GET", "/directions?from=60.1731,24.9381&to=60.1732,24.9382")
    server.send_request("GET", "/places?q=clinic&lat=60.1733&lon=24.9383")

    wait_until(lambda: "GET /places 422" in server.read_log())
    secrets = ["60.17", "24.93", "clinic", "walker@", "127.0.0.1 ", code, token]
    assert [secret for secret in secrets if secret in server.read_log()] == []


def test_request_succeeds_after_the_database_closed_its_connections(client, session):
    client.get("/health")
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )

    assert client.get("/health").status_code == 200


def post_from_address(client, forwarded_for):
    return client.post("/describe", headers={"X-Forwarded-For": forwarded_for}).status_code


def test_forwarded_address_is_ignored_by_default(client):
    statuses = [post_from_address(client, f"192.0.2.{index}") for index in range(31)]

    assert statuses[-1] == 429


class TestBehindOneProxy:
    @pytest.fixture
    def environment(self, environment):
        return {**environment, "TRUSTED_PROXY_COUNT": "1"}

    def test_each_client_has_its_own_rate_limit(self, client):
        statuses = [post_from_address(client, f"192.0.2.{index}") for index in range(31)]

        assert 429 not in statuses

    def test_only_the_address_that_the_proxy_appended_counts(self, client):
        headers = [f"192.0.2.{index}, 198.51.100.1" for index in range(31)]

        assert [post_from_address(client, header) for header in headers][-1] == 429
