"""Conversion of the model's tasks and plans into proposals."""

from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta

from assistant.errors import InvalidModelOutputError
from assistant.limits import MAX_PROPOSED_TASK_COUNT
from assistant.model_output import CreateOutput, PhaseOutput, PlanOutput, PlanTaskOutput, TaskOutput
from assistant.types import Mode, Phase, Proposal, ProposedTask, UserClock

DEFAULT_DUE_TIME = time(17, 0)
END_OF_DAY = time(23, 59)


def resolve_due_at(
    due_date: date | None, due_time: time | None, clock: UserClock
) -> datetime | None:
    """Convert a local wall-clock date and time to a UTC instant.

    A time without a date means its next occurrence. A time that a DST transition skips moves
    forward by the length of the gap, and a repeated time means its first occurrence.
    """
    if due_date is not None:
        return _resolve_date(due_date, due_time, clock)
    if due_time is None:
        return None
    today_due_at = _resolve_date(clock.today, due_time, clock)
    if today_due_at > clock.now:
        return today_due_at
    return _resolve_date(clock.today + timedelta(days=1), due_time, clock)


def _resolve_date(due_date: date, due_time: time | None, clock: UserClock) -> datetime:
    if due_time is None:
        is_default_past = due_date == clock.today and clock.local_now.time() >= DEFAULT_DUE_TIME
        due_time = END_OF_DAY if is_default_past else DEFAULT_DUE_TIME
    return datetime.combine(due_date, due_time, clock.time_zone).astimezone(UTC)


def build_task(output: TaskOutput, clock: UserClock) -> ProposedTask:
    tag_name_by_key: dict[str, str] = {}
    for tag_name in output.tag_names:
        tag_name_by_key.setdefault(tag_name.casefold(), tag_name)
    return ProposedTask(
        title=output.title,
        description=output.description,
        priority=output.priority,
        due_at=resolve_due_at(output.due_date, output.due_time, clock),
        tag_names=list(tag_name_by_key.values()),
        subtask_titles=output.subtask_titles,
    )


def build_task_list(output: CreateOutput, clock: UserClock) -> Proposal:
    return Proposal(Mode.CREATE, output.title, [build_task(task, clock) for task in output.tasks])


def build_plan(output: PlanOutput, clock: UserClock) -> Proposal:
    """Flatten output's phases, with every due date between clock.now and the stated deadline."""
    _validate_plan(output)
    task_ids = [task.id for phase in output.phases for task in phase.tasks]
    index_by_id = {task_id: index for index, task_id in enumerate(task_ids)}
    deadline = _resolve_deadline(output, clock)

    tasks: list[ProposedTask] = []
    phases: list[Phase] = []
    for phase in output.phases:
        due_at_values = [_clamp_due_at(task, deadline, clock) for task in phase.tasks]
        phases.append(_build_phase(phase, due_at_values, clock))
        for task, due_at in zip(phase.tasks, due_at_values, strict=True):
            dependency_ids = [id_ for id_ in dict.fromkeys(task.depends_on) if id_ in index_by_id]
            tasks.append(
                replace(
                    build_task(task, clock),
                    due_at=due_at,
                    phase=phase.name,
                    depends_on=[index_by_id[id_] for id_ in dependency_ids],
                )
            )
    return Proposal(Mode.PLAN, output.title, tasks, phases)


def _validate_plan(output: PlanOutput) -> None:
    task_ids = [task.id for phase in output.phases for task in phase.tasks]
    if len(task_ids) > MAX_PROPOSED_TASK_COUNT:
        raise InvalidModelOutputError(f"The plan has more than {MAX_PROPOSED_TASK_COUNT} tasks.")
    if len(set(task_ids)) < len(task_ids):
        raise InvalidModelOutputError("The plan has duplicate task ids.")
    if len({phase.name for phase in output.phases}) < len(output.phases):
        raise InvalidModelOutputError("The plan has duplicate phase names.")


def _resolve_deadline(output: PlanOutput, clock: UserClock) -> datetime | None:
    """Return the stated deadline, or None when there is none or it has passed."""
    if output.deadline_date is None:
        return None
    deadline = _resolve_date(output.deadline_date, output.deadline_time or END_OF_DAY, clock)
    return deadline if deadline > clock.now else None


def _clamp_due_at(task: PlanTaskOutput, deadline: datetime | None, clock: UserClock) -> datetime:
    due_date = max(task.due_date, clock.today)
    if deadline:
        due_date = min(due_date, deadline.astimezone(clock.time_zone).date())
    due_at = _resolve_date(due_date, task.due_time, clock)
    if due_at <= clock.now:
        due_at = _resolve_date(clock.today, None, clock)
    return min(due_at, deadline) if deadline else due_at


def _build_phase(output: PhaseOutput, due_at_values: list[datetime], clock: UserClock) -> Phase:
    due_dates = [due_at.astimezone(clock.time_zone).date() for due_at in due_at_values]
    start_date = min(max(output.start_date, clock.today), *due_dates)
    return Phase(output.name, start_date, end_date=max(due_dates))
