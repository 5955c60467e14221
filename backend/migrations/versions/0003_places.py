"""Create the places and their search index."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "places",
        *_list_key_columns(),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("names", JSONB, nullable=False),
        sa.Column("street_name", sa.Text),
        sa.Column("house_number", sa.Text),
        sa.Column("search_keys", TSVECTOR, nullable=False),
        sa.Column("geometry", Geometry(srid=4326), nullable=False),
    )
    op.create_index("ix_places_search_keys", "places", ["search_keys"], postgresql_using="gin")
    op.create_table(
        "addresses",
        *_list_key_columns(),
        sa.Column("street_name", sa.Text, nullable=False),
        sa.Column("house_number", sa.Text, nullable=False),
        sa.Column("street_key", sa.Text, nullable=False),
        sa.Column("number_key", sa.Text, nullable=False),
        sa.Column("geometry", Geometry("POINT", srid=4326, spatial_index=False), nullable=False),
    )
    op.create_index("ix_addresses_street_key_number_key", "addresses", ["street_key", "number_key"])


def downgrade() -> None:
    op.drop_table("addresses")
    op.drop_table("places")


def _list_key_columns() -> list[sa.Column[int]]:
    region_key = sa.ForeignKey("regions.id", ondelete="CASCADE")
    return [
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("region_id", sa.Integer, region_key, nullable=False, index=True),
    ]
