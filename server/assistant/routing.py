from typing import Any

from django.urls import path

from assistant.api.consumers import ProgressConsumer

websocket_urlpatterns: list[Any] = [
    path("ai/progress", ProgressConsumer.as_asgi()),  # type: ignore[arg-type]
]
