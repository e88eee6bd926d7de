import uuid
from datetime import timedelta

import pytest

from core.errors import ApiError
from identity.models import Install
from identity.services import authenticate_access_token

pytestmark = pytest.mark.django_db

INSTALL_ID = "3f0e1c52-7a57-4d0b-9c2e-5f6f6b1d8a11"


def register(client, install_id=INSTALL_ID, **request_options):
    return client.post("/auth/register", {"installId": install_id}, **request_options)


def refresh(client, token):
    return client.post("/auth/refresh", {"refresh": token})


def test_repeated_registration_identifies_the_same_install(anonymous_client):
    first_tokens = register(anonymous_client).json()
    second_tokens = register(anonymous_client).json()

    assert authenticate_access_token(first_tokens["access"]) == Install.objects.get().pk
    assert authenticate_access_token(second_tokens["access"]) == Install.objects.get().pk


def test_install_id_is_not_stored(anonymous_client):
    register(anonymous_client)

    assert INSTALL_ID.replace("-", "") not in str(Install.objects.values().get()).replace("-", "")


@pytest.mark.parametrize("install_id", ["guessable", "", None, 1, True, ["a"]])
def test_registration_rejects_an_install_id_that_is_not_a_uuid(anonymous_client, install_id):
    response = register(anonymous_client, install_id)

    assert response.status_code == 400
    assert list(response.json()["error"]["fields"]) == ["installId"]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_registration_is_limited_per_client_network(
    anonymous_client, settings, first_address, second_address, expected_status
):
    settings.RATE_LIMITS = {"registration": "1/hour"}
    register(anonymous_client, REMOTE_ADDR=first_address)

    response = register(anonymous_client, str(uuid.uuid4()), REMOTE_ADDR=second_address)

    assert response.status_code == expected_status


def test_refresh_replaces_an_expired_access_token(anonymous_client, time_machine):
    time_machine.move_to("2027-01-01T00:00Z")
    tokens = register(anonymous_client).json()
    time_machine.shift(timedelta(hours=2))

    new_tokens = refresh(anonymous_client, tokens["refresh"]).json()

    assert authenticate_access_token(new_tokens["access"]) == Install.objects.get().pk
    with pytest.raises(ApiError):
        authenticate_access_token(tokens["access"])


def test_refresh_rejects_an_access_token(anonymous_client):
    response = refresh(anonymous_client, register(anonymous_client).json()["access"])

    assert (response.status_code, response.json()["error"]["code"]) == (401, "not_authenticated")


def test_refresh_rejects_the_token_of_a_deleted_install(anonymous_client):
    tokens = register(anonymous_client).json()
    Install.objects.all().delete()

    assert refresh(anonymous_client, tokens["refresh"]).status_code == 401
