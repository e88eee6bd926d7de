"""Runs a labelled prompt through the production code and lists what the model got wrong."""

import calendar
from collections.abc import Iterator
from datetime import timedelta

from assistant.evaluation.cases import BoardEntry, Case, ExpectedChange, ExpectedTask
from assistant.progress import ProgressReporter
from assistant.provider import open_provider
from assistant.services import create_report, propose_plan, propose_tasks
from assistant.types import Proposal, ProposedChange, ProposedTask, VoiceResult, WorkloadReport
from assistant.voice import interpret_transcript
from core.errors import ApiError
from workload.tasks import OpenTask

MIN_PLAN_PHASE_COUNT = 2
MIN_PLAN_TASK_COUNT = 5
# The server clamps late tasks to the deadline, so a plan that overruns accumulates there.
MAX_TASK_COUNT_ON_DEADLINE = 3
MAX_DEADLINE_MARGIN = timedelta(days=7)


async def score_case(case: Case) -> list[str]:
    """Return one message per failed expectation; an empty list is a pass."""
    try:
        return list(await _run_case(case))
    except ApiError as error:
        return [f"{error.code}: {error.message}"]


async def _run_case(case: Case) -> Iterator[str]:
    prompt, clock, progress = case.prompt, case.clock, ProgressReporter()
    match case.mode:
        case "create":
            proposal = await propose_tasks(prompt=prompt, clock=clock, progress=progress)
            return _check_tasks(case, proposal.tasks)
        case "plan":
            plan = await propose_plan(prompt=prompt, clock=clock, progress=progress)
            return _check_plan(case, plan)
        case "voice":
            async with open_provider() as provider:
                result = await interpret_transcript(
                    transcript=prompt, clock=clock, provider=provider, progress=progress
                )
            return _check_voice_result(case, result)
        case "analyze":
            open_tasks = [_build_open_task(case, entry) for entry in case.board]
            report = await create_report(
                question=prompt, open_tasks=open_tasks, clock=clock, progress=progress
            )
            return _check_report(case, report)


def _build_open_task(case: Case, entry: BoardEntry) -> OpenTask:
    due_at = None
    if entry.due_day_offset is not None:
        due_at = case.clock.local_now.replace(hour=17) + timedelta(days=entry.due_day_offset)
    return OpenTask(
        entry.title, entry.status, entry.priority, due_at, subtask_count=0, done_subtask_count=0
    )


def _check_tasks(case: Case, tasks: list[ProposedTask]) -> Iterator[str]:
    if len(tasks) != len(case.tasks):
        yield f"expected {len(case.tasks)} tasks, got {len(tasks)}"
    for expected in case.tasks:
        task = next((task for task in tasks if expected.keyword in task.title.lower()), None)
        if task is None:
            yield f"no title contains {expected.keyword!r}"
        else:
            yield from _check_task(case, expected, task)


def _check_task(case: Case, expected: ExpectedTask, task: ProposedTask) -> Iterator[str]:
    due = f"{task.due_at.astimezone(case.tz):%Y-%m-%d %H:%M}" if task.due_at else None
    is_due_correct = due.startswith(expected.due) if due and expected.due else due == expected.due
    if not is_due_correct:
        yield f"expected due {expected.due}, got {due}"
    if expected.priority not in (None, task.priority):
        yield f"expected priority {expected.priority}, got {task.priority}"
    if expected.tag_name not in (None, *task.tag_names):
        yield f"expected tag {expected.tag_name!r}, got {task.tag_names}"
    if expected.subtask_count not in (None, len(task.subtask_titles)):
        yield f"expected {expected.subtask_count} subtasks, got {len(task.subtask_titles)}"


def _check_plan(case: Case, plan: Proposal) -> Iterator[str]:
    if len(plan.phases) < MIN_PLAN_PHASE_COUNT or len(plan.tasks) < MIN_PLAN_TASK_COUNT:
        yield f"only {len(plan.phases)} phases and {len(plan.tasks)} tasks"
        return
    due_dates = [task.due_at.astimezone(case.tz).date() for task in plan.tasks if task.due_at]
    edges = [(index, other) for index, task in enumerate(plan.tasks) for other in task.depends_on]
    if not edges:
        yield "no dependencies"
    if any(other >= index or due_dates[other] > due_dates[index] for index, other in edges):
        yield "a task precedes one that it depends on"
    if case.deadline and not case.deadline - MAX_DEADLINE_MARGIN <= max(due_dates) <= case.deadline:
        yield f"expected the plan to end near {case.deadline}, got {max(due_dates)}"
    if sum(due_date == case.deadline for due_date in due_dates) > MAX_TASK_COUNT_ON_DEADLINE:
        yield f"more than {MAX_TASK_COUNT_ON_DEADLINE} tasks are due on the deadline"
    if case.weekdays_only and any(day.weekday() >= calendar.SATURDAY for day in due_dates):
        yield "a task is due on a weekend"


def _check_voice_result(case: Case, result: VoiceResult) -> Iterator[str]:
    if result.intent != case.intent:
        yield f"expected intent {case.intent}, got {result.intent}"
    yield from _check_tasks(case, result.tasks)
    if len(result.changes) != len(case.changes):
        yield f"expected {len(case.changes)} changes, got {len(result.changes)}"
    for expected in case.changes:
        if not any(_is_matching_change(expected, change) for change in result.changes):
            yield f"no change equals {expected.model_dump_json(exclude_none=True)}"


def _is_matching_change(expected: ExpectedChange, change: ProposedChange) -> bool:
    return (
        expected.keyword in change.task_query.lower()
        and change.status == expected.status
        and change.priority == expected.priority
        and change.due_date == expected.due_date
        and (f"{change.due_time:%H:%M}" if change.due_time else None) == expected.due_time
    )


def _check_report(case: Case, report: WorkloadReport) -> Iterator[str]:
    named_indexes = [index for insight in report.insights for index in insight.task_indexes]
    if case.named_task_index not in (None, *named_indexes):
        yield f"no insight names task {case.named_task_index}"
    text = " ".join([report.summary, *(insight.text for insight in report.insights)])
    for entry in case.board:
        text = text.replace(entry.title, "")
    if case.forbidden_text and case.forbidden_text in text.lower():
        yield f"the text contains {case.forbidden_text!r}"
