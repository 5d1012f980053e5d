from itertools import product

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from tests.bad_input.operations import list_field_paths, replace_field
from tests.bad_input.scenario import BODY_BUILDERS
from tests.bad_input.values import BAD_VALUES, MALFORMED_BODIES

GENERATION_SETTINGS = settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture(scope="session")
def body_operations(operations):
    return [operation for operation in operations.values() if operation.body_schema]


def test_every_route_with_a_json_body_is_covered(body_operations):
    assert {operation.name for operation in body_operations} == BODY_BUILDERS.keys()


@pytest.mark.parametrize("name", BODY_BUILDERS)
def test_bad_field_in_an_accepted_body_gives_no_server_error(name, document, operations, scenario):
    operation, build_body = operations[name], BODY_BUILDERS[name]
    response = operation.send_body(scenario, build_body(scenario))
    assert response.status_code < 300, response.json

    for path, value in product(list_field_paths(document, operation.body_schema), BAD_VALUES):
        # An accepted request uses up the body's version, code or id.
        if response.status_code < 300:
            body = build_body(scenario)
        response = operation.send_body(scenario, replace_field(body, path, value))

        assert response.status_code < 500, (path, value)


def test_malformed_body_is_invalid_input(body_operations, scenario):
    for operation, body in product(body_operations, MALFORMED_BODIES):
        response = operation.send_body(scenario, body)

        assert (response.status_code, response.json["code"]) == (422, "invalidInput"), (
            operation.name,
            body[:20],
        )


def test_generated_body_gives_no_server_error(document, body_operations, scenario):
    schema = schemathesis.openapi.from_dict(document)

    def check_case(operation, case):
        assert operation.send_body(scenario, case.body).status_code < 500

    for operation in body_operations:
        strategy = schema[operation.path][operation.method].as_strategy()
        GENERATION_SETTINGS(given(case=strategy)(check_case))(operation)
