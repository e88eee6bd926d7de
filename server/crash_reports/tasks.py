from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from crash_reports.digest import send_digest
from crash_reports.storage import delete_reports_before

RETENTION_PERIOD = timedelta(days=30)


@shared_task(autoretry_for=(Exception,), retry_backoff=60, max_retries=5)
def process_daily_reports() -> None:
    """Delete expired reports, then mail yesterday's digest."""
    today = timezone.now().date()
    delete_reports_before(today - RETENTION_PERIOD)
    send_digest(today - timedelta(days=1))
