"""GET /directions."""

from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import Any

import msgspec
from flask import Response
from flask_smorest import Blueprint
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from waychime.application.plan_route import plan_route
from waychime.domain.directions.model import Directions
from waychime.persistence.database import db
from waychime.presentation.directions.schemas import DirectionsQuerySchema, DirectionsSchema

MAX_CONCURRENT_ROUTE_COUNT = 4

blueprint = Blueprint("directions", __name__, description="Walking directions")

# Serves requests in order of arrival; under gevent its threads are greenlets. The connection pool
# has no such order, so under load some of the requests that wait on it would time out.
_executor = ThreadPoolExecutor(MAX_CONCURRENT_ROUTE_COUNT)


@blueprint.get("/directions")
@blueprint.arguments(DirectionsQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, DirectionsSchema)
def get_directions(arguments: dict[str, Any]) -> Response:
    """Plan a walk, with its steps and every road and track that it crosses."""
    directions = _executor.submit(_plan_route_on, db.engine, arguments).result()
    # Marshmallow takes longer to dump the steps than the search takes to find them.
    # A test checks this response against DirectionsSchema.
    return Response(msgspec.json.encode(directions), mimetype="application/json")


def _plan_route_on(engine: Engine, arguments: dict[str, Any]) -> Directions:
    with Session(engine) as session:
        # Without a transaction, each request saves the round trips of BEGIN and ROLLBACK.
        session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        return plan_route(
            session, arguments["origin"], arguments["destination"], arguments.get("heading")
        )
