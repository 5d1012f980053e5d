from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base, UuidPrimaryKey


class Device(Base):
    """A handset that holds a token. It is paired while a `ManagedPhone` refers to it."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    token_hash: Mapped[str] = mapped_column(unique=True)
    # None once the code is claimed.
    pairing_code: Mapped[str | None] = mapped_column(unique=True)
    pairing_expires_at: Mapped[datetime]
    time_zone: Mapped[str]
    region_code: Mapped[str]
    number: Mapped[str | None]
