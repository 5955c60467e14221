import re
import socket

from waychime.app import create_app
from waychime.config import load_config
from waychime.domain.errors import WaychimeError


def test_health_is_ok_with_a_reachable_database(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_unreachable_database_is_service_unavailable(environment):
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{non_listening_socket.getsockname()[1]}/waychime"
        app = create_app(load_config({**environment, "DATABASE_URL": database_url}))

        response = app.test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_error_subclass_sets_status_code_and_message(app, client):
    class ConflictError(WaychimeError):
        code = "conflict"
        status = 409

    @app.get("/conflict")
    def raise_conflict():
        raise ConflictError("id is in use.")

    response = client.get("/conflict")

    assert response.status_code == 409
    assert response.json == {"code": "conflict", "message": "id is in use."}


def test_unexpected_exception_reveals_nothing_to_the_client(app, client):
    app.config["PROPAGATE_EXCEPTIONS"] = False

    @app.get("/crash")
    def raise_value_error():
        raise ValueError("60.1699")

    response = client.get("/crash")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "60.1699" not in response.text


def test_unknown_path_is_not_found(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.post("/health")

    assert (response.status_code, response.json["code"]) == (405, "method_not_allowed")
    assert "GET" in response.allow


def test_validation_error_names_the_parameter(client):
    response = client.get("/places?lat=north&lon=0")

    assert response.status_code == 422
    assert response.json == {"code": "invalid_request", "message": "query.lat: Not a valid number."}


def test_responses_are_not_cached(client):
    assert client.get("/health").headers["Cache-Control"] == "no-store"


def test_production_app_allows_no_foreign_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_documentation_page_loads_its_assets_from_this_server(client):
    asset_urls = re.findall(r'(?:src|href)="([^"]+)"', client.get("/docs/").text)

    assert asset_urls
    assert all(url.startswith("/docs/") for url in asset_urls)
    assert {client.head(url).status_code for url in asset_urls} == {200}
