"""GET /dev/streets, which the browser preview draws as its map."""

import json
from typing import Any

from flask import Blueprint
from marshmallow import validate
from sqlalchemy import func, select
from webargs import fields
from webargs.flaskparser import use_kwargs

from waychime.persistence.database import db
from waychime.persistence.map_models import Street

MAX_STREET_COUNT = 20_000
COORDINATE_DECIMAL_COUNT = 6

blueprint = Blueprint("dev_streets", __name__)

_BBOX_FIELD = fields.DelimitedList(fields.Float(), required=True, validate=validate.Length(equal=4))


@blueprint.get("/dev/streets")
@use_kwargs({"bbox": _BBOX_FIELD}, location="query")
def get_streets(bbox: list[float]) -> dict[str, Any]:
    """Return the walkable edges in bbox=minLon,minLat,maxLon,maxLat, roads first."""
    rows = db.session.execute(
        select(Street.is_road, func.ST_AsGeoJSON(Street.geometry, COORDINATE_DECIMAL_COUNT))
        .where(Street.geometry.bool_op("&&")(func.ST_MakeEnvelope(*bbox, 4326)))
        .order_by(Street.is_road.desc())
        .limit(MAX_STREET_COUNT)
    )
    return {
        "streets": [
            {"isRoad": is_road, "points": json.loads(geojson)["coordinates"]}
            for is_road, geojson in rows
        ]
    }
