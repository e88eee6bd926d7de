"""Reports are JSON files named `<UTC date>_<random id>.json`."""

import json
import logging
import uuid
from collections.abc import Iterator
from datetime import date
from typing import Any

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

REPORT_DIRECTORY = "crash-reports"

CrashReport = dict[str, Any]


def save_report(report: CrashReport) -> None:
    path = f"{REPORT_DIRECTORY}/{timezone.now().date()}_{uuid.uuid4()}.json"
    content = ContentFile(json.dumps(report).encode())
    try:
        default_storage.save(path, content)
    except Exception as error:  # Storage backends share no exception class.
        logger.exception("file_storage_unavailable")
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "File storage is unavailable.") from error


def load_reports(report_date: date) -> Iterator[CrashReport]:
    for path, path_date in _list_report_paths():
        if path_date == report_date:
            with default_storage.open(path) as file:
                content = file.read()
            try:
                yield json.loads(content)
            except ValueError:
                # A full disk leaves a truncated file.
                logger.warning("crash_report_unreadable", extra={"fields": {"path": path}})


def delete_reports_before(cutoff_date: date) -> None:
    for path, path_date in _list_report_paths():
        if path_date < cutoff_date:
            default_storage.delete(path)


def _list_report_paths() -> Iterator[tuple[str, date]]:
    try:
        _, file_names = default_storage.listdir(REPORT_DIRECTORY)
    except FileNotFoundError:
        return
    for file_name in file_names:
        if file_name.endswith(".json"):
            yield f"{REPORT_DIRECTORY}/{file_name}", date.fromisoformat(file_name.partition("_")[0])
