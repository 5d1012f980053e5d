from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.phones.models import PhoneForeignKey


class Geofence(Base):
    __tablename__ = "geofences"

    id: Mapped[UuidPrimaryKey]
    phone_id: Mapped[PhoneForeignKey] = mapped_column(index=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]
