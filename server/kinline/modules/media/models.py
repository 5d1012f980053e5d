from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.accounts.models import Account, OptionalAccountForeignKey

MEDIA_URL_PREFIX = "/media/"


class MediaKind(StrEnum):
    PHOTO = "photo"
    AUDIO = "audio"


class MediaFile(Base):
    """An upload, stored under its id in the media directory. An account's photo has no phone."""

    __tablename__ = "media_files"

    id: Mapped[UuidPrimaryKey]
    # No cascade: a row is only deleted together with its file.
    phone_id: Mapped[UUID | None] = mapped_column(ForeignKey("phones.id"), index=True)
    uploader_id: Mapped[OptionalAccountForeignKey]
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    duration_sec: Mapped[float | None]
    created_at: Mapped[CreationTime]

    uploader: Mapped[Account | None] = relationship(lazy="joined")

    @property
    def url(self) -> str:
        return f"{MEDIA_URL_PREFIX}{self.id}"
