"""Decides whether an install may make an AI request: entitlement, rate limit and daily quota."""

import logging
import math
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from django.conf import settings
from django.db.models import F
from django.utils import timezone

from billing.models import DailyUsage, Store, Subscription
from billing.stores.base import InvalidReceiptError, StoreUnavailableError
from billing.subscriptions import refresh_subscription
from core.database import release_database_connection
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

# Minimum time between store queries for a subscription that the store reported as ended.
STORE_RECHECK_INTERVAL = timedelta(minutes=1)
# How long access continues past the period's end while the store cannot confirm a renewal.
STORE_OUTAGE_GRACE_PERIOD = timedelta(days=3)


@dataclass(frozen=True)
class AiRequestGrant:
    subscription_pk: int
    usage_date: date


def authorize_ai_request(*, install_pk: UUID) -> AiRequestGrant:
    """Count one AI request, and release the database connection for the wait on the model.

    Raises ApiError with payment_required, rate_limited, quota_exceeded or store_unavailable.
    """
    try:
        now = timezone.now()
        subscription = Subscription.objects.filter(entitlement__install=install_pk).first()
        if subscription is not None:
            enforce_rate_limit(scope="ai_request", key=str(subscription.pk))
        if subscription is None or not _check_access(subscription, now):
            raise ApiError(ErrorCode.PAYMENT_REQUIRED, "The install has no active subscription.")
        _increment_usage(subscription, now)
        return AiRequestGrant(subscription_pk=subscription.pk, usage_date=now.date())
    finally:
        release_database_connection()


def refund_ai_request(grant: AiRequestGrant) -> None:
    """Return a request to the daily quota, for a failure that cost no provider usage."""
    DailyUsage.objects.filter(
        subscription=grant.subscription_pk, date=grant.usage_date, request_count__gt=0
    ).update(request_count=F("request_count") - 1)


def _check_access(subscription: Subscription, now: datetime) -> bool:
    """Return whether `subscription` grants access, querying the store if its period has ended."""
    if subscription.is_active_at(now):
        return True
    was_active = subscription.is_active_at(subscription.observed_at)
    if not was_active and now - subscription.observed_at < STORE_RECHECK_INTERVAL:
        return False
    try:
        refreshed_subscription = refresh_subscription(
            store=Store(subscription.store), store_id=subscription.store_id
        )
    except InvalidReceiptError:
        return False
    except StoreUnavailableError:
        if was_active and not subscription.is_active_at(now - STORE_OUTAGE_GRACE_PERIOD):
            raise
        logger.warning("store_unavailable", exc_info=True)
        return was_active
    return refreshed_subscription.is_active_at(timezone.now())


def _increment_usage(subscription: Subscription, now: datetime) -> None:
    """Count one request. Each statement is atomic, so concurrent requests respect the quota."""
    today = now.date()
    usage = DailyUsage.objects.filter(pk=subscription.pk)
    usage_below_quota = usage.filter(date__gte=today, request_count__lt=settings.AI_DAILY_QUOTA)
    if usage_below_quota.update(request_count=F("request_count") + 1):
        return

    # Either this is the day's first request or the quota is exhausted.
    DailyUsage.objects.get_or_create(subscription=subscription, defaults={"date": today})
    usage.filter(date__lt=today).update(date=today, request_count=0)
    if not usage_below_quota.update(request_count=F("request_count") + 1):
        resets_at = datetime.combine(today + timedelta(days=1), time.min, UTC)
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"The daily quota of {settings.AI_DAILY_QUOTA} requests is used up.",
            retry_after_seconds=math.ceil((resets_at - now).total_seconds()),
        )
