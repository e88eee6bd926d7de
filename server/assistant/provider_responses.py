"""Reads the provider's responses. The SDK does not validate them, and is slow per token."""

import logging

import httpx2
from pydantic import BaseModel

from assistant.errors import InvalidModelOutputError, ModelRefusedError, ProviderUnavailableError
from assistant.progress import ProgressReporter

logger = logging.getLogger(__name__)

END_OF_STREAM = "[DONE]"


class Delta(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    delta: Delta | None = None
    finish_reason: str | None = None


class CompletionChunk(BaseModel):
    choices: list[Choice] | None = None


class Transcription(BaseModel):
    text: str


async def read_content(response: httpx2.Response, progress: ProgressReporter) -> str:
    """Return the text of a streamed chat completion, or raise unless it finished normally."""
    content = ""
    is_finished = False
    # Only a response that is read to its end leaves the connection reusable.
    async for event in httpx2.EventSource(response):
        if event.data in ("", END_OF_STREAM):
            continue
        for choice in CompletionChunk.model_validate_json(event.data).choices or []:
            if choice.finish_reason == "content_filter" or (choice.delta and choice.delta.refusal):
                raise ModelRefusedError
            if choice.finish_reason == "length":
                raise InvalidModelOutputError("The output was truncated at the token limit.")
            if choice.delta and choice.delta.content:
                content += choice.delta.content
                await progress.report_content(content)
            if choice.finish_reason:
                is_finished = True
    if not is_finished:
        logger.error("provider_stream_incomplete")
        raise ProviderUnavailableError
    return content
