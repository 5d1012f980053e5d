from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.localization import Language

AccountForeignKey = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]
# For rows that outlive the account that they name.
OptionalAccountForeignKey = Annotated[
    UUID | None, mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
]


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    phone_number: Mapped[str | None]
    photo_url: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    email_alerts_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]


class AuthSession(Base):
    """One sign-in. Deleting the row revokes every token that names it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[AccountForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    """The newest one-time code sent to an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
