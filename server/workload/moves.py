"""Due-date moves from overloaded days to lighter ones."""

import calendar
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from itertools import groupby

from workload.days import FULL_DAY_LOAD, Day
from workload.reasons import measure_schedule
from workload.risk import sum_points
from workload.tasks import PRIORITY_WEIGHTS, Board, BoardTask, Deadline, OpenStatus, Priority

MAX_MOVE_COUNT = 5
MAX_POSTPONEMENT_DAY_COUNT = 7


@dataclass(frozen=True, slots=True)
class Move:
    task: BoardTask
    source: Deadline
    target: Deadline


def propose_moves(days: Sequence[Day]) -> list[Move]:
    """Return up to MAX_MOVE_COUNT moves, each chosen with the previous ones applied."""
    moves: list[Move] = []
    while len(moves) < MAX_MOVE_COUNT and (move := _find_next_move(days)):
        moves.append(move)
        days = _apply_move_to_days(days, move)
    return sorted(moves, key=lambda move: (move.source.day_offset, move.target.day_offset))


def apply_moves(board: Board, moves: Sequence[Move]) -> Board:
    tasks = list(board.tasks)
    for move in moves:
        tasks[move.task.index] = replace(move.task, deadline=move.target)
    return replace(board, tasks=tasks)


def _find_next_move(days: Sequence[Day]) -> Move | None:
    overloaded_offsets = [offset for offset, day in enumerate(days) if day.is_overloaded]
    for source_offset in sorted(overloaded_offsets, key=lambda offset: -days[offset].load):
        if move := _find_move_from(days, source_offset):
            return move
    return None


def _find_move_from(days: Sequence[Day], source_offset: int) -> Move | None:
    target_days = days[source_offset + 1 : source_offset + 1 + MAX_POSTPONEMENT_DAY_COUNT]
    max_free_load = max((FULL_DAY_LOAD - day.load for day in target_days), default=0)
    if max_free_load <= 0:
        return None

    current_points = sum_points(measure_schedule(days))
    for task in _select_candidates(days[source_offset], max_free_load):
        moves = sorted(_generate_moves(task, target_days), key=_is_onto_weekend)
        for _, equally_preferred_moves in groupby(moves, key=_is_onto_weekend):
            if move := _select_best_move(equally_preferred_moves, days, current_points):
                return move
    return None


def _select_best_move(moves: Iterable[Move], days: Sequence[Day], max_points: float) -> Move | None:
    """Return the move with the fewest points, up to max_points, then the lightest target day."""
    options = []
    for order, move in enumerate(moves):
        points = sum_points(measure_schedule(_apply_move_to_days(days, move)))
        if points <= max_points:
            options.append((points, days[move.target.day_offset].load, order, move))
    return min(options)[-1] if options else None


def _select_candidates(day: Day, max_load: float) -> list[BoardTask]:
    """Return the movable tasks of day, least costly to postpone first, one per distinct load."""
    movable_tasks = [
        task
        for task in day.tasks
        if task.priority is not Priority.HIGH
        and task.load <= max_load
        and task.deadline
        and not task.deadline.is_overdue
    ]
    movable_tasks.sort(
        key=lambda task: (
            task.status is OpenStatus.IN_PROGRESS,
            PRIORITY_WEIGHTS[task.priority],
            task.status is not OpenStatus.BLOCKED,
            -task.load,
        )
    )
    # Tasks of equal load have the same effect on every day, so one of them is enough to try.
    task_by_load: dict[float, BoardTask] = {}
    for task in movable_tasks:
        task_by_load.setdefault(task.load, task)
    return list(task_by_load.values())


def _generate_moves(task: BoardTask, target_days: Sequence[Day]) -> Iterator[Move]:
    """Yield a move to each of the consecutive target_days that has capacity for task."""
    if (source := task.deadline) is None:
        return
    for day_count, day in enumerate(target_days, start=1):
        # Arithmetic on an aware datetime keeps the wall-clock time across a DST transition.
        local_due_at = source.local_due_at + timedelta(days=day_count)
        if day.load + task.load <= FULL_DAY_LOAD and _is_existing_time(local_due_at):
            target = Deadline(local_due_at, source.day_offset + day_count, is_overdue=False)
            yield Move(task, source, target)


def _is_existing_time(local_time: datetime) -> bool:
    """Return False for a wall-clock time that a DST transition skips."""
    return local_time.astimezone(UTC).astimezone(local_time.tzinfo).time() == local_time.time()


def _is_onto_weekend(move: Move) -> bool:
    source_weekday = move.source.local_due_at.weekday()
    return source_weekday < calendar.SATURDAY <= move.target.local_due_at.weekday()


def _apply_move_to_days(days: Sequence[Day], move: Move) -> list[Day]:
    source_day, target_day = days[move.source.day_offset], days[move.target.day_offset]
    moved_task = replace(move.task, deadline=move.target)
    updated_days = list(days)
    updated_days[move.source.day_offset] = Day(
        source_day.date,
        [task for task in source_day.tasks if task is not move.task],
        source_day.load - move.task.load,
    )
    updated_days[move.target.day_offset] = Day(
        target_day.date, [*target_day.tasks, moved_task], target_day.load + move.task.load
    )
    return updated_days
