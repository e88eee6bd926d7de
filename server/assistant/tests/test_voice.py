import io
import wave

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from assistant.limits import MAX_AUDIO_BYTE_COUNT
from assistant.tests.builders import (
    CLOCK,
    SAMPLE_RATE,
    build_change_output,
    build_task_output,
    build_voice_output,
    encode_tone,
)
from billing.models import DailyUsage

TONE = encode_tone()


def encode_wav(*, sample_rate):
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setparams((1, 2, sample_rate, 0, "NONE", ""))
        writer.writeframes(bytes(8_000))
    return buffer.getvalue()


def post_audio(client, audio=TONE):
    body = {**CLOCK, "audio": SimpleUploadedFile("upload.bin", audio)}
    return client.post("/ai/voice", body, format="multipart")


@pytest.fixture
def request_answer(premium_client, provider):
    def request_answer(audio=TONE, **output_overrides):
        provider.respond_with_transcription({"text": " Move the dentist to Friday. "})
        provider.respond_with_output(build_voice_output(**output_overrides))
        return post_audio(premium_client, audio).json()

    return request_answer


def test_a_new_date_leaves_the_time_of_day_to_the_app(request_answer, provider):
    change = build_change_output(dueDate="2027-01-15")

    assert request_answer(changes=[change]) == {
        "transcript": "Move the dentist to Friday.",
        "reply": "Okay?",
        "intent": "change",
        "tasks": [],
        "changes": [change],
    }
    assert provider.user_input["request"] == "Move the dentist to Friday."


@pytest.mark.parametrize("fields", [{"dueTime": "00:00"}, {"status": "done"}, {"priority": "low"}])
def test_returns_each_kind_of_change(request_answer, fields):
    change = build_change_output(**fields)

    assert request_answer(changes=[change])["changes"] == [change]


def test_rejects_a_change_that_changes_nothing(request_answer):
    answer = request_answer(changes=[build_change_output()])

    assert answer["error"]["code"] == "invalid_model_output"


def test_converts_the_due_time_of_a_new_task(request_answer):
    answer = request_answer(tasks=[build_task_output(dueDate="2027-01-12", dueTime="12:00")])

    assert (answer["intent"], answer["tasks"][0]["dueAt"]) == ("create", "2027-01-12T17:00:00.000Z")


@pytest.mark.parametrize(("requests_analysis", "expected"), [(True, "analyze"), (False, "none")])
def test_intent_without_proposals(request_answer, requests_analysis, expected):
    assert request_answer(requestsAnalysis=requests_analysis)["intent"] == expected


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_extension"),
    [
        ("ipod", "aac", "m4a"),
        ("wav", "pcm_s16le", "wav"),
        ("webm", "libopus", "webm"),
        ("ogg", "libopus", "ogg"),
    ],
)
def test_names_the_file_by_its_real_format(
    request_answer, provider, container_format, codec, expected_extension
):
    request_answer(encode_tone(container_format=container_format, codec=codec))

    assert f'filename="recording.{expected_extension}"'.encode() in provider.requests[0].data


@pytest.mark.parametrize("options", [{"seconds": 60.5}, {"amplitude": 0.01}], ids=["60 s", "quiet"])
def test_transcribes_audio_near_the_limits(request_answer, options):
    assert request_answer(encode_tone(**options))["transcript"] != ""


@pytest.mark.parametrize(
    "options", [{"amplitude": 0}, {"amplitude": 0.001}, {"seconds": 0.03}], ids=str
)
def test_answers_silence_without_the_provider(premium_client, provider, options):
    response = post_audio(premium_client, encode_tone(**options))

    assert (response.json()["intent"], provider.requests) == ("silence", [])


def test_answers_an_empty_transcript_without_the_chat_model(premium_client, provider):
    provider.respond_with_transcription({"text": " "})

    response = post_audio(premium_client)

    assert (response.json()["intent"], len(provider.requests)) == ("silence", 1)


@pytest.mark.parametrize(
    ("create_audio", "expected_message"),
    [
        (lambda: b"", "empty"),
        (lambda: TONE[:28], "M4A"),
        (lambda: b"not audio" * 100, "M4A"),
        (lambda: encode_tone(container_format="flac", codec="flac"), "M4A"),
        (lambda: encode_wav(sample_rate=1_000_000_007), "sample rate"),
        (lambda: encode_wav(sample_rate=1), "sample rate"),
        (lambda: encode_tone(seconds=65), "60 seconds"),
        (lambda: TONE + bytes(MAX_AUDIO_BYTE_COUNT), "bytes"),
    ],
    ids=["empty", "header only", "text", "flac", "high rate", "low rate", "too long", "too large"],
)
def test_rejects_unusable_audio(premium_client, provider, create_audio, expected_message):
    response = post_audio(premium_client, create_audio())

    assert (response.status_code, provider.requests) == (400, [])
    assert expected_message in response.json()["error"]["fields"]["audio"][0]


def test_measures_a_duration_that_the_header_understates(premium_client):
    audio = bytearray(encode_tone(seconds=65))
    # Ten times the track's time scale makes every declared duration a tenth of the real one.
    offset = audio.rindex(b"mdhd") + 16
    audio[offset : offset + 4] = (10 * SAMPLE_RATE).to_bytes(4)

    response = post_audio(premium_client, bytes(audio))

    assert "60 seconds" in response.json()["error"]["fields"]["audio"][0]


def test_rejects_an_unknown_codec(premium_client):
    audio = bytearray(encode_wav(sample_rate=8_000))
    audio[20:22] = b"\x77\x77"

    assert post_audio(premium_client, bytes(audio)).status_code == 400


def test_unusable_audio_does_not_count_against_the_quota(premium_client):
    post_audio(premium_client, b"not audio")

    assert DailyUsage.objects.get().request_count == 0


@pytest.mark.parametrize(
    ("body", "status", "expected"),
    [
        ({}, 500, "provider_unavailable"),
        ({"words": []}, 200, "invalid_model_output"),
        ({"text": "\ud800"}, 200, "invalid_model_output"),
    ],
)
def test_reports_a_failed_transcription(premium_client, provider, body, status, expected):
    provider.respond_with_transcription(body, status=status)

    assert post_audio(premium_client).json()["error"]["code"] == expected


def test_requires_a_subscription(free_client, provider):
    assert (post_audio(free_client).status_code, provider.requests) == (402, [])
