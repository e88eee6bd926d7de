"""The client for the OpenAI-compatible provider."""

import asyncio
import json
import logging
import ssl
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from functools import cache
from typing import TypeVar

import httpx2
import openai
import pydantic
from django.conf import settings
from openai.types.chat import ChatCompletionChunk
from openai.types.shared_params import ResponseFormatJSONSchema

from assistant.audio import Recording
from assistant.errors import (
    InvalidModelOutputError,
    ModelRefusedError,
    ProviderTimeoutError,
    ProviderUnavailableError,
)
from assistant.model_output import ModelOutput, build_json_schema
from assistant.progress import ProgressReporter, Stage

logger = logging.getLogger(__name__)

MAX_COMPLETION_TOKEN_COUNT = 8_000

OutputT = TypeVar("OutputT", bound=ModelOutput)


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
        stream = await self._client.chat.completions.create(
            model=settings.AI_CHAT_MODEL,
            messages=[
                {"role": "system", "content": f"{instructions}\n\nJSON schema: {schema_text}"},
                {"role": "user", "content": json.dumps(user_input, ensure_ascii=False)},
            ],
            response_format=response_format,
            max_completion_tokens=MAX_COMPLETION_TOKEN_COUNT,
            store=False,
            stream=True,
        )
        async with stream:
            content = await _read_content(stream, progress)

        await progress.report_stage(Stage.CHECKING)
        try:
            return output_type.model_validate_json(content)
        except pydantic.ValidationError:
            # The ValidationError quotes the output, so it must not be chained.
            raise InvalidModelOutputError from None

    async def transcribe_recording(self, recording: Recording) -> str:
        transcription = await self._client.audio.transcriptions.create(
            model=settings.AI_TRANSCRIPTION_MODEL,
            file=(recording.filename, recording.content, recording.content_type),
            response_format="json",
        )
        # The SDK does not validate responses.
        text = getattr(transcription, "text", None)
        if not isinstance(text, str):
            raise InvalidModelOutputError("The transcription has no text.")
        return text.strip()


@asynccontextmanager
async def open_provider() -> AsyncIterator[Provider]:
    """Yield a Provider whose calls share one AI_TIMEOUT_SECONDS deadline and never retry.

    Provider errors can quote the prompt, so only their class and status code are logged.
    """
    try:
        async with _create_client() as client, asyncio.timeout(settings.AI_TIMEOUT_SECONDS):
            yield Provider(client)
    except (TimeoutError, openai.APITimeoutError):
        logger.warning("provider_timeout")
        raise ProviderTimeoutError from None
    except (openai.APIError, json.JSONDecodeError) as error:
        status_code = error.status_code if isinstance(error, openai.APIStatusError) else None
        fields = {"type": type(error).__name__, "status": status_code}
        logger.error("provider_unavailable", extra={"fields": fields})
        raise ProviderUnavailableError from None


def preload_provider_client() -> None:
    """Trigger the SDK's lazy imports, which would block the event loop in the first request."""
    client = _create_client()
    _ = client.chat.completions, client.audio.transcriptions


def _create_client() -> openai.AsyncOpenAI:
    # An async client is bound to one event loop, so only the costly TLS context is shared.
    return openai.AsyncOpenAI(
        base_url=settings.AI_BASE_URL,
        api_key=settings.AI_API_KEY,
        max_retries=0,
        http_client=openai.DefaultAsyncHttpxClient(verify=_get_tls_context()),
    )


async def _read_content(
    stream: AsyncIterator[ChatCompletionChunk], progress: ProgressReporter
) -> str:
    content = ""
    async for chunk in stream:
        for choice in chunk.choices or []:
            if choice.finish_reason == "content_filter" or (choice.delta and choice.delta.refusal):
                raise ModelRefusedError
            if choice.finish_reason == "length":
                raise InvalidModelOutputError("The output was truncated at the token limit.")
            if choice.delta and choice.delta.content:
                content += choice.delta.content
                await progress.report_content(content)
            if choice.finish_reason:
                return content
    logger.error("provider_stream_incomplete")
    raise ProviderUnavailableError


@cache
def _get_response_format(output_type: type[ModelOutput]) -> ResponseFormatJSONSchema:
    schema = build_json_schema(output_type)
    return {
        "type": "json_schema",
        "json_schema": {"name": output_type.__name__, "schema": schema, "strict": True},
    }


@cache
def _get_tls_context() -> ssl.SSLContext:
    return httpx2.create_ssl_context()
