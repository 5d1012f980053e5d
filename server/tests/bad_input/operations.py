"""The API's operations, as its OpenAPI document describes them."""

import json
from dataclasses import dataclass

SCHEMA_PREFIX = "#/components/schemas/"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return f"{self.method} {self.path}"

    @property
    def body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    def list_parameters(self, location):
        parameters = self.definition.get("parameters", [])
        return [parameter["name"] for parameter in parameters if parameter["in"] == location]

    def send_request(self, scenario, path_values=None, **options):
        is_device_route = self.path.startswith("/device/")
        client = scenario.device_client if is_device_route else scenario.owner_client
        path = self.path.format_map(scenario.path_values | (path_values or {}))
        return client.open(path, method=self.method, **options)

    def send_body(self, scenario, body):
        data = body if isinstance(body, bytes) else json.dumps(body)
        return self.send_request(scenario, data=data, content_type="application/json")


def index_operations(document):
    operations = (
        Operation(method.upper(), path, definition)
        for path, definitions in document["paths"].items()
        for method, definition in definitions.items()
    )
    return {operation.name: operation for operation in operations}


def list_field_paths(document, schema):
    """Return the key path of every property of `schema`, those of nested objects included."""
    if "$ref" in schema:
        schema = document["components"]["schemas"][schema["$ref"].removeprefix(SCHEMA_PREFIX)]
    paths = [
        path for variant in schema.get("anyOf", []) for path in list_field_paths(document, variant)
    ]
    for name, field_schema in schema.get("properties", {}).items():
        paths += [(name,), *((name, *path) for path in list_field_paths(document, field_schema))]
    return paths


def replace_field(body, path, value):
    name, *nested_path = path
    return body | {name: replace_field(body[name], nested_path, value) if nested_path else value}
