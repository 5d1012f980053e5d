from enum import StrEnum
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base
from kinline.modules.phones.models import PhoneForeignKey


class EmergencyMode(StrEnum):
    NORMAL = "normal"
    CONFIRM = "confirm"
    CAREGIVERS_FIRST = "caregiversFirst"
    SUBSCRIPTION = "subscription"


class EmergencyConfig(Base):
    __tablename__ = "emergency_configs"

    phone_id: Mapped[PhoneForeignKey] = mapped_column(primary_key=True)
    mode: Mapped[EmergencyMode] = mapped_column(default=EmergencyMode.NORMAL)
    max_repeat_per_hour: Mapped[int] = mapped_column(default=3)
    notify_account_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    subscription_number: Mapped[str | None]
    # True once a caregiver has saved the configuration, changed or not.
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
    sync_version: Mapped[int] = mapped_column(default=0)

    @property
    def subscription_active(self) -> bool:
        return self.subscription_number is not None
