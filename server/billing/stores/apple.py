"""Verifies App Store signed transactions and reads the App Store Server API."""

import logging
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import TypeVar

import jwt
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import (
    JWSTransactionDecodedPayload as Transaction,
)
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from django.conf import settings
from django.utils import timezone

from billing.stores.base import (
    InvalidReceiptError,
    StoreUnavailableError,
    SubscriptionState,
    get_plan,
)
from billing.stores.http import StoreModel, fetch_store_resource

logger = logging.getLogger(__name__)

# App Review buys in Sandbox against the production server. Xcode and LocalTesting are unsigned.
SIGNED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
API_TOKEN_LIFETIME = timedelta(minutes=5)

Payload = TypeVar("Payload")


class SubscriptionStatus(StoreModel):
    status: int
    original_transaction_id: str
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[SubscriptionStatus]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class AppleVerifier:
    """A subscription's store_id is `<environment>:<originalTransactionId>`."""

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        transaction = _decode_transaction(receipt)
        signed_state = _build_state(
            transaction, observed_at=_parse_timestamp(transaction.signedDate)
        )
        try:
            return self.fetch_state(signed_state.store_id)
        except (StoreUnavailableError, InvalidReceiptError) as error:
            # Apple's signature proves the current period, but an ended one may have been renewed.
            if _parse_timestamp(transaction.expiresDate) <= timezone.now():
                raise
            logger.warning("apple_status_unavailable", exc_info=error)
            return signed_state

    def fetch_state(self, store_id: str) -> SubscriptionState:
        observed_at = timezone.now()
        status = _fetch_status(store_id)
        transaction = _decode_transaction(status.signed_transaction_info)
        if status.status != Status.BILLING_GRACE_PERIOD:
            return _build_state(transaction, observed_at=observed_at)
        renewal = _decode(
            SignedDataVerifier.verify_and_decode_renewal_info, status.signed_renewal_info
        )
        return SubscriptionState(
            store_id=store_id,
            plan=get_plan(transaction.productId),
            period_ends_at=_parse_timestamp(renewal.gracePeriodExpiresDate),
            is_trial=False,
            observed_at=observed_at,
        )


def read_notification(signed_payload: str) -> str | None:
    """Authenticate a server notification and return its subscription's store_id, if it has one."""
    notification = _decode(SignedDataVerifier.verify_and_decode_notification, signed_payload)
    if notification.data is None or notification.data.signedTransactionInfo is None:
        return None
    return _get_store_id(_decode_transaction(notification.data.signedTransactionInfo))


def _decode(decode: Callable[[SignedDataVerifier, str], Payload], signed_data: str) -> Payload:
    """Return the payload of `signed_data` if Apple signed it for this app."""
    for environment in SIGNED_ENVIRONMENTS:
        verifier = SignedDataVerifier(
            root_certificates=settings.APPLE_ROOT_CERTIFICATES,
            # OCSP would make the signature check depend on Apple's availability.
            enable_online_checks=False,
            environment=environment,
            bundle_id=settings.APP_BUNDLE_ID,
            app_apple_id=settings.APPLE_APP_ID,
        )
        try:
            return decode(verifier, signed_data)
        except VerificationException as error:
            # Sandbox notifications have no appAppleId, which Production reports as another app.
            if error.status not in (
                VerificationStatus.INVALID_ENVIRONMENT,
                VerificationStatus.INVALID_APP_IDENTIFIER,
            ):
                raise InvalidReceiptError("The data is not signed by the App Store.") from error
    raise InvalidReceiptError("The data belongs to another app or environment.")


def _decode_transaction(signed_transaction: str) -> Transaction:
    return _decode(SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction)


def _fetch_status(store_id: str) -> SubscriptionStatus:
    environment, original_transaction_id = store_id.split(":")
    response = fetch_store_resource(
        StatusResponse,
        f"{settings.APPLE_API_URLS[environment]}/inApps/v1/subscriptions/{original_transaction_id}",
        bearer_token=_create_api_token(),
    )
    for group in response.data:
        for status in group.last_transactions:
            if status.original_transaction_id == original_transaction_id:
                return status
    raise InvalidReceiptError("The App Store has no status for this subscription.")


def _create_api_token() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_ISSUER_ID,
        "iat": now,
        "exp": now + API_TOKEN_LIFETIME,
        "aud": "appstoreconnect-v1",
        "bid": settings.APP_BUNDLE_ID,
    }
    return jwt.encode(
        claims, settings.APPLE_PRIVATE_KEY, "ES256", headers={"kid": settings.APPLE_KEY_ID}
    )


def _build_state(transaction: Transaction, *, observed_at: datetime) -> SubscriptionState:
    period_ends_at = _parse_timestamp(transaction.expiresDate)
    if transaction.revocationDate is not None:
        period_ends_at = min(period_ends_at, _parse_timestamp(transaction.revocationDate))
    return SubscriptionState(
        store_id=_get_store_id(transaction),
        plan=get_plan(transaction.productId),
        period_ends_at=period_ends_at,
        is_trial=transaction.offerDiscountType == OfferDiscountType.FREE_TRIAL,
        observed_at=observed_at,
    )


def _get_store_id(transaction: Transaction) -> str:
    return f"{transaction.rawEnvironment}:{transaction.originalTransactionId}"


def _parse_timestamp(epoch_milliseconds: int | None) -> datetime:
    if epoch_milliseconds is None:
        raise InvalidReceiptError("The transaction lacks a date that every subscription has.")
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)
