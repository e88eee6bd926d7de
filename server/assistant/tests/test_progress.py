from contextlib import asynccontextmanager
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from assistant.api import consumers
from assistant.progress import ProgressReporter, Stage, get_group_name
from assistant.tests.builders import build_phase, build_plan_output, build_plan_task, build_run_body
from config.asgi import application

# Channels closes the database connection around each message, which would end a test transaction.
pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_ID = str(uuid4())
RECEIVE_TIMEOUT_SECONDS = 10
PLAN_OUTPUT = build_plan_output(
    build_phase(build_plan_task(1, title='Quote "subtaskTitles"'), build_plan_task(2))
)


@asynccontextmanager
async def open_socket(token=None):
    socket = WebsocketCommunicator(application, "/ai/progress")
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    if token:
        await socket.send_json_to({"type": "authenticate", "token": token})
        assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "ready"}
    yield socket
    await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


def post_plan(client):
    return client.post("/ai/run", build_run_body("plan"), headers={"X-Request-Id": REQUEST_ID})


@pytest.mark.parametrize(
    ("interval_seconds", "writing_counts"), [(0, [0, 1, 2]), (3_600, [0])], ids=["slow", "burst"]
)
async def test_sends_stages_and_a_running_task_count(
    premium_client, access_token, provider, monkeypatch, interval_seconds, writing_counts
):
    monkeypatch.setattr("assistant.progress.MIN_COUNT_INTERVAL_SECONDS", interval_seconds)
    provider.respond_with_output(PLAN_OUTPUT)
    expected = [("thinking", 0), *[("writing", n) for n in writing_counts], ("checking", 2)]

    async with open_socket(access_token) as socket:
        await sync_to_async(post_plan)(premium_client)
        events = [await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) for _ in expected]

    assert events == [
        {"type": "progress", "requestId": REQUEST_ID, "stage": stage, "taskCount": task_count}
        for stage, task_count in expected
    ]


async def test_does_not_send_the_progress_of_another_install(access_token):
    async with open_socket(access_token) as socket:
        await ProgressReporter(install_pk=uuid4(), request_id=uuid4()).report_stage(Stage.THINKING)

        assert await socket.receive_nothing()


async def test_leaves_the_group_when_sending_fails(install, access_token, monkeypatch):
    with pytest.raises(ConnectionError):  # noqa: PT012
        async with open_socket(access_token) as socket:
            send_json = AsyncMock(side_effect=ConnectionError)
            monkeypatch.setattr(consumers.ProgressConsumer, "send_json", send_json)
            progress = ProgressReporter(install_pk=install.pk, request_id=uuid4())
            await progress.report_stage(Stage.THINKING)
            await socket.wait(RECEIVE_TIMEOUT_SECONDS)

    assert get_group_name(install.pk) not in get_channel_layer().groups


@pytest.mark.parametrize(
    "message",
    [
        {"text_data": '{"type": "authenticate", "token": "expired"}'},
        {"text_data": '{"type": "authenticate", "token": 1}'},
        {"text_data": "not JSON"},
        {"bytes_data": b"\x00"},
    ],
)
async def test_closes_on_an_invalid_first_message(message):
    async with open_socket() as socket:
        await socket.send_to(**message)

        assert await receive_close_code(socket) == 4401


async def test_closes_when_no_token_arrives(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with open_socket() as socket:
        assert await receive_close_code(socket) == 4401


async def test_closes_at_the_end_of_its_lifetime(access_token, monkeypatch):
    monkeypatch.setattr(consumers, "MAX_LIFETIME_SECONDS", 0.5)

    async with open_socket(access_token) as socket:
        assert await receive_close_code(socket) == 1000


def test_a_plan_succeeds_while_the_channel_layer_is_down(premium_client, provider, monkeypatch):
    group_send = AsyncMock(side_effect=ConnectionError)
    monkeypatch.setattr(get_channel_layer(), "group_send", group_send)
    provider.respond_with_output(PLAN_OUTPUT)

    response = post_plan(premium_client)

    assert (response.status_code, group_send.await_count) == (200, 1)
