"""Add memberships.alerts_read_at"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("memberships", sa.Column("alerts_read_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("memberships", "alerts_read_at")
