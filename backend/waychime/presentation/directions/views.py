"""GET /directions."""

from http import HTTPStatus
from typing import Any

import msgspec
from flask import Response
from flask_smorest import Blueprint

from waychime.application.plan_route import plan_route
from waychime.persistence.database import db
from waychime.presentation.directions.schemas import DirectionsQuerySchema, DirectionsSchema

blueprint = Blueprint("directions", __name__, description="Walking directions")


@blueprint.get("/directions")
@blueprint.arguments(DirectionsQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, DirectionsSchema)
def get_directions(arguments: dict[str, Any]) -> Response:
    """Plan a walk, with its steps and every road and track that it crosses."""
    # Without a transaction, each request saves the round trips of BEGIN and ROLLBACK.
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    directions = plan_route(
        db.session(), arguments["origin"], arguments["destination"], arguments.get("heading")
    )
    # Marshmallow takes longer to dump the steps than the search takes to find them.
    # A test checks this response against DirectionsSchema.
    return Response(msgspec.json.encode(directions), mimetype="application/json")
