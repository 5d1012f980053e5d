"""The base class of all request, response and event schemas, and the field types they share."""

import re
import unicodedata
from datetime import UTC, datetime, time
from functools import cache
from typing import Annotated, Self
from uuid import UUID, uuid4
from zoneinfo import available_timezones

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from kinline.errors import ErrorCode

# Control characters, surrogates, zero-width spaces and bidirectional marks. U+200C and U+200D
# are kept: emoji sequences and several scripts need them.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\u00ad\u200b\u200e\u200f"
    r"\u202a-\u202e\u2060-\u2069\ufeff\ud800-\udfff]"
)
CLOCK_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9000, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON. Unknown fields are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )

    @classmethod
    def from_row(cls, row: object, **overrides: object) -> Self:
        """Build the schema from `overrides`, and from `row`'s attributes for the other fields."""
        values = {name: getattr(row, name) for name in cls.model_fields if name not in overrides}
        return cls.model_validate(values | overrides)


class CreateRequest(Schema):
    id: UUID = Field(
        default_factory=uuid4,
        description="Chosen by the client, so that repeating the request creates one item.",
    )


def create_field_error(code: ErrorCode, message: str) -> PydanticCustomError:
    """Return the exception with which a validator reports `code` for its field."""
    return PydanticCustomError(code.value, "{message}", {"message": message})


def normalize_text(text: str) -> str:
    """Return `text` as one trimmed NFC line without invisible characters."""
    visible_text = INVISIBLE_CHARACTERS.sub("", text)
    return unicodedata.normalize("NFC", " ".join(visible_text.split()))


def _normalize_if_text(value: object) -> object:
    return normalize_text(value) if isinstance(value, str) else value


def _parse_email(text: str) -> str:
    address = normalize_text(text).removeprefix("mailto:")
    try:
        result = validate_email(
            address, check_deliverability=False, allow_display_name=True, test_environment=True
        )
    except EmailNotValidError as error:
        raise create_field_error(ErrorCode.EMAIL_INVALID, str(error)) from error
    return result.normalized.lower()


@cache
def _get_time_zone_names() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def _check_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise create_field_error(ErrorCode.TIME_ZONE_UNKNOWN, "expected an IANA time zone name")
    return name


def _parse_region_code(text: str) -> str:
    region_code = text.strip().upper()
    if region_code not in phonenumbers.SUPPORTED_REGIONS:
        raise create_field_error(ErrorCode.REGION_UNKNOWN, "expected an ISO 3166-1 alpha-2 code")
    return region_code


def _check_clock_time_format(value: object) -> object:
    if isinstance(value, time) or (isinstance(value, str) and re.match(CLOCK_TIME_PATTERN, value)):
        return value
    raise create_field_error(ErrorCode.INVALID_INPUT, "expected HH:mm")


def _convert_instant_to_utc(instant: datetime) -> datetime:
    if not MIN_INSTANT <= instant <= MAX_INSTANT:
        raise create_field_error(ErrorCode.OUT_OF_RANGE, "expected a year from 1970 to 8999")
    return instant.astimezone(UTC)


# List it after a `Field` with length limits, which then apply to the normalized text.
NormalizeText = BeforeValidator(_normalize_if_text)

SortUnique = AfterValidator(lambda values: sorted(set(values)))

Name = Annotated[str, Field(min_length=1, max_length=40), NormalizeText]
NoteText = Annotated[str, Field(min_length=1, max_length=120), NormalizeText]
EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(_parse_email)]
NumberText = Annotated[str, Field(max_length=100), NormalizeText]
MediaUrl = Annotated[str, Field(pattern=r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(_check_time_zone)]
RegionCode = Annotated[str, Field(max_length=8), AfterValidator(_parse_region_code)]
Instant = Annotated[AwareDatetime, AfterValidator(_convert_instant_to_utc)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
ClockTime = Annotated[
    time,
    BeforeValidator(_check_clock_time_format),
    PlainSerializer(lambda value: value.strftime("%H:%M"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": CLOCK_TIME_PATTERN}),
]
