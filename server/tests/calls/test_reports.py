from uuid import uuid4

import pytest

from tests.support.clients import pair_phone
from tests.support.device_calls import report_call, start_call
from tests.support.resources import list_items, list_values, put_settings

CALL_ID = str(uuid4())


@pytest.mark.parametrize("block_unknown", [False, True])
def test_same_id_gets_the_same_answer_after_a_settings_change(owner_client, phone, block_unknown):
    put_settings(owner_client, phone, blockUnknown=block_unknown)
    decision = start_call(phone, id=CALL_ID)

    put_settings(owner_client, phone, blockUnknown=not block_unknown)

    assert start_call(phone, id=CALL_ID) == decision


def test_same_id_gets_the_same_answer_after_the_call_ended(phone):
    decision = start_call(phone, id=CALL_ID)

    report_call(phone, id=CALL_ID, outcome="missed")

    assert start_call(phone, id=CALL_ID) == decision


def test_repeated_report_completes_one_record(owner_client, phone):
    start_call(phone, id=CALL_ID)

    for _ in range(2):
        assert report_call(phone, id=CALL_ID, durationSec=95).status_code == 204

    [call] = list_items(owner_client, phone, "calls")
    assert (call["outcome"], call["durationSec"]) == ("answered", 95)


def test_late_upload_keeps_the_decision_of_the_device(owner_client, phone):
    report_call(phone, outcome="quiet", screeningReason="quietHours")

    [call] = list_items(owner_client, phone, "calls")
    assert (call["outcome"], call["screeningReason"]) == ("quiet", "quietHours")


def test_call_connected_despite_a_rejection_has_no_reason(owner_client, phone):
    put_settings(owner_client, phone, blockUnknown=True)
    start_call(phone, id=CALL_ID)

    report_call(phone, id=CALL_ID, outcome="answered")

    assert list_values(owner_client, phone, "calls", "screeningReason") == [None]


@pytest.mark.parametrize("block_unknown", [False, True])
def test_call_rejected_from_the_cached_config_has_the_reason_of_the_device(
    owner_client, phone, block_unknown
):
    put_settings(owner_client, phone, blockUnknown=block_unknown)
    start_call(phone, id=CALL_ID)

    report_call(phone, id=CALL_ID, outcome="quiet", screeningReason="quietHours")

    assert list_values(owner_client, phone, "calls", "screeningReason") == ["quietHours"]


def test_report_cannot_change_the_call_of_another_phone(owner_client, stranger_client, phone):
    report_call(phone, id=CALL_ID, outcome="missed")

    report_call(pair_phone(stranger_client), id=CALL_ID, outcome="answered")

    assert list_values(owner_client, phone, "calls", "outcome") == ["missed"]


def test_caregiver_receives_the_start_and_the_end_of_a_call(owner_client, phone, connect_socket):
    socket = connect_socket(owner_client)

    start_call(phone, id=CALL_ID)
    report_call(phone, id=CALL_ID)

    assert [event["outcome"] for event in socket.list_payloads("call")] == [None, "answered"]
