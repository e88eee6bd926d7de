"""The JSON that the model must return. Dates and times are the user's local wall clock."""

from datetime import date, time
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, WithJsonSchema
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema

from assistant.limits import (
    MAX_DATETIME,
    MAX_DESCRIPTION_LENGTH,
    MAX_INSIGHT_COUNT,
    MAX_PHASE_NAME_LENGTH,
    MAX_PROPOSED_TASK_COUNT,
    MAX_REPLY_LENGTH,
    MAX_TAG_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    MIN_DATETIME,
)
from assistant.types import TaskStatus
from workload.tasks import Priority

# Strict structured output has no minLength or maxLength, so lengths are only checked on receipt.
_ANY_STRING = WithJsonSchema({"type": "string"})

Title = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), _ANY_STRING]
Description = Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH), _ANY_STRING]
TagName = Annotated[str, Field(min_length=1, max_length=MAX_TAG_NAME_LENGTH), _ANY_STRING]
PhaseName = Annotated[str, Field(min_length=1, max_length=MAX_PHASE_NAME_LENGTH), _ANY_STRING]
Reply = Annotated[str, Field(min_length=1, max_length=MAX_REPLY_LENGTH), _ANY_STRING]
LocalDate = Annotated[
    date,
    Field(gt=MIN_DATETIME.date(), lt=MAX_DATETIME.date()),
    WithJsonSchema({"type": "string", "pattern": "^[0-9]{4}-[0-9]{2}-[0-9]{2}$"}),
]
LocalTime = Annotated[
    time,
    AfterValidator(lambda value: time(value.hour, value.minute)),
    WithJsonSchema({"type": "string", "pattern": "^[0-9]{2}:[0-9]{2}$"}),
]


class ModelOutput(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", str_strip_whitespace=True)


class TaskOutput(ModelOutput):
    title: Title
    description: Description
    priority: Priority
    due_date: LocalDate | None
    due_time: LocalTime | None
    tag_names: list[TagName]
    subtask_titles: list[Title]


class CreateOutput(ModelOutput):
    title: Title
    tasks: list[TaskOutput] = Field(max_length=MAX_PROPOSED_TASK_COUNT)


class PlanTaskOutput(TaskOutput):
    due_date: LocalDate
    id: int
    depends_on: list[int]


class PhaseOutput(ModelOutput):
    name: PhaseName
    start_date: LocalDate
    tasks: list[PlanTaskOutput] = Field(min_length=1)


class PlanOutput(ModelOutput):
    title: Title
    deadline_date: LocalDate | None
    deadline_time: LocalTime | None
    phases: list[PhaseOutput]


class ChangeOutput(ModelOutput):
    task_query: Title
    status: TaskStatus | None
    priority: Priority | None
    due_date: LocalDate | None
    due_time: LocalTime | None
    removes_due_date: bool


class VoiceOutput(ModelOutput):
    requests_analysis: bool
    tasks: list[TaskOutput] = Field(max_length=MAX_PROPOSED_TASK_COUNT)
    changes: list[ChangeOutput] = Field(max_length=MAX_PROPOSED_TASK_COUNT)
    reply: Reply


class AnalysisOutput(ModelOutput):
    summary: Reply
    insights: list[Reply] = Field(max_length=MAX_INSIGHT_COUNT)


class _UntitledSchemaGenerator(GenerateJsonSchema):
    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def build_json_schema(output_type: type[ModelOutput]) -> dict[str, Any]:
    """Return the schema of output_type with each $ref inlined; llama.cpp mishandles nested ones."""
    schema = output_type.model_json_schema(schema_generator=_UntitledSchemaGenerator)
    definitions = schema.pop("$defs", {})

    def inline_references(node: Any) -> Any:
        if isinstance(node, list):
            return [inline_references(item) for item in node]
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return inline_references(definitions[node["$ref"].removeprefix("#/$defs/")])
        return {key: inline_references(value) for key, value in node.items()}

    return dict(inline_references(schema))
