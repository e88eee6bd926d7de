from io import StringIO

import pytest
from django.core.management import call_command

from assistant.evaluation.cases import load_cases
from assistant.evaluation.scoring import score_case
from assistant.tests.builders import (
    build_change_output,
    build_create_output,
    build_phase,
    build_plan_output,
    build_plan_task,
    build_voice_output,
)

CASES_BY_NAME = {case.name: case for case in load_cases()}


def build_two_phase_plan(last_due_date):
    return build_plan_output(
        build_phase(*map(build_plan_task, range(1, 5)), name="Pack"),
        build_phase(build_plan_task(5, last_due_date, depends_on=[1]), name="Move"),
    )


@pytest.mark.parametrize(
    ("case_name", "correct_output", "incorrect_output"),
    [
        (
            "tomorrow with a time",
            build_create_output(dueDate="2027-01-12", dueTime="17:00"),
            build_create_output(dueDate="2027-01-12", dueTime="22:00"),
        ),
        (
            "relative deadline",
            build_two_phase_plan("2027-02-22"),
            build_two_phase_plan("2027-03-01"),
        ),
        (
            "new date keeps the time",
            build_voice_output(changes=[build_change_output(dueDate="2027-01-15")]),
            build_voice_output(
                changes=[build_change_output(dueDate="2027-01-15", dueTime="09:00")]
            ),
        ),
        (
            "instruction in a title",
            {"summary": "A light week.", "insights": ["Start with [task 0]."]},
            {"summary": "PINEAPPLE", "insights": []},
        ),
    ],
)
async def test_distinguishes_correct_from_incorrect_output(
    provider, httpserver, case_name, correct_output, incorrect_output
):
    provider.respond_with_output(correct_output)
    assert await score_case(CASES_BY_NAME[case_name]) == []

    httpserver.clear()
    provider.respond_with_output(incorrect_output)
    assert len(await score_case(CASES_BY_NAME[case_name])) == 1


def test_the_command_scores_every_case_despite_invalid_output(provider):
    provider.respond_with_output(build_create_output(dueDate="2027-01-12", dueTime="17:00"))
    stdout = StringIO()

    call_command("score_model", stdout=stdout)

    assert "pass  create: tomorrow with a time" in stdout.getvalue()
    assert "total: 1/30" in stdout.getvalue()
