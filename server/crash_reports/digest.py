from collections import Counter
from datetime import date

from django.conf import settings
from django.core.mail import send_mail

from crash_reports.storage import CrashReport, load_reports

MAX_GROUP_COUNT = 50
FRAME_COUNT_PER_GROUP = 3


def send_digest(report_date: date) -> None:
    """Mail the operator the most frequent crashes of `report_date`, if there were any."""
    counts = Counter(_describe_crash(report) for report in load_reports(report_date))
    if not counts:
        return
    sections = [f"{count} x {crash}" for crash, count in counts.most_common(MAX_GROUP_COUNT)]
    if len(counts) > MAX_GROUP_COUNT:
        sections.append(f"Less frequent groups omitted: {len(counts) - MAX_GROUP_COUNT}")
    send_mail(
        subject=f"Lanewise crash reports for {report_date}: {counts.total()}",
        message="\n\n".join(sections),
        from_email=None,
        recipient_list=[settings.OPERATOR_EMAIL],
    )


def _describe_crash(report: CrashReport) -> str:
    heading = "{errorType} in {appVersion} on {osName}".format_map(report)
    frames = [
        "at {functionName} ({fileName}:{line}:{column})".format_map(frame)
        for frame in report["frames"][:FRAME_COUNT_PER_GROUP]
    ]
    # Reports are unauthenticated, so their text must not add lines of its own.
    return "\n    ".join(" ".join(line.split()) for line in [heading, *frames])
