"""Inspection of uploaded recordings, entirely in memory."""

import io
import math
from array import array
from dataclasses import dataclass

import av

from assistant.errors import InvalidAudioError
from assistant.limits import MAX_AUDIO_SECONDS

# A recorder that stops at MAX_AUDIO_SECONDS still writes its buffered frames.
DURATION_TOLERANCE_SECONDS = 1.5
SAMPLE_RATE = 8_000
MAX_SAMPLE_RATE = 96_000
WINDOW_SAMPLE_COUNT = SAMPLE_RATE // 50
SILENCE_THRESHOLD_DBFS = -50
# 100 ms: shorter than any word and longer than the click of a button.
MIN_AUDIBLE_WINDOW_COUNT = 5

# The allowed demuxers. Others, such as playlists, could make FFmpeg open files or URLs.
_EXTENSION_BY_DEMUXER = {"mov": "m4a", "wav": "wav", "matroska": "webm", "ogg": "ogg"}
_CONTENT_TYPE_BY_EXTENSION = {
    "m4a": "audio/mp4",
    "wav": "audio/wav",
    "webm": "audio/webm",
    "ogg": "audio/ogg",
}


@dataclass(frozen=True)
class Recording:
    content: bytes
    filename: str
    content_type: str
    is_silent: bool


def inspect_recording(content: bytes) -> Recording:
    """Decode content to check its real format, duration and level; its headers are not trusted."""
    options = {"format_whitelist": ",".join(_EXTENSION_BY_DEMUXER)}
    try:
        with av.open(io.BytesIO(content), mode="r", container_options=options) as container:
            extension = _EXTENSION_BY_DEMUXER[container.format.name.split(",")[0]]
            samples = _decode_samples(container)
    except (av.FFmpegError, ValueError):
        raise InvalidAudioError("Expected M4A, WAV, WebM or Ogg audio.") from None
    return Recording(
        content=content,
        filename=f"recording.{extension}",
        content_type=_CONTENT_TYPE_BY_EXTENSION[extension],
        is_silent=_is_silent(samples),
    )


def _decode_samples(container: av.container.InputContainer) -> "array[float]":
    if not container.streams.audio:
        raise InvalidAudioError("The file has no audio stream.")
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    samples = array("f")
    for frame in container.decode(audio=0):
        # Resampling from the extreme rate of a corrupt header takes tens of seconds.
        if not SAMPLE_RATE <= frame.sample_rate <= MAX_SAMPLE_RATE:
            raise InvalidAudioError(
                f"The sample rate must be {SAMPLE_RATE} to {MAX_SAMPLE_RATE} Hz."
            )
        for mono_frame in resampler.resample(frame):
            samples.frombytes(bytes(mono_frame.planes[0])[: mono_frame.samples * samples.itemsize])
        if len(samples) / SAMPLE_RATE > MAX_AUDIO_SECONDS + DURATION_TOLERANCE_SECONDS:
            raise InvalidAudioError(f"Must not be longer than {MAX_AUDIO_SECONDS} seconds.")
    return samples


def _is_silent(samples: "array[float]") -> bool:
    min_rms = 10 ** (SILENCE_THRESHOLD_DBFS / 20)
    audible_window_count = 0
    for start in range(0, len(samples), WINDOW_SAMPLE_COUNT):
        window = samples[start : start + WINDOW_SAMPLE_COUNT]
        audible_window_count += math.hypot(*window) / math.sqrt(WINDOW_SAMPLE_COUNT) >= min_rms
        if audible_window_count == MIN_AUDIBLE_WINDOW_COUNT:
            return False
    return True
