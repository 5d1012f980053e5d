import os

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

import kinline.registry  # noqa: F401  Importing the modules registers their models.
from kinline.db import Base

MIGRATION_LOCK_ID = 1

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Hosts that are deployed together migrate one after the other.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        context.run_migrations()
