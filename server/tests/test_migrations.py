from sqlalchemy import NullPool, create_engine, text

from dev.database import open_temporary_database, run_alembic

TABLE_NAMES = ["orgs", "users", "loads", "conversations", "memberships"]

INSERT_REVISION_0001_ROWS = """
    INSERT INTO orgs (id, name, time_zone) VALUES ('O1', 'Baymark Drayage', 'UTC');
    INSERT INTO users (id, org_id, email, display_name, role, active)
    VALUES ('U1', 'O1', 'maria@carrier.example', 'Maria Chen', 'dispatcher', true);
    INSERT INTO loads (
        org_id, id, reference, container, lane, customer_id, status, at_risk, needs_user_ids,
        updated_at, status_changed_at
    )
    VALUES (
        'O1', 'L1', 'DR-1001', 'MSKU1234567', 'Newark-Port', 'C9', 'stuck', true, '{}',
        now(), now()
    );
    INSERT INTO conversations
        (id, org_id, kind, visibility, link_type, operator_ids, revision, archived, created_at)
    VALUES (gen_random_uuid(), 'O1', 'dm', 'private', 'none', '{}', 7, false, now());
    INSERT INTO memberships (conversation_id, user_id, last_read_sequence)
    SELECT id, 'U1', 5 FROM conversations
"""

INSERT_REVISION_0002_THREAD = """
    INSERT INTO messages (
        id, parent_id, conversation_id, author_id, author_kind, client_id, body, mention_ids,
        sequence, revision, reply_count, created_at, deleted
    )
    SELECT md5(body)::uuid, md5(parent_body)::uuid, id, 'U1', 'user', body, body, '{}',
        sequence, sequence, reply_count, now(), false
    FROM conversations, (
        VALUES ('Where do I drop?', NULL, 1, 1), ('Door 12', 'Where do I drop?', 2, 0)
    ) AS thread (body, parent_body, sequence, reply_count)
"""


def read_tables(engine, table_names=TABLE_NAMES):
    with engine.connect() as connection:
        return [connection.execute(text(f"TABLE {name}")).all() for name in table_names]


def test_upgrade_keeps_the_rows_of_revision_0001():
    with open_temporary_database() as database_url:
        engine = create_engine(database_url, poolclass=NullPool)
        run_alembic(database_url, "downgrade", "0001")
        with engine.begin() as connection:
            connection.execute(text(INSERT_REVISION_0001_ROWS))
        expected_rows = read_tables(engine)

        run_alembic(database_url, "upgrade", "head")

        assert read_tables(engine) == expected_rows


def test_upgrade_keeps_a_thread_of_revision_0002_and_leaves_it_read():
    table_names = [*TABLE_NAMES, "messages"]
    with open_temporary_database() as database_url:
        engine = create_engine(database_url, poolclass=NullPool)
        run_alembic(database_url, "downgrade", "0002")
        with engine.begin() as connection:
            connection.execute(text(INSERT_REVISION_0001_ROWS))
            connection.execute(text(INSERT_REVISION_0002_THREAD))
        expected_rows = read_tables(engine, table_names)

        run_alembic(database_url, "upgrade", "head")

        assert read_tables(engine, table_names) == expected_rows
        assert read_tables(engine, ["thread_positions"]) == [[]]
