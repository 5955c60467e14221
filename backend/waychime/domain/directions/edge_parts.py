"""Trims a path to the parts of its edges that are walked, and keeps its end out of traffic."""

import math
from collections.abc import Iterator

from msgspec import Struct

from waychime.domain.directions.kerbs import choose_kerb_distance
from waychime.domain.geometry import Line, Point
from waychime.domain.graph.model import Carriageway, CrossingKind, Edge, PathType
from waychime.domain.graph.passages import DirectedEdge, is_street

# An end this close to a junction is at the junction.
MIN_END_PART_LENGTH_M = 0.5


class EdgePart(Struct):
    """The offsets on an edge between which the route uses it."""

    directed: DirectedEdge
    from_m: float
    to_m: float

    @property
    def length_m(self) -> float:
        return abs(self.to_m - self.from_m)

    def list_points(self) -> list[Point]:
        edge, is_forward = self.directed
        if self.length_m == edge.length_m:
            points = list(edge.points)
        else:
            points = Line(edge.points).get_points_between(*sorted((self.from_m, self.to_m)))
        return points if is_forward else points[::-1]


def list_edge_parts(
    path: list[DirectedEdge], start_offset_m: float, end_offset_m: float
) -> list[EdgePart]:
    """The offsets locate the route's ends on the first and the last edge of `path`."""
    parts = [
        EdgePart(item, 0, item.edge.length_m)
        if item.is_forward
        else EdgePart(item, item.edge.length_m, 0)
        for item in path
    ]
    parts[0].from_m, parts[-1].to_m = start_offset_m, end_offset_m
    _drop_short_part(parts, 0)
    _drop_short_part(parts, -1)
    _move_end_to_kerb(parts)
    _drop_short_part(parts, -1)
    return parts


def _drop_short_part(parts: list[EdgePart], index: int) -> None:
    if len(parts) > 1 and parts[index].length_m < MIN_END_PART_LENGTH_M:
        del parts[index]


def _move_end_to_kerb(parts: list[EdgePart]) -> None:
    while not _ends_along_street(parts):
        last = parts[-1]
        end_m = None if is_street(last.directed.edge.carriageway) else _find_safe_end(last)
        if end_m is not None:
            last.to_m = end_m
        if end_m is not None or len(parts) == 1:
            return
        parts.pop()


def _ends_along_street(parts: list[EdgePart]) -> bool:
    """On a centre line the walker is on a sidewalk, unless the route has only just joined it."""
    street = parts[-1].directed.edge.carriageway
    if not street or not is_street(street):
        return False
    joins_street = len(parts) > 1 and not is_street(parts[-2].directed.edge.carriageway)
    return not joins_street or parts[-1].length_m > street.width_m / 2


def _find_safe_end(part: EdgePart) -> float | None:
    """Return the offset nearest to part.to_m that is on no carriageway, if the edge has one."""
    edge, is_forward = part.directed
    spans_m = list(_list_carriageway_spans(edge))
    min_m, max_m = (part.from_m, edge.length_m) if is_forward else (0, part.from_m)
    safe_offsets_m = (
        offset_m
        for offset_m in (part.to_m, *(bound_m for span_m in spans_m for bound_m in span_m))
        if min_m <= offset_m <= max_m
        and not any(start_m < offset_m < end_m for start_m, end_m in spans_m)
    )
    return min(safe_offsets_m, key=lambda offset_m: abs(offset_m - part.to_m), default=None)


def _list_carriageway_spans(edge: Edge) -> Iterator[tuple[float, float]]:
    """Yield the offsets of both kerbs of each street and track that intersects `edge`."""
    kerbs_m = [*edge.kerb_offsets_m]
    if edge.path_type is PathType.CROSSING:
        kerbs_m += [0, edge.length_m]
    carriageways: list[tuple[float, Carriageway | None]] = [
        *((0, arm.carriageway) for arm in edge.source.arms),
        *((item.offset_m, item.carriageway) for item in edge.unjoined_crossings),
        *((edge.length_m, arm.carriageway) for arm in edge.target.arms),
    ]
    for middle_m, carriageway in carriageways:
        if carriageway is None or carriageway == edge.carriageway:
            continue
        if is_street(carriageway) or carriageway.kind is not CrossingKind.ROAD:
            before_m = choose_kerb_distance(carriageway, (middle_m - item for item in kerbs_m))
            after_m = choose_kerb_distance(carriageway, (item - middle_m for item in kerbs_m))
            # An edge that ends short of the estimated kerb has reached a sidewalk or a door.
            yield (
                max(middle_m - before_m, 0) if middle_m > 0 else -math.inf,
                min(middle_m + after_m, edge.length_m) if middle_m < edge.length_m else math.inf,
            )
