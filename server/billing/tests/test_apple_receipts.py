from datetime import timedelta

import jwt
import pytest
from appstoreserverlibrary.models.Status import Status

from tests.certificates import CertificateChain
from tests.store_mocks import YEARLY_PRODUCT_ID, get_epoch_milliseconds

TRIAL_FIELDS = {"expires_in_days": 3, "offerType": 1, "offerDiscountType": "FREE_TRIAL"}


def test_trial(app_store, verify_receipt):
    assert verify_receipt("apple", app_store.set_subscription(**TRIAL_FIELDS)) == {
        "status": "trial",
        "plan": "monthly",
        "trialEndsAt": "2027-01-04T12:00:00Z",
        "periodEndsAt": "2027-01-04T12:00:00Z",
        "hasUsedTrial": True,
    }


def test_old_receipt_reports_the_renewal(app_store, verify_receipt, time_machine):
    trial_receipt = app_store.set_subscription(**TRIAL_FIELDS)
    verify_receipt("apple", trial_receipt)
    time_machine.shift(timedelta(days=4))
    app_store.set_subscription(expires_in_days=29)

    assert verify_receipt("apple", trial_receipt) == {
        "status": "active",
        "plan": "monthly",
        "trialEndsAt": None,
        "periodEndsAt": "2027-02-03T12:00:00Z",
        "hasUsedTrial": True,
    }


def test_second_trial_from_the_store_is_honoured(app_store, verify_receipt, time_machine):
    verify_receipt("apple", app_store.set_subscription(**TRIAL_FIELDS))
    time_machine.shift(timedelta(days=10))
    receipt = app_store.set_subscription(originalTransactionId="2000", **TRIAL_FIELDS)

    assert verify_receipt("apple", receipt)["status"] == "trial"


def test_cancelled_subscription_is_active_until_its_period_ends(app_store, verify_receipt):
    receipt = app_store.set_subscription(renewal_fields={"autoRenewStatus": 0})

    entitlement = verify_receipt("apple", receipt)

    assert (entitlement["status"], entitlement["hasUsedTrial"]) == ("active", False)


def test_grace_period_extends_access(app_store, verify_receipt):
    receipt = app_store.set_subscription(
        Status.BILLING_GRACE_PERIOD,
        renewal_fields={"gracePeriodExpiresDate": get_epoch_milliseconds(5)},
        expires_in_days=-1,
    )

    entitlement = verify_receipt("apple", receipt)

    assert entitlement["status"] == "active"
    assert entitlement["periodEndsAt"] == "2027-01-06T12:00:00Z"


@pytest.mark.parametrize("status", [Status.EXPIRED, Status.BILLING_RETRY])
def test_ended_subscription_is_expired(app_store, verify_receipt, status):
    receipt = app_store.set_subscription(status, expires_in_days=-1)

    assert verify_receipt("apple", receipt)["status"] == "expired"


def test_receipt_from_before_a_refund_is_expired(app_store, verify_receipt):
    receipt = app_store.set_subscription()
    app_store.set_subscription(Status.REVOKED, revocationDate=get_epoch_milliseconds())

    assert verify_receipt("apple", receipt)["status"] == "expired"


def test_plan_change(app_store, verify_receipt):
    monthly_receipt = app_store.set_subscription()
    verify_receipt("apple", monthly_receipt)
    app_store.set_subscription(productId=YEARLY_PRODUCT_ID, expires_in_days=365)

    assert verify_receipt("apple", monthly_receipt)["plan"] == "yearly"


def test_restore_entitles_both_installs(
    app_store, verify_receipt, request_ai_access, second_install
):
    receipt = app_store.set_subscription(**TRIAL_FIELDS)
    verify_receipt("apple", receipt)

    assert verify_receipt("apple", receipt, second_install)["hasUsedTrial"] is True
    assert [request_ai_access(), request_ai_access(second_install)] == ["granted", "granted"]


def test_expired_receipt_does_not_displace_an_active_subscription(app_store, verify_receipt):
    verify_receipt("apple", app_store.set_subscription())
    expired_receipt = app_store.set_subscription(
        Status.EXPIRED, originalTransactionId="2000", expires_in_days=-1
    )

    assert verify_receipt("apple", expired_receipt)["status"] == "active"


def test_sandbox_receipt_is_checked_against_the_sandbox_api(app_store, verify_receipt):
    receipt = app_store.set_subscription(environment="Sandbox")
    app_store.set_subscription(environment="Sandbox", productId=YEARLY_PRODUCT_ID)

    assert verify_receipt("apple", receipt)["plan"] == "yearly"


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other.product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
    ],
    ids=str,
)
def test_foreign_transaction_is_rejected(app_store, verify_receipt, fields):
    receipt = app_store.set_subscription(**fields)

    assert verify_receipt("apple", receipt)["error"]["code"] == "invalid_receipt"


def test_receipt_from_an_untrusted_root_is_rejected(app_store, verify_receipt):
    app_store.set_subscription()
    receipt = CertificateChain().sign_payload(app_store.build_transaction())

    assert verify_receipt("apple", receipt)["error"]["code"] == "invalid_receipt"


def test_leaf_without_the_app_store_extension_is_rejected(app_store, verify_receipt, settings):
    chain = CertificateChain(leaf_oid="1.2.3.4")
    settings.APPLE_ROOT_CERTIFICATES = [chain.root.encode_certificate()]
    receipt = chain.sign_payload(app_store.build_transaction())

    assert verify_receipt("apple", receipt)["error"]["code"] == "invalid_receipt"


def test_modified_payload_is_rejected(app_store, verify_receipt):
    header, _, signature = app_store.set_subscription().split(".")
    payload = app_store.chain.sign_payload(app_store.build_transaction(999)).split(".")[1]

    response = verify_receipt("apple", f"{header}.{payload}.{signature}")

    assert response["error"]["code"] == "invalid_receipt"


def test_unsigned_receipt_is_rejected(app_store, verify_receipt):
    receipt = jwt.encode(app_store.build_transaction(environment="Xcode"), None, "none")

    assert verify_receipt("apple", receipt)["error"]["code"] == "invalid_receipt"


def test_bare_transaction_id_is_rejected(app_store, verify_receipt):
    app_store.set_subscription()

    assert verify_receipt("apple", "1000")["error"]["code"] == "invalid_receipt"


def test_outage_honours_an_unexpired_receipt(app_store, verify_receipt):
    app_store.is_available = False

    assert verify_receipt("apple", app_store.set_subscription())["status"] == "active"


def test_outage_does_not_report_an_old_receipt_as_expired(app_store, verify_receipt):
    app_store.is_available = False
    receipt = app_store.set_subscription(expires_in_days=-1)

    assert verify_receipt("apple", receipt)["error"]["code"] == "store_unavailable"


def test_outage_does_not_undo_a_known_refund(app_store, verify_receipt, time_machine):
    receipt = app_store.set_subscription()
    time_machine.shift(timedelta(days=1))
    app_store.set_subscription(Status.REVOKED, revocationDate=get_epoch_milliseconds())
    verify_receipt("apple", receipt)
    app_store.is_available = False

    assert verify_receipt("apple", receipt)["status"] == "expired"
