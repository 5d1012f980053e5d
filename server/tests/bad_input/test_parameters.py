from itertools import product
from urllib.parse import quote

from tests.bad_input.values import BAD_TEXTS

BAD_AUTHORIZATION_HEADERS = [
    "Bearer",
    "Bearer a\x00b",
    "Bearer \xff.\xfe.\xfd",
    "Bearer a=b",
    "Basic !",
]


def test_bad_query_parameter_gives_no_server_error(operations, scenario):
    for operation in operations.values():
        for name, value in product(operation.list_parameters("query"), BAD_TEXTS):
            response = operation.send_request(scenario, query_string={name: value})

            assert response.status_code < 500, (operation.name, name, value)


def test_bad_path_parameter_is_refused(operations, scenario):
    for operation in operations.values():
        for name, value in product(operation.list_parameters("path"), filter(None, BAD_TEXTS)):
            response = operation.send_request(scenario, {name: quote(value)})

            assert response.status_code in (404, 422), (operation.name, name, value)


def test_bad_authorization_header_is_unauthenticated(operations, scenario):
    protected = [
        operation for operation in operations.values() if "security" in operation.definition
    ]

    for operation, header in product(protected, BAD_AUTHORIZATION_HEADERS):
        response = operation.send_request(scenario, headers={"Authorization": header})

        assert response.status_code == 401, (operation.name, header)


def test_body_of_another_content_type_is_refused(operations, scenario):
    with_body = [
        operation for operation in operations.values() if "requestBody" in operation.definition
    ]
    content_types = ["text/plain", "multipart/form-data", "multipart/form-data; boundary=x"]

    for operation, content_type in product(with_body, content_types):
        response = operation.send_request(scenario, data=b"--x\r\n\x00", content_type=content_type)

        assert response.status_code == 422, (operation.name, content_type)
