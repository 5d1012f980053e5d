from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from kinline.modules.calls.models import CallAction, CallDirection, CallOutcome
from kinline.modules.calls.rules import (
    CallFacts,
    EmergencyPolicy,
    is_within_quiet_hours,
    screen_call,
)
from kinline.modules.settings.schemas import SettingsValues

CALLS = st.builds(
    CallFacts, recent_call_count=st.integers(0, 12), recent_emergency_dial_count=st.integers(0, 12)
)
PHONE_SETTINGS = st.builds(
    SettingsValues.model_construct,
    block_unknown=st.booleans(),
    quiet_start=st.none() | st.times(),
    quiet_end=st.times(),
    quiet_allow_contacts=st.booleans(),
    quiet_hours_apply_to_outgoing=st.booleans(),
    repeat_limit=st.integers(0, 10),
    repeat_limit_applies_to_outgoing=st.booleans(),
    auto_answer=st.booleans(),
    auto_answer_video=st.booleans(),
)
POLICIES = st.builds(EmergencyPolicy, max_repeat_per_hour=st.integers(1, 10))

use_fixed_seed = settings(derandomize=True, deadline=None, max_examples=300)
given_any_call = given(call=CALLS, phone_settings=PHONE_SETTINGS, policy=POLICIES)


@use_fixed_seed
@given_any_call
def test_no_settings_reject_an_emergency_dial(call, phone_settings, policy):
    dial = replace(call, direction=CallDirection.OUTGOING, is_emergency_number=True)

    decision = screen_call(dial, phone_settings, policy)

    assert decision.action != CallAction.REJECT
    assert decision.outcome == CallOutcome.EMERGENCY


@use_fixed_seed
@given_any_call
def test_no_settings_reject_an_emergency_callback(call, phone_settings, policy):
    callback = replace(
        call, direction=CallDirection.INCOMING, is_callback_window_open=True, is_blocked=False
    )

    assert screen_call(callback, phone_settings, policy).action != CallAction.REJECT


@use_fixed_seed
@given_any_call
def test_no_stranger_is_auto_answered(call, phone_settings, policy):
    decision = screen_call(replace(call, is_contact=False), phone_settings, policy)

    assert decision.action != CallAction.AUTO_ANSWER


@use_fixed_seed
@given_any_call
def test_video_is_never_auto_answered_without_its_switch(call, phone_settings, policy):
    phone_settings.auto_answer_video = False

    decision = screen_call(replace(call, is_video=True), phone_settings, policy)

    assert decision.action != CallAction.AUTO_ANSWER


@use_fixed_seed
@given(local_time=st.times(), bounds=st.lists(st.times(), min_size=2, max_size=2, unique=True))
def test_swapping_the_quiet_hours_bounds_gives_the_complement(local_time, bounds):
    start, end = bounds

    assert is_within_quiet_hours(local_time, start, end) != is_within_quiet_hours(
        local_time, end, start
    )
