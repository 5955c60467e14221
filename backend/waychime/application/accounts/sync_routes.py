"""Uploads and downloads of saved routes.

Each write takes the next revision of its user while it holds that user's row lock. One user's
writes therefore commit in revision order, and a reader that has seen revision N has seen every
earlier one. A timestamp or a sequence value gives no such guarantee.

A cursor is the random id of a write and not its revision. A database that was restored from a
backup assigns the lost revisions again, but does not know the cursors of the lost writes.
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
    cursor: str
    has_more: bool
    is_reset: bool


@dataclass(frozen=True)
class UploadResult:
    route: Route
    is_changed: bool


def upload_route(session: Session, uploaded: Route, now: datetime) -> UploadResult:
    user = _lock_user(session, uploaded.owner_id)
    stored = saved_routes.read_route(session, user.id, uploaded.id)
    merged = merge_route(stored, uploaded, now)
    is_changed = merged != stored
    if is_changed:
        _check_hazard_count(merged)
        if merged.deleted_at is None and (stored is None or stored.deleted_at):
            _check_route_count(session, user)
        user.revision += 1
        saved_routes.write_route(session, merged, user.revision)
    session.commit()
    return UploadResult(merged, is_changed)


def read_changes(session: Session, user_id: UUID, cursor: str) -> ChangePage:
    """Return the page after `cursor`, or the first page if `cursor` is empty or unknown."""
    # One snapshot for all queries, so that a route and its hazards are of the same revision.
    session.rollback()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    revision = saved_routes.find_revision(session, user_id, cursor)
    is_reset = revision is None and cursor != ""
    after_revision = revision or 0

    changes = saved_routes.list_changes(session, user_id, after_revision, MAX_PAGE_ROUTE_COUNT + 1)
    if not changes:
        return ChangePage([], "" if is_reset else cursor, has_more=False, is_reset=is_reset)
    route_count = _count_page_routes([change.size_bytes for change in changes])
    last = changes[route_count - 1]
    routes = saved_routes.read_routes_by_revision(session, user_id, after_revision, last.revision)
    return ChangePage(routes, last.cursor, has_more=route_count < len(changes), is_reset=is_reset)


def _count_page_routes(sizes_bytes: list[int]) -> int:
    """A page holds at least one route, whatever its size."""
    totals_bytes = accumulate(sizes_bytes[:MAX_PAGE_ROUTE_COUNT])
    return max(1, sum(total_bytes <= MAX_PAGE_BYTES for total_bytes in totals_bytes))


def _lock_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id, with_for_update=True)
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


def _check_route_count(session: Session, user: User) -> None:
    # Counting reads every route, and a user has no more routes than writes.
    if user.revision < MAX_ROUTE_COUNT:
        return
    if saved_routes.count_routes(session, user.id) >= MAX_ROUTE_COUNT:
        raise TooManyRoutesError(f"An account may have {MAX_ROUTE_COUNT} routes.")
