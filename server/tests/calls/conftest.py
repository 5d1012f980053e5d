import pytest

from tests.support.device_calls import LOCAL_NOON


@pytest.fixture(autouse=True)
def freeze_time_at_local_noon(time_machine):
    time_machine.move_to(LOCAL_NOON, tick=False)
