from dataclasses import dataclass, field
from datetime import date, datetime, time
from enum import StrEnum
from zoneinfo import ZoneInfo

from workload.analysis import Analysis
from workload.days import FULL_DAY_LOAD
from workload.tasks import Priority


class Mode(StrEnum):
    CREATE = "create"
    PLAN = "plan"
    ANALYZE = "analyze"


class TaskStatus(StrEnum):
    TODO = "todo"
    IN_PROGRESS = "in_progress"
    BLOCKED = "blocked"
    DONE = "done"


class VoiceIntent(StrEnum):
    CREATE = "create"
    CHANGE = "change"
    ANALYZE = "analyze"
    NONE = "none"
    SILENCE = "silence"


@dataclass(frozen=True)
class UserClock:
    """The time and time zone of the user's device."""

    now: datetime
    time_zone: ZoneInfo

    @property
    def local_now(self) -> datetime:
        return self.now.astimezone(self.time_zone)

    @property
    def today(self) -> date:
        return self.local_now.date()


@dataclass(frozen=True)
class ProposedTask:
    title: str
    description: str
    priority: Priority
    due_at: datetime | None
    tag_names: list[str]
    subtask_titles: list[str]
    phase: str | None = None
    depends_on: list[int] = field(default_factory=list)


@dataclass(frozen=True)
class Phase:
    name: str
    start_date: date
    end_date: date


@dataclass(frozen=True)
class Proposal:
    mode: Mode
    title: str
    tasks: list[ProposedTask]
    phases: list[Phase] = field(default_factory=list)


@dataclass(frozen=True)
class ProposedChange:
    task_query: str
    status: TaskStatus | None
    priority: Priority | None
    due_date: date | None
    due_time: time | None
    removes_due_date: bool


@dataclass(frozen=True)
class VoiceResult:
    transcript: str
    reply: str
    intent: VoiceIntent
    tasks: list[ProposedTask] = field(default_factory=list)
    changes: list[ProposedChange] = field(default_factory=list)


@dataclass(frozen=True)
class Insight:
    text: str
    task_indexes: list[int]


@dataclass(frozen=True)
class WorkloadReport:
    analysis: Analysis
    summary: str
    insights: list[Insight]
    mode: Mode = Mode.ANALYZE
    full_day_load: float = FULL_DAY_LOAD
