import pytest

from tests.accounts.builders import STEP, add_hazards, build_route, build_tombstone, format_time
from waychime.application.accounts import sync_routes

GRAPHEMES = ["a", "e\u0301", "👩🏽‍🦯", "🇫🇮", "क्षि"]


@pytest.mark.parametrize("grapheme", GRAPHEMES)
def test_name_limit_is_60_graphemes(device, grapheme):
    assert device.upload_route(build_route(name=grapheme * 60)).status_code == 200
    assert device.upload_route(build_route(name=grapheme * 61)).status_code == 422


@pytest.mark.parametrize("grapheme", GRAPHEMES)
def test_note_limit_is_200_graphemes(device, grapheme):
    assert device.upload_route(add_hazards(build_route(), note=grapheme * 200)).status_code == 200
    assert device.upload_route(add_hazards(build_route(), note=grapheme * 201)).status_code == 422


def test_point_limit_is_10000(device):
    points = build_route()["points"]

    assert device.upload_route(build_route(points=points * 10_000)).status_code == 200
    assert "json.points" in device.upload_route(build_route(points=points * 10_001)).json["message"]


def test_merge_above_500_hazards_is_refused_and_changes_nothing(device):
    route = build_route()
    device.upload_route(add_hazards(route, 500))

    assert device.upload_route(add_hazards(route)).json["code"] == "too_many_hazards"
    assert len(device.pull_changes()["routes"][0]["hazards"]) == 500


def test_deleted_hazards_do_not_count_towards_the_500(device):
    route = add_hazards(add_hazards(build_route(), 500), deletedAt=format_time(0))

    assert device.upload_route(route).status_code == 200


def test_full_account_accepts_a_route_after_a_deletion(monkeypatch, device):
    monkeypatch.setattr(sync_routes, "MAX_ROUTE_COUNT", 1)
    route = device.upload_route(build_route()).json
    assert device.upload_route(build_route()).json["code"] == "too_many_routes"

    device.upload_route(build_tombstone(route, 1))

    assert device.upload_route(build_route()).status_code == 200


def test_body_above_2_megabytes_is_refused(device):
    assert device.upload_route(build_route(name="a" * 2**21)).json["code"] == "payload_too_large"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "a\x00"),
        ("name", "a" + "\u0301" * 2000),
        ("lengthM", float("nan")),
        ("walkCount", 2**40),
        ("updatedAt", "2025-01-01T00:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+12:00"),
        ("points", [{"lat": 91, "lon": 0, "t": format_time(0), "accuracyM": 1}]),
        ("points", [{"lat": 0, "lon": 0, "t": format_time(0), "accuracyM": float("inf")}]),
        ("points", [{"lat": float("nan"), "lon": 0, "t": format_time(0), "accuracyM": 1}]),
        ("points", [{"lat": 0, "lon": 0, "t": "\ud800", "accuracyM": 1}]),
        ("points", [{"lat": 0, "lon": 0, "t": "2025-02-30T00:00:00.000Z", "accuracyM": 1}]),
        ("points", [{"\ud800": 0}]),
        ("intersections", [{"lat": 0, "lon": 0, "offsetM": 0, "streetName": None, "x": 1}]),
        ("hazards", add_hazards(build_route())["hazards"]),
        ("intersections", [{"lat": 0, "lon": 0, "offsetM": float("nan"), "streetName": None}]),
        ("intersections", [{"lat": 0, "lon": 0, "offsetM": None, "streetName": None}]),
        ("intersections", [{"lat": 0, "lon": 0, "offsetM": 0}]),
        ("steps", [{**STEP, "maneuver": "jump"}]),
        ("steps", [STEP] * 2001),
        ("hazards", None),
    ],
)
def test_invalid_field_is_named_in_the_refusal(device, field, value):
    response = device.upload_route(build_route(**{field: value}))

    assert response.status_code == 422
    assert response.json["message"].startswith(f"json.{field}")


def test_duplicate_hazard_id_is_refused(device):
    route = add_hazards(build_route())

    assert device.upload_route({**route, "hazards": route["hazards"] * 2}).status_code == 422


def test_id_must_match_the_path(device):
    response = device.send_request("PUT", f"/routes/{build_route()['id']}", json=build_route())

    assert response.status_code == 422
