import json
import logging
import traceback
from datetime import UTC, datetime

from core.errors import ApiError


class JsonFormatter(logging.Formatter):
    """Writes one JSON object per record; `extra={"fields": {...}}` adds keys to it.

    An exception is logged as its type and stack, because its message can quote user content.
    """

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _format_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1] is not None:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return json.dumps(entry, default=str)


def _format_message(record: logging.LogRecord) -> str:
    if not record.exc_info:
        return record.getMessage()
    # Libraries quote the exception in the arguments, and asyncio in the lines after the first.
    return str(record.msg).partition("\n")[0]


def _describe_exception(exception: BaseException) -> dict[str, object]:
    description: dict[str, object] = {
        "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(exception.__traceback__)
        ],
    }
    if isinstance(exception, ApiError):
        description["message"] = exception.message
    if exception.__cause__ is not None:
        description["cause"] = _describe_exception(exception.__cause__)
    return description
