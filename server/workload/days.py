"""Load per calendar day."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from workload.tasks import Board, BoardTask, Priority, sum_load

HORIZON_DAY_COUNT = 14
WEEK_DAY_COUNT = 7
FULL_DAY_LOAD = 8.0


@dataclass(frozen=True, slots=True)
class Day:
    date: date
    tasks: list[BoardTask]
    load: float

    @property
    def is_overloaded(self) -> bool:
        return self.load > FULL_DAY_LOAD

    @property
    def load_by_priority(self) -> dict[Priority, float]:
        loads = dict.fromkeys(Priority, 0.0)
        for task in self.tasks:
            loads[task.priority] += task.load
        return loads

    @property
    def task_indexes(self) -> list[int]:
        return [task.index for task in self.tasks]


def build_days(board: Board) -> list[Day]:
    """Return HORIZON_DAY_COUNT days from board.today, each with the tasks due on it."""
    tasks_by_offset: list[list[BoardTask]] = [[] for _ in range(HORIZON_DAY_COUNT)]
    for task in board.tasks:
        if task.deadline and 0 <= task.deadline.day_offset < HORIZON_DAY_COUNT:
            tasks_by_offset[task.deadline.day_offset].append(task)
    return [
        Day(board.today + timedelta(days=offset), tasks, sum_load(tasks))
        for offset, tasks in enumerate(tasks_by_offset)
    ]


def find_busiest_overloaded_offset(days: Sequence[Day]) -> int | None:
    offset = max(range(len(days)), key=lambda offset: days[offset].load)
    return offset if days[offset].is_overloaded else None
