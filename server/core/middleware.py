"""ASGI middleware. It wraps Django, which reads the whole body before its own middleware runs."""

import json
import logging
import time
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from django.utils.http import parse_header_parameters

from core.errors import ApiError, ErrorCode

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[Any, Any, Any], Awaitable[None]]

logger = logging.getLogger(__name__)

MAX_LOGGED_PATH_LENGTH = 100


class BodyLimitMiddleware:
    """Responds with 413 as soon as the declared or received body size exceeds the path's limit."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        limit = settings.REQUEST_BODY_LIMITS.get(scope["path"], settings.DEFAULT_REQUEST_BODY_LIMIT)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > limit:
            await _send_payload_too_large(send, limit)
            return
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count <= limit:
                return message
            await _send_payload_too_large(send, limit)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


class MediaTypeMiddleware:
    """Responds with 400 to media type parameters that would make Django or DRF raise."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            _parse_media_types(scope["headers"])
        except (ValueError, LookupError):
            message = "The Content-Type or Accept header is malformed."
            await _send_error(send, ApiError(ErrorCode.INVALID_REQUEST, message))
            return
        await self.application(scope, receive, send)


class RequestLogMiddleware:
    """Logs each response's method, path, status and duration, and nothing about the client."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "path": scope["path"][:MAX_LOGGED_PATH_LENGTH],
                    "status": message["status"],
                    "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
                }
                logger.info("request", extra={"fields": fields})

        await self.application(scope, receive, send_and_log)


def _parse_media_types(headers: list[tuple[bytes, bytes]]) -> None:
    for name, value in headers:
        if name in (b"content-type", b"accept"):
            for media_type in value.decode("latin-1").split(","):
                parse_header_parameters(media_type)


async def _send_payload_too_large(send: Send, limit: int) -> None:
    message = f"The request body exceeds {limit} bytes."
    await _send_error(send, ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message))


async def _send_error(send: Send, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.http_status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.build_body()).encode()})
