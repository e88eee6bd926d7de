from rest_framework import serializers

from assistant.api.fields import EnumField, IndexListField, InstantField, LocalTimeField
from assistant.limits import MAX_DESCRIPTION_LENGTH, MAX_TAG_NAME_LENGTH, MAX_TITLE_LENGTH
from assistant.types import (
    Mode,
    Phase,
    Proposal,
    ProposedChange,
    ProposedTask,
    TaskStatus,
    VoiceIntent,
    VoiceResult,
)
from workload.tasks import Priority

PROPOSAL_MODES = [Mode.CREATE, Mode.PLAN]


class ProposedTaskSerializer(serializers.Serializer[ProposedTask]):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True)
    priority = EnumField(Priority)
    dueAt = InstantField(source="due_at", allow_null=True)
    tagNames = serializers.ListField(
        source="tag_names", child=serializers.CharField(max_length=MAX_TAG_NAME_LENGTH)
    )
    subtaskTitles = serializers.ListField(
        source="subtask_titles", child=serializers.CharField(max_length=MAX_TITLE_LENGTH)
    )
    phase = serializers.CharField(
        allow_null=True, help_text="The name of one of `phases`; null outside plan mode."
    )
    dependsOn = IndexListField(
        source="depends_on",
        help_text="Indexes into `tasks`. May contain cycles, which the app breaks.",
    )


class ProposedPhaseSerializer(serializers.Serializer[Phase]):
    name = serializers.CharField(help_text="Unique within the proposal.")
    startDate = serializers.DateField(source="start_date", help_text="A local date.")
    endDate = serializers.DateField(
        source="end_date", help_text="The local date of the phase's last due task."
    )


class TaskProposalSerializer(serializers.Serializer[Proposal]):
    """The result of create and plan mode."""

    mode = serializers.ChoiceField(PROPOSAL_MODES)
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    phases = ProposedPhaseSerializer(many=True, help_text="In order; empty in create mode.")
    tasks = ProposedTaskSerializer(
        many=True, help_text="Empty when the prompt describes nothing to do."
    )


class ProposedChangeSerializer(serializers.Serializer[ProposedChange]):
    """A change to an existing task. A null field keeps the task's current value."""

    taskQuery = serializers.CharField(
        source="task_query",
        help_text='The words that name the task, such as "dentist"; matched on the device.',
    )
    status = EnumField(TaskStatus, allow_null=True)
    priority = EnumField(Priority, allow_null=True)
    dueDate = serializers.DateField(
        source="due_date", allow_null=True, help_text="A local date; null keeps the task's date."
    )
    dueTime = LocalTimeField(
        source="due_time",
        allow_null=True,
        help_text="A local time as HH:MM; null keeps the task's time of day.",
    )
    removesDueDate = serializers.BooleanField(
        source="removes_due_date", help_text="When true, dueDate and dueTime are null."
    )


class VoiceResultSerializer(serializers.Serializer[VoiceResult]):
    transcript = serializers.CharField(allow_blank=True, help_text="Empty for silence.")
    reply = serializers.CharField()
    intent = EnumField(
        VoiceIntent,
        help_text="create: `tasks` is not empty, and `changes` may have entries too. "
        "change: only `changes` has entries. "
        "analyze: follow with /ai/run in analyze mode, with the transcript as the prompt. "
        "none: only the reply applies. silence: no speech was heard.",
    )
    tasks = ProposedTaskSerializer(many=True)
    changes = ProposedChangeSerializer(many=True)
