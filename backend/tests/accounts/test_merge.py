from datetime import UTC, datetime

from sqlalchemy import select

from tests.accounts.builders import add_hazards, build_route, build_tombstone, format_time
from waychime.persistence.saved_routes import HazardRow, RouteRow


def rename_route(route, name, offset_s):
    return {**route, "name": name, "updatedAt": format_time(offset_s)}


def test_route_is_returned_as_uploaded(device):
    route = add_hazards(build_route(name="'; DROP TABLE routes; -- <b>ä</b>"))

    device.upload_route(route)

    assert device.pull_changes()["routes"] == [{**route, "ownerId": device.user_id}]


def test_newer_update_wins_when_it_arrives_first(device):
    route = build_route()
    device.upload_route(rename_route(route, "Newer", 2))

    assert device.upload_route(rename_route(route, "Older", 1)).json["name"] == "Newer"


def test_tie_keeps_the_stored_route(device):
    route = build_route()
    device.upload_route(rename_route(route, "First", 1))

    assert device.upload_route(rename_route(route, "Second", 1)).json["name"] == "First"


def test_repeated_upload_is_not_a_change(device):
    route = add_hazards(build_route(), 3)
    device.upload_route(route)
    cursor = device.pull_changes()["cursor"]

    device.upload_route(route)

    assert device.pull_changes(cursor)["routes"] == []


def test_hazard_on_an_older_route_version_survives(device):
    route = build_route()
    device.upload_route(add_hazards(rename_route(route, "Newer", 5), note="First"))

    merged = device.upload_route(add_hazards(route, note="Second")).json

    assert merged["name"] == "Newer"
    assert {hazard["note"] for hazard in merged["hazards"]} == {"First", "Second"}


def test_deleted_hazard_stays_deleted_and_loses_its_note(device):
    route = add_hazards(build_route())
    device.upload_route({**route, "hazards": [build_tombstone(route["hazards"][0], 1)]})

    [hazard] = device.upload_route(rename_route(route, "Newer", 5)).json["hazards"]

    assert (hazard["deletedAt"], hazard["note"]) == (format_time(1), None)


def test_future_timestamps_are_clamped(device):
    future = "2999-01-01T00:00:00.000Z"

    merged = device.upload_route(add_hazards(build_route(updatedAt=future), updatedAt=future)).json

    assert datetime.fromisoformat(merged["updatedAt"]) <= datetime.now(UTC)
    assert merged["hazards"][0]["updatedAt"] == merged["updatedAt"]


def test_timestamps_are_normalized_to_utc_milliseconds(device):
    merged = device.upload_route(build_route(updatedAt="2025-01-01T02:00:00.123456+02:00")).json

    assert merged["updatedAt"] == "2025-01-01T00:00:00.123Z"


def test_point_timestamps_are_normalized_to_utc_milliseconds(device):
    point = {"lat": 0, "lon": 0, "t": "2025-01-01T02:00:00.123456+02:00", "accuracyM": 1}

    merged = device.upload_route(build_route(points=[point])).json

    assert merged["points"] == [{**point, "t": "2025-01-01T00:00:00.123Z"}]


def test_tombstone_erases_name_geometry_and_hazards(session, device):
    route = add_hazards(build_route())
    device.upload_route(route)

    device.upload_route(build_tombstone(route, 1))

    row = session.scalars(select(RouteRow)).one()
    assert (row.name, any(row.geometry.values())) == ("", False)
    assert session.scalars(select(HazardRow)).all() == []


def test_edit_before_the_deletion_does_not_restore_the_route(device):
    route = build_route()
    device.upload_route(build_tombstone(route, 2))

    assert device.upload_route(rename_route(route, "Older", 1)).json["deletedAt"] == format_time(2)


def test_hazard_marked_after_the_deletion_restores_the_route(device):
    route = build_route()
    device.upload_route(build_tombstone(route, 2))

    merged = device.upload_route(add_hazards(route, updatedAt=format_time(3))).json

    assert (merged["deletedAt"], merged["points"]) == (None, route["points"])
    assert len(merged["hazards"]) == 1


def test_street_name_with_any_json_escape_is_returned_as_uploaded(device):
    intersections = [{"lat": 0, "lon": 0, "offsetM": 0, "streetName": "a\x00\ud800"}]

    device.upload_route(build_route(intersections=intersections))

    assert device.pull_changes()["routes"][0]["intersections"] == intersections
