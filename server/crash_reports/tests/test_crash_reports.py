from datetime import date, timedelta

import pytest
from django.core.files.storage import default_storage

from crash_reports.storage import load_reports
from crash_reports.tasks import process_daily_reports

TODAY = date(2027, 1, 1)
FRAME = {"functionName": "renderCard", "fileName": "main.jsbundle", "line": 1, "column": 420}
REPORT = {
    "errorType": "TypeError",
    "frames": [FRAME],
    "appVersion": "1.0.0",
    "osName": "ios",
    "osVersion": "26.1",
}


@pytest.fixture(autouse=True)
def configure_storage(settings, tmp_path, time_machine):
    time_machine.move_to(TODAY, tick=False)
    backend = "django.core.files.storage.FileSystemStorage"
    settings.STORAGES = {"default": {"BACKEND": backend, "OPTIONS": {"location": tmp_path}}}


@pytest.fixture
def submit_report(anonymous_client):
    return lambda **fields: anonymous_client.post("/crash-reports", {**REPORT, **fields})


def test_only_the_declared_fields_are_stored(submit_report):
    response = submit_report(message="Call the dentist", frames=[{**FRAME, "locals": "private"}])

    assert response.status_code == 204
    assert list(load_reports(TODAY)) == [REPORT]


@pytest.mark.parametrize(
    "file_name",
    ["/var/containers/Bundle/Application/6F1A/App.app/main.jsbundle", "main.jsbundle?user=a/b"],
)
def test_file_name_is_reduced_to_its_base_name(submit_report, file_name):
    submit_report(frames=[{**FRAME, "fileName": file_name}])

    assert list(load_reports(TODAY)) == [REPORT]


def test_too_many_frames_are_rejected(submit_report):
    assert submit_report(frames=[FRAME] * 101).status_code == 400


def test_validation_error_names_the_nested_field(submit_report):
    response = submit_report(frames=[FRAME, {**FRAME, "line": -1}])

    assert list(response.json()["error"]["fields"]) == ["frames.1.line"]


def test_reports_are_rate_limited(submit_report, settings):
    settings.RATE_LIMITS = {"crash_report": "1/hour"}
    submit_report()

    response = submit_report()

    assert (response.status_code, response["Retry-After"]) == (429, "3600")


def test_storage_failure_is_reported(submit_report, tmp_path):
    (tmp_path / "crash-reports").write_text("a file where the directory belongs")

    assert submit_report().json()["error"]["code"] == "service_unavailable"


def test_digest_groups_the_previous_days_reports(submit_report, mailoutbox, time_machine):
    submit_report(errorType="Range\nError", frames=[])
    submit_report()
    submit_report(osVersion="26.2")
    time_machine.shift(timedelta(days=1))
    submit_report(errorType="ReportedToday")

    process_daily_reports()

    [mail] = mailoutbox
    assert mail.to == ["operator@example.com"]
    assert mail.subject == "Lanewise crash reports for 2027-01-01: 3"
    assert mail.body == (
        "2 x TypeError in 1.0.0 on ios\n"
        "    at renderCard (main.jsbundle:1:420)\n\n"
        "1 x Range Error in 1.0.0 on ios"
    )


def test_digest_skips_a_truncated_report(submit_report, mailoutbox, time_machine, tmp_path):
    submit_report()
    (tmp_path / "crash-reports" / f"{TODAY}_truncated.json").write_text('{"errorTy')
    time_machine.shift(timedelta(days=1))

    process_daily_reports()

    assert [mail.subject for mail in mailoutbox] == ["Lanewise crash reports for 2027-01-01: 1"]


def test_no_digest_is_sent_without_reports(mailoutbox):
    process_daily_reports()

    assert mailoutbox == []


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(30, 1), (31, 0)])
def test_reports_are_kept_for_30_days(submit_report, time_machine, age_days, expected_file_count):
    submit_report()
    time_machine.shift(timedelta(days=age_days))

    process_daily_reports()

    assert len(default_storage.listdir("crash-reports")[1]) == expected_file_count


def test_daily_task_is_scheduled(settings):
    scheduled_tasks = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert process_daily_reports.name in scheduled_tasks
