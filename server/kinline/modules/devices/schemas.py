from datetime import datetime

from kinline.schemas import NumberText, RegionCode, Schema, TimeZoneName


class DeviceRegistrationRequest(Schema):
    time_zone: TimeZoneName
    region_code: RegionCode
    number: NumberText | None = None


class PairingCodeResponse(Schema):
    pairing_code: str
    pairing_expires_at: datetime


class DeviceRegistrationResponse(PairingCodeResponse):
    device_token: str
