"""Joins stages into crossings and locates their kerbs."""

from bisect import bisect_left, bisect_right
from operator import attrgetter

from waychime.domain.directions.kerbs import choose_kerb_distance, get_max_kerb_distance
from waychime.domain.directions.model import StageDirection
from waychime.domain.directions.route import Route
from waychime.domain.directions.stages import Stage, combine_facilities, find_stages
from waychime.domain.geometry import measure_turn
from waychime.domain.graph.model import CrossingKind, PathType
from waychime.domain.graph.passages import is_street

# Between the middles of two carriageways of one street.
MAX_DIVIDED_STREET_GAP_M = 30
# Between the middle of a carriageway and that of a track or an unnamed slip road.
MAX_ADJACENT_GAP_M = 12
# Nearer carriageways leave no room to stand between them.
MIN_ISLAND_GAP_M = 5
MIN_STAGGER_ANGLE_DEG = 25


class RouteCrossing:
    def __init__(self, stages: list[Stage], near_m: float, far_m: float) -> None:
        self.stages, self.near_m, self.far_m = stages, near_m, far_m
        roads = [stage for stage in stages if stage.carriageway.kind is CrossingKind.ROAD]
        # The roads, or else the tracks, decide the crossing's name and facilities.
        self.main_stages = roads or stages
        self.carriageway = max(
            (stage.carriageway for stage in self.main_stages),
            key=lambda item: (bool(item.name), is_street(item)),
        )
        self.has_tracks = len(roads) < len(stages)
        sides = {stage.only_on_side for stage in self.main_stages}
        # Stages on different sides of a centre line are alternatives, with no island between.
        self.is_divided = (
            bool(roads)
            and len(sides) == 1
            and roads[-1].offset_m - roads[0].offset_m >= MIN_ISLAND_GAP_M
        )
        facilities = combine_facilities([stage.facilities for stage in self.main_stages])
        self.facilities = facilities._replace(has_island=True) if self.is_divided else facilities
        self.only_on_side = sides.pop() if len(sides) == 1 else None


def find_crossings(route: Route) -> list[RouteCrossing]:
    groups: list[list[Stage]] = []
    for stage in find_stages(route):
        if groups and _is_same_crossing(groups[-1], stage):
            groups[-1].append(stage)
        else:
            groups.append([stage])

    crossings: list[RouteCrossing] = []
    for stages in groups:
        near_m = min(_find_kerb(route, stage, -1) for stage in stages)
        far_m = max(_find_kerb(route, stage, 1) for stage in stages)
        if crossings and near_m < crossings[-1].far_m:
            previous = crossings[-1]
            previous.far_m = near_m = (previous.stages[-1].offset_m + stages[0].offset_m) / 2
        length_m = route.line.length_m
        crossings.append(RouteCrossing(stages, min(max(near_m, 0), length_m), min(far_m, length_m)))
    return crossings


def find_overlapping_crossings(
    crossings: list[RouteCrossing], start_m: float, end_m: float
) -> list[RouteCrossing]:
    """`crossings` is the result of find_crossings(), which is sorted and has no overlaps."""
    first_index = bisect_left(crossings, start_m, key=attrgetter("far_m"))
    return crossings[first_index : bisect_right(crossings, end_m, key=attrgetter("near_m"))]


def get_second_stage_direction(route: Route, crossing: RouteCrossing) -> StageDirection | None:
    if not crossing.is_divided:
        return StageDirection.STRAIGHT if crossing.facilities.has_island else None
    first = crossing.main_stages[0]
    second = next(
        stage
        for stage in crossing.main_stages
        if stage.offset_m - first.offset_m >= MIN_ISLAND_GAP_M
    )
    island_m = min(_find_kerb(route, first, 1), (first.offset_m + second.offset_m) / 2)
    turn_deg = measure_turn(
        route.line.get_bearing(first.offset_m - 2, first.offset_m + 1),
        route.line.get_bearing(island_m, second.offset_m),
    )
    if abs(turn_deg) < MIN_STAGGER_ANGLE_DEG:
        return StageDirection.STRAIGHT
    return StageDirection.RIGHT if turn_deg > 0 else StageDirection.LEFT


def _is_same_crossing(group: list[Stage], stage: Stage) -> bool:
    name = stage.carriageway.name
    named_stages = [other for other in group if other.carriageway.name]
    if not name or not named_stages:
        return stage.offset_m - group[-1].offset_m <= MAX_ADJACENT_GAP_M
    previous = named_stages[-1]
    return (
        previous.carriageway.name == name
        and stage.offset_m - previous.offset_m <= MAX_DIVIDED_STREET_GAP_M
    )


def _find_kerb(route: Route, stage: Stage, direction: int) -> float:
    """Return the offset of the near kerb for direction -1, and of the far kerb for 1."""
    limit_m = stage.offset_m + direction * get_max_kerb_distance(stage.carriageway)
    start_m, end_m = sorted((stage.offset_m, limit_m))
    kerbs_m = [
        section.to_route_offset(kerb_m)
        for section in route.find_sections(start_m, end_m)
        for kerb_m in section.edge.kerb_offsets_m
    ]
    for offset_m, passage in route.find_junctions(start_m, end_m):
        before, after = passage.incoming.edge.path_type, passage.outgoing.edge.path_type
        if before is not after and PathType.CROSSING in (before, after):
            kerbs_m.append(offset_m)
    distances_m = [direction * (kerb_m - stage.offset_m) for kerb_m in kerbs_m]
    return stage.offset_m + direction * choose_kerb_distance(stage.carriageway, distances_m)
