import asyncio
import json
import logging

import pytest

from core.log_format import JsonFormatter


@pytest.mark.parametrize(
    ("body", "content_type"),
    [
        (b"", "application/json"),
        (b"{", "application/json"),
        (b"null", "application/json"),
        (b"[]", "application/json"),
        (b"\xff\xfe", "application/json"),
        (b"[" * 50_000, "application/json"),
        (b'{"store": "\\ud800", "receipt": "\\u0000"}', "application/json"),
        (b'{"store": ' + b"9" * 5000 + b"}", "application/json"),
        (b'{"store": ' + b"[" * 900 + b"]" * 900 + b"}", "application/json"),
        (b"{}", "application/json; charset=rot13"),
        (b"store=apple", "application/x-www-form-urlencoded"),
    ],
    ids=lambda value: str(value)[:30],
)
def test_malformed_body_is_an_invalid_request(free_client, body, content_type):
    response = free_client.generic("POST", "/entitlement/verify", body, content_type)

    assert (response.status_code, response.json()["error"]["code"]) == (400, "invalid_request")


@pytest.mark.parametrize(
    "header", ["Bearer", "Bearer a b", "Bearer a.b.c", "Bearer é", "Basic YQ=="]
)
def test_malformed_authorization_is_not_authenticated(anonymous_client, header):
    response = anonymous_client.post("/entitlement/verify", headers={"Authorization": header})

    assert (response.status_code, response.json()["error"]["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/unknown", "not_found"), ("/auth/register", "method_not_allowed")]
)
def test_routing_errors_use_the_error_format(anonymous_client, path, expected_code):
    assert anonymous_client.get(path).json()["error"]["code"] == expected_code


def test_unexpected_exception_reveals_no_message(anonymous_client, monkeypatch, caplog):
    task_title = "Call the dentist"

    def raise_error():
        raise KeyError(task_title) from ValueError(task_title)

    monkeypatch.setattr("core.views.check_dependencies", raise_error)

    with caplog.at_level(logging.INFO):
        response = anonymous_client.get("/health")

    log_lines = [JsonFormatter().format(record) for record in caplog.records]
    assert (response.status_code, response.json()["error"]["code"]) == (500, "internal_error")
    assert json.loads(log_lines[0])["exception"]["type"] == "builtins.KeyError"
    assert task_title not in "".join([*log_lines, response.content.decode()])


async def test_failed_asyncio_task_is_logged_without_its_message(caplog):
    future = asyncio.Future()
    future.set_exception(ValueError("Call the dentist"))

    del future

    [log_line] = [JsonFormatter().format(record) for record in caplog.records]
    assert json.loads(log_line)["exception"]["type"] == "builtins.ValueError"
    assert "dentist" not in log_line
