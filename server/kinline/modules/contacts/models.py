from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.phones.models import PhoneForeignKey

MAX_CONTACT_COUNT = 24


class Contact(Base):
    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("phone_id", "number"),)

    id: Mapped[UuidPrimaryKey]
    phone_id: Mapped[PhoneForeignKey]
    name: Mapped[str]
    number: Mapped[str]
    extension: Mapped[str | None]
    photo_url: Mapped[str | None]
    position: Mapped[int]
    blocked: Mapped[bool] = mapped_column(default=False)
    video_allowed: Mapped[bool] = mapped_column(default=False)
    screening_exempt: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
    sync_version: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[CreationTime]

    @property
    def can_video_call(self) -> bool:
        return self.video_allowed and not self.blocked
