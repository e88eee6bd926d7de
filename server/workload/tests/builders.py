from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from workload.analysis import analyze_workload
from workload.tasks import OpenStatus, OpenTask, Priority

NEW_YORK = ZoneInfo("America/New_York")
MONDAY_MORNING = datetime(2027, 1, 11, 9, tzinfo=NEW_YORK)


def build_task(
    title="Task",
    priority="medium",
    day=None,
    *,
    at=time(17),
    status="todo",
    subtasks=0,
    now=MONDAY_MORNING,
):
    """Return a task due `day` calendar days after `now`, with `subtasks` remaining subtasks."""
    due_at = None
    if day is not None:
        due_at = datetime.combine(now.date() + timedelta(days=day), at, now.tzinfo)
    return OpenTask(title, OpenStatus(status), Priority(priority), due_at, subtasks, 0)


def build_tasks(count, priority="medium", day=None, **options):
    return [build_task(f"Task {number}", priority, day, **options) for number in range(count)]


def analyze_tasks(tasks, now=MONDAY_MORNING):
    return analyze_workload(tasks, now=now, time_zone=now.tzinfo)
