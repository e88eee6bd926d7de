from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from billing.models import Entitlement, Plan, Store, Subscription
from billing.stores.base import create_verifier
from core.rate_limits import get_rate_limit_storage
from identity.models import Install
from identity.services import issue_tokens
from tests.store_mocks import AppStoreMock, PlayStoreMock


@pytest.fixture(autouse=True)
def reset_process_state():
    get_rate_limit_storage().reset()
    create_verifier.cache_clear()


@pytest.fixture
def install(db):
    return Install.objects.create(install_id_digest="0" * 64)


@pytest.fixture
def access_token(install):
    return issue_tokens(install).access


@pytest.fixture
def subscription(install):
    """An active subscription that entitles `install`."""
    now = timezone.now()
    subscription = Subscription.objects.create(
        store=Store.GOOGLE,
        store_id="purchase-token",
        plan=Plan.MONTHLY,
        period_ends_at=now + timedelta(days=30),
        observed_at=now,
    )
    Entitlement.objects.create(install=install, subscription=subscription)
    return subscription


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def free_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


@pytest.fixture
def premium_client(free_client, subscription):
    return free_client


@pytest.fixture
def app_store(httpserver, settings):
    return AppStoreMock(httpserver, settings)


@pytest.fixture
def play_store(httpserver, settings):
    return PlayStoreMock(httpserver, settings)
