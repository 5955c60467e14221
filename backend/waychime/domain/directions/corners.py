"""Reduces a route's line to the changes of direction that a walker notices."""

import math
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import shapely

from waychime.domain.geometry import METRES_PER_DEGREE, Line, Projection, measure_turn
from waychime.domain.graph.angles import BEARING_DISTANCE_M, MAX_STRAIGHT_ANGLE_DEG

SIMPLIFY_TOLERANCE_M = 0.8
# Two opposite bends that shift the line by no more than this are one bend, or none.
MAX_JOG_SHIFT_M = 3.5
MAX_JOG_LENGTH_M = 12
# Two bends to the same side that lie this close are one rounded corner.
MAX_ROUNDING_GAP_M = 7
MAX_ROUNDED_ANGLE_DEG = 135
MAX_CORNER_LENGTH_M = 15
# Within this distance of the route's ends, a bend is an effect of snapping.
END_DISTANCE_M = 5


class Corner(NamedTuple):
    start_m: float
    end_m: float
    # Where the line bends most.
    apex_m: float
    turn_deg: float
    exit_bearing_deg: float = 0


def find_corners(line: Line) -> list[Corner]:
    bends = _merge_bends(_find_bends(line))
    bends = [bend for bend in bends if abs(bend.turn_deg) > MAX_STRAIGHT_ANGLE_DEG]
    corners = []
    for index, bend in enumerate(bends):
        previous_m = bends[index - 1].end_m if index else 0
        next_m = bends[index + 1].start_m if index + 1 < len(bends) else line.length_m
        entry_deg = line.get_bearing(
            max(bend.start_m - BEARING_DISTANCE_M, previous_m), bend.start_m
        )
        exit_deg = line.get_bearing(bend.end_m, min(bend.end_m + BEARING_DISTANCE_M, next_m))
        turn_deg = measure_turn(entry_deg, exit_deg)
        is_inside = bend.end_m > END_DISTANCE_M and bend.start_m < line.length_m - END_DISTANCE_M
        if is_inside and abs(turn_deg) > MAX_STRAIGHT_ANGLE_DEG:
            corners.append(bend._replace(turn_deg=turn_deg, exit_bearing_deg=exit_deg))
    return corners


def _find_bends(line: Line) -> list[Corner]:
    lons, lats = zip(*line.points, strict=True)
    east_m = np.multiply(lons, Projection(line.points[0]).metres_per_lon_degree)
    # Simplification ignores z and keeps it, so z carries each vertex's offset.
    shape = shapely.linestrings(east_m, np.multiply(lats, METRES_PER_DEGREE), line.offsets_m)
    simplified = shapely.simplify(shape, SIMPLIFY_TOLERANCE_M, preserve_topology=False)
    vertices = shapely.get_coordinates(simplified, include_z=True)
    east_steps_m, north_steps_m, _ = (vertices[1:] - vertices[:-1]).T
    bearings_deg = np.degrees(np.arctan2(east_steps_m, north_steps_m)).tolist()
    offsets_m = vertices[:, 2].tolist()
    return [
        Corner(offset_m, offset_m, offset_m, measure_turn(*pair))
        for offset_m, pair in zip(offsets_m[1:-1], pairwise(bearings_deg), strict=True)
    ]


def _merge_bends(bends: list[Corner]) -> list[Corner]:
    """Merge adjacent bends, the closest pair first."""
    gaps_m = {
        index: bends[index + 1].start_m - bends[index].end_m for index in range(len(bends) - 1)
    }
    # A merged run is stored under the index of its first and of its last bend.
    runs = {index: (index, index, bend) for index, bend in enumerate(bends)}
    for index in sorted(gaps_m, key=gaps_m.__getitem__):
        if gaps_m[index] > MAX_JOG_LENGTH_M:
            break
        (first_index, _, first), (_, last_index, second) = runs[index], runs[index + 1]
        if _is_one_corner(first, second):
            apex_m = max(first, second, key=lambda bend: abs(bend.turn_deg)).apex_m
            merged = Corner(first.start_m, second.end_m, apex_m, first.turn_deg + second.turn_deg)
            del runs[index], runs[index + 1]
            runs[first_index] = runs[last_index] = first_index, last_index, merged
    return sorted({bend for _, _, bend in runs.values()})


def _is_one_corner(first: Corner, second: Corner) -> bool:
    gap_m = second.start_m - first.end_m
    if second.end_m - first.start_m > MAX_CORNER_LENGTH_M:
        return False
    if first.turn_deg * second.turn_deg > 0:
        total_deg = abs(first.turn_deg + second.turn_deg)
        return gap_m <= MAX_ROUNDING_GAP_M and total_deg <= MAX_ROUNDED_ANGLE_DEG
    angle_deg = min(abs(first.turn_deg), abs(second.turn_deg), 90)
    # A bend that has cancelled out, such as a merged jog, shifts nothing further.
    if angle_deg <= MAX_STRAIGHT_ANGLE_DEG / 2:
        return False
    return gap_m * math.sin(math.radians(angle_deg)) <= MAX_JOG_SHIFT_M
