"""Enable the PostgreSQL extensions."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # With LC_CTYPE=C, pg_trgm ignores every non-ASCII letter and search would fail silently.
    if not op.get_bind().scalar(sa.text("SELECT cardinality(show_trgm('улица'))")):
        raise RuntimeError("The database's LC_CTYPE must be a UTF-8 locale, such as C.UTF-8.")


def downgrade() -> None:
    """The extensions stay: they may have been installed for other schemas."""
