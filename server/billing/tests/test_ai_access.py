from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection

from billing.ai_access import authorize_ai_request, refund_ai_request
from billing.models import Entitlement
from core.errors import ApiError


def test_install_without_a_subscription_must_pay(request_ai_access):
    assert request_ai_access() == "payment_required"


def test_active_subscription_needs_no_store_request(
    subscription, play_store, httpserver, request_ai_access
):
    assert request_ai_access() == "granted"
    assert httpserver.log == []


def test_renewal_is_found_without_a_new_receipt(
    subscription, play_store, request_ai_access, time_machine
):
    time_machine.shift(timedelta(days=31))
    play_store.set_purchase()

    assert request_ai_access() == "granted"


def test_ended_subscription_is_rechecked_at_most_once_a_minute(
    subscription, play_store, request_ai_access, time_machine
):
    time_machine.shift(timedelta(days=31))
    play_store.set_purchase(state="ON_HOLD", expires_in_days=-1)
    assert request_ai_access() == "payment_required"

    play_store.set_purchase()
    assert request_ai_access() == "payment_required"

    time_machine.shift(timedelta(minutes=1))
    assert request_ai_access() == "granted"


def test_token_that_the_store_has_forgotten_must_pay(
    subscription, play_store, request_ai_access, time_machine
):
    time_machine.shift(timedelta(days=100))

    assert request_ai_access() == "payment_required"


@pytest.mark.parametrize(
    ("elapsed_days", "expected_result"), [(32, "granted"), (34, "store_unavailable")]
)
def test_store_outage_never_demands_payment_from_a_subscriber(
    subscription, play_store, request_ai_access, time_machine, elapsed_days, expected_result
):
    time_machine.shift(timedelta(days=elapsed_days))
    play_store.is_available = False

    assert request_ai_access() == expected_result


def test_store_outage_does_not_revive_an_ended_subscription(
    play_store, verify_receipt, request_ai_access, time_machine
):
    verify_receipt("google", play_store.set_purchase(state="EXPIRED"))
    time_machine.shift(timedelta(hours=1))
    play_store.is_available = False

    assert request_ai_access() == "payment_required"


def test_rate_limit_is_shared_by_a_subscriptions_installs(
    subscription, second_install, request_ai_access, settings, time_machine
):
    settings.RATE_LIMITS = {"ai_request": "1/minute"}
    Entitlement.objects.create(install=second_install, subscription=subscription)

    assert [request_ai_access(), request_ai_access(second_install)] == ["granted", "rate_limited"]
    time_machine.shift(timedelta(seconds=61))
    assert request_ai_access(second_install) == "granted"


def test_quota_resets_at_midnight_utc(install, subscription, settings, time_machine):
    settings.AI_DAILY_QUOTA = 1
    authorize_ai_request(install_pk=install.pk)

    with pytest.raises(ApiError) as raised:
        authorize_ai_request(install_pk=install.pk)
    time_machine.shift(raised.value.retry_after_seconds)

    assert (raised.value.code, raised.value.retry_after_seconds) == ("quota_exceeded", 12 * 3600)
    assert str(authorize_ai_request(install_pk=install.pk).usage_date) == "2027-01-02"


def test_a_new_day_has_the_whole_quota(subscription, request_ai_access, settings, time_machine):
    settings.AI_DAILY_QUOTA = 2
    request_ai_access()

    time_machine.shift(12 * 3600)

    assert [request_ai_access() for _ in range(3)] == ["granted", "granted", "quota_exceeded"]


def test_a_quota_of_zero_grants_nothing(subscription, request_ai_access, settings):
    settings.AI_DAILY_QUOTA = 0

    assert request_ai_access() == "quota_exceeded"


def test_refund_restores_one_request(install, subscription, request_ai_access, settings):
    settings.AI_DAILY_QUOTA = 1

    refund_ai_request(authorize_ai_request(install_pk=install.pk))

    assert [request_ai_access(), request_ai_access()] == ["granted", "quota_exceeded"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_do_not_exceed_the_quota(subscription, request_ai_access, settings):
    settings.AI_DAILY_QUOTA = 5

    with ThreadPoolExecutor(12) as executor:
        results = list(executor.map(lambda _: request_ai_access(), range(12)))

    assert sorted(results) == ["granted"] * 5 + ["quota_exceeded"] * 7


@pytest.mark.django_db(transaction=True)
def test_authorization_releases_the_database_connection(subscription, request_ai_access):
    assert request_ai_access() == "granted"
    assert connection.connection is None
