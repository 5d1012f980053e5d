"""Production logging: one JSON object a line, on standard error.

An exception's message is never logged, because drivers quote their input in it: PostgreSQL's
DETAIL line holds the whole failing row, coordinates included.
"""

import logging
import logging.config
import sys
from collections.abc import Iterator
from traceback import walk_tb
from typing import Any

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def _summarize_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    if not exc_info:
        return event
    error = exc_info if isinstance(exc_info, BaseException) else exc_info[1]
    event["exceptions"] = [_describe_exception(cause) for cause in _walk_causes(error)]
    # Celery and gunicorn format the exception or the URL into their message; keep the template.
    if not event["_from_structlog"]:
        event["event"] = str(event["_record"].msg)
    return event


def _omit_malformed_request(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """gunicorn quotes the header line that it cannot parse, which may hold a bearer token."""
    if event["event"].startswith("Invalid request from"):
        event["event"] = "malformed_request"
    return event


def _walk_causes(error: BaseException | None) -> Iterator[BaseException]:
    visited_ids = set()
    while error is not None and id(error) not in visited_ids:
        visited_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__


def _describe_exception(error: BaseException) -> dict[str, object]:
    codes = {name: getattr(error, name, None) for name in ("errno", "smtp_code", "sqlstate")}
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        **{name: code for name, code in codes.items() if code is not None},
        "frames": [
            f"{frame.f_globals.get('__name__')}.{frame.f_code.co_name}:{line_number}"
            for frame, line_number in walk_tb(error.__traceback__)
        ],
    }


CONTEXT_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.stdlib.add_log_level,
    structlog.stdlib.add_logger_name,
    structlog.processors.TimeStamper(fmt="iso"),
]
LOGGER_LEVELS = {
    "kinline": "INFO",
    "alembic.runtime.migration": "INFO",
    "celery.apps": "INFO",
    "gunicorn.error": "INFO",
    # Without a level, each adds a plain-text handler, which prints the messages of exceptions.
    "engineio.server": "ERROR",
    "socketio.server": "ERROR",
}
LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": structlog.stdlib.ProcessorFormatter,
            "foreign_pre_chain": CONTEXT_PROCESSORS,
            "processors": [
                _summarize_exception,
                _omit_malformed_request,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ],
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # At INFO, httpx logs each gateway URL, which may hold a credential.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {name: {"level": level, "propagate": True} for name, level in LOGGER_LEVELS.items()},
}


def configure_logging() -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
    logging.captureWarnings(True)
    structlog.configure(
        processors=[*CONTEXT_PROCESSORS, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        # structlog's own loggers are faster, but raise if the write fails, as on a full disk.
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
