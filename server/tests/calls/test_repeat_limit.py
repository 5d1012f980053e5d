from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.device_calls import format_instant_after_noon, start_call
from tests.support.resources import put_settings


@pytest.mark.parametrize(
    ("repeat_limit", "start_minutes", "expected"),
    [
        pytest.param(0, [0, 1, 2], ["connect", "connect", "connect"], id="off"),
        pytest.param(2, [0, 2, 4], ["connect", "connect", "reject"], id="over-limit"),
        pytest.param(1, [0, 9.99], ["connect", "reject"], id="inside-window"),
        pytest.param(1, [0, 10], ["connect", "connect"], id="outside-window"),
        pytest.param(1, [0, 9, 11], ["connect", "reject", "connect"], id="rejected-not-counted"),
        pytest.param(1, [5, 0], ["connect", "connect"], id="later-call-not-counted"),
    ],
)
def test_repeat_limit_counts_connected_calls_in_the_window(
    owner_client, phone, repeat_limit, start_minutes, expected
):
    put_settings(owner_client, phone, repeatLimit=repeat_limit, repeatWindowMin=10)

    decisions = [
        start_call(phone, startedAt=format_instant_after_noon(minutes=minutes))
        for minutes in start_minutes
    ]

    assert [decision["action"] for decision in decisions] == expected


@pytest.mark.parametrize("earlier_call", [{"number": "+12025550143"}, {"direction": "out"}])
def test_repeat_limit_is_per_number_and_direction(owner_client, phone, earlier_call):
    put_settings(owner_client, phone, repeatLimit=1)
    start_call(phone, **earlier_call)

    assert start_call(phone)["action"] == "connect"


def test_withheld_calls_are_not_repeats(owner_client, phone):
    put_settings(owner_client, phone, repeatLimit=1)
    start_call(phone, number=None)

    assert start_call(phone, number=None)["action"] == "connect"


@pytest.mark.parametrize(("is_applied", "action"), [(False, "connect"), (True, "reject")])
def test_outgoing_repeat_limit_has_its_own_switch(owner_client, phone, is_applied, action):
    put_settings(owner_client, phone, repeatLimit=1, repeatLimitAppliesToOutgoing=is_applied)
    start_call(phone, direction="out")

    assert start_call(phone, direction="out")["action"] == action


def test_repeated_request_counts_as_one_call(owner_client, phone):
    put_settings(owner_client, phone, repeatLimit=2)
    run_concurrently([partial(start_call, phone, id=str(uuid4()))] * 3)

    assert start_call(phone)["action"] == "connect"
