import json

import pytest
from werkzeug import Response

CHAT_PATH = "/v1/chat/completions"
TRANSCRIPTION_PATH = "/v1/audio/transcriptions"


class MockProvider:
    """Scripts a loopback HTTP server, which the real provider client calls."""

    def __init__(self, httpserver):
        self._httpserver = httpserver

    def respond_with_output(self, output, *, finish_reason="stop"):
        content = output if isinstance(output, str) else json.dumps(output)
        deltas = [{"content": content[start : start + 7]} for start in range(0, len(content), 7)]
        self.respond_with_deltas(deltas, finish_reason=finish_reason)

    def respond_with_deltas(self, deltas, *, finish_reason="stop"):
        events = [self.format_event(delta) for delta in deltas]
        if finish_reason:
            events += [self.format_event({}, finish_reason), "data: [DONE]\n\n"]
        self.respond_with(lambda: Response("".join(events), content_type="text/event-stream"))

    def respond_with(self, create_response):
        self._httpserver.expect_request(CHAT_PATH).respond_with_handler(lambda _: create_response())

    def respond_with_transcription(self, body, *, status=200):
        self._httpserver.expect_request(TRANSCRIPTION_PATH).respond_with_json(body, status=status)

    @staticmethod
    def format_event(delta, finish_reason=None):
        choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
        return f"data: {json.dumps({'choices': [choice]})}\n\n"

    @property
    def requests(self):
        return [request for request, _ in self._httpserver.log]

    @property
    def user_input(self):
        """The parsed user message of the last chat completion request."""
        return json.loads(self.requests[-1].json["messages"][1]["content"])


@pytest.fixture
def provider(httpserver, settings):
    settings.AI_BASE_URL = httpserver.url_for("/v1")
    return MockProvider(httpserver)
