import re
from itertools import product
from uuid import uuid4

import pytest

from tests.access.route_table import CAREGIVER_ROUTES, OWNER_ROUTES, REFUSALS_BY_ROUTE
from tests.support.factories import ContactBodyFactory, GeofenceBodyFactory, ReminderBodyFactory

ROW_ROUTES = [route for route in CAREGIVER_ROUTES + OWNER_ROUTES if route.count("{") == 2]


def call_route(client, route, path_arguments, body=None):
    method, path = route.split()
    return client.open(path.format(**path_arguments), method=method, json=body, buffered=True)


def test_route_table_lists_every_route(app):
    routes = {
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(REFUSALS_BY_ROUTE)


def test_each_route_refuses_exactly_the_listed_callers(
    anonymous_client, clients_by_caller, path_arguments, monkeypatch
):
    # Requests are rolled back, so that every caller finds the same rows.
    monkeypatch.setattr("kinline.db.commit_transaction", lambda: None)
    clients = {"anonymous": anonymous_client, **clients_by_caller}

    refusals_by_route = {route: {} for route in REFUSALS_BY_ROUTE}
    for route, caller in product(REFUSALS_BY_ROUTE, clients):
        status = call_route(clients[caller], route, path_arguments, body={}).status_code
        # The body is validated after authorization, so 422 means that the caller was admitted.
        if status >= 300 and status != 422:
            refusals_by_route[route][caller] = status

    assert refusals_by_route == REFUSALS_BY_ROUTE


def test_rows_of_another_phone_are_missing_under_own_phone(
    stranger_client, stranger_phone, path_arguments
):
    body = ContactBodyFactory() | GeofenceBodyFactory() | ReminderBodyFactory()
    body |= {"role": "owner", "version": 1}
    path_arguments["phone_id"] = stranger_phone.id

    statuses = {
        route: call_route(stranger_client, route, path_arguments, body).status_code
        for route in ROW_ROUTES
    }

    assert statuses == dict.fromkeys(ROW_ROUTES, 404)


@pytest.mark.parametrize("route", ["GET /media/{media_id}", "PUT /device/commands/{command_id}"])
def test_row_of_another_phone_is_missing_for_a_device(route, stranger_phone, path_arguments):
    body = {"status": "applied"}

    assert call_route(stranger_phone.device_client, route, path_arguments, body).status_code == 404


@pytest.mark.parametrize(
    "route", ["GET /phones/{phone_id}", "POST /alerts/{alert_id}/read", "GET /media/{media_id}"]
)
def test_forbidden_and_missing_return_identical_responses_to_a_stranger(
    route, stranger_client, path_arguments
):
    forbidden = call_route(stranger_client, route, path_arguments)
    missing = call_route(stranger_client, route, dict.fromkeys(path_arguments, uuid4()))

    assert forbidden.json == missing.json
