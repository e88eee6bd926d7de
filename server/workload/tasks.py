"""The open tasks of a board, placed on the user's calendar."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from enum import StrEnum
from functools import lru_cache
from zoneinfo import ZoneInfo


class Priority(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class OpenStatus(StrEnum):
    TODO = "todo"
    IN_PROGRESS = "in_progress"
    BLOCKED = "blocked"


PRIORITY_WEIGHTS = {Priority.HIGH: 3, Priority.MEDIUM: 2, Priority.LOW: 1}
LOAD_PER_SUBTASK = 0.5
MAX_WEIGHTED_SUBTASK_COUNT = 6


# The per-task classes are not frozen, because a frozen dataclass is three times slower to create.
@dataclass(slots=True)
class OpenTask:
    title: str
    status: OpenStatus
    priority: Priority
    due_at: datetime | None
    subtask_count: int
    done_subtask_count: int


@dataclass(slots=True)
class Deadline:
    local_due_at: datetime
    day_offset: int
    """Calendar days from today to local_due_at: 0 is today, -1 is yesterday."""
    is_overdue: bool


@dataclass(slots=True, eq=False)
class BoardTask:
    index: int
    """Position in the request's task list; the only way that a report refers to a task."""
    title: str
    status: OpenStatus
    priority: Priority
    remaining_subtask_count: int
    load: float
    deadline: Deadline | None


@dataclass(frozen=True, slots=True)
class Board:
    today: date
    tasks: list[BoardTask]


def build_board(open_tasks: Sequence[OpenTask], *, now: datetime, time_zone: ZoneInfo) -> Board:
    today = now.astimezone(time_zone).date()
    # Datetimes that share a tzinfo compare by wall clock, which is wrong in a repeated DST hour.
    utc_now = now.astimezone(UTC)
    today_ordinal = today.toordinal()

    tasks: list[BoardTask] = []
    for index, task in enumerate(open_tasks):
        deadline = None
        if task.due_at is not None:
            local_due_at = task.due_at.astimezone(time_zone)
            day_offset = local_due_at.toordinal() - today_ordinal
            deadline = Deadline(local_due_at, day_offset, day_offset <= 0 and task.due_at < utc_now)
        remaining_count = task.subtask_count - task.done_subtask_count
        load = compute_task_load(task.priority, remaining_count)
        tasks.append(
            BoardTask(
                index, task.title, task.status, task.priority, remaining_count, load, deadline
            )
        )
    return Board(today, tasks)


@lru_cache
def compute_task_load(priority: Priority, remaining_subtask_count: int) -> float:
    weighted_subtask_count = min(remaining_subtask_count, MAX_WEIGHTED_SUBTASK_COUNT)
    return PRIORITY_WEIGHTS[priority] + LOAD_PER_SUBTASK * weighted_subtask_count


def sum_load(tasks: Iterable[BoardTask]) -> float:
    return sum([task.load for task in tasks])


def is_overdue(task: BoardTask) -> bool:
    return task.deadline is not None and task.deadline.is_overdue


def is_due_within(task: BoardTask, day_count: int) -> bool:
    """Return whether task is overdue or due at most day_count calendar days from today."""
    return task.deadline is not None and task.deadline.day_offset <= day_count
