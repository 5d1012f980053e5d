from datetime import timedelta

from sqlalchemy import select

from kinline.db import commit_transaction, db
from kinline.jobs import schedule_task
from kinline.modules.phones.service import lock_phone
from kinline.modules.video.models import VideoCall
from kinline.modules.video.termination import end_call_if_expired, find_expiry_reason


@schedule_task(timedelta(seconds=5))
def end_expired_video_calls() -> None:
    """End the calls that nobody answered, and those whose peer vanished."""
    for call in db.session.scalars(select(VideoCall)).all():
        if find_expiry_reason(call):
            end_call_if_expired(lock_phone(call.phone_id))
            commit_transaction()
