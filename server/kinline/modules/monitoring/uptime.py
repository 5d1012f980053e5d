"""Tells a server outage from an offline phone, so that an outage raises no offline alerts."""

from datetime import timedelta

from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import insert

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.monitoring.models import ServerUptime
from kinline.modules.phones.models import ONLINE_TIMEOUT, ManagedPhone

UPTIME_ROW_ID = 1
API_TIMEOUT = timedelta(minutes=5)
RECONNECT_GRACE_PERIOD = timedelta(minutes=5)
# Fewer phones than this may all lose their connection together by chance.
MIN_PHONES_FOR_OUTAGE = 10
# A care home that loses its connection looks the same, so its alerts are only delayed.
MAX_INFERRED_OUTAGE = timedelta(hours=6)


def record_api_uptime() -> None:
    now = get_current_time()
    outage_seen_at = case(
        (ServerUptime.api_seen_at < now - API_TIMEOUT, now), else_=ServerUptime.outage_seen_at
    )
    db.session.execute(
        insert(ServerUptime)
        .values(id=UPTIME_ROW_ID, api_seen_at=now)
        .on_conflict_do_update(
            index_elements=[ServerUptime.id],
            set_={"api_seen_at": now, "outage_seen_at": outage_seen_at},
        )
    )


def detect_recent_outage() -> bool:
    """Return whether the API is unreachable, or came back too recently for phones to reconnect."""
    now = get_current_time()
    uptime = db.session.get(ServerUptime, UPTIME_ROW_ID)
    if uptime is None:
        return False
    if uptime.api_seen_at < now - API_TIMEOUT or _did_all_phones_disconnect_together():
        uptime.outage_seen_at = now
    return (
        uptime.outage_seen_at is not None and now - uptime.outage_seen_at < RECONNECT_GRACE_PERIOD
    )


def _did_all_phones_disconnect_together() -> bool:
    """Detects a failure in front of the API, such as the proxy, DNS or a certificate."""
    last_request_at = db.session.scalar(select(func.max(ManagedPhone.last_seen_at)))
    if last_request_at is None:
        return False
    if not ONLINE_TIMEOUT < get_current_time() - last_request_at <= MAX_INFERRED_OUTAGE:
        return False
    statement = select(func.count()).where(
        ManagedPhone.last_seen_at >= last_request_at - ONLINE_TIMEOUT
    )
    return db.session.execute(statement).scalar_one() >= MIN_PHONES_FOR_OUTAGE
