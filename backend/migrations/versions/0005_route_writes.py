"""Give each write of a route a random sync cursor."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "route_writes",
        sa.Column("owner_id", sa.Uuid, primary_key=True),
        sa.Column("revision", sa.BigInteger, primary_key=True),
        sa.Column("cursor", sa.Text, nullable=False, unique=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.execute(
        "INSERT INTO route_writes (owner_id, revision, cursor) "
        "SELECT owner_id, revision, replace(gen_random_uuid()::text, '-', '') FROM routes"
    )


def downgrade() -> None:
    op.drop_table("route_writes")
