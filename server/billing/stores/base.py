from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from billing.models import Plan, Store
from core.errors import ApiError, ErrorCode


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_RECEIPT, message)


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.STORE_UNAVAILABLE, message)


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """What a store reported about one subscription at `observed_at`."""

    store_id: str
    plan: Plan
    period_ends_at: datetime | None
    is_trial: bool
    observed_at: datetime
    order_id: str | None = None
    predecessor_store_id: str | None = None


class ReceiptVerifier(Protocol):
    """Both methods raise InvalidReceiptError or StoreUnavailableError."""

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        """Authenticate a receipt from the app and return its subscription's state."""

    def fetch_state(self, store_id: str) -> SubscriptionState:
        """Return the current state of an already authenticated subscription."""


def get_verifier(store: Store) -> ReceiptVerifier:
    return create_verifier(settings.RECEIPT_VERIFIERS[store])


@cache
def create_verifier(class_path: str) -> ReceiptVerifier:
    verifier: ReceiptVerifier = import_string(class_path)()
    return verifier


def get_plan(product_id: str | None) -> Plan:
    if product_id not in settings.PLANS_BY_PRODUCT_ID:
        raise InvalidReceiptError("The product is not a Premium subscription.")
    return Plan(settings.PLANS_BY_PRODUCT_ID[product_id])
