from datetime import UTC, datetime

from sqlalchemy import Engine, event

from tests.support.alerting import send_telemetry
from tests.support.clients import pair_phone
from tests.support.device_calls import dial_emergency_number, report_call
from tests.support.factories import GeofenceBodyFactory


def count_queries(client, path):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    response = client.get(path)
    event.remove(Engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200
    return len(statements)


def test_query_count_is_independent_of_phone_count(owner_client, phone):
    expected_count = count_queries(owner_client, "/phones")
    for _ in range(4):
        other_phone = pair_phone(owner_client)
        owner_client.post(f"{other_phone.path}/geofences", json=GeofenceBodyFactory())
        dial_emergency_number(other_phone)

    assert count_queries(owner_client, "/phones") == expected_count > 0


def test_active_alerts_are_listed_most_severe_first(owner_client, phone):
    send_telemetry(phone, batteryPct=10)
    dial_emergency_number(phone)
    dial_emergency_number(phone)

    [item] = owner_client.get("/phones").json["items"]

    assert (item["activeAlertCount"], item["activeAlertKinds"]) == (3, ["emergency", "lowBattery"])


def test_calls_today_start_at_the_midnight_of_the_phone(owner_client, phone, time_machine):
    time_machine.move_to(datetime(2025, 1, 15, 12, tzinfo=UTC))
    report_call(phone, startedAt="2025-01-14T23:59:00-05:00")
    report_call(phone, startedAt="2025-01-15T00:00:00-05:00")

    assert owner_client.get(phone.path).json["callsToday"] == 1


def test_summary_reports_the_tile_figures(owner_client, phone, comanager_client, contact_client):
    report_call(phone)
    report_call(phone, outcome="missed")
    phone.device_client.acknowledge_commands()

    assert owner_client.get(f"{phone.path}/summary").json == {
        "contactCount": 1,
        "nextReminderAt": None,
        "missedCallsToday": 1,
        "callsThisWeek": 1,
        "settingsSyncStatus": "applied",
        "videoCallsEnabled": True,
        "emergencyMode": "normal",
        "isEmergencyReviewed": False,
        "caregiverCount": 2,
        "hasInvitedMember": True,
    }
