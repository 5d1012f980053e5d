from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.phones.models import PhoneForeignKey


class ListType(StrEnum):
    ALLOWLIST = "allowlist"
    BLOCKLIST = "blocklist"


class ListedNumber(Base):
    """A number that is allowed or blocked without being a contact."""

    __tablename__ = "listed_numbers"
    __table_args__ = (UniqueConstraint("phone_id", "number"),)

    id: Mapped[UuidPrimaryKey]
    phone_id: Mapped[PhoneForeignKey]
    number: Mapped[str]
    list_type: Mapped[ListType]
    label: Mapped[str | None]
    sync_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
