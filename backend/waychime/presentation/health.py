"""GET /health."""

from http import HTTPStatus

from flask_smorest import Blueprint
from marshmallow import Schema, fields, validate
from sqlalchemy import select

from waychime.persistence.database import db

blueprint = Blueprint("health", __name__, description="Readiness of the server")


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


@blueprint.get("/health")
@blueprint.response(HTTPStatus.OK, HealthSchema)
def get_health() -> dict[str, str]:
    """Report whether the server can reach its database."""
    db.session.execute(select(1))
    return {"status": "ok"}
