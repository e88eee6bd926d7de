"""Voice Mode: from a recording to proposed tasks and changes."""

import asyncio

from assistant import prompts
from assistant.audio import inspect_recording
from assistant.errors import InvalidModelOutputError
from assistant.limits import MAX_PROMPT_LENGTH
from assistant.model_output import ChangeOutput, VoiceOutput
from assistant.progress import ProgressReporter
from assistant.proposals import build_task
from assistant.provider import Provider, open_provider
from assistant.types import ProposedChange, UserClock, VoiceIntent, VoiceResult

SILENCE_RESULT = VoiceResult(
    transcript="", reply="I heard nothing. Try again.", intent=VoiceIntent.SILENCE
)


async def answer_recording(
    *, audio: bytes, clock: UserClock, progress: ProgressReporter
) -> VoiceResult:
    recording = await asyncio.to_thread(inspect_recording, audio)
    # Speech models invent text for silent audio.
    if recording.is_silent:
        return SILENCE_RESULT
    async with open_provider() as provider:
        transcript = await provider.transcribe_recording(recording)
        if not transcript:
            return SILENCE_RESULT
        if len(transcript) > MAX_PROMPT_LENGTH:
            raise InvalidModelOutputError(f"The transcript exceeds {MAX_PROMPT_LENGTH} characters.")
        return await interpret_transcript(
            transcript=transcript, clock=clock, provider=provider, progress=progress
        )


async def interpret_transcript(
    *, transcript: str, clock: UserClock, provider: Provider, progress: ProgressReporter
) -> VoiceResult:
    output = await provider.generate_output(
        VoiceOutput,
        instructions=prompts.VOICE_INSTRUCTIONS,
        user_input=prompts.describe_request(transcript, clock),
        progress=progress,
    )
    return VoiceResult(
        transcript=transcript,
        reply=output.reply,
        intent=_derive_intent(output),
        tasks=[build_task(task, clock) for task in output.tasks],
        changes=[_build_change(change) for change in output.changes],
    )


def _derive_intent(output: VoiceOutput) -> VoiceIntent:
    if output.tasks:
        return VoiceIntent.CREATE
    if output.changes:
        return VoiceIntent.CHANGE
    return VoiceIntent.ANALYZE if output.requests_analysis else VoiceIntent.NONE


def _build_change(output: ChangeOutput) -> ProposedChange:
    sets_due_date = output.due_date is not None or output.due_time is not None
    if not (sets_due_date or output.status or output.priority or output.removes_due_date):
        raise InvalidModelOutputError("A proposed change sets no field.")
    return ProposedChange(
        task_query=output.task_query,
        status=output.status,
        priority=output.priority,
        due_date=output.due_date,
        due_time=output.due_time,
        removes_due_date=output.removes_due_date and not sets_due_date,
    )
