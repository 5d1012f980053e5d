"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel, create_model
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from kinline.error_handlers import ErrorResponse
from kinline.realtime import ClientEvent, ServerEvent

SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
}

Document = dict[str, Any]


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )

    @app.spec_processor
    def complete_document(generated_document: Any) -> Document:
        document = _merge_nested_schemas(generated_document)
        _add_standalone_schemas(document)
        _complete_operations(document, app)
        return document


def _merge_nested_schemas(document: Document) -> Document:
    """APIFlask emits a nested model once per parent, as `Parent.Child`. Keep one `Child`."""
    text = re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(document))
    merged: Document = json.loads(text)
    schemas = merged["components"]["schemas"]
    merged["components"]["schemas"] = {name.split(".")[-1]: schemas[name] for name in schemas}
    return merged


def _add_standalone_schemas(document: Document) -> None:
    """Add the error body, and the maps from socket event name to payload."""
    models: list[type[BaseModel]] = [
        ErrorResponse,
        _create_event_map("ServerEvents", ServerEvent),
        _create_event_map("ClientEvents", ClientEvent),
    ]
    _, definitions = models_json_schema(
        [(model, "validation") for model in models], ref_template=SCHEMA_PREFIX + "{model}"
    )
    schemas = document["components"]["schemas"] | definitions["$defs"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))


def _create_event_map(name: str, base: type[ServerEvent] | type[ClientEvent]) -> type[BaseModel]:
    events = {event.event_name: event for event in base.__subclasses__()}
    fields: dict[str, Any] = dict(sorted(events.items()))
    return create_model(name, **fields)


def _complete_operations(document: Document, app: APIFlask) -> None:
    """Name each operation after its view function, and declare its error response."""
    view_names = {
        endpoint.replace(".", "_"): view.__name__ for endpoint, view in app.view_functions.items()
    }
    for operations in document["paths"].values():
        for method, operation in operations.items():
            endpoint = operation["operationId"].removeprefix(f"{method}_")
            operation["operationId"] = to_camel(view_names[endpoint])
            operation["responses"]["default"] = ERROR_RESPONSE
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    document["paths"] = dict(sorted(document["paths"].items()))
