from datetime import timedelta

import pytest

from kinline.pagination import PAGE_SIZE
from tests.support.alerting import list_active_alert_kinds, list_alerts, send_telemetry
from tests.support.clients import pair_phone
from tests.support.device_calls import dial_emergency_number


def test_inbox_pages_through_every_phone_newest_first(owner_client, phone):
    phones = [phone, pair_phone(owner_client, "Walter")] * (PAGE_SIZE // 2 + 1)
    for dialing_phone in phones:
        dial_emergency_number(dialing_phone)

    first_page = owner_client.get("/alerts").json
    last_page = owner_client.get("/alerts", query_string={"cursor": first_page["nextCursor"]}).json

    alerts = first_page["items"] + last_page["items"]
    assert [alert["phoneId"] for alert in alerts] == [item.id for item in reversed(phones)]
    assert last_page["nextCursor"] is None


def test_inbox_omits_the_alerts_of_other_phones(stranger_client, alert_path):
    pair_phone(stranger_client)

    assert list_alerts(stranger_client) == []


def test_read_state_is_per_caregiver(owner_client, comanager_client, alert_path):
    owner_client.post(f"{alert_path}/read")
    owner_client.post(f"{alert_path}/read")

    assert list_alerts(comanager_client)[0]["readBy"] == [owner_client.account_id]


def test_read_all_marks_only_the_alerts_of_a_caregiver(owner_client, contact_client, alert_path):
    contact_client.post("/alerts/read")
    owner_client.post("/alerts/read")
    owner_client.post("/alerts/read")

    assert list_alerts(owner_client)[0]["readBy"] == [owner_client.account_id]


@pytest.mark.parametrize("clock_offset", [timedelta(days=1), timedelta(minutes=-1)])
def test_read_all_marks_an_alert_raised_since_the_previous_read_all(
    clock_offset, owner_client, phone, time_machine
):
    owner_client.post("/alerts/read")
    time_machine.shift(clock_offset)
    dial_emergency_number(phone)
    time_machine.shift(timedelta(days=1))

    owner_client.post("/alerts/read")

    assert list_alerts(owner_client)[0]["readBy"] == [owner_client.account_id]


def test_first_acknowledgement_stays(owner_client, comanager_client, alert_path):
    comanager_client.post(f"{alert_path}/acknowledge")

    alert = owner_client.post(f"{alert_path}/acknowledge").json

    assert alert["acknowledgedBy"] == comanager_client.account_id


def test_other_caregivers_see_who_acknowledged(
    owner_client, comanager_client, alert_path, connect_socket
):
    socket = connect_socket(owner_client)

    comanager_client.post(f"{alert_path}/acknowledge")

    [alert] = socket.list_payloads("alert")
    assert alert["acknowledgedByAccount"]["displayName"] == "Daniel"


def test_each_emergency_is_resolved_separately(owner_client, phone, alert_path):
    dial_emergency_number(phone)

    resolved_alert = owner_client.post(f"{alert_path}/resolve").json

    assert owner_client.get("/alerts?resolved=true").json["items"] == [resolved_alert]
    assert list_active_alert_kinds(owner_client) == ["emergency"]


def test_caregiver_cannot_resolve_other_kinds(owner_client, phone):
    send_telemetry(phone, batteryPct=10)
    [alert] = list_alerts(owner_client)

    assert owner_client.post(f"/alerts/{alert['id']}/resolve").status_code == 422
