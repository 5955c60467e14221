"""GET /directions."""

from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import Any

import msgspec
from flask import Response
from flask_smorest import Blueprint

from waychime.application.plan_route import plan_route
from waychime.config import MAX_CONCURRENT_ROUTE_COUNT, TILE_BIND_KEY
from waychime.persistence.database import db
from waychime.presentation.directions.schemas import DirectionsQuerySchema, DirectionsSchema

blueprint = Blueprint("directions", __name__, description="Walking directions")

# Serves requests in order of arrival; under gevent its threads are greenlets. The connection pool
# has no such order, so under load some of the requests that wait on it would time out.
_executor = ThreadPoolExecutor(MAX_CONCURRENT_ROUTE_COUNT)


@blueprint.get("/directions")
# Given a class, webargs would instantiate the schema for each request.
@blueprint.arguments(DirectionsQuerySchema(), location="query")
@blueprint.response(HTTPStatus.OK, DirectionsSchema)
def get_directions(arguments: dict[str, Any]) -> Response:
    """Plan a walk, with its steps and every road and track that it crosses."""
    directions = _executor.submit(plan_route, db.engines[TILE_BIND_KEY], **arguments).result()
    # Marshmallow takes longer to dump the steps than the search takes to find them.
    # A test checks this response against DirectionsSchema.
    return Response(msgspec.json.encode(directions), mimetype="application/json")
