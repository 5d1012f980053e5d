import pytest

from kinline.modules.calls.models import CallOutcome
from tests.support.device_calls import format_instant_after_noon, report_call
from tests.support.resources import (
    get_field_errors,
    list_items,
    list_values,
    post_contact,
    put_contact,
)


def get_page(client, phone, **query):
    return client.get(f"{phone.path}/calls", query_string=query).json


@pytest.fixture
def page_size(monkeypatch):
    monkeypatch.setattr("kinline.pagination.PAGE_SIZE", 3)
    return 3


def test_history_is_newest_first_with_the_offset_of_the_phone(owner_client, phone):
    report_call(phone, startedAt="2025-11-02T06:10:00Z")
    report_call(phone, startedAt="2025-11-02T05:50:00Z")

    assert list_values(owner_client, phone, "calls", "startedAt") == [
        "2025-11-02T01:10:00-05:00",
        "2025-11-02T01:50:00-04:00",
    ]


def test_pages_list_simultaneous_calls_once_each(owner_client, phone, page_size):
    for _ in range(2 * page_size):
        report_call(phone)

    first_page = get_page(owner_client, phone)
    last_page = get_page(owner_client, phone, cursor=first_page["nextCursor"])

    assert len({call["id"] for call in first_page["items"] + last_page["items"]}) == 2 * page_size
    assert last_page["nextCursor"] is None


def test_new_call_does_not_shift_the_next_page(owner_client, phone, page_size):
    for index in range(page_size + 1):
        report_call(phone, durationSec=index, startedAt=format_instant_after_noon(minutes=-index))
    cursor = get_page(owner_client, phone)["nextCursor"]

    report_call(phone)

    assert list_values(owner_client, phone, "calls", "durationSec", cursor=cursor) == [page_size]


def test_history_is_filtered_by_each_outcome(owner_client, phone):
    for outcome in CallOutcome:
        report_call(phone, direction="out", outcome=outcome)

    for outcome in CallOutcome:
        assert list_values(owner_client, phone, "calls", "outcome", outcome=outcome) == [outcome]


@pytest.mark.parametrize(
    ("field", "value"),
    [("outcome", "lost"), ("cursor", "a"), ("cursor", "W10="), ("cursor", "\u00e9")],
)
def test_invalid_query_names_its_field(owner_client, phone, field, value):
    response = owner_client.get(f"{phone.path}/calls", query_string={field: value})

    assert get_field_errors(response) == (422, {field: "invalidInput"})


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        ("2025550143", "(202) 555-0143"),
        ("+442079460958", "+44 20 7946 0958"),
        ("411", "411"),
        ("+1911", "+1911"),
        (None, None),
    ],
)
def test_number_is_formatted_for_the_region_of_the_phone(owner_client, phone, number, expected):
    report_call(phone, number=number)

    assert list_values(owner_client, phone, "calls", "formattedNumber") == [expected]


def test_new_contact_names_their_earlier_calls(owner_client, phone):
    report_call(phone, number="+12025550143")

    post_contact(owner_client, phone, name="Ana", number="+12025550143")

    assert list_values(owner_client, phone, "calls", "name") == ["Ana"]


def test_call_keeps_its_contact_when_another_takes_over_the_number(owner_client, phone):
    other_contact = post_contact(owner_client, phone, name="Leo").json
    contact = post_contact(owner_client, phone, name="Ana").json
    report_call(phone, number=contact["number"])

    put_contact(owner_client, phone, contact, number="+12025550143")
    put_contact(owner_client, phone, other_contact, number=contact["number"])

    assert list_values(owner_client, phone, "calls", "name") == ["Ana"]


def test_deleting_a_contact_keeps_their_calls(owner_client, phone):
    contact = post_contact(owner_client, phone).json
    report_call(phone, number=contact["number"])

    owner_client.delete(f"{phone.path}/contacts/{contact['id']}")

    [call] = list_items(owner_client, phone, "calls")
    assert (call["number"], call["contactId"]) == (contact["number"], None)


def test_contact_role_sees_no_voice_call(contact_client, video_contact, phone):
    report_call(phone)
    report_call(phone, number=video_contact["number"])

    assert list_items(contact_client, phone, "calls") == []


def test_empty_query_parameters_count_as_absent(owner_client, phone):
    report_call(phone)

    assert list_values(owner_client, phone, "calls", "outcome", outcome="", cursor="") == [
        "answered"
    ]
