"""Decodes the stores' server notifications and queues their processing."""

import base64

from django.conf import settings

from billing.stores import apple
from billing.stores.http import StoreModel
from billing.tasks import process_apple_notification, process_google_notification
from core.errors import ApiError, ErrorCode


class SubscriptionEvent(StoreModel):
    purchase_token: str


class VoidedPurchaseEvent(StoreModel):
    purchase_token: str
    order_id: str


class DeveloperNotification(StoreModel):
    package_name: str
    subscription_notification: SubscriptionEvent | None = None
    voided_purchase_notification: VoidedPurchaseEvent | None = None


def enqueue_apple_notification(*, signed_payload: str) -> None:
    store_id = apple.read_notification(signed_payload)
    if store_id is not None:
        process_apple_notification.delay(store_id)


def enqueue_google_notification(*, encoded_data: str) -> None:
    try:
        notification = DeveloperNotification.model_validate_json(base64.b64decode(encoded_data))
    except ValueError as error:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, "message.data is not a developer notification."
        ) from error
    if notification.package_name != settings.APP_BUNDLE_ID:
        return
    if refund := notification.voided_purchase_notification:
        process_google_notification.delay(refund.purchase_token, refund.order_id)
    elif event := notification.subscription_notification:
        process_google_notification.delay(event.purchase_token, None)
