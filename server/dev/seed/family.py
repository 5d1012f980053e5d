"""A sample family: two phones, an owner, a co-manager and a video caller."""

from dev.seed.builders import (
    add_account,
    add_contact,
    add_member,
    add_phone,
    add_reminder,
    change_settings,
)
from dev.seed.history import add_call_history, add_recent_video_call, add_resolved_alert
from kinline.db import commit_transaction
from kinline.modules.accounts.models import Account
from kinline.modules.accounts.passwords import hash_password
from kinline.modules.accounts.service import find_account
from kinline.modules.alerts.models import AlertKind
from kinline.modules.devices.schemas import DeviceRegistrationRequest
from kinline.modules.emergency.models import EmergencyMode
from kinline.modules.emergency.schemas import EmergencyUpdateRequest
from kinline.modules.emergency.service import get_emergency_config, update_emergency_config
from kinline.modules.geofences.schemas import GeofenceCreateRequest
from kinline.modules.geofences.service import create_geofence

TEST_LOGINS = "maya@example.com (owner), daniel@example.com (co-manager), leo@example.com (contact)"
TEST_PASSWORD = "kinline-dev"
MAYA_NUMBER = "+12025550111"
DANIEL_NUMBER = "+12025550122"


def seed_family() -> None:
    if any(find_account(f"{name}@example.com") for name in ("maya", "daniel", "leo")):
        return
    password_hash = hash_password(TEST_PASSWORD)
    maya = add_account("Maya", password_hash, MAYA_NUMBER)
    daniel = add_account("Daniel", password_hash)
    leo = add_account("Leo", password_hash)
    _seed_rose(owner=maya, comanager=daniel, video_caller=leo)
    _seed_walter(owner=maya)
    commit_transaction()


def _seed_rose(*, owner: Account, comanager: Account, video_caller: Account) -> None:
    registration = DeviceRegistrationRequest(
        time_zone="Europe/Helsinki", region_code="FI", number="+358412345678"
    )
    access = add_phone(owner, "Rose", registration)
    comanager_access = add_member(access, comanager)

    maya = add_contact(access, "Maya", MAYA_NUMBER, video_allowed=True)
    add_contact(access, "Daniel", DANIEL_NUMBER)
    leo = add_contact(access, "Leo", "+12025550133", video_allowed=True)
    add_member(access, video_caller, leo)
    add_contact(access, "June", "+358412345601")
    add_contact(comanager_access, "Priya", "+358412345602")
    add_contact(access, "Sam", "+358412345603")

    add_reminder(
        access,
        text="Take the blue pill with breakfast",
        time="09:00",
        repeat="daily",
        mode="noteAudio",
        audio_source="speech",
    )
    add_reminder(access, text="Lunch is in the fridge", time="12:30", repeat="daily")
    add_reminder(
        comanager_access,
        text="Daniel is bringing dinner tonight",
        time="18:00",
        repeat="weekdays",
        weekdays=[1, 3, 5],
    )
    add_reminder(
        access,
        type="charging",
        text="Time to put your phone on its charger",
        time="20:30",
        repeat="daily",
    )

    create_geofence(
        access, GeofenceCreateRequest(name="Home", lat=60.1671, lng=24.9401, radius_m=100)
    )
    create_geofence(
        access, GeofenceCreateRequest(name="Day centre", lat=60.1745, lng=24.9470, radius_m=80)
    )
    update_emergency_config(
        access,
        EmergencyUpdateRequest.from_row(
            get_emergency_config(access.phone), mode=EmergencyMode.CONFIRM, max_repeat_per_hour=2
        ),
    )
    change_settings(access, block_unknown=True)
    change_settings(access, quiet_start="22:00", quiet_end="07:00")
    change_settings(comanager_access, ring_volume=9)

    add_call_history(access.phone, max_daily_calls=7, unknown_number="+358412345699")
    add_recent_video_call(access.phone, maya, owner, elapsed_fraction=0.7)
    add_recent_video_call(access.phone, leo, video_caller, elapsed_fraction=0.9)
    add_resolved_alert(access.phone, AlertKind.OFFLINE, days_ago=2)
    add_resolved_alert(access.phone, AlertKind.LOW_BATTERY, days_ago=5)


def _seed_walter(*, owner: Account) -> None:
    registration = DeviceRegistrationRequest(
        time_zone="America/New_York", region_code="US", number="+12025550100"
    )
    access = add_phone(owner, "Walter", registration)
    add_contact(access, "Maya", MAYA_NUMBER, video_allowed=True)
    add_contact(access, "Sam", "+12025550144")
    change_settings(access, block_unknown=True, quiet_start="22:00", quiet_end="07:00")
    change_settings(access, large_text=True)

    add_call_history(access.phone, max_daily_calls=2, unknown_number="+12025550148")
