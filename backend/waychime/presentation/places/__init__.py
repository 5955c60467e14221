"""GET /places."""

from http import HTTPStatus
from typing import Any

from flask_smorest import Blueprint

from waychime.domain.errors import ServiceUnavailableError
from waychime.presentation.places.schemas import PlacesQuerySchema, PlacesResponseSchema

blueprint = Blueprint("places", __name__, description="Place search and surroundings")


@blueprint.get("/places")
@blueprint.arguments(PlacesQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, PlacesResponseSchema)
def get_places(arguments: dict[str, Any]) -> object:
    """Search for up to 8 places, or without q list what is nearby."""
    raise ServiceUnavailableError("Place search is not implemented yet.")
