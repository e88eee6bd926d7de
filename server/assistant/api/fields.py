from collections.abc import Iterable
from datetime import UTC, datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Any, Self
from zoneinfo import ZoneInfo, available_timezones

import pydantic
from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.plumbing import ResolvedComponent
from drf_spectacular.utils import extend_schema_field
from pydantic.alias_generators import to_camel
from rest_framework import serializers

from assistant.limits import MAX_DATETIME, MAX_OPEN_TASK_COUNT, MAX_TITLE_LENGTH, MIN_DATETIME
from workload import tasks

Instant = Annotated[pydantic.AwareDatetime, pydantic.Field(ge=MIN_DATETIME, le=MAX_DATETIME)]
NullableInstant = Annotated[
    Instant | None,
    # OpenAPI 3.0 has no null type.
    pydantic.WithJsonSchema({"type": "string", "format": "date-time", "nullable": True}),
]
Count = Annotated[int, pydantic.Field(strict=True, ge=0, le=1_000_000)]

COMPONENT_REFERENCE = "#/components/schemas/{model}"

_INSTANT_ADAPTER: pydantic.TypeAdapter[datetime] = pydantic.TypeAdapter(Instant)


# A BaseModel would need several times the memory per task, and a conversion to tasks.OpenTask.
@pydantic.dataclasses.dataclass(
    slots=True, config=pydantic.ConfigDict(alias_generator=to_camel, extra="forbid")
)
class OpenTask(tasks.OpenTask):
    """The summary of one open task. Any other property is rejected."""

    title: Annotated[str, pydantic.Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
    status: tasks.OpenStatus
    priority: tasks.Priority
    due_at: NullableInstant
    subtask_count: Count
    done_subtask_count: Count

    @pydantic.model_validator(mode="after")
    def validate_subtask_counts(self) -> Self:
        if self.done_subtask_count > self.subtask_count:
            raise ValueError("doneSubtaskCount must not exceed subtaskCount")
        return self


_OPEN_TASKS_ADAPTER: pydantic.TypeAdapter[list[OpenTask]] = pydantic.TypeAdapter(
    Annotated[list[OpenTask], pydantic.Field(max_length=MAX_OPEN_TASK_COUNT, fail_fast=True)]
)


class OpenTaskSchemaExtension(OpenApiSerializerExtension):
    """drf-spectacular describes pydantic's models, but not its dataclasses."""

    target_class = OpenTask

    def get_name(self, auto_schema: Any, direction: Any) -> str:
        return OpenTask.__name__

    def map_serializer(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        schema = pydantic.TypeAdapter(OpenTask).json_schema(ref_template=COMPONENT_REFERENCE)
        for name, definition in schema.pop("$defs").items():
            component = ResolvedComponent(name, ResolvedComponent.SCHEMA, definition, name)
            auto_schema.registry.register_on_missing(component)
        return schema


@extend_schema_field(OpenTask)  # type: ignore[arg-type]
class _OpenTaskSchemaField(serializers.DictField):
    """Only describes the items of OpenTaskListField in the OpenAPI schema."""


class OpenTaskListField(serializers.ListField):
    """Validates with pydantic: a nested serializer is too slow for MAX_OPEN_TASK_COUNT items."""

    child = _OpenTaskSchemaField()

    def to_internal_value(self, data: object) -> list[OpenTask]:
        try:
            return _OPEN_TASKS_ADAPTER.validate_python(data)
        except pydantic.ValidationError as error:
            raise _convert_validation_error(error) from None


@extend_schema_field({"type": "string", "format": "date-time"})
class InstantField(serializers.Field[datetime, Any, str, Any]):
    """An ISO 8601 timestamp. Input needs a UTC offset; output has JavaScript's format."""

    def to_internal_value(self, data: object) -> datetime:
        try:
            return _INSTANT_ADAPTER.validate_python(data)
        except pydantic.ValidationError as error:
            raise _convert_validation_error(error) from None

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


@extend_schema_field({"type": "string", "example": "Europe/Berlin"})
class TimeZoneField(serializers.Field[ZoneInfo, Any, str, Any]):
    def to_internal_value(self, data: object) -> ZoneInfo:
        if not isinstance(data, str) or data not in _get_time_zone_names():
            raise serializers.ValidationError("Expected an IANA time zone name.")
        return ZoneInfo(data)


@extend_schema_field({"type": "string", "pattern": "^[0-9]{2}:[0-9]{2}$"})
class LocalTimeField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", **kwargs)


class EnumField(serializers.ChoiceField):
    """Labels each member with its name, which is how AI_ENUM_NAME_OVERRIDES identifies an enum."""

    def __init__(self, enum_type: type[StrEnum], **kwargs: Any) -> None:
        super().__init__([(member, member.name) for member in enum_type], **kwargs)


class IndexListField(serializers.ListField):
    child = serializers.IntegerField()

    def to_representation(self, data: Iterable[int]) -> list[int]:
        """Skip the per-item conversion, since a report can hold thousands of indexes."""
        return list(data)


@cache
def _get_time_zone_names() -> set[str]:
    return available_timezones()


def _convert_validation_error(error: pydantic.ValidationError) -> serializers.ValidationError:
    return serializers.ValidationError(
        [": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors()]
    )
