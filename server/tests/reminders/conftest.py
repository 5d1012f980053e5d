from datetime import datetime

import pytest


@pytest.fixture(autouse=True)
def freeze_time_on_wednesday_morning(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-09T08:00-04:00"), tick=False)
