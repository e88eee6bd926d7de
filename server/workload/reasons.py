"""The factors of the risk rule, as documented in docs/workload.md.

Every factor is monotonic: one more open task never reduces its points.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from enum import StrEnum
from itertools import groupby, pairwise

from workload.days import FULL_DAY_LOAD, WEEK_DAY_COUNT, Day
from workload.tasks import (
    PRIORITY_WEIGHTS,
    Board,
    BoardTask,
    OpenStatus,
    Priority,
    is_due_within,
    is_overdue,
    sum_load,
)


class ReasonKind(StrEnum):
    OVERLOADED_DAYS = "overloadedDays"
    HEAVY_WEEK = "heavyWeek"
    DEADLINE_CLUSTER = "deadlineCluster"
    NO_BREAK = "noBreak"
    OVERDUE = "overdue"
    HIGH_PRIORITY_DUE_SOON = "highPriorityDueSoon"
    WORK_IN_PROGRESS = "workInProgress"
    BLOCKED = "blocked"


@dataclass(frozen=True, slots=True)
class Factor:
    allowance: float
    points_per_unit: float
    max_points: float

    def compute_points(self, amount: float) -> float:
        return min(max(amount - self.allowance, 0) * self.points_per_unit, self.max_points)


FACTORS = {
    ReasonKind.OVERLOADED_DAYS: Factor(allowance=0, points_per_unit=3, max_points=60),
    ReasonKind.HEAVY_WEEK: Factor(allowance=4 * FULL_DAY_LOAD, points_per_unit=1.5, max_points=24),
    ReasonKind.DEADLINE_CLUSTER: Factor(allowance=5, points_per_unit=1.5, max_points=12),
    ReasonKind.NO_BREAK: Factor(allowance=5, points_per_unit=4, max_points=32),
    ReasonKind.OVERDUE: Factor(allowance=0, points_per_unit=2, max_points=60),
    ReasonKind.HIGH_PRIORITY_DUE_SOON: Factor(allowance=2, points_per_unit=5, max_points=30),
    ReasonKind.WORK_IN_PROGRESS: Factor(allowance=3, points_per_unit=2, max_points=14),
    ReasonKind.BLOCKED: Factor(allowance=0, points_per_unit=1.5, max_points=30),
}

SECOND_WEEK_OVERLOAD_WEIGHT = 0.5
MIN_WORKING_DAY_LOAD = 3
DUE_SOON_DAY_COUNT = 3
BLOCKED_NEAR_DEADLINE_WEIGHT = 3
MAX_WEIGHTED_OVERDUE_DAY_COUNT = 8
OVERDUE_WEIGHT_PER_DAY = 1 / 16


# Not frozen, because the search for moves creates hundreds and a frozen one is slower to create.
@dataclass(slots=True)
class Reason:
    kind: ReasonKind
    amount: float
    """The measured value, in the unit of FACTORS[kind]."""
    tasks: list[BoardTask]
    dates: list[date] = field(default_factory=list)
    oldest_overdue_day_count: int | None = None

    @property
    def points(self) -> float:
        return FACTORS[self.kind].compute_points(self.amount)

    @property
    def task_indexes(self) -> list[int]:
        return [task.index for task in self.tasks]

    @property
    def high_priority_count(self) -> int:
        return [task.priority for task in self.tasks].count(Priority.HIGH)

    @property
    def load(self) -> float:
        return sum_load(self.tasks)


def find_reasons(board: Board, days: Sequence[Day]) -> list[Reason]:
    """Return the factors that score points, largest first."""
    reasons = [
        *measure_schedule(days),
        _measure_overdue(board),
        _measure_high_priority_due_soon(board),
        _measure_work_in_progress(board),
        _measure_blocked(board),
    ]
    scoring_reasons = [reason for reason in reasons if reason.points > 0]
    return sorted(scoring_reasons, key=lambda reason: -reason.points)


def measure_schedule(days: Sequence[Day]) -> list[Reason]:
    """Return the factors that depend only on how tasks are distributed over days."""
    return [
        _measure_overloaded_days(days),
        _measure_heavy_week(days),
        _measure_deadline_cluster(days),
        _measure_no_break(days),
    ]


def _build_days_reason(kind: ReasonKind, amount: float, days: Sequence[Day]) -> Reason:
    tasks: list[BoardTask] = []
    for day in days:
        tasks += day.tasks
    return Reason(kind, amount, tasks, [day.date for day in days])


def _measure_overloaded_days(days: Sequence[Day]) -> Reason:
    excess_load = sum(
        (day.load - FULL_DAY_LOAD) * (1 if offset < WEEK_DAY_COUNT else SECOND_WEEK_OVERLOAD_WEIGHT)
        for offset, day in enumerate(days)
        if day.is_overloaded
    )
    overloaded_days = [day for day in days if day.is_overloaded]
    return _build_days_reason(ReasonKind.OVERLOADED_DAYS, excess_load, overloaded_days)


def _measure_heavy_week(days: Sequence[Day]) -> Reason:
    week = days[:WEEK_DAY_COUNT]
    return _build_days_reason(ReasonKind.HEAVY_WEEK, sum(day.load for day in week), week)


def _measure_deadline_cluster(days: Sequence[Day]) -> Reason:
    task_counts = [len(first.tasks) + len(second.tasks) for first, second in pairwise(days)]
    max_task_count = max(task_counts)
    offset = task_counts.index(max_task_count)
    cluster = [day for day in days[offset : offset + 2] if day.tasks]
    return _build_days_reason(ReasonKind.DEADLINE_CLUSTER, max_task_count, cluster)


def _measure_no_break(days: Sequence[Day]) -> Reason:
    runs = groupby(days, key=lambda day: day.load >= MIN_WORKING_DAY_LOAD)
    working_runs = [list(run) for is_working, run in runs if is_working]
    longest_run = max(working_runs, key=len, default=[])
    return _build_days_reason(ReasonKind.NO_BREAK, len(longest_run), longest_run)


def _measure_overdue(board: Board) -> Reason:
    tasks = sorted(filter(is_overdue, board.tasks), key=_get_overdue_day_count, reverse=True)
    if not tasks:
        return Reason(ReasonKind.OVERDUE, 0, [])
    oldest_day_count = _get_overdue_day_count(tasks[0])
    return Reason(
        ReasonKind.OVERDUE,
        sum(map(_compute_overdue_weight, tasks)),
        tasks,
        dates=[board.today - timedelta(days=oldest_day_count)],
        oldest_overdue_day_count=oldest_day_count,
    )


def _get_overdue_day_count(task: BoardTask) -> int:
    return max(-task.deadline.day_offset, 0) if task.deadline else 0


def _compute_overdue_weight(task: BoardTask) -> float:
    day_count = min(_get_overdue_day_count(task), MAX_WEIGHTED_OVERDUE_DAY_COUNT)
    return PRIORITY_WEIGHTS[task.priority] * (1 + OVERDUE_WEIGHT_PER_DAY * day_count)


def _measure_high_priority_due_soon(board: Board) -> Reason:
    tasks = [
        task
        for task in board.tasks
        if task.priority is Priority.HIGH
        and is_due_within(task, DUE_SOON_DAY_COUNT)
        and not is_overdue(task)
    ]
    dates = sorted({task.deadline.local_due_at.date() for task in tasks if task.deadline})
    return Reason(ReasonKind.HIGH_PRIORITY_DUE_SOON, len(tasks), tasks, dates)


def _measure_work_in_progress(board: Board) -> Reason:
    tasks = [task for task in board.tasks if task.status is OpenStatus.IN_PROGRESS]
    return Reason(ReasonKind.WORK_IN_PROGRESS, len(tasks), tasks)


def _measure_blocked(board: Board) -> Reason:
    tasks = [task for task in board.tasks if task.status is OpenStatus.BLOCKED]
    weighted_count = sum(
        BLOCKED_NEAR_DEADLINE_WEIGHT if is_due_within(task, WEEK_DAY_COUNT) else 1 for task in tasks
    )
    return Reason(ReasonKind.BLOCKED, weighted_count, tasks)
