"""The server's ASGI application with a Server-Timing header, which bench/server.ts reads."""

import time

from config.asgi import application as server_application
from core.middleware import Message, Receive, Scope, Send


async def application(scope: Scope, receive: Receive, send: Send) -> None:
    """Report `total`, the request's duration, and `cpu`, the process's CPU time since its start."""
    started_at = time.perf_counter()

    async def send_with_timing(message: Message) -> None:
        if message["type"] == "http.response.start":
            total_ms = (time.perf_counter() - started_at) * 1000
            timing = f"total;dur={total_ms:.3f}, cpu;dur={time.process_time() * 1000:.3f}"
            headers = [*message["headers"], (b"server-timing", timing.encode())]
            message = {**message, "headers": headers}
        await send(message)

    await server_application(scope, receive, send_with_timing)  # type: ignore[arg-type]
