from datetime import datetime

import pytest

from kinline.modules.reminders.tasks import check_reminder_occurrences
from tests.support.clients import pair_phone
from tests.support.resources import list_items, post_reminder, put_reminder

FIRST_OCCURRENCE = "2027-06-09T09:00:00-04:00"


def report_occurrence(phone, reminder, status, **fields):
    body = {"occurrenceAt": FIRST_OCCURRENCE, "status": status, **fields}
    return phone.device_client.post(f"/device/reminders/{reminder['id']}/occurrences", json=body)


def get_reminder(client, phone):
    [reminder] = list_items(client, phone, "reminders")
    return reminder


@pytest.fixture
def reminder(owner_client, phone):
    return post_reminder(owner_client, phone, time="09:00", repeat="daily").json


@pytest.fixture
def run_sweep_at(time_machine):
    def run_sweep(instant):
        time_machine.move_to(datetime.fromisoformat(instant))
        check_reminder_occurrences()

    return run_sweep


@pytest.mark.parametrize(("time", "status"), [("09:29:59", None), ("09:30:00", "missed")])
def test_unreported_occurrence_is_missed_after_30_minutes(
    owner_client, phone, reminder, run_sweep_at, time, status
):
    run_sweep_at(f"2027-06-09T{time}-04:00")

    assert get_reminder(owner_client, phone)["lastOccurrenceStatus"] == status


@pytest.mark.parametrize(
    ("reported_statuses", "expected"),
    [
        (["shown"], "shown"),
        (["shown", "acknowledged"], "acknowledged"),
        (["acknowledged", "shown"], "acknowledged"),
    ],
)
def test_reported_status_never_moves_backwards(
    owner_client, phone, reminder, run_sweep_at, reported_statuses, expected
):
    run_sweep_at(FIRST_OCCURRENCE)
    for status in reported_statuses:
        report_occurrence(phone, reminder, status)

    run_sweep_at("2027-06-09T10:00-04:00")

    assert get_reminder(owner_client, phone)["lastOccurrenceStatus"] == expected


def test_late_report_corrects_a_missed_occurrence(owner_client, phone, reminder, run_sweep_at):
    run_sweep_at("2027-06-09T12:00-04:00")

    report_occurrence(phone, reminder, "shown")

    assert get_reminder(owner_client, phone)["lastOccurrenceStatus"] == "shown"


def test_report_of_an_older_occurrence_sets_only_last_shown_at(
    owner_client, phone, reminder, run_sweep_at
):
    run_sweep_at("2027-06-10T12:00-04:00")

    report_occurrence(phone, reminder, "acknowledged")

    stored = get_reminder(owner_client, phone)
    assert (stored["lastOccurrenceStatus"], stored["lastShownAt"]) == ("missed", FIRST_OCCURRENCE)


def test_acknowledgement_keeps_the_reported_shown_at(owner_client, phone, reminder, run_sweep_at):
    shown_at = "2027-06-09T09:10:00-04:00"
    run_sweep_at(shown_at)
    report_occurrence(phone, reminder, "shown", shownAt=shown_at)

    report_occurrence(phone, reminder, "acknowledged")

    assert get_reminder(owner_client, phone)["lastShownAt"] == shown_at


def test_future_report_does_not_hide_a_missed_occurrence(
    owner_client, phone, reminder, run_sweep_at
):
    report_occurrence(phone, reminder, "shown", occurrenceAt="2030-01-01T09:00:00-05:00")

    run_sweep_at("2027-06-09T10:00-04:00")

    assert get_reminder(owner_client, phone)["lastOccurrenceStatus"] == "missed"


def test_report_and_sweep_keep_the_version(owner_client, phone, reminder, run_sweep_at):
    run_sweep_at("2027-06-09T10:00-04:00")
    report_occurrence(phone, reminder, "shown")

    assert get_reminder(owner_client, phone)["version"] == reminder["version"]


def test_inactive_reminder_is_never_missed(owner_client, phone, reminder, run_sweep_at):
    put_reminder(owner_client, phone, reminder, active=False)

    run_sweep_at("2027-06-09T10:00-04:00")

    assert get_reminder(owner_client, phone)["lastOccurrenceStatus"] is None


@pytest.mark.parametrize(("repeat", "is_active"), [("none", False), ("daily", True)])
def test_sweep_deactivates_only_a_one_off_reminder(
    owner_client, phone, run_sweep_at, repeat, is_active
):
    post_reminder(owner_client, phone, repeat=repeat)

    run_sweep_at("2027-06-09T10:00-04:00")

    assert get_reminder(owner_client, phone)["active"] is is_active


def test_repeated_hour_is_not_missed_after_its_first_occurrence_was_shown(
    owner_client, phone, run_sweep_at
):
    occurrence_at = "2027-11-07T01:30:00-04:00"
    reminder = post_reminder(owner_client, phone, time="01:30").json
    run_sweep_at(occurrence_at)
    report_occurrence(phone, reminder, "shown", occurrenceAt=occurrence_at)

    run_sweep_at("2027-11-07T12:00-05:00")

    stored = get_reminder(owner_client, phone)
    assert (stored["lastOccurrenceStatus"], stored["lastOccurrenceAt"]) == ("shown", occurrence_at)


def test_device_cannot_report_the_reminder_of_another_phone(stranger_client, reminder):
    assert report_occurrence(pair_phone(stranger_client), reminder, "shown").status_code == 404
