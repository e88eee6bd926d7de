from datetime import timedelta

import pytest
from appstoreserverlibrary.models.Status import Status

from billing.models import Subscription
from tests.certificates import CertificateChain
from tests.store_mocks import get_epoch_milliseconds

pytestmark = pytest.mark.django_db

SUBSCRIPTION_EVENT = {"subscriptionNotification": {"purchaseToken": "purchase-token"}}
REFUND_EVENT = {
    "voidedPurchaseNotification": {"purchaseToken": "purchase-token", "orderId": "GPA.1"}
}


@pytest.fixture
def notify_apple(anonymous_client, app_store):
    def post_notification(*arguments, **fields):
        body = app_store.build_notification(*arguments, **fields)
        return anonymous_client.post("/notifications/apple", body).status_code

    return post_notification


@pytest.fixture
def notify_google(anonymous_client, play_store):
    def post_notification(fields, **claims):
        body = play_store.build_notification(**fields)
        headers = play_store.build_push_headers(**claims)
        return anonymous_client.post("/notifications/google", body, headers=headers).status_code

    return post_notification


def test_apple_refund_ends_access(app_store, verify_receipt, notify_apple, request_ai_access):
    verify_receipt("apple", app_store.set_subscription())
    receipt = app_store.set_subscription(Status.REVOKED, revocationDate=get_epoch_milliseconds())

    assert notify_apple("REFUND", receipt) == 204
    assert request_ai_access() == "payment_required"


def test_duplicate_and_late_notifications_change_nothing(app_store, notify_apple):
    renewal_receipt = app_store.set_subscription()
    receipt = app_store.set_subscription(Status.REVOKED, revocationDate=get_epoch_milliseconds())
    notify_apple("REFUND", receipt)
    expected_row = Subscription.objects.values().get()

    notify_apple("REFUND", receipt)
    notify_apple("DID_RENEW", renewal_receipt)

    assert Subscription.objects.values().get() == expected_row


def test_apple_sandbox_notification_is_processed(app_store, notify_apple):
    receipt = app_store.set_subscription(environment="Sandbox")

    assert notify_apple("SUBSCRIBED", receipt, environment="Sandbox", appAppleId=None) == 204
    assert Subscription.objects.get().store_id == "Sandbox:1000"


def test_apple_test_notification_is_acknowledged(notify_apple):
    assert notify_apple("TEST", None) == 204


@pytest.mark.parametrize(
    "fields", [{"chain": CertificateChain()}, {"bundleId": "com.example.other"}]
)
def test_unauthentic_apple_notification_is_rejected(app_store, notify_apple, fields):
    assert notify_apple("SUBSCRIBED", app_store.set_subscription(), **fields) == 400
    assert not Subscription.objects.exists()


def test_processing_is_retried_after_a_store_failure(app_store, notify_apple, httpserver):
    path = "/Production/inApps/v1/subscriptions/1000"
    httpserver.expect_oneshot_request(path).respond_with_data(status=500)

    notify_apple("SUBSCRIBED", app_store.set_subscription())

    assert [response.status_code for _, response in httpserver.log] == [500, 200]
    assert Subscription.objects.exists()


def test_google_revocation_ends_access(play_store, subscription, notify_google, request_ai_access):
    play_store.set_purchase(state="EXPIRED")

    assert notify_google(SUBSCRIPTION_EVENT) == 204
    assert request_ai_access() == "payment_required"


def test_google_refund_ends_access_while_play_reports_active(
    play_store, subscription, notify_google, verify_receipt
):
    token = play_store.set_purchase()

    assert [notify_google(REFUND_EVENT), notify_google(REFUND_EVENT)] == [204, 204]
    assert verify_receipt("google", token)["status"] == "expired"


def test_google_refund_of_an_earlier_order_keeps_access(
    play_store, subscription, notify_google, request_ai_access
):
    play_store.set_purchase(latestSuccessfulOrderId="GPA.1..0")

    notify_google(REFUND_EVENT)

    assert request_ai_access() == "granted"


def test_resubscription_outside_the_app_is_acknowledged_once_and_restores_access(
    play_store, subscription, notify_google, request_ai_access, time_machine
):
    time_machine.shift(timedelta(days=40))
    purchase_fields = {
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "outOfAppPurchaseContext": {"expiredPurchaseToken": subscription.store_id},
    }
    token = play_store.set_purchase("new", purchase_fields=purchase_fields)

    for _ in range(2):
        notify_google({"subscriptionNotification": {"purchaseToken": token}})

    assert play_store.acknowledged_tokens == [token]
    assert request_ai_access() == "granted"


@pytest.mark.parametrize(
    "claims",
    [
        {"key_name": "service account"},
        {"aud": "https://other.example.com"},
        {"iss": "https://other.example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": 1},
    ],
    ids=str,
)
def test_unauthentic_google_notification_is_rejected(play_store, notify_google, claims):
    play_store.set_purchase()

    assert notify_google(SUBSCRIPTION_EVENT, **claims) == 401
    assert not Subscription.objects.exists()


@pytest.mark.parametrize(
    "fields", [{"testNotification": {}}, {**SUBSCRIPTION_EVENT, "packageName": "com.example.other"}]
)
def test_irrelevant_google_notification_is_ignored(play_store, notify_google, fields):
    play_store.set_purchase()

    assert notify_google(fields) == 204
    assert not Subscription.objects.exists()


@pytest.mark.parametrize("data", ["é", "a", "e30="])
def test_undecodable_google_notification_is_rejected(anonymous_client, play_store, data):
    response = anonymous_client.post(
        "/notifications/google",
        {"message": {"data": data}},
        headers=play_store.build_push_headers(),
    )

    assert response.status_code == 400
