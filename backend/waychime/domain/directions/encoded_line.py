"""A route's line as the client decodes it. Rounding its points changes the offsets along it."""

from bisect import bisect_left

import numpy as np
from numpy.typing import NDArray

from waychime.domain.geometry import Line

POLYLINE_SCALE = 1e5
COORDINATE_PRECISION = 6

# A coordinate of up to 180 degrees takes six characters of five bits each.
_CHUNK_SHIFTS = np.arange(0, 30, 5)


class EncodedLine:
    def __init__(self, line: Line) -> None:
        lons, lats = zip(*line.points, strict=True)
        integers = np.rint(np.array((lats, lons)) * POLYLINE_SCALE).astype(np.int64)
        rounded_lats, rounded_lons = (integers / POLYLINE_SCALE).tolist()
        self._exact_offsets_m = line.offsets_m
        self._rounded = Line(list(zip(rounded_lons, rounded_lats, strict=True)))
        self.polyline = _encode_polyline(integers.T)

    def convert_offset(self, exact_offset_m: float) -> float:
        exact_m, rounded_m = self._exact_offsets_m, self._rounded.offsets_m
        index = bisect_left(exact_m, exact_offset_m)
        if index in (0, len(exact_m)):
            return round(rounded_m[-1], 1) if index else 0.0
        fraction = (exact_offset_m - exact_m[index - 1]) / (exact_m[index] - exact_m[index - 1])
        return round(rounded_m[index - 1] + fraction * (rounded_m[index] - rounded_m[index - 1]), 1)

    def get_lat_lon(self, offset_m: float) -> tuple[float, float]:
        lon, lat = self._rounded.get_point(offset_m)
        return round(lat, COORDINATE_PRECISION), round(lon, COORDINATE_PRECISION)


def _encode_polyline(lat_lons: NDArray[np.int64]) -> str:
    """Google's polyline format. The polyline package needs a tenth of a request's time for it."""
    deltas = lat_lons[1:] - lat_lons[:-1]
    # Repeated points are dropped, but a line keeps two points even if they are equal.
    moves = deltas[deltas.any(axis=1)] if deltas.any() else deltas[:1]
    values = np.concatenate((lat_lons[0], moves.ravel()))
    remainders = ((values << 1) ^ (values >> 63))[:, None] >> _CHUNK_SHIFTS
    characters = (remainders & 31) + 32 * (remainders > 31) + 63
    is_used = (remainders > 0) | (_CHUNK_SHIFTS == 0)
    return bytes(characters[is_used].astype(np.uint8)).decode("ascii")
