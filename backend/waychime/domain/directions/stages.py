"""Finds each carriageway that a route crosses."""

from collections.abc import Iterator
from typing import NamedTuple

from waychime.domain.directions.route import Route, RouteJunction
from waychime.domain.graph.model import (
    Arm,
    Carriageway,
    ControlType,
    CrossingFacilities,
    CrossingKind,
    Side,
)
from waychime.domain.graph.passages import Passage, is_announced_crossing, is_street

# A path that continues within this distance on the other side of a street is one crossing.
MAX_STAGGER_M = 25


class Stage(NamedTuple):
    """The crossing of one carriageway; offset_m is its middle."""

    offset_m: float
    carriageway: Carriageway
    facilities: CrossingFacilities | None
    only_on_side: Side | None = None


def find_stages(route: Route) -> list[Stage]:
    stages = [*_find_unjoined_stages(route), *_find_side_changes(route)]
    for junction in route.junctions:
        arms = junction.passage.other_arms
        for is_road in {
            arm.carriageway.kind is CrossingKind.ROAD for arm in arms if arm.carriageway
        }:
            if stage := _find_stage(junction, is_road):
                stages.append(stage)
    return sorted(stages, key=lambda stage: stage.offset_m)


def combine_facilities(items: list[CrossingFacilities | None]) -> CrossingFacilities:
    """Return what holds for all items: for each field, the least protective value."""
    if len(items) == 1:
        return items[0] or CrossingFacilities()
    controls, sounds, pavings, islands, _ = zip(
        *(item or CrossingFacilities() for item in items), strict=True
    )
    weakest_first = (ControlType.UNMARKED, None, ControlType.MARKED, ControlType.SIGNALS)
    return CrossingFacilities(
        min(controls, key=weakest_first.index),
        *(min(flags, key=(False, None, True).index) for flags in (sounds, pavings, islands)),
    )


def _find_unjoined_stages(route: Route) -> Iterator[Stage]:
    for section in route.sections:
        edge = section.edge
        for crossing in edge.unjoined_crossings:
            offset_m, carriageway = section.to_route_offset(crossing.offset_m), crossing.carriageway
            is_announced = is_announced_crossing(carriageway, (edge,), edge.facilities is not None)
            if is_announced and section.start_m <= offset_m <= section.end_m:
                yield Stage(offset_m, carriageway, edge.facilities)


def _find_stage(junction: RouteJunction, is_road: bool) -> Stage | None:
    offset_m, passage = junction
    arms_by_side = passage.find_arms_by_side(is_road)
    if not arms_by_side:
        return None
    carriageway = _choose_carriageway(arms_by_side, passage.entry_arm.name)
    facilities = passage.facilities
    if passage.arrives_on_street and passage.leaves_on_street and is_road:
        arms = [arm for arms in arms_by_side.values() for arm in arms]
        facilities = combine_facilities([arm.facilities or facilities for arm in arms])
    if len(arms_by_side) == 2:
        return Stage(offset_m, carriageway, facilities)

    [(side, arms)] = arms_by_side.items()
    if passage.continues_along_street:
        is_on_other_side = _get_sidewalk_side(passage) is side.opposite
        return (
            Stage(offset_m, carriageway, facilities, side)
            if is_road and not is_on_other_side
            else None
        )
    # The road ends on the crossing, as at the edge of an extract or of a pedestrian zone.
    is_on_path = not passage.arrives_on_street and not passage.leaves_on_street
    if is_on_path and len(arms) == 1 and passage.junction.facilities:
        return Stage(offset_m, carriageway, facilities)
    return None


def _find_side_changes(route: Route) -> Iterator[Stage]:
    """Find where a walker who joined a centre line from one side must get to the other."""
    side: Side | None = None
    entry: RouteJunction | None = None
    for junction in route.junctions:
        offset_m, passage = junction
        if not (passage.arrives_on_street or passage.leaves_on_street):
            continue
        if passage.continues_along_street:
            continue
        arms_by_side = passage.find_arms_by_side(is_road=True)
        if not arms_by_side and passage.arrives_on_street:
            continue
        # Arms on one side only block that side; the route continues on the other.
        blocked_side = next(iter(arms_by_side)) if len(arms_by_side) == 1 else None
        if not passage.arrives_on_street:
            side, entry = blocked_side and blocked_side.opposite, junction
            continue
        street = passage.incoming.edge.carriageway
        assert street is not None
        # The walker turns at the junction, and then crosses the street's whole width.
        middle_m = offset_m + street.width_m / 2
        if blocked_side and side is blocked_side:
            if entry and _is_better_crossing(entry, junction):
                entered_street = entry.passage.outgoing.edge.carriageway or street
                yield Stage(entry.offset_m, entered_street, entry.passage.facilities)
            else:
                # Only at a road junction does a crosswalk that is set back from the corner apply.
                corner_facilities = (
                    passage.entry_arm.facilities if passage.leaves_on_street else None
                )
                yield Stage(middle_m, street, passage.facilities or corner_facilities)
        elif blocked_side and not side and not passage.leaves_on_street and passage.facilities:
            yield Stage(middle_m, street, passage.facilities, blocked_side)
        side, entry = side and blocked_side and blocked_side.opposite, None


def _is_better_crossing(entry: RouteJunction, exit_junction: RouteJunction) -> bool:
    """Return whether to change sides on joining the street, rather than on leaving it."""
    is_staggered = exit_junction.offset_m - entry.offset_m <= MAX_STAGGER_M
    is_entry_mapped = entry.passage.facilities is not None
    is_exit_mapped = exit_junction.passage.facilities is not None
    return is_staggered if is_entry_mapped == is_exit_mapped else is_entry_mapped


def _choose_carriageway(
    arms_by_side: dict[Side, list[Arm]], followed_name: str | None
) -> Carriageway:
    """Prefer a street, one that continues on both sides, one with a name of its own, the widest."""
    names_by_side = [{arm.name for arm in arms} for arms in arms_by_side.values()]
    shared_names = set.intersection(*names_by_side) - {None}
    carriageways = [
        arm.carriageway for arms in arms_by_side.values() for arm in arms if arm.carriageway
    ]
    return max(
        carriageways,
        key=lambda item: (
            is_street(item),
            item.name in shared_names,
            item.name not in (None, followed_name),
            bool(item.name),
            item.width_m,
        ),
    )


def _get_sidewalk_side(passage: Passage) -> Side | None:
    """Return the side of the only sidewalk, if it is the same before and after the junction."""
    sides = {
        side if is_forward or side is None else side.opposite
        for edge, is_forward in (passage.incoming, passage.outgoing)
        for side in [edge.only_sidewalk_side]
    }
    return sides.pop() if len(sides) == 1 else None
