"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_enqueue_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_next_enqueue_at"), "jobs", ["next_enqueue_at"], unique=False)
    op.create_table(
        "orgs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orgs")),
    )
    op.create_table(
        "search_documents",
        sa.Column("source_id", sa.Text(collation="C"), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "messages",
                "files",
                "loads",
                "actions",
                name="searchtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("load_id", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vector", postgresql.TSVECTOR(), nullable=False),
        sa.PrimaryKeyConstraint("source_id", "org_id", "type", name=op.f("pk_search_documents")),
    )
    op.create_index(
        "ix_search_documents_actions_vector",
        "search_documents",
        ["vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("type = 'actions'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_search_documents_files_vector",
        "search_documents",
        ["vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("type = 'files'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_search_documents_loads_vector",
        "search_documents",
        ["vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("type = 'loads'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_search_documents_messages_vector",
        "search_documents",
        ["vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("type = 'messages'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_search_documents_org_id_type_occurred_at"),
        "search_documents",
        ["org_id", "type", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "search_words",
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("stem", sa.Text(collation="C"), nullable=False),
    )
    op.create_index(
        op.f("ix_search_words_org_id_stem"), "search_words", ["org_id", "stem"], unique=False
    )
    op.create_index(
        op.f("ix_search_words_org_id_word"), "search_words", ["org_id", "word"], unique=False
    )
    op.create_table(
        "socket_leases",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_leases")),
    )
    op.create_index(op.f("ix_socket_leases_user_id"), "socket_leases", ["user_id"], unique=False)
    op.create_table(
        "customers",
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "name_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(lower(normalize(name, NFKD)), '[^[:alnum:]]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_customers_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_customers")),
    )
    op.create_table(
        "handled_deadlines",
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("load_id", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "stuck",
                "at_risk",
                "last_free_day",
                "empty_return",
                name="loadalertreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_handled_deadlines_org_id")),
        sa.PrimaryKeyConstraint(
            "org_id", "load_id", "reason", "due_date", name=op.f("pk_handled_deadlines")
        ),
    )
    op.create_table(
        "loads",
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("container", sa.Text(), nullable=False),
        sa.Column("lane", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "moving",
                "stuck",
                "delivered",
                "cancelled",
                name="loadstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at_risk", sa.Boolean(), nullable=False),
        sa.Column("eta", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("needs_user_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("stuck_reason", sa.Text(), nullable=True),
        sa.Column("last_free_day", sa.Date(), nullable=True),
        sa.Column("empty_return_deadline", sa.Date(), nullable=True),
        sa.Column("dispatcher_id", sa.Text(), nullable=True),
        sa.Column("driver_id", sa.Text(), nullable=True),
        sa.Column("appointment_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("departed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("out_gate_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("in_gate_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "reference_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(lower(normalize(reference, NFKD)), '[^[:alnum:]]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "container_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(lower(normalize(container, NFKD)), '[^[:alnum:]]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "lane_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(lower(normalize(lane, NFKD)), '[^[:alnum:]]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "lane_name", sa.Text(), sa.Computed("left(lane, 200)", persisted=True), nullable=False
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_loads_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_loads")),
    )
    op.create_index(
        op.f("ix_loads_needs_user_ids"),
        "loads",
        ["needs_user_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_loads_org_id_at_risk"), "loads", ["org_id", "at_risk"], unique=False)
    op.create_index(
        op.f("ix_loads_org_id_lane_name"), "loads", ["org_id", "lane_name"], unique=False
    )
    op.create_index(
        op.f("ix_loads_org_id_reference_id"), "loads", ["org_id", "reference", "id"], unique=False
    )
    op.create_index(op.f("ix_loads_org_id_status"), "loads", ["org_id", "status"], unique=False)
    op.create_index(
        op.f("ix_loads_org_id_status_changed_at"),
        "loads",
        ["org_id", "status_changed_at"],
        unique=False,
    )
    op.create_table(
        "operators",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "domain",
            sa.Enum(
                "command",
                "billing",
                "payables",
                "collections",
                name="operatordomain",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_operators_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("org_id", "domain", name=op.f("uq_operators_org_id_domain")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "dispatcher",
                "driver",
                "billing",
                "customer_service",
                "admin",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "synced_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_org_id"), "users", ["org_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("channel", "dm", name="conversationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "visibility",
            sa.Enum("public", "private", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("folded_name", sa.Text(), nullable=True),
        sa.Column(
            "link_type",
            sa.Enum(
                "none",
                "team",
                "customer",
                "lane",
                "load",
                name="linktype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("link_id", sa.Text(), nullable=True),
        sa.Column("participant_hash", sa.Text(), nullable=True),
        sa.Column("operator_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_conversations_created_by")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_conversations_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "org_id", "participant_hash", name=op.f("uq_conversations_org_id_participant_hash")
        ),
    )
    op.create_index(
        "uq_conversations_load_channel",
        "conversations",
        ["org_id", "link_id"],
        unique=True,
        postgresql_where=sa.text("visibility = 'public' AND link_type = 'load'"),
    )
    op.create_index(
        "uq_conversations_public_name",
        "conversations",
        ["org_id", "folded_name"],
        unique=True,
        postgresql_where=sa.text("visibility = 'public'"),
    )
    op.create_table(
        "email_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("load_id", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_email_requests_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_email_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_requests")),
    )
    op.create_index(
        op.f("ix_email_requests_org_id_customer_id_created_at"),
        "email_requests",
        ["org_id", "customer_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "silenced_kinds",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "escalation",
                "customer_reply",
                "load_at_risk",
                "mention",
                "message",
                name="pushkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_silenced_kinds_user_id")),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_silenced_kinds")),
    )
    op.create_table(
        "sso_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sso_codes_user_id")),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_sso_codes")),
    )
    op.create_table(
        "memberships",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_memberships_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=False),
        sa.Column(
            "author_kind",
            sa.Enum(
                "user", "operator", "customer", name="authorkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("mention_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("load_id", sa.Text(), nullable=True),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("reply_count", sa.Integer(), nullable=False),
        sa.Column("last_reply_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("has_files", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "pending_operator_ids", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column(
            "suggestions",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(["parent_id"], ["messages.id"], name=op.f("fk_messages_parent_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_messages_author_id_client_id")),
        sa.UniqueConstraint(
            "conversation_id", "revision", name=op.f("uq_messages_conversation_id_revision")
        ),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_sequence"),
        "messages",
        ["conversation_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_index(
        op.f("ix_messages_parent_id_sequence"),
        "messages",
        ["parent_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_pending_requests",
        "messages",
        ["conversation_id"],
        unique=False,
        postgresql_where=sa.text("pending_operator_ids <> '{}'"),
    )
    op.create_index(
        "ix_messages_with_files",
        "messages",
        ["conversation_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("has_files"),
    )
    op.create_table(
        "notify_prefs",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "level",
            sa.Enum("all", "mentions", "muted", name="notifylevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_notify_prefs_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notify_prefs_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_notify_prefs")),
    )
    op.create_table(
        "voice_sessions",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "connecting",
                "live",
                "muted",
                "ended",
                "failed",
                name="voicestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "user_request",
                "time_limit",
                "replaced",
                "connection_lost",
                "recognizer_failed",
                name="voiceendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_load_expected", sa.Boolean(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_voice_sessions_conversation_id"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_voice_sessions_user_id")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_voice_sessions")),
    )
    op.create_index(
        "uq_voice_sessions_active",
        "voice_sessions",
        ["conversation_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "escalation",
                "customer_reply",
                "load_at_risk",
                "mention",
                name="alertkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("event_key", sa.Text(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("load_id", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("load_detail", sa.Text(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["message_id"], ["messages.id"], name=op.f("fk_alerts_message_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alerts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint("user_id", "event_key", name=op.f("uq_alerts_user_id_event_key")),
    )
    op.create_index(op.f("ix_alerts_message_id"), "alerts", ["message_id"], unique=False)
    op.create_index(
        "ix_alerts_unread",
        "alerts",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_alerts_user_id_created_at_id"),
        "alerts",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "attention_requests",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("load_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_attention_requests_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attention_requests_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "message_id", "user_id", "load_id", name=op.f("pk_attention_requests")
        ),
    )
    op.create_index(
        op.f("ix_attention_requests_load_id"), "attention_requests", ["load_id"], unique=False
    )
    op.create_index(
        op.f("ix_attention_requests_user_id"), "attention_requests", ["user_id"], unique=False
    )
    op.create_table(
        "customer_emails",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "received",
                "sending",
                "sent",
                "failed",
                "unconfirmed",
                name="emailstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("full_body", sa.Text(), nullable=False),
        sa.Column("truncated", sa.Boolean(), nullable=False),
        sa.Column("attempt_started", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_customer_emails_message_id")
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_customer_emails")),
    )
    op.create_table(
        "document_requests",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("load_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "pod",
                "invoice",
                "rate_con",
                "bol",
                "other",
                name="filekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("requested_by", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_document_requests_message_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_document_requests_org_id")),
        sa.ForeignKeyConstraint(
            ["requested_by"], ["users.id"], name=op.f("fk_document_requests_requested_by")
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_document_requests")),
    )
    op.create_index(
        op.f("ix_document_requests_load_id"), "document_requests", ["load_id"], unique=False
    )
    op.create_table(
        "escalations",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "acknowledged",
                "resolved",
                name="escalationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Text(), nullable=True),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("source_parent_id", sa.Uuid(), nullable=True),
        sa.Column("acknowledged_by", sa.Text(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["acknowledged_by"], ["users.id"], name=op.f("fk_escalations_acknowledged_by")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_escalations_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_escalations_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["users.id"], name=op.f("fk_escalations_resolved_by")
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_escalations")),
    )
    op.create_index(op.f("ix_escalations_state"), "escalations", ["state"], unique=False)
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("load_id", sa.Text(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "pod",
                "invoice",
                "rate_con",
                "bol",
                "other",
                name="filekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "preview_state",
            sa.Enum(
                "pending",
                "ready",
                "password_protected",
                "unavailable",
                name="previewstate",
                native_enum=False,
                length=32,
            ),
            server_default="pending",
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("suggested_load_id", sa.Text(), nullable=True),
        sa.Column("source_file_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["message_id"], ["messages.id"], name=op.f("fk_files_message_id")),
        sa.ForeignKeyConstraint(["org_id"], ["orgs.id"], name=op.f("fk_files_org_id")),
        sa.ForeignKeyConstraint(
            ["source_file_id"],
            ["files.id"],
            name=op.f("fk_files_source_file_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
        sa.UniqueConstraint(
            "uploaded_by", "client_id", name=op.f("uq_files_uploaded_by_client_id")
        ),
    )
    op.create_index(op.f("ix_files_message_id"), "files", ["message_id"], unique=False)
    op.create_index(op.f("ix_files_org_id_load_id"), "files", ["org_id", "load_id"], unique=False)
    op.create_index(op.f("ix_files_source_file_id"), "files", ["source_file_id"], unique=False)
    op.create_table(
        "operator_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Text(), nullable=False),
        sa.Column("load_id", sa.Text(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "done",
                "failed",
                "needs_approval",
                name="actionresult",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "call", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column(
            "card_fields",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "decision",
            sa.Enum("approved", "rejected", name="decision", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_running", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("can_retry", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_operator_actions_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_operator_actions_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"], ["users.id"], name=op.f("fk_operator_actions_requested_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_actions")),
    )
    op.create_index(
        op.f("ix_operator_actions_load_id"), "operator_actions", ["load_id"], unique=False
    )
    op.create_index(
        op.f("ix_operator_actions_message_id"), "operator_actions", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_operator_actions_requested_by"), "operator_actions", ["requested_by"], unique=False
    )
    op.create_table(
        "operator_turns",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("requested_by", sa.Text(), nullable=False),
        sa.Column("interpretation", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_operator_turns_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["messages.id"], name=op.f("fk_operator_turns_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"], ["users.id"], name=op.f("fk_operator_turns_requested_by")
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_operator_turns")),
    )
    op.create_index(
        op.f("ix_operator_turns_request_id"), "operator_turns", ["request_id"], unique=False
    )
    op.create_table(
        "reactions",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "thumbs_up",
                "check_mark",
                "eyes",
                "thanks",
                "heart",
                "laugh",
                name="reactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_reactions_message_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reactions_user_id")),
        sa.PrimaryKeyConstraint("message_id", "user_id", "kind", name=op.f("pk_reactions")),
    )
    op.create_table(
        "voice_transcript_entries",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column(
            "speaker",
            sa.Enum("user", "operator", name="speaker", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_voice_transcript_entries_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["voice_sessions.user_id", "voice_sessions.id"],
            name=op.f("fk_voice_transcript_entries_user_id_session_id"),
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "session_id", "index", name=op.f("pk_voice_transcript_entries")
        ),
    )
    op.create_table(
        "file_pages",
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("page_number", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"], ["files.id"], name=op.f("fk_file_pages_file_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("file_id", "page_number", name=op.f("pk_file_pages")),
    )
    op.create_table(
        "operator_email_attempts",
        sa.Column("action_id", sa.Uuid(), nullable=False),
        sa.Column("is_accepted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["action_id"],
            ["operator_actions.id"],
            name=op.f("fk_operator_email_attempts_action_id"),
        ),
        sa.PrimaryKeyConstraint("action_id", name=op.f("pk_operator_email_attempts")),
    )


def downgrade() -> None:
    op.drop_table("operator_email_attempts")
    op.drop_table("file_pages")
    op.drop_table("voice_transcript_entries")
    op.drop_table("reactions")
    op.drop_index(op.f("ix_operator_turns_request_id"), table_name="operator_turns")
    op.drop_table("operator_turns")
    op.drop_index(op.f("ix_operator_actions_requested_by"), table_name="operator_actions")
    op.drop_index(op.f("ix_operator_actions_message_id"), table_name="operator_actions")
    op.drop_index(op.f("ix_operator_actions_load_id"), table_name="operator_actions")
    op.drop_table("operator_actions")
    op.drop_index(op.f("ix_files_source_file_id"), table_name="files")
    op.drop_index(op.f("ix_files_org_id_load_id"), table_name="files")
    op.drop_index(op.f("ix_files_message_id"), table_name="files")
    op.drop_table("files")
    op.drop_index(op.f("ix_escalations_state"), table_name="escalations")
    op.drop_table("escalations")
    op.drop_index(op.f("ix_document_requests_load_id"), table_name="document_requests")
    op.drop_table("document_requests")
    op.drop_table("customer_emails")
    op.drop_index(op.f("ix_attention_requests_user_id"), table_name="attention_requests")
    op.drop_index(op.f("ix_attention_requests_load_id"), table_name="attention_requests")
    op.drop_table("attention_requests")
    op.drop_index(op.f("ix_alerts_user_id_created_at_id"), table_name="alerts")
    op.drop_index("ix_alerts_unread", table_name="alerts", postgresql_where=sa.text("NOT read"))
    op.drop_index(op.f("ix_alerts_message_id"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(
        "uq_voice_sessions_active",
        table_name="voice_sessions",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("voice_sessions")
    op.drop_table("notify_prefs")
    op.drop_index(
        "ix_messages_with_files", table_name="messages", postgresql_where=sa.text("has_files")
    )
    op.drop_index(
        "ix_messages_pending_requests",
        table_name="messages",
        postgresql_where=sa.text("pending_operator_ids <> '{}'"),
    )
    op.drop_index(
        op.f("ix_messages_parent_id_sequence"),
        table_name="messages",
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_messages_conversation_id_sequence"),
        table_name="messages",
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("sso_codes")
    op.drop_table("silenced_kinds")
    op.drop_index(
        op.f("ix_email_requests_org_id_customer_id_created_at"), table_name="email_requests"
    )
    op.drop_table("email_requests")
    op.drop_index(
        "uq_conversations_public_name",
        table_name="conversations",
        postgresql_where=sa.text("visibility = 'public'"),
    )
    op.drop_index(
        "uq_conversations_load_channel",
        table_name="conversations",
        postgresql_where=sa.text("visibility = 'public' AND link_type = 'load'"),
    )
    op.drop_table("conversations")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_org_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("operators")
    op.drop_index(op.f("ix_loads_org_id_status_changed_at"), table_name="loads")
    op.drop_index(op.f("ix_loads_org_id_status"), table_name="loads")
    op.drop_index(op.f("ix_loads_org_id_reference_id"), table_name="loads")
    op.drop_index(op.f("ix_loads_org_id_lane_name"), table_name="loads")
    op.drop_index(op.f("ix_loads_org_id_at_risk"), table_name="loads")
    op.drop_index(op.f("ix_loads_needs_user_ids"), table_name="loads", postgresql_using="gin")
    op.drop_table("loads")
    op.drop_table("handled_deadlines")
    op.drop_table("customers")
    op.drop_index(op.f("ix_socket_leases_user_id"), table_name="socket_leases")
    op.drop_table("socket_leases")
    op.drop_index(op.f("ix_search_words_org_id_word"), table_name="search_words")
    op.drop_index(op.f("ix_search_words_org_id_stem"), table_name="search_words")
    op.drop_table("search_words")
    op.drop_index(
        op.f("ix_search_documents_org_id_type_occurred_at"), table_name="search_documents"
    )
    op.drop_index(
        "ix_search_documents_messages_vector",
        table_name="search_documents",
        postgresql_using="gin",
        postgresql_where=sa.text("type = 'messages'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_search_documents_loads_vector",
        table_name="search_documents",
        postgresql_using="gin",
        postgresql_where=sa.text("type = 'loads'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_search_documents_files_vector",
        table_name="search_documents",
        postgresql_using="gin",
        postgresql_where=sa.text("type = 'files'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_search_documents_actions_vector",
        table_name="search_documents",
        postgresql_using="gin",
        postgresql_where=sa.text("type = 'actions'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_table("search_documents")
    op.drop_table("orgs")
    op.drop_index(op.f("ix_jobs_next_enqueue_at"), table_name="jobs")
    op.drop_table("jobs")
