"""Runs Alembic against DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import outgate.app  # noqa: F401  # Importing the application registers every model.
from outgate.config import DatabaseSettings, load_settings
from outgate.database import Model

engine = create_engine(load_settings(DatabaseSettings).database_url, poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
