"""GET /directions."""

from http import HTTPStatus
from typing import Any

from flask_smorest import Blueprint

from waychime.domain.directions.errors import OutsideMapError
from waychime.presentation.directions.schemas import DirectionsQuerySchema, DirectionsSchema

blueprint = Blueprint("directions", __name__, description="Walking directions")


@blueprint.get("/directions")
@blueprint.arguments(DirectionsQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, DirectionsSchema)
def get_directions(arguments: dict[str, Any]) -> object:
    """Plan a walk, with its steps and every road and track that it crosses."""
    raise OutsideMapError("No region is imported.")
