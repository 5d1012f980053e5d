from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select, update

from kinline.clock import get_current_time
from kinline.modules.accounts.models import AuthSession, EmailCode
from kinline.modules.alerts.models import Alert
from kinline.modules.audit.models import AuditEvent
from kinline.modules.calls.models import CallRecord
from kinline.modules.commands.models import Command
from kinline.modules.maintenance import retention, tasks
from kinline.modules.media.models import MediaFile
from kinline.modules.notifications.models import Delivery, DeliveryStatus
from tests.support.clients import DeviceClient, pair_phone
from tests.support.factories import CallBodyFactory, ContactBodyFactory, build_image

parametrize_sweeps = pytest.mark.parametrize(
    ("sweep", "model", "period"),
    [
        (retention.delete_old_commands, Command, timedelta(days=90)),
        (retention.delete_old_deliveries, Delivery, timedelta(days=90)),
        (retention.delete_old_alerts, Alert, timedelta(days=730)),
        (retention.delete_old_audit_events, AuditEvent, timedelta(days=730)),
        (retention.delete_old_call_records, CallRecord, timedelta(days=730)),
        (tasks.delete_expired_codes, EmailCode, timedelta(minutes=10)),
        (tasks.delete_expired_sessions, AuthSession, timedelta(days=180)),
        (tasks.delete_unreferenced_media, MediaFile, timedelta(days=1)),
    ],
)
MARGIN = timedelta(minutes=5)
TEN_YEARS = timedelta(days=3650)


def run_sweep_after(sweep, delay):
    with time_machine.travel(get_current_time() + delay):
        sweep()


def count_rows(database, model):
    return database.scalar(select(func.count()).select_from(model))


def dial_emergency(device_client):
    device_client.post("/device/calls", json=CallBodyFactory(direction="out", number="911"))


@pytest.fixture
def history(owner_client, phone):
    dial_emergency(phone.device_client)
    (alert,) = owner_client.get("/alerts").json["items"]
    owner_client.post(f"/alerts/{alert['id']}/resolve")
    owner_client.post("/auth/code", json={"email": owner_client.email})
    owner_client.upload_file(phone, build_image())


@parametrize_sweeps
def test_rows_are_kept_during_their_period(history, database, sweep, model, period):
    row_count = count_rows(database, model)

    run_sweep_after(sweep, period - MARGIN)

    assert count_rows(database, model) == row_count > 0


@parametrize_sweeps
def test_rows_are_deleted_after_their_period(history, database, sweep, model, period):
    run_sweep_after(sweep, period + MARGIN)

    assert count_rows(database, model) == 0


def test_unresolved_alert_is_kept(device_client, database):
    dial_emergency(device_client)

    run_sweep_after(retention.delete_old_alerts, TEN_YEARS)

    assert count_rows(database, Alert) == 1


def test_unacknowledged_command_is_kept(owner_client, phone, database):
    owner_client.post(f"{phone.path}/contacts", json=ContactBodyFactory())

    run_sweep_after(retention.delete_old_commands, TEN_YEARS)

    assert count_rows(database, Command) == 1


def test_pending_deliveries_are_kept(history, database):
    row_count = database.execute(update(Delivery).values(status=DeliveryStatus.PENDING)).rowcount
    database.commit()

    run_sweep_after(retention.delete_old_deliveries, TEN_YEARS)

    assert count_rows(database, Delivery) == row_count > 0


def test_photo_of_a_contact_is_kept(owner_client, phone):
    photo_url = owner_client.upload_file(phone, build_image()).json["url"]
    owner_client.post(f"{phone.path}/contacts", json=ContactBodyFactory(photoUrl=photo_url))

    run_sweep_after(tasks.delete_unreferenced_media, TEN_YEARS)

    assert owner_client.get(photo_url).status_code == 200


def test_only_unpaired_devices_are_deleted(app, device_client):
    unpaired_client = DeviceClient(app)

    run_sweep_after(tasks.delete_expired_codes, timedelta(days=31))

    assert unpaired_client.post("/device/heartbeat").status_code == 401
    assert device_client.post("/device/heartbeat").status_code == 200


def test_sweep_covers_every_batch(owner_client, database, monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    for _ in range(3):
        pair_phone(owner_client)

    run_sweep_after(retention.delete_old_commands, TEN_YEARS)

    assert count_rows(database, Command) == 0
