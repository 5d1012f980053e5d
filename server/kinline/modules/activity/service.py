"""Call statistics. Day boundaries are computed here and the rows are aggregated in SQL."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, case, func, literal, or_, select
from sqlalchemy.dialects.postgresql import array

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.accounts.models import Account
from kinline.modules.activity.schemas import ActivityResponse, CallPartner, DailyCallCount
from kinline.modules.calls.models import IS_COUNTED_CALL, CallDirection, CallRecord
from kinline.modules.contacts.models import Contact
from kinline.modules.phones.models import ManagedPhone
from kinline.phone_numbers import format_number

TOP_PARTNER_COUNT = 8
NIGHT_START_HOUR = 22
NIGHT_END_HOUR = 6


def get_activity(phone: ManagedPhone, day_count: int) -> ActivityResponse:
    day_starts = [phone.get_day_start(days_ago) for days_ago in reversed(range(day_count))]
    in_period = build_period_condition(phone, day_count)
    # Today is not over, so the previous period ends at the same time of day.
    previous_end = phone.to_local_time(get_current_time()) - timedelta(days=day_count)
    in_previous_period = and_(
        build_period_condition(phone, 2 * day_count), CallRecord.started_at <= previous_end
    )
    items = _count_calls_per_day(day_starts, in_period)
    partners = _list_partners(phone, in_period)
    total_duration_sec = db.session.scalar(
        select(func.sum(CallRecord.duration_sec)).where(in_period, IS_COUNTED_CALL)
    )
    return ActivityResponse(
        items=items,
        call_count=sum(item.count for item in items),
        previous_call_count=count_calls(in_previous_period, IS_COUNTED_CALL),
        total_duration_sec=total_duration_sec or 0,
        partner_count=len(partners),
        top_partners=partners[:TOP_PARTNER_COUNT],
        night_call_count=count_calls(
            in_period,
            CallRecord.direction == CallDirection.OUTGOING,
            ~_build_daytime_condition(day_starts),
        ),
    )


def build_period_condition(phone: ManagedPhone, day_count: int) -> ColumnElement[bool]:
    """True for the calls of `phone` on the last `day_count` local days, including today."""
    return and_(
        # The subquery hides the id from the planner. For a phone with a long history, it would
        # expect many recent calls too, and scan the recent calls of every phone.
        CallRecord.phone_id == select(literal(phone.id)).scalar_subquery(),
        CallRecord.started_at >= phone.get_day_start(days_ago=day_count - 1),
        CallRecord.started_at < phone.get_day_start(days_ago=-1),
    )


def count_calls(*conditions: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).where(*conditions)).scalar_one()


def _build_daytime_condition(day_starts: list[datetime]) -> ColumnElement[bool]:
    daytime_ranges = [
        and_(
            CallRecord.started_at >= day_start.replace(hour=NIGHT_END_HOUR),
            CallRecord.started_at < day_start.replace(hour=NIGHT_START_HOUR),
        )
        for day_start in day_starts
    ]
    return or_(*daytime_ranges)


def _count_calls_per_day(
    day_starts: list[datetime], in_period: ColumnElement[bool]
) -> list[DailyCallCount]:
    # width_bucket returns the 1-based index of the last boundary at or before the call.
    day_index = func.width_bucket(CallRecord.started_at, array(day_starts)).label("day_index")
    statement = select(day_index, func.count()).where(in_period, IS_COUNTED_CALL)
    count_by_index = dict(db.session.execute(statement.group_by("day_index")).all())
    return [
        DailyCallCount(date=day_start.date(), count=count_by_index.get(index, 0))
        for index, day_start in enumerate(day_starts, start=1)
    ]


def _list_partners(phone: ManagedPhone, in_period: ColumnElement[bool]) -> list[CallPartner]:
    is_contact = and_(Contact.phone_id == phone.id, Contact.number == CallRecord.number)
    # A video call from an account without a number is identified by the account.
    caller_account_id = case((CallRecord.number.is_(None), CallRecord.account_id))
    rows = db.session.execute(
        select(
            Contact.id.label("contact_id"),
            CallRecord.number,
            func.coalesce(Contact.name, func.max(Account.display_name)).label("name"),
            func.coalesce(Contact.photo_url, func.max(Account.photo_url)).label("photo_url"),
            func.count().label("call_count"),
            func.max(CallRecord.started_at).label("last_call_at"),
        )
        .select_from(CallRecord)
        .outerjoin(Contact, is_contact)
        .outerjoin(Account, Account.id == CallRecord.account_id)
        .where(in_period, IS_COUNTED_CALL)
        .group_by(Contact.id, CallRecord.number, caller_account_id)
        .order_by(func.count().desc(), func.max(CallRecord.started_at).desc())
    )
    return [
        CallPartner.from_row(
            row,
            formatted_number=row.number and format_number(row.number, phone.region_code),
            last_call_at=phone.to_local_time(row.last_call_at),
        )
        for row in rows
    ]
