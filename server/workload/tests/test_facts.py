from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

import pytest

from workload.ranking import MAX_RECOMMENDATION_COUNT, MAX_UNBLOCK_COUNT
from workload.tests.builders import NEW_YORK, analyze_tasks, build_task, build_tasks


def find_reason(tasks, kind):
    return next(reason for reason in analyze_tasks(tasks).reasons if reason.kind == kind)


def test_an_empty_board_is_low_risk_with_14_empty_days():
    analysis = analyze_tasks([])

    assert (analysis.risk.level, analysis.risk.gauge_position) == ("low", 0)
    assert [day.load for day in analysis.days] == [0] * 14
    assert analysis.reasons == analysis.recommendations == analysis.moves == []


def test_day_load_is_weighted_by_priority_and_remaining_subtasks():
    tasks = [build_task("A", "high", 1, subtasks=2), build_task("B", "low", 1, subtasks=40)]

    assert analyze_tasks(tasks).days[1].load_by_priority == {"high": 4, "medium": 0, "low": 4}


def test_a_task_falls_on_its_date_in_the_users_time_zone():
    task = build_task(day=0, at=time(22))
    now = datetime(2027, 1, 11, 22, tzinfo=ZoneInfo("Asia/Tokyo"))

    loaded_dates = [day.date for day in analyze_tasks([task], now).days if day.tasks]

    assert loaded_dates == [date(2027, 1, 12)]


def test_a_task_due_in_the_second_pass_of_a_repeated_hour_is_not_overdue_in_the_first():
    now = datetime(2027, 11, 7, 1, 45, tzinfo=NEW_YORK)
    task = build_task(day=0, at=time(1, 15, fold=1), now=now)

    assert analyze_tasks([task], now).reasons == []


def test_equally_urgent_tasks_in_a_repeated_hour_are_ranked_by_instant():
    now = datetime(2027, 11, 7, 0, 30, tzinfo=NEW_YORK)
    tasks = [build_task(day=0, at=at, now=now) for at in (time(1, 15, fold=1), time(1, 45))]

    assert [item.task.index for item in analyze_tasks(tasks, now).recommendations] == [1, 0]


def test_the_overdue_reason_lists_the_oldest_task_first_with_its_age():
    reason = find_reason([build_task(day=-1), build_task(day=3), build_task(day=-5)], "overdue")

    assert reason.task_indexes == [2, 0]
    assert (reason.oldest_overdue_day_count, reason.dates) == (5, [date(2027, 1, 6)])


def test_the_cluster_reason_covers_the_two_consecutive_days_with_most_deadlines():
    tasks = [build_task(day=0), *build_tasks(4, "low", 2), *build_tasks(2, "high", 3)]

    reason = find_reason(tasks, "deadlineCluster")

    assert reason.dates == [date(2027, 1, 13), date(2027, 1, 14)]
    assert (reason.task_indexes, reason.high_priority_count) == ([1, 2, 3, 4, 5, 6], 2)


def test_a_light_day_ends_a_run_without_a_break():
    tasks = [build_task("Task", "low" if day == 7 else "high", day) for day in range(10)]

    assert len(find_reason(tasks, "noBreak").dates) == 7


@pytest.mark.parametrize(
    ("tasks", "kind", "expected_points"),
    [
        (build_tasks(5, "medium", 1), "overloadedDays", 6),
        (build_tasks(5, "medium", 8), "overloadedDays", 3),
        (build_tasks(18, "medium", 6), "heavyWeek", 6),
        (build_tasks(7, "low", 1), "deadlineCluster", 3),
        (build_tasks(1, "high", -8), "overdue", 9),
        (build_tasks(3, "high", 3), "highPriorityDueSoon", 5),
        (build_tasks(5, status="in_progress"), "workInProgress", 4),
        (build_tasks(2, status="blocked"), "blocked", 3),
        (build_tasks(2, "medium", 7, status="blocked"), "blocked", 9),
    ],
)
def test_points_follow_the_documented_rule(tasks, kind, expected_points):
    assert find_reason(tasks, kind).points == expected_points


@pytest.mark.parametrize(
    ("task", "expected_reason"),
    [
        (build_task(day=0, at=time(8)), "overdue"),
        (build_task(day=0), "dueToday"),
        (build_task(day=7), "dueSoon"),
        (build_task(day=20, status="in_progress"), "inProgress"),
        (build_task(priority="high"), "highPriority"),
        (build_task(day=20), "dueLater"),
        (build_task(), "undated"),
    ],
)
def test_a_recommendation_names_its_reason(task, expected_reason):
    assert analyze_tasks([task]).recommendations[0].reason == expected_reason


def test_a_recommendation_names_the_busiest_overloaded_day():
    assert analyze_tasks(build_tasks(5, "medium", 2)).recommendations[0].reason == "dueOnBusiestDay"


def test_blocked_tasks_leave_room_for_work_in_the_ranking():
    tasks = [*build_tasks(30, "high", -1, status="blocked"), *build_tasks(30, "low")]

    actions = [item.action for item in analyze_tasks(tasks).recommendations]

    assert (len(actions), actions.count("unblock")) == (MAX_RECOMMENDATION_COUNT, MAX_UNBLOCK_COUNT)


def test_moves_take_low_tasks_first_and_stop_once_the_day_fits():
    tasks = [*build_tasks(2, "high", 2), build_task("Medium", day=2), *build_tasks(2, "low", 2)]

    assert sorted(move.task.index for move in analyze_tasks(tasks).moves) == [3, 4]


def test_moves_can_lower_the_level():
    analysis = analyze_tasks([*build_tasks(6, "medium", 2), *build_tasks(6, "medium", 3)])

    assert (analysis.risk.level, analysis.risk_after_moves.level) == ("medium", "low")


def test_a_weekday_task_moves_to_a_weekday():
    [move] = analyze_tasks(build_tasks(5, "medium", 4)).moves

    assert move.target.local_due_at.date() == date(2027, 1, 18)


def test_a_day_of_only_high_tasks_gets_no_moves():
    assert analyze_tasks(build_tasks(5, "high", 1)).moves == []


def test_a_move_across_dst_keeps_the_local_time():
    friday = datetime(2027, 3, 12, 9, tzinfo=NEW_YORK)

    [move] = analyze_tasks(build_tasks(5, "medium", 0, now=friday), friday).moves

    assert move.target.local_due_at.astimezone(UTC) == datetime(2027, 3, 15, 21, tzinfo=UTC)


def test_a_move_avoids_a_time_that_dst_skips():
    friday = datetime(2027, 3, 12, 9, tzinfo=NEW_YORK)

    [move] = analyze_tasks(build_tasks(5, "medium", 1, at=time(2, 30), now=friday), friday).moves

    assert move.target.local_due_at.date() == date(2027, 3, 15)
