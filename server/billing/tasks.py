"""Each task stores the store's current state, so duplicates and reordering have no effect."""

from celery import shared_task
from django.db import OperationalError

from billing.models import RefundedOrder, Store
from billing.stores.base import StoreUnavailableError
from billing.stores.google import GoogleVerifier
from billing.subscriptions import refresh_subscription

# Retries for about three days.
notification_task = shared_task(
    autoretry_for=(StoreUnavailableError, OperationalError),
    retry_backoff=10,
    retry_backoff_max=30 * 60,
    retry_jitter=False,
    max_retries=150,
)


@notification_task
def process_apple_notification(store_id: str) -> None:
    refresh_subscription(store=Store.APPLE, store_id=store_id)


@notification_task
def process_google_notification(purchase_token: str, refunded_order_id: str | None) -> None:
    if refunded_order_id is not None:
        RefundedOrder.objects.get_or_create(order_id=refunded_order_id)
    refresh_subscription(store=Store.GOOGLE, store_id=purchase_token)
    GoogleVerifier().acknowledge_purchase(purchase_token)
