import pytest

from tests.support.alerting import list_alerts
from tests.support.device_calls import dial_emergency_number


@pytest.fixture
def alert_path(owner_client, comanager_client, phone):
    """The path of an emergency alert."""
    dial_emergency_number(phone)
    return f"/alerts/{list_alerts(owner_client)[0]['id']}"
