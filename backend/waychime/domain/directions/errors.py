"""Errors of route planning."""

from waychime.domain.errors import WaychimeError


class OutsideMapError(WaychimeError):
    code = "outside_map"


class TooFarFromPathError(WaychimeError):
    code = "too_far_from_path"


class NoPathError(WaychimeError):
    code = "no_path"


class RouteTooLongError(WaychimeError):
    code = "route_too_long"
