"""The client for the OpenAI-compatible provider."""

import asyncio
import contextvars
import json
import logging
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from functools import cache
from typing import TypeVar

import aiohttp
import httpx2
import openai
import pydantic
from django.conf import settings
from openai.types.shared_params import ResponseFormatJSONSchema

from assistant.audio import Recording
from assistant.errors import (
    InvalidModelOutputError,
    ProviderTimeoutError,
    ProviderUnavailableError,
)
from assistant.model_output import ModelOutput, build_json_schema
from assistant.progress import ProgressReporter, Stage
from assistant.provider_responses import Transcription, read_content

logger = logging.getLogger(__name__)

MAX_COMPLETION_TOKEN_COUNT = 8_000
# Idle connections expire before the 5 s after which many servers close them.
CONNECTION_LIMITS = httpx2.Limits(max_connections=1_000, keepalive_expiry=4)

OutputT = TypeVar("OutputT", bound=ModelOutput)

# The event loop references a task only weakly, so each client is stored with its cleanup task.
_clients_by_loop: dict[
    asyncio.AbstractEventLoop, tuple[openai.AsyncOpenAI, asyncio.Task[None]]
] = {}


class Provider:
    def __init__(self, client: openai.AsyncOpenAI) -> None:
        self._client = client

    async def generate_output(
        self,
        output_type: type[OutputT],
        *,
        instructions: str,
        user_input: Mapping[str, object],
        progress: ProgressReporter,
    ) -> OutputT:
        """Stream one structured completion and validate it as output_type."""
        await progress.report_stage(Stage.THINKING)
        response_format = _get_response_format(output_type)
        # Some providers enforce the schema without showing it to the model.
        schema_text = json.dumps(response_format["json_schema"]["schema"])
        async with self._client.chat.completions.with_streaming_response.create(
            model=settings.AI_CHAT_MODEL,
            messages=[
                {"role": "system", "content": f"{instructions}\n\nJSON schema: {schema_text}"},
                {"role": "user", "content": json.dumps(user_input, ensure_ascii=False)},
            ],
            response_format=response_format,
            max_completion_tokens=MAX_COMPLETION_TOKEN_COUNT,
            store=False,
            stream=True,
        ) as response:
            content = await read_content(response.http_response, progress)

        await progress.report_stage(Stage.CHECKING)
        try:
            return output_type.model_validate_json(content)
        except pydantic.ValidationError:
            # The ValidationError quotes the output, so it must not be chained.
            raise InvalidModelOutputError from None

    async def transcribe_recording(self, recording: Recording) -> str:
        response = await self._client.audio.transcriptions.with_raw_response.create(
            model=settings.AI_TRANSCRIPTION_MODEL,
            file=(recording.filename, recording.content, recording.content_type),
            response_format="json",
        )
        try:
            return Transcription.model_validate_json(response.content).text.strip()
        except pydantic.ValidationError:
            raise InvalidModelOutputError("The transcription has no text.") from None


@asynccontextmanager
async def open_provider() -> AsyncIterator[Provider]:
    """Yield a Provider whose calls share one AI_TIMEOUT_SECONDS deadline and never retry.

    Provider errors can quote the prompt, so only their class and status code are logged.
    """
    try:
        async with asyncio.timeout(settings.AI_TIMEOUT_SECONDS):
            yield Provider(_get_client())
    except TimeoutError:
        logger.warning("provider_timeout")
        raise ProviderTimeoutError from None
    except (
        openai.APIError,
        httpx2.HTTPError,
        aiohttp.ClientError,
        pydantic.ValidationError,
    ) as error:
        status_code = error.status_code if isinstance(error, openai.APIStatusError) else None
        fields = {"type": type(error).__name__, "status": status_code}
        logger.error("provider_unavailable", extra={"fields": fields})
        raise ProviderUnavailableError from None


def preload_provider_client() -> None:
    """Trigger the SDK's lazy imports, which would block the event loop in the first request."""
    client = _create_client()
    _ = client.chat.completions, client.audio.transcriptions


def _get_client() -> openai.AsyncOpenAI:
    """Return the client whose connections all requests on the running event loop share."""
    loop = asyncio.get_running_loop()
    if loop not in _clients_by_loop:
        client = _create_client()
        # An empty context, so that the task does not retain the current request.
        task = loop.create_task(_close_at_shutdown(client), context=contextvars.Context())
        task.add_done_callback(lambda _: _clients_by_loop.pop(loop))
        _clients_by_loop[loop] = client, task
    return _clients_by_loop[loop][0]


async def _close_at_shutdown(client: openai.AsyncOpenAI) -> None:
    """Close client when asyncio.run cancels this task."""
    async with client:
        await asyncio.Future()


def _create_client() -> openai.AsyncOpenAI:
    return openai.AsyncOpenAI(
        base_url=settings.AI_BASE_URL,
        api_key=settings.AI_API_KEY,
        max_retries=0,
        # aiohttp parses a token stream in half the CPU time of the default transport.
        http_client=openai.DefaultAioHttpClient(limits=CONNECTION_LIMITS),
    )


@cache
def _get_response_format(output_type: type[ModelOutput]) -> ResponseFormatJSONSchema:
    schema = build_json_schema(output_type)
    return {
        "type": "json_schema",
        "json_schema": {"name": output_type.__name__, "schema": schema, "strict": True},
    }
