import pytest

from assistant.limits import MAX_PROPOSED_TASK_COUNT
from assistant.tests.builders import build_phase, build_plan_output, build_plan_task, build_run_body


@pytest.fixture
def request_plan(premium_client, provider):
    def request_plan(*phases, **overrides):
        provider.respond_with_output(build_plan_output(*phases, **overrides))
        return premium_client.post("/ai/run", build_run_body("plan", tz="UTC")).json()

    return request_plan


def get_values(plan, key):
    return [task[key] for task in plan["tasks"]]


def test_flattens_phases_into_a_timeline_and_a_task_list(request_plan):
    plan = request_plan(
        build_phase(build_plan_task(1, "2027-01-14"), build_plan_task(2), name="Content"),
        build_phase(build_plan_task(3, "2027-02-04"), start_date="2027-01-21"),
    )

    assert get_values(plan, "phase") == ["Content", "Content", "Build"]
    assert plan["phases"] == [
        {"name": "Content", "startDate": "2027-01-11", "endDate": "2027-01-20"},
        {"name": "Build", "startDate": "2027-01-21", "endDate": "2027-02-04"},
    ]


def test_converts_ids_to_indexes_and_drops_unknown_ones(request_plan):
    plan = request_plan(
        build_phase(build_plan_task(10), build_plan_task(20, depends_on=[10, 10, 7]))
    )

    assert get_values(plan, "dependsOn") == [[], [0]]


def test_passes_a_cycle_through(request_plan):
    plan = request_plan(
        build_phase(build_plan_task(1, depends_on=[2]), build_plan_task(2, depends_on=[1]))
    )

    assert get_values(plan, "dependsOn") == [[1], [0]]


def test_no_task_is_due_after_the_deadline(request_plan):
    plan = request_plan(
        build_phase(build_plan_task(1, "2027-03-01"), start_date="2027-02-20"),
        deadlineDate="2027-02-12",
        deadlineTime="09:00",
    )

    assert get_values(plan, "dueAt") == ["2027-02-12T09:00:00.000Z"]
    assert plan["phases"][0]["startDate"] == "2027-02-12"


def test_no_task_is_due_in_the_past(request_plan):
    plan = request_plan(
        build_phase(build_plan_task(1, "2026-12-01", dueTime="08:00"), start_date="2026-11-01")
    )

    assert get_values(plan, "dueAt") == ["2027-01-11T17:00:00.000Z"]
    assert plan["phases"][0]["startDate"] == "2027-01-11"


def test_ignores_a_deadline_that_has_passed(request_plan):
    plan = request_plan(build_phase(build_plan_task(1)), deadlineDate="2026-02-12")

    assert get_values(plan, "dueAt") == ["2027-01-20T17:00:00.000Z"]


@pytest.mark.parametrize(
    "phases",
    [
        [build_phase(build_plan_task(1), build_plan_task(1))],
        [build_phase(build_plan_task(1)), build_phase(build_plan_task(2))],
        [build_phase()],
        [build_phase(*map(build_plan_task, range(MAX_PROPOSED_TASK_COUNT + 1)))],
    ],
    ids=["duplicate ids", "duplicate phases", "empty phase", "too many tasks"],
)
def test_rejects_an_inconsistent_plan(request_plan, phases):
    assert request_plan(*phases)["error"]["code"] == "invalid_model_output"
