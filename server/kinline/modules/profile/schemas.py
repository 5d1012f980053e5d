from pydantic import Field

from kinline.localization import Language
from kinline.schemas import MediaUrl, Name, NumberText, RegionCode, Schema


class AccountUpdateRequest(Schema):
    display_name: Name
    phone_number: NumberText | None
    region_code: RegionCode | None = Field(
        default=None, description="The region of a national `phoneNumber`."
    )
    photo_url: MediaUrl | None
    language: Language
    email_alerts_enabled: bool
