import asyncio
import logging
import socketserver
import threading
from unittest.mock import AsyncMock, Mock

import pytest
from werkzeug import Response

from assistant.model_output import (
    AnalysisOutput,
    CreateOutput,
    PlanOutput,
    VoiceOutput,
    build_json_schema,
)
from assistant.provider import open_provider
from assistant.tests.builders import build_create_output, build_run_body
from billing.models import DailyUsage

PRIVATE_TEXT = "my private prompt"


@pytest.fixture
def request_error(premium_client):
    def request_error():
        response = premium_client.post("/ai/run", build_run_body(prompt=PRIVATE_TEXT))
        assert PRIVATE_TEXT not in response.text
        return response.status_code, response.json()["error"]["code"]

    return request_error


@pytest.fixture
def teardown_event(httpserver):
    """Set at teardown, which releases a handler that hangs."""
    event = threading.Event()
    yield event
    event.set()


def test_requests_strict_output_that_the_provider_must_not_store(premium_client, provider):
    provider.respond_with_output(build_create_output())

    premium_client.post("/ai/run", build_run_body())

    [request] = provider.requests
    assert request.headers["Authorization"] == "Bearer test-key"
    assert (request.json["model"], request.json["store"]) == ("test-chat-model", False)
    assert request.json["response_format"]["json_schema"]["strict"] is True


@pytest.mark.parametrize("output_type", [CreateOutput, PlanOutput, VoiceOutput, AnalysisOutput])
def test_schemas_meet_the_rules_of_strict_mode(output_type):
    def assert_is_strict(schema):
        assert not schema.keys() & {"$ref", "allOf", "default", "minLength", "maxLength"}
        if schema.get("type") == "object":
            assert schema["additionalProperties"] is False
            assert schema["required"] == list(schema["properties"])
        for child in [*schema.get("properties", {}).values(), *schema.get("anyOf", [])]:
            assert_is_strict(child.get("items", child))

    assert_is_strict(build_json_schema(output_type))


def test_refusal(provider, request_error):
    provider.respond_with_deltas([{"refusal": "I can't help with that."}])

    assert request_error() == (422, "model_refused")


def test_content_filter(provider, request_error):
    provider.respond_with_output("{", finish_reason="content_filter")

    assert request_error() == (422, "model_refused")


def test_truncation(provider, request_error):
    provider.respond_with_output(build_create_output(), finish_reason="length")

    assert request_error() == (422, "invalid_model_output")


@pytest.mark.parametrize(
    "output",
    [
        "Sure! Here are your tasks.",
        "",
        {"title": "Dentist"},
        build_create_output(title=" "),
        build_create_output(title="x" * 201),
        build_create_output(tagNames=["x" * 31]),
        build_create_output(dueDate="2027-02-30"),
        build_create_output(dueDate="9999-12-31"),
        build_create_output(dueTime="25:00"),
    ],
)
def test_invalid_output_is_not_retried(provider, request_error, output):
    provider.respond_with_output(output)

    assert request_error() == (422, "invalid_model_output")
    assert len(provider.requests) == 1


@pytest.mark.parametrize("status", [401, 429, 500])
def test_an_error_status_is_not_retried_and_is_refunded(provider, request_error, status):
    provider.respond_with(lambda: Response("{}", status=status, headers={"Retry-After": "1"}))

    assert request_error() == (502, "provider_unavailable")
    assert (len(provider.requests), DailyUsage.objects.get().request_count) == (1, 0)


def test_hang_before_the_response(provider, request_error, settings, teardown_event):
    settings.AI_TIMEOUT_SECONDS = 0.5
    provider.respond_with(lambda: Response(str(teardown_event.wait())))

    assert request_error() == (504, "provider_timeout")


def test_a_stream_that_never_ends_times_out(provider, request_error, settings, teardown_event):
    def generate_events():
        while not teardown_event.wait(0.05):
            yield provider.format_event({"content": " "})

    settings.AI_TIMEOUT_SECONDS = 0.5
    provider.respond_with(lambda: Response(generate_events(), content_type="text/event-stream"))

    assert request_error() == (504, "provider_timeout")


def test_connection_dropped_in_the_body(provider, request_error):
    events = iter([provider.format_event({"content": "{"})])
    headers = {"Content-Length": "9999", "Content-Type": "text/event-stream"}
    provider.respond_with(lambda: Response(events, headers=headers))

    assert request_error() == (502, "provider_unavailable")


def test_stream_ended_without_a_finish_reason(provider, request_error):
    provider.respond_with_output(build_create_output(), finish_reason=None)

    assert request_error() == (502, "provider_unavailable")


@pytest.mark.parametrize(
    "data",
    [
        "{broken",
        "1",
        '{"error": {"message": "x"}}',
        '{"choices": [null]}',
        '{"choices": [{"delta": {"content": [1]}, "finish_reason": "stop"}]}',
    ],
)
def test_an_event_that_is_not_a_completion_chunk(provider, request_error, data):
    provider.respond_with(lambda: Response(f"data: {data}\n\n", content_type="text/event-stream"))

    assert request_error() == (502, "provider_unavailable")


def test_a_body_that_is_not_an_event_stream(provider, request_error):
    provider.respond_with(lambda: Response("<html>Sign in</html>"))

    assert request_error() == (502, "provider_unavailable")


@pytest.mark.parametrize("reply", [b"", b"not HTTP\r\n\r\n"])
def test_connection_closed_without_an_http_response(request_error, settings, reply):
    class Handler(socketserver.BaseRequestHandler):
        def handle(self):
            self.request.recv(65_536)
            self.request.sendall(reply)

    with socketserver.TCPServer(("127.0.0.1", 0), Handler) as server:
        settings.AI_BASE_URL = f"http://127.0.0.1:{server.server_address[1]}/v1"
        threading.Thread(target=server.handle_request, daemon=True).start()

        assert request_error() == (502, "provider_unavailable")


def test_requests_share_a_client_until_the_event_loop_ends(monkeypatch):
    create_client = Mock(return_value=AsyncMock())
    monkeypatch.setattr("openai.AsyncOpenAI", create_client)

    async def open_provider_twice():
        for _ in range(2):
            async with open_provider():
                await asyncio.sleep(0)

    asyncio.run(open_provider_twice())

    assert (create_client.call_count, create_client.return_value.__aexit__.await_count) == (1, 1)


def test_an_error_that_quotes_the_prompt_is_logged_without_it(provider, request_error, caplog):
    caplog.set_level(logging.INFO)
    provider.respond_with(lambda: Response(f"Invalid input: {PRIVATE_TEXT}", status=400))

    request_error()

    assert "provider_unavailable" in caplog.text
    assert PRIVATE_TEXT not in repr([vars(record) for record in caplog.records])
