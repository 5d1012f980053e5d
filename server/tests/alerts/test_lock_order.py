"""No caregiver request may stall or deadlock an emergency dial."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event

from sqlalchemy import select

from kinline.modules.alerts.models import Alert
from kinline.modules.phones.models import ManagedPhone
from tests.support.device_calls import dial_emergency_number
from tests.support.row_locks import wait_for_blocked_query

TIMEOUT_SECONDS = 10


def test_read_all_holds_no_alert_while_a_device_request_runs(owner_client, phone, database):
    dial_emergency_number(phone)
    dial_emergency_number(phone)
    # The locks of a device request that has resolved one alert and is about to resolve another.
    database.execute(select(ManagedPhone.id).with_for_update(key_share=True))
    database.execute(select(Alert.id).order_by(Alert.created_at.desc()).limit(1).with_for_update())

    with ThreadPoolExecutor() as executor:
        executor.submit(owner_client.post, "/alerts/read")
        wait_for_blocked_query(database)
        lockable_ids = database.scalars(select(Alert.id).with_for_update(skip_locked=True)).all()
        database.rollback()

    assert len(lockable_ids) == 2


def test_account_deletion_behind_a_hanging_gateway_does_not_block_a_dial(
    comanager_client, phone, gateways, database, monkeypatch
):
    is_sending, is_released = Event(), Event()

    def block_first_send(email):
        if not is_sending.is_set():
            is_sending.set()
            is_released.wait()

    monkeypatch.setattr(gateways.mail, "send", block_first_send)

    with ThreadPoolExecutor() as executor:
        try:
            executor.submit(comanager_client.post, "/account/test-alert")
            assert is_sending.wait(TIMEOUT_SECONDS)
            executor.submit(comanager_client.delete, "/account")
            wait_for_blocked_query(database)
            decision = executor.submit(dial_emergency_number, phone).result(TIMEOUT_SECONDS)
        finally:
            is_released.set()

    assert decision["action"] == "connect"
