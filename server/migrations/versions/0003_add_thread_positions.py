"""Add each user's position in a thread. An existing thread has no row, so it starts as read."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "thread_positions",
        sa.Column("user_id", sa.Text(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("parent_id", sa.Uuid(), sa.ForeignKey("messages.id"), primary_key=True),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("first_reply_sequence", sa.Integer()),
        sa.Column("last_reply_sequence", sa.Integer()),
        sa.Column("last_reply_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_thread_positions_unread",
        "thread_positions",
        ["user_id", "last_reply_at"],
        postgresql_where=sa.text("last_reply_sequence > last_read_sequence"),
    )


def downgrade() -> None:
    op.drop_table("thread_positions")
