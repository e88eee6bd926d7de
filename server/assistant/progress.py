"""Progress events for a pending request. They hold a stage and a count, never content."""

import asyncio
import logging
import time
from enum import StrEnum
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5
# Tasks that arrive in one burst are reported as one count.
MIN_COUNT_INTERVAL_SECONDS = 0.05
PROGRESS_MESSAGE_TYPE = "progress"

# The last property of TaskOutput. Quotes inside JSON strings are escaped, so only a key matches.
_TASK_MARKER = '"subtaskTitles"'


class Stage(StrEnum):
    THINKING = "thinking"
    WRITING = "writing"
    CHECKING = "checking"


def get_group_name(install_pk: UUID | None) -> str:
    return f"progress.{install_pk}"


class ProgressReporter:
    """Publishes to the sockets of one install. Without a request_id it publishes nothing."""

    def __init__(self, *, install_pk: UUID | None = None, request_id: UUID | None = None) -> None:
        self._group_name = get_group_name(install_pk)
        self._request_id = request_id
        self._stage: Stage | None = None
        self._task_count = 0
        self._counted_length = 0
        self._published_task_count = 0
        self._published_at = 0.0

    async def report_stage(self, stage: Stage) -> None:
        await self._publish(stage, self._task_count)

    async def report_content(self, content: str) -> None:
        """Report the number of tasks in content, the JSON that the model has written so far."""
        if new_task_count := content.count(_TASK_MARKER, self._counted_length):
            self._task_count += new_task_count
            self._counted_length = content.rindex(_TASK_MARKER) + len(_TASK_MARKER)
        is_count_due = (
            self._task_count != self._published_task_count
            and time.monotonic() - self._published_at >= MIN_COUNT_INTERVAL_SECONDS
        )
        if is_count_due or self._stage != Stage.WRITING:
            await self.report_stage(Stage.WRITING)

    async def _publish(self, stage: Stage, task_count: int) -> None:
        self._stage, self._published_task_count = stage, task_count
        self._published_at = time.monotonic()
        if self._request_id is None:
            return
        event = {"requestId": str(self._request_id), "stage": stage.value, "taskCount": task_count}
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(
                    self._group_name, {"type": PROGRESS_MESSAGE_TYPE, "event": event}
                )
        except Exception:
            # Progress is optional, so a channel layer outage must not fail or delay the request.
            logger.warning("progress_publishing_failed", exc_info=True)
            self._request_id = None
