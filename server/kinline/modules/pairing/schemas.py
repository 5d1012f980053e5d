from pydantic import Field

from kinline.schemas import MediaUrl, Name, NumberText, RegionCode, Schema, TimeZoneName


class PairingCodeRequest(Schema):
    code: str = Field(max_length=64, description="Case, spaces and dashes are ignored.")


class PairRequest(PairingCodeRequest):
    senior_name: Name


class PhoneValues(Schema):
    """The editable fields."""

    senior_name: Name
    photo_url: MediaUrl | None
    number: NumberText | None
    time_zone: TimeZoneName
    region_code: RegionCode


class PhoneUpdateRequest(PhoneValues):
    version: int


class TimeZoneOption(Schema):
    """`city` and `country` are in the account's language."""

    time_zone: str
    region_code: str
    city: str
    country: str
    utc_offset_min: int


class TimeZoneListResponse(Schema):
    items: list[TimeZoneOption]
