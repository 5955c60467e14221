"""Uploads and downloads of saved routes.

Each write takes the next revision of its user while it holds that user's row lock. One user's
writes therefore commit in revision order, and a reader that has seen revision N has seen every
earlier one. A timestamp or a sequence value gives no such guarantee.
"""

from dataclasses import dataclass
from datetime import datetime
from itertools import accumulate
from uuid import UUID

from sqlalchemy.orm import Session

from waychime.domain.accounts.errors import UnauthorizedError
from waychime.domain.sync.errors import TooManyHazardsError, TooManyRoutesError
from waychime.domain.sync.merge import merge_route
from waychime.domain.sync.model import (
    MAX_HAZARD_COUNT,
    MAX_HAZARD_COUNT_WITH_TOMBSTONES,
    MAX_ROUTE_COUNT,
    Route,
)
from waychime.persistence import saved_routes
from waychime.persistence.accounts import User

MAX_PAGE_ROUTE_COUNT = 100
MAX_PAGE_BYTES = 2 * 1024 * 1024


@dataclass(frozen=True)
class ChangePage:
    routes: list[Route]
    last_revision: int
    has_more: bool


@dataclass(frozen=True)
class UploadResult:
    route: Route
    is_changed: bool


def upload_route(session: Session, uploaded: Route, now: datetime) -> UploadResult:
    user = _get_user(session, uploaded.owner_id, should_lock=True)
    stored = saved_routes.read_route(session, user.id, uploaded.id)
    merged = merge_route(stored, uploaded, now)
    is_changed = merged != stored
    if is_changed:
        _check_hazard_count(merged)
        if merged.deleted_at is None and (stored is None or stored.deleted_at):
            _check_route_count(session, user.id)
        user.revision += 1
        saved_routes.write_route(session, merged, user.revision)
    session.commit()
    return UploadResult(merged, is_changed)


def read_changes(session: Session, user_id: UUID, after_revision: int) -> ChangePage:
    # One snapshot for all queries, so that a route and its hazards are of the same revision.
    session.rollback()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    if after_revision > _get_user(session, user_id, should_lock=False).revision:
        # The database was restored from a backup that is older than the cursor.
        after_revision = 0

    changes = saved_routes.read_change_sizes(
        session, user_id, after_revision, MAX_PAGE_ROUTE_COUNT + 1
    )
    if not changes:
        return ChangePage([], after_revision, has_more=False)
    route_count = _count_page_routes([size_bytes for _, size_bytes in changes])
    last_revision, _ = changes[route_count - 1]
    routes = saved_routes.read_routes_by_revision(session, user_id, after_revision, last_revision)
    return ChangePage(routes, last_revision, has_more=route_count < len(changes))


def _count_page_routes(sizes_bytes: list[int]) -> int:
    """A page holds at least one route, whatever its size."""
    totals_bytes = accumulate(sizes_bytes[:MAX_PAGE_ROUTE_COUNT])
    return max(1, sum(total_bytes <= MAX_PAGE_BYTES for total_bytes in totals_bytes))


def _get_user(session: Session, user_id: UUID, should_lock: bool) -> User:
    user = session.get(User, user_id, with_for_update=should_lock or None)
    if user is None:
        raise UnauthorizedError("The account was deleted.")
    return user


def _check_hazard_count(route: Route) -> None:
    hazard_count = sum(hazard.deleted_at is None for hazard in route.hazards)
    if hazard_count > MAX_HAZARD_COUNT or len(route.hazards) > MAX_HAZARD_COUNT_WITH_TOMBSTONES:
        raise TooManyHazardsError(
            f"After merging, a route may have {MAX_HAZARD_COUNT} hazards, "
            f"or {MAX_HAZARD_COUNT_WITH_TOMBSTONES} including deleted ones."
        )


def _check_route_count(session: Session, user_id: UUID) -> None:
    if saved_routes.count_routes(session, user_id) >= MAX_ROUTE_COUNT:
        raise TooManyRoutesError(f"An account may have {MAX_ROUTE_COUNT} routes.")
