import pytest
from channels.testing import WebsocketCommunicator

from config.asgi import application


@pytest.mark.django_db(transaction=True)
async def test_websocket_to_an_unknown_path_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/unknown").connect(timeout=10)

    assert is_connected is False
