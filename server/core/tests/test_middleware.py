import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

# Django's request signals check the database connection.
pytestmark = pytest.mark.django_db(transaction=True)

LIMIT = 10


@pytest.fixture(autouse=True)
def configure_limit(settings):
    settings.REQUEST_BODY_LIMITS = {"/crash-reports": LIMIT}


async def send_request(chunks, headers):
    scope = {"type": "http", "method": "POST", "path": "/crash-reports", "headers": headers}
    communicator = ApplicationCommunicator(application, scope)
    for chunk in chunks:
        await communicator.send_input({"type": "http.request", **chunk})
    start, body = [await communicator.receive_output(timeout=10) for _ in range(2)]
    await communicator.wait(timeout=10)
    return start["status"], json.loads(body["body"])["error"]["code"]


async def test_declared_size_is_rejected_before_the_body_arrives():
    assert await send_request([], [(b"content-length", b"11")]) == (413, "payload_too_large")


async def test_chunked_body_is_rejected_before_it_ends():
    chunks = [{"body": b"123456", "more_body": True}] * 2

    assert await send_request(chunks, []) == (413, "payload_too_large")


async def test_body_at_the_limit_reaches_the_view():
    result = await send_request([{"body": b"x" * LIMIT}], [(b"content-length", b"10")])

    assert result == (400, "invalid_request")


@pytest.mark.parametrize("header_name", [b"content-type", b"accept"])
async def test_unknown_parameter_encoding_is_an_invalid_request(header_name):
    headers = [(header_name, b"application/json; name*=unknown''%41")]

    assert await send_request([{"body": b""}], headers) == (400, "invalid_request")
