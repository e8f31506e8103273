"""Give the load text index a short pending list, which makes a large sync faster."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("ALTER INDEX ix_loads_match_keys RESET (fastupdate)")
    op.execute("ALTER INDEX ix_loads_match_keys SET (gin_pending_list_limit = 64)")


def downgrade() -> None:
    op.execute("ALTER INDEX ix_loads_match_keys RESET (gin_pending_list_limit)")
    op.execute("ALTER INDEX ix_loads_match_keys SET (fastupdate = off)")
