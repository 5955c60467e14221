"""The conflict rule. frontend/src/domain/sync/mergeRoute.ts applies the same rule on a device."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime

from waychime.domain.sync.model import Hazard, Route


def merge_route(stored: Route | None, uploaded: Route, now: datetime) -> Route:
    """Return the route after an upload. The newer `updated_at` wins; a tie keeps `stored`."""
    uploaded = _erase_deleted_content(_clamp_timestamps(uploaded, now))
    stored = stored or uploaded
    if stored.deleted_at or uploaded.deleted_at:
        winner = max(stored, uploaded, key=_get_last_change)
        return replace(winner, hazards=_sort_hazards(winner.hazards))
    newer = max(stored, uploaded, key=lambda route: route.updated_at)
    return replace(newer, hazards=_merge_hazards(stored.hazards, uploaded.hazards))


def _merge_hazards(stored: list[Hazard], uploaded: list[Hazard]) -> list[Hazard]:
    hazards_by_id = {hazard.id: hazard for hazard in stored}
    for hazard in uploaded:
        current = hazards_by_id.get(hazard.id)
        if current is None or hazard.updated_at > current.updated_at:
            hazards_by_id[hazard.id] = hazard
    return _sort_hazards(hazards_by_id.values())


def _sort_hazards(hazards: Iterable[Hazard]) -> list[Hazard]:
    return sorted(hazards, key=lambda hazard: (hazard.created_at, hazard.id))


def _get_last_change(route: Route) -> datetime:
    """A hazard marked after the route's deletion shows that the route is still in use."""
    return max([route.updated_at, *(hazard.updated_at for hazard in route.hazards)])


def _clamp_timestamps(route: Route, now: datetime) -> Route:
    """Otherwise a device whose clock is ahead would win every conflict until that time."""
    hazards = [replace(hazard, updated_at=min(hazard.updated_at, now)) for hazard in route.hazards]
    return replace(route, updated_at=min(route.updated_at, now), hazards=hazards)


def _erase_deleted_content(route: Route) -> Route:
    """Tombstones are kept indefinitely, so they must not reveal where a person walked."""
    if route.deleted_at:
        return replace(
            route,
            name="",
            length_m=0,
            destination=None,
            points=[],
            steps=[],
            crossings=[],
            intersections=[],
            hazards=[],
        )
    hazards = [
        replace(hazard, note=None) if hazard.deleted_at else hazard for hazard in route.hazards
    ]
    return replace(route, hazards=hazards)
