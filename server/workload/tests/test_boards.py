"""Realistic boards with model-labelled levels and first picks. Day 0 is a Monday."""

from datetime import datetime, time

import pytest

from workload.tests.builders import NEW_YORK, analyze_tasks, build_task, build_tasks

BOARDS = {
    "calm week": (
        [
            build_task("Water the plants", "low", 1),
            build_task("Call the dentist", "medium", 1),
            build_task("Renew the passport", "high", 9),
            build_task("Read a novel", "low"),
        ],
        ("low", "work", "Call the dentist"),
    ),
    "exam week": (
        [
            build_task("Chemistry exam", "high", 2, subtasks=6),
            build_task("Statistics exam", "high", 1, subtasks=5, status="in_progress"),
            build_task("Lab report", "high", 1, subtasks=3, status="in_progress"),
            build_task("History essay", "high", 2, subtasks=4, status="in_progress"),
            build_task("Physics exam", "high", 3, subtasks=6),
            build_task("Group presentation", "high", 3, subtasks=2),
            build_task("Algebra exam", "high", 4, subtasks=6),
            build_task("Problem set", "medium", 0, subtasks=2),
            build_task("Cafe shift", "medium", 2),
            build_task("Return library books", "low", 4),
        ],
        ("high", "work", "Statistics exam"),
    ),
    "two crowded days": (
        [
            *build_tasks(2, "high", 2),
            *build_tasks(2, "high", 3),
            *build_tasks(2, "medium", 2),
            *build_tasks(2, "medium", 3),
            *build_tasks(2, "low", 2),
            build_task("Send the invoice", "high", -1),
        ],
        ("medium", "work", "Send the invoice"),
    ),
    "all blocked": (
        [
            *build_tasks(4, "medium", 6, status="blocked"),
            *build_tasks(5, "low", status="blocked"),
            build_task("Sign the lease", "high", 2, status="blocked"),
        ],
        ("medium", "unblock", "Sign the lease"),
    ),
    "300 undated tasks": (
        [*build_tasks(200, "low"), *build_tasks(99), build_task("Update the will", "high")],
        ("low", "work", "Update the will"),
    ),
    "back from two weeks of leave": (
        [
            *build_tasks(7, "medium", -9),
            *build_tasks(3, "low", -4),
            build_task("Approve the payroll", "high", -2),
            *build_tasks(3, "medium", 1),
        ],
        ("medium", "work", "Approve the payroll"),
    ),
    "a month behind": (
        [*build_tasks(12, "medium", -30), build_task("File the tax return", "high", 0)],
        ("high", "work", "File the tax return"),
    ),
    "one forgotten errand": (
        [build_task("Return the drill", "low", -90), build_task("Book the vet", "medium", 1)],
        ("low", "work", "Book the vet"),
    ),
    "launch day tomorrow": (
        [
            *build_tasks(5, "high", 1, subtasks=2),
            *build_tasks(4, "medium", 1),
            build_task("Freeze the release", "high", 0, status="in_progress"),
        ],
        ("high", "work", "Freeze the release"),
    ),
    "two weeks without a day off": (
        [build_task(f"Shift {day}", "medium", day, subtasks=3) for day in range(14)],
        ("medium", "work", "Shift 0"),
    ),
    "a busy day in the second week": (
        [*build_tasks(5, "medium", 10), build_task("Book the train", "low", 2)],
        ("low", "work", "Book the train"),
    ),
    "many started, none due": (
        [
            *build_tasks(9, "low", status="in_progress"),
            build_task("Paint the hall", "medium", status="in_progress"),
            build_task("Paint the shed", "medium"),
        ],
        ("low", "work", "Paint the hall"),
    ),
    "a full but even work week": (
        [
            *(task for day in range(5) for task in build_tasks(3, "medium", day)),
            build_task("Morning stand-up notes", "medium", 0, at=time(10)),
        ],
        ("low", "work", "Morning stand-up notes"),
    ),
}


def get_outcome(analysis):
    first_pick = analysis.recommendations[0]
    return analysis.risk.level, first_pick.action, first_pick.task.title


@pytest.mark.parametrize(("tasks", "expected"), BOARDS.values(), ids=BOARDS)
def test_level_and_first_pick(tasks, expected):
    assert get_outcome(analyze_tasks(tasks)) == expected


def test_level_and_first_pick_in_a_dst_week():
    friday = datetime(2027, 3, 12, 9, tzinfo=NEW_YORK)
    tasks = [
        *build_tasks(7, "medium", 2, at=time(23, 30), now=friday),
        *build_tasks(4, "medium", 3, at=time(0, 30), now=friday),
        build_task("Submit the grant", "high", 2, at=time(23, 30), now=friday),
    ]

    analysis = analyze_tasks(tasks, friday)

    assert get_outcome(analysis) == ("medium", "work", "Submit the grant")
    assert [len(day.tasks) for day in analysis.days[:5]] == [0, 0, 8, 4, 0]
