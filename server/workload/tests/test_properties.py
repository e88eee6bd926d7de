from dataclasses import replace
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from workload.days import FULL_DAY_LOAD
from workload.risk import RiskLevel
from workload.tasks import OpenStatus, OpenTask, Priority
from workload.tests.builders import analyze_tasks

# New York's DST starts on 2027-03-14.
NOW = datetime(2027, 3, 10, 15, tzinfo=UTC)
TIME_ZONE_NAMES = ["America/New_York", "Asia/Kathmandu", "Pacific/Kiritimati"]

property_settings = settings(deadline=None, suppress_health_check=[HealthCheck.too_slow])


def generate_due_times(min_hours, max_hours):
    return st.integers(min_hours, max_hours).map(lambda hours: NOW + timedelta(hours=hours))


def generate_tasks(due_times):
    return st.builds(
        OpenTask,
        title=st.just("Task"),
        status=st.sampled_from(OpenStatus),
        priority=st.sampled_from(Priority),
        due_at=due_times,
        subtask_count=st.integers(0, 8),
        done_subtask_count=st.just(0),
    )


any_tasks = generate_tasks(st.none() | generate_due_times(-10, 96) | generate_due_times(-400, 400))
boards = st.integers(1, 40).flatmap(lambda size: st.lists(any_tasks, min_size=size, max_size=size))
local_times = st.sampled_from([NOW.astimezone(ZoneInfo(name)) for name in TIME_ZONE_NAMES])


def assert_risk_is_at_most(risk, upper_bound):
    levels = list(RiskLevel)
    assert levels.index(risk.level) <= levels.index(upper_bound.level)
    assert risk.gauge_position <= upper_bound.gauge_position


@property_settings
@given(boards, generate_tasks(generate_due_times(-2_000, -1)), local_times)
def test_adding_an_overdue_task_never_lowers_the_risk(tasks, overdue_task, now):
    assert_risk_is_at_most(
        analyze_tasks(tasks, now).risk, analyze_tasks([*tasks, overdue_task], now).risk
    )


@property_settings
@given(boards, local_times)
def test_completing_a_task_never_raises_the_risk(tasks, now):
    assert_risk_is_at_most(analyze_tasks(tasks[1:], now).risk, analyze_tasks(tasks, now).risk)


@property_settings
@given(boards, local_times)
def test_completing_subtasks_never_raises_the_risk(tasks, now):
    progressed_task = replace(tasks[0], done_subtask_count=tasks[0].subtask_count)

    assert_risk_is_at_most(
        analyze_tasks([progressed_task, *tasks[1:]], now).risk, analyze_tasks(tasks, now).risk
    )


@property_settings
@given(boards, local_times)
def test_task_order_does_not_change_the_risk(tasks, now):
    assert analyze_tasks(tasks[::-1], now).risk == analyze_tasks(tasks, now).risk


@property_settings
@given(st.lists(generate_tasks(st.none()), max_size=20))
def test_an_undated_backlog_is_never_high_risk(tasks):
    assert analyze_tasks(tasks * 50).risk.level != RiskLevel.HIGH


@property_settings
@given(boards, local_times)
def test_every_reason_has_tasks(tasks, now):
    assert all(reason.tasks for reason in analyze_tasks(tasks, now).reasons)


@property_settings
@given(boards, local_times)
def test_only_blocked_tasks_are_to_unblock_and_none_is_to_work_on(tasks, now):
    for item in analyze_tasks(tasks, now).recommendations:
        is_blocked = tasks[item.task.index].status == OpenStatus.BLOCKED
        assert item.action == ("unblock" if is_blocked else "work")


@property_settings
@given(boards, local_times)
def test_a_move_is_never_high_never_earlier_and_keeps_the_time_of_day(tasks, now):
    for move in analyze_tasks(tasks, now).moves:
        task = tasks[move.task.index]
        moved_due_at = move.target.local_due_at.astimezone(UTC)
        assert task.priority != Priority.HIGH
        assert moved_due_at > task.due_at >= now
        assert (
            moved_due_at.astimezone(now.tzinfo).time() == task.due_at.astimezone(now.tzinfo).time()
        )


@property_settings
@given(boards, local_times)
def test_applying_the_moves_gives_the_predicted_risk_and_overloads_no_target(tasks, now):
    analysis = analyze_tasks(tasks, now)
    for move in analysis.moves:
        tasks[move.task.index] = replace(tasks[move.task.index], due_at=move.target.local_due_at)

    moved_analysis = analyze_tasks(tasks, now)

    assert moved_analysis.risk == analysis.risk_after_moves
    assert_risk_is_at_most(moved_analysis.risk, analysis.risk)
    for move in analysis.moves:
        assert moved_analysis.days[move.target.day_offset].load <= FULL_DAY_LOAD
