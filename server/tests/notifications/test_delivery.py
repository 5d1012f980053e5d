from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event, Semaphore
from unittest.mock import Mock

import pytest

from kinline.clock import get_current_time
from kinline.gateways.errors import GatewayError
from kinline.modules.notifications import dispatcher
from kinline.modules.notifications.models import Channel
from kinline.modules.notifications.tasks import queue_due_deliveries, send_deliveries
from tests.support.alerting import list_sent_channels, send_telemetry
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.device_calls import dial_emergency_number


@pytest.fixture
def unreachable_broker(monkeypatch):
    """Yields the patch; `undo()` brings the broker back."""
    with monkeypatch.context() as patch:
        patch.setattr(send_deliveries, "delay", Mock(side_effect=ConnectionError))
        yield patch


@pytest.fixture
def failing_sms_send(gateways, monkeypatch, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    monkeypatch.setattr(gateways.sms, "send", Mock(side_effect=GatewayError))
    return gateways.sms.send


def test_emergency_push_and_text_need_no_broker(phone, outbox, unreachable_broker):
    assert dial_emergency_number(phone)["action"] == "connect"
    assert list_sent_channels(outbox) == ["push", "sms"]


def test_emergency_waits_for_a_free_sender_slot(phone, outbox, unreachable_broker, monkeypatch):
    sender_slots = Mock(wraps=Semaphore(0))
    monkeypatch.setitem(dispatcher._sender_slots, Channel.SMS, sender_slots)

    with ThreadPoolExecutor() as executor:
        executor.submit(dial_emergency_number, phone)
        wait_until(lambda: sender_slots.acquire.called)
        sender_slots.release()

    assert "sms" in list_sent_channels(outbox)


def test_sweep_sends_the_rows_of_a_lost_task_once(phone, outbox, unreachable_broker):
    send_telemetry(phone, batteryPct=10)
    assert outbox.list_messages() == []
    unreachable_broker.undo()

    run_concurrently([queue_due_deliveries] * 3)

    assert list_sent_channels(outbox) == ["email", "push", "sms"]


def test_removed_member_gets_no_pending_delivery(
    owner_client, comanager_client, phone, outbox, unreachable_broker
):
    send_telemetry(phone, batteryPct=10)
    owner_client.delete(f"{phone.path}/members/{comanager_client.account_id}")
    outbox.delete_messages()
    unreachable_broker.undo()

    queue_due_deliveries()

    recipients = {message.to for message in outbox.list_messages()}
    assert recipients == {owner_client.account_id, owner_client.email, "+12025550111"}


def test_failing_channel_does_not_stop_the_others(phone, outbox, failing_sms_send):
    dial_emergency_number(phone)

    assert list_sent_channels(outbox) == ["email", "push"]


def test_hanging_channel_leaves_worker_threads_for_the_others(
    owner_client, gateways, outbox, unreachable_broker, monkeypatch
):
    thread_count = dispatcher.MAX_SENDERS_PER_CHANNEL + 1
    is_released = Event()
    monkeypatch.setattr(gateways.mail, "send", lambda email: is_released.wait())
    for _ in range(thread_count):
        owner_client.post("/account/test-alert")

    with ThreadPoolExecutor(thread_count) as worker:
        try:
            for _ in range(thread_count):
                worker.submit(send_deliveries, "email")
            worker.submit(send_deliveries, "sms").result(timeout=10)
        finally:
            is_released.set()

    assert list_sent_channels(outbox) == ["sms"] * thread_count


def test_retry_delay_doubles(failing_sms_send, phone, time_machine):
    send_telemetry(phone, batteryPct=10)

    attempt_counts = []
    for _ in range(7):
        time_machine.shift(timedelta(seconds=5))
        queue_due_deliveries()
        attempt_counts.append(failing_sms_send.call_count)

    assert attempt_counts == [2, 2, 3, 3, 3, 3, 4]


@pytest.mark.parametrize(("is_urgent", "expected_seconds"), [(True, 30), (False, 300)])
def test_retry_delay_is_capped(is_urgent, expected_seconds):
    assert dispatcher.get_retry_delay(3000, is_urgent=is_urgent).seconds == expected_seconds


def test_retry_repeats_the_same_message_until_it_succeeds(failing_sms_send, phone, time_machine):
    dial_emergency_number(phone)
    failing_sms_send.side_effect = None

    for _ in range(2):
        time_machine.shift(timedelta(minutes=1))
        queue_due_deliveries()

    first_attempt, second_attempt = failing_sms_send.call_args_list
    assert first_attempt == second_attempt


def test_retries_stop_after_the_retry_period(failing_sms_send, phone, time_machine):
    dial_emergency_number(phone)

    for _ in range(2):
        time_machine.shift(dispatcher.RETRY_PERIOD + timedelta(minutes=1))
        queue_due_deliveries()

    assert failing_sms_send.call_count == 2
