"""Create the accounts and their synced routes."""

from datetime import datetime

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    _create_account_tables()
    _create_sign_in_tables()
    _create_route_tables()
    op.execute("CREATE SCHEMA broker")


def downgrade() -> None:
    op.execute("DROP SCHEMA broker CASCADE")
    for name in ("hazards", "routes", "sign_in_codes", "pending_mails", "user_sessions", "users"):
        op.drop_table(name)


def _build_time_column(
    name: str, nullable: bool = False, index: bool = False
) -> sa.Column[datetime]:
    return sa.Column(name, sa.DateTime(timezone=True), nullable=nullable, index=index)


def _create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        _build_time_column("expires_at", index=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )


def _create_sign_in_tables() -> None:
    op.create_table(
        "pending_mails",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, index=True),
        sa.Column("language", sa.Text, nullable=False),
        sa.Column("failed_attempt_count", sa.Integer, nullable=False),
        _build_time_column("due_at", index=True),
        _build_time_column("expires_at"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, index=True),
        sa.Column("code_hash", sa.LargeBinary, nullable=False),
        sa.Column("failed_attempt_count", sa.Integer, nullable=False),
        _build_time_column("expires_at"),
    )


def _create_route_tables() -> None:
    op.create_table(
        "routes",
        sa.Column("owner_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("source", sa.Text, nullable=False),
        _build_time_column("created_at"),
        _build_time_column("updated_at"),
        _build_time_column("last_walked_at", nullable=True),
        _build_time_column("deleted_at", nullable=True),
        sa.Column("length_m", sa.Double, nullable=False),
        sa.Column("walk_count", sa.Integer, nullable=False),
        sa.Column("geometry", postgresql.JSON, nullable=False),
        sa.Column("geometry_schema_version", sa.SmallInteger, nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.UniqueConstraint("owner_id", "revision"),
    )
    op.create_table(
        "hazards",
        sa.Column("owner_id", sa.Uuid, primary_key=True),
        sa.Column("route_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("note", sa.Text),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("temporary", sa.Boolean, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        _build_time_column("created_at"),
        _build_time_column("confirmed_at"),
        _build_time_column("updated_at"),
        _build_time_column("deleted_at", nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id", "route_id"], ["routes.owner_id", "routes.id"], ondelete="CASCADE"
        ),
    )
