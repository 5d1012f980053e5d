import unicodedata
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from kinline.errors import ErrorCode
from kinline.localization import Language
from kinline.schemas import EmailAddress, Name, Schema, create_field_error

MIN_PASSWORD_LENGTH = 8


def _normalize_password(password: str) -> str:
    """Keyboards encode accented letters differently; the same password must hash the same."""
    return unicodedata.normalize("NFKC", password)


def _check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        message = f"expected at least {MIN_PASSWORD_LENGTH} characters"
        raise create_field_error(ErrorCode.PASSWORD_TOO_SHORT, message)
    return password


def _extract_digits(text: str) -> str:
    return "".join(str(int(character)) for character in text if character.isdecimal())


Password = Annotated[str, Field(max_length=256), AfterValidator(_normalize_password)]
NewPassword = Annotated[Password, AfterValidator(_check_password_length)]
OneTimeCode = Annotated[str, Field(max_length=40), AfterValidator(_extract_digits)]


class EmailRequest(Schema):
    email: EmailAddress


class CodeRequest(EmailRequest):
    language: Language = Language.ENGLISH


class RegisterRequest(CodeRequest):
    code: OneTimeCode
    display_name: Name
    password: NewPassword | None = None


class LoginRequest(EmailRequest):
    password: Password | None = None
    code: OneTimeCode | None = None

    @model_validator(mode="after")
    def check_one_credential(self) -> Self:
        if (self.password is None) == (self.code is None):
            raise create_field_error(ErrorCode.REQUIRED, "expected exactly one of password, code")
        return self


class PasswordResetRequest(EmailRequest):
    code: OneTimeCode
    password: NewPassword


class PasswordChangeRequest(Schema):
    """`currentPassword` is required unless the account has no password yet."""

    current_password: Password | None = None
    new_password: NewPassword


class AccountSummary(Schema):
    """What the other caregivers of a phone see of an account."""

    id: UUID
    display_name: str
    photo_url: str | None


class AccountResponse(AccountSummary):
    email: str
    phone_number: str | None
    formatted_phone_number: str | None
    language: Language
    email_alerts_enabled: bool
    has_password: bool
    created_at: datetime


class SessionResponse(Schema):
    token: str
    account: AccountResponse
