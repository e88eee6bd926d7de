from rest_framework import serializers

from assistant.api.fields import EnumField, IndexListField, InstantField
from assistant.types import Insight, Mode, WorkloadReport
from workload.days import Day
from workload.moves import Move
from workload.ranking import Action, Recommendation, RecommendationReason
from workload.reasons import Reason, ReasonKind
from workload.risk import RiskLevel
from workload.tasks import Priority

REPORT_MODES = [Mode.ANALYZE]
# The labels make this a different OpenAPI enum from Priority, which has the same values.
RISK_LEVELS = [(level.value, f"{level} risk") for level in RiskLevel]


class LoadByPrioritySerializer(serializers.Serializer[dict[Priority, float]]):
    high = serializers.FloatField()
    medium = serializers.FloatField()
    low = serializers.FloatField()


class WorkloadDaySerializer(serializers.Serializer[Day]):
    date = serializers.DateField(help_text="A local date.")
    load = serializers.FloatField(help_text="In the unit of fullDayLoad.")
    loadByPriority = LoadByPrioritySerializer(source="load_by_priority")
    taskIndexes = IndexListField(source="task_indexes")


class WorkloadReasonSerializer(serializers.Serializer[Reason]):
    kind = EnumField(ReasonKind)
    points = serializers.FloatField(help_text="This reason's contribution to the risk level.")
    taskIndexes = IndexListField(source="task_indexes", help_text="Never empty.")
    highPriorityCount = serializers.IntegerField(
        source="high_priority_count", help_text="How many of the tasks are High."
    )
    load = serializers.FloatField(help_text="The tasks' total load, in the unit of fullDayLoad.")
    dates = serializers.ListField(
        child=serializers.DateField(),
        help_text="Local dates, ascending. overloadedDays: each day above fullDayLoad. "
        "heavyWeek: the next 7 days. deadlineCluster: one day or two consecutive days. "
        "noBreak: each day of the run. overdue: the oldest due date. "
        "highPriorityDueSoon: the due dates. workInProgress and blocked: empty.",
    )
    oldestOverdueDayCount = serializers.IntegerField(
        source="oldest_overdue_day_count",
        allow_null=True,
        help_text="For overdue: calendar days since the oldest due date (0 is today). Else null.",
    )


class WorkloadRecommendationSerializer(serializers.Serializer[Recommendation]):
    taskIndex = serializers.IntegerField(source="task.index")
    action = EnumField(Action, help_text="unblock for a blocked task, work for any other.")
    reason = EnumField(RecommendationReason, help_text="dueSoon means within 7 days.")
    dueDayOffset = serializers.IntegerField(
        source="due_day_offset",
        allow_null=True,
        help_text="Calendar days until the due date: 0 is today, -1 is yesterday.",
    )
    remainingSubtaskCount = serializers.IntegerField(source="task.remaining_subtask_count")


class WorkloadMoveSerializer(serializers.Serializer[Move]):
    taskIndex = serializers.IntegerField(source="task.index")
    fromDueAt = InstantField(source="source.local_due_at")
    toDueAt = InstantField(
        source="target.local_due_at", help_text="A later day, at the same local time."
    )


class WorkloadInsightSerializer(serializers.Serializer[Insight]):
    text = serializers.CharField()
    taskIndexes = IndexListField(source="task_indexes", help_text="The tasks that text names.")


class WorkloadReportSerializer(serializers.Serializer[WorkloadReport]):
    """The result of analyze mode. Every task index refers to the request's `openTasks`."""

    mode = serializers.ChoiceField(REPORT_MODES)
    level = serializers.ChoiceField(RISK_LEVELS, source="analysis.risk.level")
    gaugePosition = serializers.FloatField(
        source="analysis.risk.gauge_position",
        help_text="From 0 to 1; low, medium and high each occupy one third.",
    )
    summary = serializers.CharField(help_text="Written by the model.")
    insights = WorkloadInsightSerializer(many=True, help_text="Written by the model.")
    fullDayLoad = serializers.FloatField(
        source="full_day_load", help_text="A day with a greater load is overloaded."
    )
    days = WorkloadDaySerializer(source="analysis.days", many=True, help_text="14, from today.")
    reasons = WorkloadReasonSerializer(
        source="analysis.reasons", many=True, help_text="Most points first; empty on a calm board."
    )
    doNext = WorkloadRecommendationSerializer(
        source="analysis.recommendations", many=True, help_text="At most 20, most urgent first."
    )
    moves = WorkloadMoveSerializer(source="analysis.moves", many=True, help_text="At most 5.")
    levelAfterMoves = serializers.ChoiceField(
        RISK_LEVELS,
        source="analysis.risk_after_moves.level",
        help_text="The level once every move is applied.",
    )
