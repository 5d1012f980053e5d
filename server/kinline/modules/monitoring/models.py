from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base


class ServerUptime(Base):
    """One row, which records whether phones have been able to reach the API."""

    __tablename__ = "server_uptime"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    api_seen_at: Mapped[datetime]
    outage_seen_at: Mapped[datetime | None]
