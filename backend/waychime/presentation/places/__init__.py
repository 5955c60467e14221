"""GET /places."""

from http import HTTPStatus
from typing import Any

from flask_smorest import Blueprint

from waychime.application.find_surroundings import find_surroundings
from waychime.application.search_places import search_places
from waychime.persistence.database import db
from waychime.presentation.places.schemas import PlacesQuerySchema, PlacesResponseSchema

blueprint = Blueprint("places", __name__, description="Place search and surroundings")


@blueprint.get("/places")
# Given a class, webargs would instantiate the schema for each request.
@blueprint.arguments(PlacesQuerySchema(), location="query")
@blueprint.response(HTTPStatus.OK, PlacesResponseSchema)
def get_places(arguments: dict[str, Any]) -> object:
    """Search for up to 8 places, or without q list what is nearby."""
    origin = arguments["lon"], arguments["lat"]
    language = arguments.get("language")
    if "q" not in arguments:
        return find_surroundings(db.session(), origin, language)
    places = search_places(db.session(), arguments["q"], origin, language)
    return {"places": places, "street_name": None, "crossings": []}
