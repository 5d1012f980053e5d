"""Converts every exception into the API's one error shape."""

import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import BadRequest, HTTPException, InternalServerError

from kinline.errors import ApiError, ErrorCode
from kinline.schemas import Schema

ERROR_CODE_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}
ERROR_CODE_BY_PYDANTIC_TYPE = {
    "missing": ErrorCode.REQUIRED,
    "string_too_short": ErrorCode.REQUIRED,
    "too_short": ErrorCode.REQUIRED,
    "string_too_long": ErrorCode.TOO_LONG,
    "too_long": ErrorCode.TOO_LONG,
    "greater_than_equal": ErrorCode.OUT_OF_RANGE,
    "less_than_equal": ErrorCode.OUT_OF_RANGE,
    **{code.value: code for code in ErrorCode},
}

logger = structlog.get_logger()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, ErrorCode] | None = None
    params: dict[str, str] | None = None


def register_error_handlers(app: APIFlask) -> None:
    # APIFlask installs its own handlers for the first two classes; these replace them.
    for exception_class in (HTTPError, HTTPException, Exception):
        app.register_error_handler(exception_class, _build_error_response)


def describe_error(error: BaseException) -> tuple[int, ErrorResponse]:
    """Return the HTTP status and the body for `error`."""
    match error:
        case ApiError():
            fields = {error.field: error.code} if error.field else None
            return error.status_code, ErrorResponse(
                code=error.code, message=str(error), fields=fields, params=error.params
            )
        case ValidationError():
            return 422, _describe_validation_error(error)
        case HTTPError(__cause__=ValidationError() as cause):
            return 422, _describe_validation_error(cause)
        case BadRequest() | RecursionError():
            return 422, ErrorResponse(code=ErrorCode.INVALID_INPUT, message="malformed request")
        # Flask wraps what an `after_request` hook raises, such as a failed commit.
        case InternalServerError(original_exception=Exception() as original_error):
            return describe_error(original_error)
        case HTTPException(code=int(status_code)):
            code = ERROR_CODE_BY_STATUS.get(status_code, ErrorCode.INVALID_INPUT)
            return status_code, ErrorResponse(code=code, message=str(error))
        case OperationalError() | PoolTimeoutError():
            logger.error("database_unavailable", exc_info=error)
            return 503, ErrorResponse(
                code=ErrorCode.SERVICE_UNAVAILABLE, message="database unavailable"
            )
        case _:
            logger.error("unhandled_exception", exc_info=error)
            return 500, ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="internal error")


def _describe_validation_error(error: ValidationError) -> ErrorResponse:
    fields = {}
    messages = []
    for detail in error.errors():
        field = str(detail["loc"][0]) if detail["loc"] else "body"
        if field not in fields:
            fields[field] = ERROR_CODE_BY_PYDANTIC_TYPE.get(detail["type"], ErrorCode.INVALID_INPUT)
            messages.append(f"{field}: {detail['msg']}")
    return ErrorResponse(code=ErrorCode.INVALID_INPUT, message="; ".join(messages), fields=fields)


def _build_error_response(error: Exception) -> tuple[Response, int]:
    status_code, body = describe_error(error)
    return jsonify(body.model_dump(mode="json", by_alias=True, exclude_none=True)), status_code
