"""Index the load text filter and the order of a user's conversations."""

from alembic import op

revision = "0002"
down_revision = "0001"

COLUMN_NAMES = ["reference_key", "container_key", "lane_key"]


def upgrade() -> None:
    # pg_trgm is a trusted extension, so the database's owner can create it.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index("ix_loads_org_id_customer_id", "loads", ["org_id", "customer_id"])
    op.create_index(
        "ix_loads_match_keys",
        "loads",
        COLUMN_NAMES,
        postgresql_using="gin",
        postgresql_ops=dict.fromkeys(COLUMN_NAMES, "gin_trgm_ops"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_memberships_user_id_conversation_id", "memberships", ["user_id", "conversation_id"]
    )
    op.drop_index("ix_memberships_user_id")


def downgrade() -> None:
    op.create_index("ix_memberships_user_id", "memberships", ["user_id"])
    op.drop_index("ix_memberships_user_id_conversation_id")
    op.drop_index("ix_loads_match_keys")
    op.drop_index("ix_loads_org_id_customer_id")
