import asyncio
from typing import Any, Literal

import pydantic
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from assistant.progress import PROGRESS_MESSAGE_TYPE, get_group_name
from core.errors import ApiError
from identity.services import authenticate_access_token

AUTHENTICATION_TIMEOUT_SECONDS = 5
# A socket serves one request, so this also bounds how long it outlives its access token.
MAX_LIFETIME_SECONDS = 120

NORMAL_CLOSE_CODE = 1000
NOT_AUTHENTICATED_CLOSE_CODE = 4401


class AuthenticationMessage(pydantic.BaseModel):
    type: Literal["authenticate"]
    token: str = pydantic.Field(max_length=4_096)


class ProgressConsumer(AsyncJsonWebsocketConsumer):
    """Sends an install's progress events. The token is the first message, since URLs are logged."""

    group_name: str | None = None
    close_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Channels skips disconnect() when a handler raises, as sending to a closed socket does.
        try:
            await super().__call__(scope, receive, send)
        finally:
            self._cancel_close()
            if self.group_name is not None:
                await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Spare progress events the database cleanup that Channels runs in a thread."""
        if message["type"] != PROGRESS_MESSAGE_TYPE:
            await super().dispatch(message)
        elif not self._is_closed():
            await self.send_json({"type": "progress", **message["event"]})

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(AUTHENTICATION_TIMEOUT_SECONDS, NOT_AUTHENTICATED_CLOSE_CODE)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.group_name is not None or self._is_closed():
            return
        try:
            message = AuthenticationMessage.model_validate_json(text_data or "")
            install_pk = authenticate_access_token(message.token)
        except (pydantic.ValidationError, ApiError):
            self._cancel_close()
            await self.close(NOT_AUTHENTICATED_CLOSE_CODE)
            return
        self.group_name = get_group_name(install_pk)
        self._schedule_close(MAX_LIFETIME_SECONDS, NORMAL_CLOSE_CODE)
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        await self.send_json({"type": "ready"})

    def _schedule_close(self, delay_seconds: float, code: int) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self._cancel_close()
        self.close_task = asyncio.create_task(close_after_delay())

    def _cancel_close(self) -> None:
        if self.close_task is not None:
            self.close_task.cancel()
            self.close_task = None

    def _is_closed(self) -> bool:
        """Every open socket has a pending close_task."""
        return self.close_task is None or self.close_task.done()
