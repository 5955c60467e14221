"""Create the regions and the walking graph."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "regions",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("name", sa.Text, nullable=False, unique=True),
        sa.Column(
            "imported_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    op.create_table(
        "streets",
        sa.Column("id", sa.BigInteger, primary_key=True),
        _build_region_column(),
        sa.Column("name", sa.Text),
        sa.Column("path_type", sa.Text, nullable=False),
        sa.Column("is_road", sa.Boolean, nullable=False),
        sa.Column("level", sa.Integer, nullable=False),
        sa.Column("geometry", Geometry("LINESTRING", srid=4326), nullable=False),
    )
    op.create_table(
        "street_crossings",
        sa.Column("id", sa.BigInteger, primary_key=True),
        _build_region_column(),
        sa.Column("street_name", sa.Text),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("control_type", sa.Text),
        sa.Column("has_acoustic_signal", sa.Boolean),
        sa.Column("has_tactile_paving", sa.Boolean),
        sa.Column("has_island", sa.Boolean),
        sa.Column("geometry", Geometry("POINT", srid=4326), nullable=False),
    )
    op.create_table(
        "graph_tiles",
        sa.Column("id", sa.Uuid, primary_key=True, server_default=sa.func.gen_random_uuid()),
        _build_region_column(),
        sa.Column("key", sa.BigInteger, nullable=False, index=True),
        sa.Column("schema_version", sa.Integer, nullable=False),
        sa.Column("summaries", sa.LargeBinary, nullable=False),
        sa.Column("transitions", sa.LargeBinary, nullable=False),
        sa.Column("records", sa.ARRAY(sa.LargeBinary), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("graph_tiles", "street_crossings", "streets", "regions"):
        op.drop_table(table_name)


def _build_region_column() -> sa.Column[int]:
    return sa.Column(
        "region_id",
        sa.Integer,
        sa.ForeignKey("regions.id", ondelete="CASCADE"),
        nullable=False,
        index=True,
    )
