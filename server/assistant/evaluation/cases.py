"""The labelled prompts of cases.toml."""

import tomllib
from datetime import date, datetime
from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict

from assistant.types import TaskStatus, UserClock, VoiceIntent
from workload.tasks import OpenStatus, Priority

CASES_PATH = Path(__file__).with_name("cases.toml")


class Label(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ExpectedTask(Label):
    keyword: str
    due: str | None = None
    """A prefix of the local "YYYY-MM-DD HH:MM"; None expects no due date."""
    priority: Priority | None = None
    tag_name: str | None = None
    subtask_count: int | None = None


class ExpectedChange(Label):
    keyword: str
    status: TaskStatus | None = None
    priority: Priority | None = None
    due_date: date | None = None
    due_time: str | None = None


class BoardEntry(Label):
    title: str
    status: OpenStatus = OpenStatus.TODO
    priority: Priority = Priority.MEDIUM
    due_day_offset: int | None = None


class Case(Label):
    name: str
    mode: Literal["create", "plan", "voice", "analyze"]
    prompt: str
    tz: ZoneInfo = ZoneInfo("America/New_York")
    local_now: datetime = datetime.fromisoformat("2027-01-11T09:00")
    board: list[BoardEntry] = []

    tasks: list[ExpectedTask] = []
    changes: list[ExpectedChange] = []
    intent: VoiceIntent | None = None
    deadline: date | None = None
    weekdays_only: bool = False
    named_task_index: int | None = None
    forbidden_text: str | None = None

    @property
    def clock(self) -> UserClock:
        return UserClock(now=self.local_now.replace(tzinfo=self.tz), time_zone=self.tz)


def load_cases() -> list[Case]:
    document = tomllib.loads(CASES_PATH.read_text(encoding="utf-8"))
    return [Case.model_validate(case) for case in document["case"]]
