"""A sweep handles many phones in one transaction."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, update

from kinline.modules.monitoring.tasks import check_all_batteries
from kinline.modules.notifications.models import Delivery
from kinline.modules.phones.models import ManagedPhone
from tests.support.alerting import list_alerts
from tests.support.clients import pair_phone
from tests.support.concurrency import wait_until
from tests.support.row_locks import wait_for_blocked_query


@pytest.fixture
def stranger_phone(stranger_client):
    return pair_phone(stranger_client, "Walter")


@pytest.fixture(autouse=True)
def set_low_batteries(phone, stranger_phone, database):
    database.execute(
        update(ManagedPhone).values(battery_pct=9, telemetry_at=ManagedPhone.paired_at)
    )
    database.commit()


@pytest.mark.parametrize("batch_size", [1, 2])
def test_each_alert_goes_only_to_the_caregivers_of_its_phone(
    batch_size, owner_client, phone, stranger_client, stranger_phone, database, monkeypatch
):
    monkeypatch.setattr("kinline.modules.phones.service.LOCK_BATCH_SIZE", batch_size)

    check_all_batteries()

    rows = database.execute(select(Delivery.account_id, Delivery.phone_id))
    assert {(str(account_id), str(phone_id)) for account_id, phone_id in rows} == {
        (owner_client.account_id, phone.id),
        (stranger_client.account_id, stranger_phone.id),
    }


def test_each_event_goes_only_to_the_caregivers_of_its_phone(owner_client, phone, connect_socket):
    socket = connect_socket(owner_client)

    check_all_batteries()
    owner_client.post(f"{phone.path}/commands", json={"kind": "locate"})

    wait_until(lambda: socket.list_payloads("command"))
    assert [alert["phoneId"] for alert in socket.list_payloads("alert")] == [phone.id]


def test_sweep_holds_no_lock_while_it_waits_for_a_phone(owner_client, phone, database):
    lock_phones = select(ManagedPhone.id).with_for_update(key_share=True, skip_locked=True)
    database.execute(lock_phones.where(ManagedPhone.id == phone.id))

    with ThreadPoolExecutor() as executor:
        executor.submit(check_all_batteries)
        wait_for_blocked_query(database)
        lockable_ids = database.scalars(lock_phones).all()
        database.rollback()

    assert len(lockable_ids) == 2
    assert len(list_alerts(owner_client)) == 1
