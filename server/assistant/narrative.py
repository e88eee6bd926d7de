"""The facts that the model receives for a workload report, and the checks on what it writes."""

import re
from collections.abc import Mapping

from assistant.errors import InvalidModelOutputError
from assistant.model_output import AnalysisOutput
from assistant.prompts import describe_date
from assistant.types import Insight, WorkloadReport
from workload.analysis import Analysis
from workload.days import FULL_DAY_LOAD
from workload.reasons import Reason
from workload.tasks import BoardTask

DESCRIBED_RECOMMENDATION_COUNT = 10
DESCRIBED_TASK_COUNT_PER_REASON = 3

_REFERENCE_PATTERN = re.compile(r"\[task (-?\d+)\]", re.IGNORECASE)
_LEVEL_CLAIM_PATTERN = re.compile(
    r"\b(low|medium|high) (?:burnout risk|risk of burnout)\b"
    r"|\brisk(?: level| of burnout)? is (low|medium|high)\b",
    re.IGNORECASE,
)


def describe_facts(analysis: Analysis) -> dict[str, object]:
    """Return the model's input. Its size is bounded, whatever the number of open tasks."""
    return {
        "riskLevel": analysis.risk.level,
        "openTaskCount": len(analysis.board.tasks),
        "undatedTaskCount": sum(task.deadline is None for task in analysis.board.tasks),
        "fullDayLoad": FULL_DAY_LOAD,
        "days": [
            {"date": describe_date(day.date), "load": day.load, "taskCount": len(day.tasks)}
            for day in analysis.days
        ],
        "reasons": [_describe_reason(reason) for reason in analysis.reasons],
        "doNext": [
            {"task": _format_reference(item.task), "action": item.action, "reason": item.reason}
            for item in analysis.recommendations[:DESCRIBED_RECOMMENDATION_COUNT]
        ],
        "proposedMoves": [
            {
                "task": _format_reference(move.task),
                "to": describe_date(move.target.local_due_at.date()),
            }
            for move in analysis.moves
        ],
        "tasks": [_describe_task(task) for task in _select_described_tasks(analysis)],
    }


def build_report(analysis: Analysis, output: AnalysisOutput) -> WorkloadReport:
    """Combine analysis with the model's text, in which task references become quoted titles."""
    for text in [output.summary, *output.insights]:
        _validate_level_claims(text, analysis)
    task_by_reference = {_format_reference(t): t for t in _select_described_tasks(analysis)}
    return WorkloadReport(
        analysis=analysis,
        summary=_resolve_references(output.summary, task_by_reference).text,
        insights=[_resolve_references(text, task_by_reference) for text in output.insights],
    )


def _select_described_tasks(analysis: Analysis) -> list[BoardTask]:
    tasks = [item.task for item in analysis.recommendations[:DESCRIBED_RECOMMENDATION_COUNT]]
    tasks += [move.task for move in analysis.moves]
    for reason in analysis.reasons:
        tasks += reason.tasks[:DESCRIBED_TASK_COUNT_PER_REASON]
    return list(dict.fromkeys(tasks))


def _format_reference(task: BoardTask) -> str:
    return f"[task {task.index}]"


def _describe_reason(reason: Reason) -> dict[str, object]:
    return {
        "kind": reason.kind,
        "taskCount": len(reason.tasks),
        "highPriorityCount": reason.high_priority_count,
        "dates": [describe_date(day) for day in reason.dates],
        "oldestOverdueDayCount": reason.oldest_overdue_day_count,
        "examples": [_format_reference(t) for t in reason.tasks[:DESCRIBED_TASK_COUNT_PER_REASON]],
    }


def _describe_task(task: BoardTask) -> dict[str, object]:
    return {
        "reference": _format_reference(task),
        "title": task.title,
        "status": task.status,
        "priority": task.priority,
        "due": describe_date(task.deadline.local_due_at.date()) if task.deadline else None,
        "remainingSubtaskCount": task.remaining_subtask_count,
    }


def _validate_level_claims(text: str, analysis: Analysis) -> None:
    for match in _LEVEL_CLAIM_PATTERN.finditer(text):
        if (match[1] or match[2]).lower() != analysis.risk.level:
            raise InvalidModelOutputError("The text contradicts the computed risk level.")


def _resolve_references(text: str, task_by_reference: Mapping[str, BoardTask]) -> Insight:
    task_indexes: list[int] = []

    def quote_title(match: re.Match[str]) -> str:
        task = task_by_reference.get(match[0].lower())
        if task is None:
            raise InvalidModelOutputError("The text refers to a task that the model was not given.")
        task_indexes.append(task.index)
        return f"“{task.title}”"

    resolved_text = _REFERENCE_PATTERN.sub(quote_title, text)
    return Insight(resolved_text, list(dict.fromkeys(task_indexes)))
