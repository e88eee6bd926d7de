import pytest
from rest_framework.test import APIClient

from billing.ai_access import authorize_ai_request
from core.errors import ApiError
from identity.models import Install
from identity.services import issue_tokens


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-01T12:00Z", tick=False)


@pytest.fixture
def verify_receipt(install):
    """Return a function that posts a receipt with a fresh token and returns the response body."""

    def post_receipt(store, receipt, install=install):
        client = APIClient(headers={"Authorization": f"Bearer {issue_tokens(install).access}"})
        return client.post("/entitlement/verify", {"store": store, "receipt": receipt}).json()

    return post_receipt


@pytest.fixture
def request_ai_access(install):
    """Return a function that authorizes one AI request and returns "granted" or the error code."""

    def authorize(install=install):
        try:
            authorize_ai_request(install_pk=install.pk)
        except ApiError as error:
            return error.code
        return "granted"

    return authorize


@pytest.fixture
def second_install(db):
    return Install.objects.create(install_id_digest="1" * 64)
