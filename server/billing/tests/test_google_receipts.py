import pytest

from tests.store_mocks import YEARLY_PRODUCT_ID


def test_trial(play_store, verify_receipt):
    token = play_store.set_purchase(expires_in_days=3, offerPhase={"freeTrial": {}})

    assert verify_receipt("google", token) == {
        "status": "trial",
        "plan": "monthly",
        "trialEndsAt": "2027-01-04T12:00:00Z",
        "periodEndsAt": "2027-01-04T12:00:00Z",
        "hasUsedTrial": True,
    }


def test_renewal_keeps_the_trial_flag(play_store, verify_receipt):
    verify_receipt("google", play_store.set_purchase(offerPhase={"freeTrial": {}}))

    entitlement = verify_receipt("google", play_store.set_purchase(offerPhase={"basePrice": {}}))

    assert (entitlement["status"], entitlement["hasUsedTrial"]) == ("active", True)


@pytest.mark.parametrize(
    ("state", "expires_in_days", "expected_status"),
    [
        ("ACTIVE", 30, "active"),
        ("IN_GRACE_PERIOD", 3, "active"),
        ("CANCELED", 10, "active"),
        ("CANCELED", -1, "expired"),
        ("ON_HOLD", -1, "expired"),
        ("PAUSED", 10, "expired"),
        ("EXPIRED", 10, "expired"),
        ("PENDING", None, "none"),
        ("PENDING_PURCHASE_CANCELED", None, "none"),
    ],
)
def test_subscription_state(play_store, verify_receipt, state, expires_in_days, expected_status):
    token = play_store.set_purchase(state=state, expires_in_days=expires_in_days)

    assert verify_receipt("google", token)["status"] == expected_status


def test_plan_change_invalidates_the_previous_token(play_store, verify_receipt, second_install):
    old_token = play_store.set_purchase("old")
    verify_receipt("google", old_token)
    new_token = play_store.set_purchase(
        "new", purchase_fields={"linkedPurchaseToken": old_token}, productId=YEARLY_PRODUCT_ID
    )

    assert verify_receipt("google", new_token)["plan"] == "yearly"
    assert verify_receipt("google", old_token, second_install)["status"] == "expired"


def test_pending_plan_change_keeps_the_current_plan(play_store, verify_receipt):
    verify_receipt("google", play_store.set_purchase("old"))
    pending_token = play_store.set_purchase(
        "new", "PENDING", {"linkedPurchaseToken": "old"}, expires_in_days=None
    )

    assert verify_receipt("google", pending_token)["status"] == "active"


def test_deferred_plan_change_reports_the_current_plan(play_store, verify_receipt):
    line_items = [
        play_store.build_line_item(None, productId=YEARLY_PRODUCT_ID),
        play_store.build_line_item(10),
    ]
    token = play_store.set_purchase(purchase_fields={"lineItems": line_items})

    assert verify_receipt("google", token)["plan"] == "monthly"


def test_restore_on_a_new_install(play_store, verify_receipt, request_ai_access, second_install):
    token = play_store.set_purchase()
    verify_receipt("google", token)
    verify_receipt("google", token, second_install)

    assert request_ai_access(second_install) == "granted"


@pytest.mark.parametrize("receipt", ["unknown", "x/../purchase-token", "purchase-token?a=b", ".."])
def test_forged_token_is_rejected(play_store, verify_receipt, receipt):
    play_store.set_purchase()

    assert verify_receipt("google", receipt)["error"]["code"] == "invalid_receipt"


def test_other_product_is_rejected(play_store, verify_receipt):
    token = play_store.set_purchase(productId="other.product")

    assert verify_receipt("google", token)["error"]["code"] == "invalid_receipt"


def test_outage_keeps_access(play_store, verify_receipt, request_ai_access):
    token = play_store.set_purchase()
    verify_receipt("google", token)
    play_store.is_available = False

    assert verify_receipt("google", token)["error"]["code"] == "store_unavailable"
    assert request_ai_access() == "granted"


def test_outage_is_logged(play_store, verify_receipt, caplog):
    play_store.is_available = False

    verify_receipt("google", play_store.set_purchase())

    assert "store_unavailable" in caplog.messages


def test_malformed_response_counts_as_an_outage(play_store, verify_receipt):
    token = play_store.set_purchase(purchase_fields={"lineItems": []})

    assert verify_receipt("google", token)["error"]["code"] == "store_unavailable"


def test_verification_requires_a_token(anonymous_client):
    response = anonymous_client.post("/entitlement/verify", {"store": "google", "receipt": "a"})

    assert (response.status_code, response.json()["error"]["code"]) == (401, "not_authenticated")
