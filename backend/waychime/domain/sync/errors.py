"""Refusals of an uploaded route."""

from waychime.domain.errors import WaychimeError


class TooManyHazardsError(WaychimeError):
    code = "too_many_hazards"


class TooManyRoutesError(WaychimeError):
    code = "too_many_routes"
