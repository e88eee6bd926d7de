import pytest
from channels.testing import HttpCommunicator, WebsocketCommunicator

from config.asgi import application


@pytest.mark.django_db(transaction=True)
async def test_websocket_to_an_unknown_path_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/unknown").connect(timeout=10)

    assert is_connected is False


@pytest.mark.django_db(transaction=True)
async def test_http_responses_pass_through_the_security_middleware():
    communicator = HttpCommunicator(application, "POST", "/ai/run")

    response = await communicator.get_response(timeout=10)
    await communicator.wait(timeout=10)

    headers = dict(response["headers"])
    assert response["status"] == 401
    assert (headers[b"X-Frame-Options"], headers[b"X-Content-Type-Options"]) == (
        b"DENY",
        b"nosniff",
    )
