from datetime import timedelta

from sqlalchemy import select

from kinline.db import db
from kinline.jobs import schedule_task
from kinline.modules.phones.service import lock_phones_in_batches
from kinline.modules.video.models import VideoCall
from kinline.modules.video.termination import end_expired_calls, find_expiry_reason


@schedule_task(timedelta(seconds=5))
def end_expired_video_calls() -> None:
    """End the calls that nobody answered, and those whose peer vanished."""
    calls = db.session.scalars(select(VideoCall))
    expired_phone_ids = [call.phone_id for call in calls if find_expiry_reason(call)]
    for phone_ids in lock_phones_in_batches(expired_phone_ids):
        end_expired_calls(phone_ids)
