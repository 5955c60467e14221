"""Request bodies for PUT /routes/{id}."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

START_TIME = datetime(2025, 1, 1, tzinfo=UTC)
STEP = {
    "index": 0,
    "maneuver": "depart",
    "lat": 60.173,
    "lon": 24.938,
    "offsetM": 0,
    "distanceM": 120.5,
    "bearingDeg": 0,
    "streetName": "Mill Street",
    "nextStreetName": None,
    "pathType": "sidewalk",
    "followsCenterLine": False,
    "forkBranch": None,
    "stairsDirection": None,
}


def format_time(offset_s):
    return (START_TIME + timedelta(seconds=offset_s)).strftime("%Y-%m-%dT%H:%M:%S.000Z")


def build_route(**overrides):
    return {
        "id": str(uuid4()),
        "ownerId": None,
        "name": "Library",
        "source": "recorded",
        "destination": {"name": "Library", "lat": 60.174, "lon": 24.938},
        "createdAt": format_time(0),
        "updatedAt": format_time(0),
        "lastWalkedAt": None,
        "deletedAt": None,
        "lengthM": 120.5,
        "walkCount": 1,
        "points": [{"lat": 60.173, "lon": 24.938, "t": format_time(0), "accuracyM": 4.5}],
        "steps": [STEP],
        "crossings": [],
        "intersections": [{"lat": 60.1735, "lon": 24.938, "offsetM": 55.5, "streetName": None}],
        "hazards": [],
        **overrides,
    }


def build_hazard(route, **overrides):
    return {
        "id": str(uuid4()),
        "routeId": route["id"],
        "type": "construction",
        "note": "Barrier",
        "lat": 60.1735,
        "lon": 24.938,
        "temporary": True,
        "status": "active",
        "createdAt": format_time(0),
        "confirmedAt": format_time(0),
        "updatedAt": format_time(0),
        "deletedAt": None,
        **overrides,
    }


def add_hazards(route, hazard_count=1, **overrides):
    hazards = [build_hazard(route, **overrides) for _ in range(hazard_count)]
    return {**route, "hazards": [*route["hazards"], *hazards]}


def build_tombstone(source, offset_s):
    return {**source, "updatedAt": format_time(offset_s), "deletedAt": format_time(offset_s)}
