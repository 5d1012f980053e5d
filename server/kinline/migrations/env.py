import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import kinline.registry  # noqa: F401  Importing the modules registers their models.
from kinline.db import Base

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
