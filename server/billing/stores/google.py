"""Verifies purchase tokens through the Google Play Developer API."""

import re
from functools import partial
from typing import Any

from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request as AuthRequest
from google.oauth2 import id_token, service_account
from pydantic import AwareDatetime, Field

from billing.stores.base import (
    InvalidReceiptError,
    StoreUnavailableError,
    SubscriptionState,
    get_plan,
)
from billing.stores.http import StoreModel, fetch_store_resource, send_store_request
from core.errors import ApiError, ErrorCode

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ID_TOKEN_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
ID_TOKEN_CLOCK_SKEW_SECONDS = 30
# A token becomes one URL path segment and a database index key.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
GRANTING_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    offer_phase: dict[str, Any] = Field(default_factory=dict)


class OutOfAppPurchaseContext(StoreModel):
    expired_purchase_token: str | None = None


class Purchase(StoreModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()

    def get_current_item(self) -> LineItem:
        """Return the item that expires last. A deferred plan change adds one with no expiry."""
        return max(
            self.line_items,
            key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
        )


class GoogleVerifier:
    """A subscription's store_id is its purchase token."""

    def __init__(self) -> None:
        self._credentials = service_account.Credentials.from_service_account_info(
            settings.GOOGLE_SERVICE_ACCOUNT, scopes=[API_SCOPE]
        )

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("The receipt is not a Google Play purchase token.")
        return self.fetch_state(receipt)

    def fetch_state(self, store_id: str) -> SubscriptionState:
        observed_at = timezone.now()
        purchase = self._fetch_purchase(store_id)
        item = purchase.get_current_item()
        period_ends_at = item.expiry_time
        if period_ends_at and purchase.subscription_state not in GRANTING_STATES:
            period_ends_at = min(period_ends_at, observed_at)
        return SubscriptionState(
            store_id=store_id,
            plan=get_plan(item.product_id),
            period_ends_at=period_ends_at,
            is_trial="freeTrial" in item.offer_phase,
            observed_at=observed_at,
            order_id=item.latest_successful_order_id,
            predecessor_store_id=purchase.linked_purchase_token
            or purchase.out_of_app_purchase_context.expired_purchase_token,
        )

    def acknowledge_purchase(self, purchase_token: str) -> None:
        """Acknowledge a new purchase, which Google Play otherwise refunds after three days."""
        purchase = self._fetch_purchase(purchase_token)
        if (
            purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
            and purchase.subscription_state in GRANTING_STATES
        ):
            product_id = purchase.get_current_item().product_id
            url = _build_url(f"subscriptions/{product_id}/tokens/{purchase_token}:acknowledge")
            send_store_request("POST", url, bearer_token=self._get_access_token())

    def _fetch_purchase(self, purchase_token: str) -> Purchase:
        url = _build_url(f"subscriptionsv2/tokens/{purchase_token}")
        return fetch_store_resource(Purchase, url, bearer_token=self._get_access_token())

    def _get_access_token(self) -> str:
        if not self._credentials.valid:
            try:
                self._credentials.refresh(_create_auth_request())
            except GoogleAuthError as error:
                raise StoreUnavailableError("Google did not issue an access token.") from error
        return str(self._credentials.token)


def authenticate_push_request(authorization_header: str) -> None:
    """Raise not_authenticated unless the header holds the Pub/Sub subscription's ID token."""
    scheme, _, token = authorization_header.partition(" ")
    if scheme != "Bearer":
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The request has no bearer token.")
    try:
        claims = id_token.verify_token(
            token,
            _create_auth_request(),
            audience=settings.GOOGLE_PUSH_AUDIENCE,
            certs_url=settings.GOOGLE_CERTIFICATES_URL,
            clock_skew_in_seconds=ID_TOKEN_CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        raise StoreUnavailableError("Google's certificates are unavailable.") from error
    except (GoogleAuthError, ValueError, TypeError) as error:
        # TypeError: google-auth looks up the unverified header's values without checking types.
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The ID token is invalid.") from error
    if (
        claims.get("iss") not in ID_TOKEN_ISSUERS
        or claims.get("email") != settings.GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL
        or claims.get("email_verified") is not True
    ):
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The ID token belongs to another account.")


def _build_url(path: str) -> str:
    application_path = f"androidpublisher/v3/applications/{settings.APP_BUNDLE_ID}"
    return f"{settings.GOOGLE_API_URL}/{application_path}/purchases/{path}"


def _create_auth_request() -> Any:
    return partial(AuthRequest(), timeout=settings.STORE_TIMEOUT_SECONDS)
