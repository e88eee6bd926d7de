"""The ranked "Do next" list."""

import math
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache

from workload.days import HORIZON_DAY_COUNT, WEEK_DAY_COUNT, Day, find_busiest_overloaded_offset
from workload.tasks import (
    MAX_WEIGHTED_SUBTASK_COUNT,
    Board,
    BoardTask,
    OpenStatus,
    Priority,
    is_due_within,
    is_overdue,
)

MAX_RECOMMENDATION_COUNT = 20
MAX_UNBLOCK_COUNT = 3

# Pairs of (last day offset, points), in ascending order of day offset.
UPCOMING_POINTS = [(0, 90), (1, 70), (3, 50), (WEEK_DAY_COUNT, 30), (HORIZON_DAY_COUNT, 15)]
OVERDUE_POINTS = 100
# A task that has been overdue for weeks is evidently less urgent than today's deadlines.
STALE_OVERDUE_POINTS = 55
STALE_OVERDUE_DAY_COUNT = 14
UNDATED_POINTS = 5
PRIORITY_POINTS = {Priority.HIGH: 40, Priority.MEDIUM: 20, Priority.LOW: 0}
STATUS_POINTS = {OpenStatus.IN_PROGRESS: 10, OpenStatus.TODO: 0, OpenStatus.BLOCKED: -25}
BUSIEST_DAY_POINTS = 5


class Action(StrEnum):
    WORK = "work"
    UNBLOCK = "unblock"


class RecommendationReason(StrEnum):
    OVERDUE = "overdue"
    DUE_TODAY = "dueToday"
    DUE_ON_BUSIEST_DAY = "dueOnBusiestDay"
    DUE_SOON = "dueSoon"
    IN_PROGRESS = "inProgress"
    HIGH_PRIORITY = "highPriority"
    DUE_LATER = "dueLater"
    UNDATED = "undated"


@dataclass(frozen=True, slots=True)
class Recommendation:
    task: BoardTask
    action: Action
    reason: RecommendationReason

    @property
    def due_day_offset(self) -> int | None:
        return self.task.deadline.day_offset if self.task.deadline else None


def rank_tasks(board: Board, days: Sequence[Day]) -> list[Recommendation]:
    """Return the most urgent tasks first. A blocked task only ever gets Action.UNBLOCK."""
    busiest_offset = find_busiest_overloaded_offset(days)
    recommendations: list[Recommendation] = []
    unblock_count = 0
    for task in _iterate_by_urgency(board, busiest_offset):
        is_blocked = task.status is OpenStatus.BLOCKED
        unblock_count += is_blocked
        if is_blocked and unblock_count > MAX_UNBLOCK_COUNT:
            continue
        action = Action.UNBLOCK if is_blocked else Action.WORK
        recommendations.append(Recommendation(task, action, _select_reason(task, busiest_offset)))
        if len(recommendations) == MAX_RECOMMENDATION_COUNT:
            break
    return recommendations


def _iterate_by_urgency(board: Board, busiest_offset: int | None) -> Iterator[BoardTask]:
    """Yield the most urgent tasks first, and those of equal urgency by due time."""
    tasks_by_urgency: dict[int, list[BoardTask]] = defaultdict(list)
    for task in board.tasks:
        tasks_by_urgency[_compute_urgency(task, busiest_offset)].append(task)
    for urgency in sorted(tasks_by_urgency, reverse=True):
        yield from sorted(tasks_by_urgency[urgency], key=_get_due_timestamp)


def _get_due_timestamp(task: BoardTask) -> float:
    # Local datetimes compare by wall clock, which is wrong in a repeated DST hour.
    return task.deadline.local_due_at.timestamp() if task.deadline else math.inf


def _compute_urgency(task: BoardTask, busiest_offset: int | None) -> int:
    points = PRIORITY_POINTS[task.priority] + STATUS_POINTS[task.status]
    if (deadline := task.deadline) is None:
        return points + UNDATED_POINTS
    points += _compute_deadline_points(deadline.day_offset, deadline.is_overdue)
    if deadline.day_offset <= WEEK_DAY_COUNT:
        points += min(task.remaining_subtask_count, MAX_WEIGHTED_SUBTASK_COUNT)
    if deadline.day_offset == busiest_offset:
        points += BUSIEST_DAY_POINTS
    return points


@lru_cache
def _compute_deadline_points(day_offset: int, is_overdue: bool) -> int:
    if is_overdue:
        return STALE_OVERDUE_POINTS if -day_offset > STALE_OVERDUE_DAY_COUNT else OVERDUE_POINTS
    for last_day_offset, points in UPCOMING_POINTS:
        if day_offset <= last_day_offset:
            return points
    return 0


def _is_due_on(task: BoardTask, day_offset: int | None) -> bool:
    return task.deadline is not None and task.deadline.day_offset == day_offset


def _select_reason(task: BoardTask, busiest_offset: int | None) -> RecommendationReason:
    conditions = {
        RecommendationReason.OVERDUE: is_overdue(task),
        RecommendationReason.DUE_TODAY: is_due_within(task, 0),
        RecommendationReason.DUE_ON_BUSIEST_DAY: _is_due_on(task, busiest_offset),
        RecommendationReason.DUE_SOON: is_due_within(task, WEEK_DAY_COUNT),
        RecommendationReason.IN_PROGRESS: task.status is OpenStatus.IN_PROGRESS,
        RecommendationReason.HIGH_PRIORITY: task.priority is Priority.HIGH,
        RecommendationReason.DUE_LATER: task.deadline is not None,
    }
    matching_reasons = (reason for reason, is_met in conditions.items() if is_met)
    return next(matching_reasons, RecommendationReason.UNDATED)
