from datetime import timedelta

import time_machine

from kinline.clock import get_current_time
from kinline.modules.health.tasks import record_sweep_heartbeat
from kinline.modules.notifications.models import Channel, Delivery, DeliveryStatus


def get_metrics(client):
    return client.get("/health/metrics").json


def test_liveness_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_readiness_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health/ready").json == {"status": "ok"}


def test_sent_deliveries_have_no_age(owner_client):
    owner_client.post("/account/test-alert")

    with time_machine.travel(get_current_time() + timedelta(hours=1)):
        assert get_metrics(owner_client)["oldestUnsentDeliveryAgeSec"] == 0


def test_age_is_that_of_the_oldest_pending_delivery(owner_client, database):
    now = get_current_time().replace(microsecond=0)
    database.add_all(
        Delivery(
            account_id=owner_client.account_id,
            channel=Channel.PUSH,
            kind="test",
            title="Title",
            body="Body",
            status=DeliveryStatus.PENDING,
            created_at=now - timedelta(seconds=age_seconds),
        )
        for age_seconds in (30, 90)
    )
    database.commit()

    with time_machine.travel(now, tick=False):
        assert get_metrics(owner_client)["oldestUnsentDeliveryAgeSec"] == 90


def test_sweeps_count_as_running_once_their_heartbeat_ran(anonymous_client):
    assert get_metrics(anonymous_client)["sweepsRunning"] is False

    record_sweep_heartbeat()

    assert get_metrics(anonymous_client)["sweepsRunning"] is True
