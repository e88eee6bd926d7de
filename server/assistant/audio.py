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
MIN_AUDIBLE_RMS = 10 ** (SILENCE_THRESHOLD_DBFS / 20)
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
    """Check the real format, duration and level of content; its headers are not trusted."""
    options = {"format_whitelist": ",".join(_EXTENSION_BY_DEMUXER)}
    try:
        with av.open(io.BytesIO(content), mode="r", container_options=options) as container:
            extension = _EXTENSION_BY_DEMUXER[container.format.name.split(",")[0]]
            is_audible = _scan_audio(container)
    except (av.FFmpegError, ValueError):
        raise InvalidAudioError("Expected M4A, WAV, WebM or Ogg audio.") from None
    return Recording(
        content=content,
        filename=f"recording.{extension}",
        content_type=_CONTENT_TYPE_BY_EXTENSION[extension],
        is_silent=not is_audible,
    )


class _SoundDetector:
    """Counts the audible windows in a sequence of frames, up to MIN_AUDIBLE_WINDOW_COUNT."""

    def __init__(self) -> None:
        self._resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
        self._samples = array("f")
        self._audible_window_count = 0

    @property
    def has_sound(self) -> bool:
        return self._audible_window_count >= MIN_AUDIBLE_WINDOW_COUNT

    def add_frame(self, frame: av.AudioFrame) -> None:
        if self.has_sound:
            return
        for mono_frame in self._resampler.resample(frame):
            byte_count = mono_frame.samples * self._samples.itemsize
            self._samples.frombytes(bytes(mono_frame.planes[0])[:byte_count])
        while len(self._samples) >= WINDOW_SAMPLE_COUNT:
            rms = math.hypot(*self._samples[:WINDOW_SAMPLE_COUNT]) / math.sqrt(WINDOW_SAMPLE_COUNT)
            self._audible_window_count += rms >= MIN_AUDIBLE_RMS
            del self._samples[:WINDOW_SAMPLE_COUNT]


def _scan_audio(container: av.container.InputContainer) -> bool:
    """Return whether container has audible sound, or raise if it is longer than the limit."""
    if not container.streams.audio:
        raise InvalidAudioError("The file has no audio stream.")
    stream = container.streams.audio[0]
    detector = _SoundDetector()
    duration_seconds = packet_seconds = 0.0
    must_decode = True
    for packet in container.demux(stream):
        if must_decode:
            packet_seconds = sum(_scan_frame(frame, detector) for frame in stream.decode(packet))
            # AAC packets all have one duration, so counting the remaining ones is enough.
            must_decode = not (detector.has_sound and stream.codec_context.name == "aac")
        duration_seconds += packet_seconds
        if duration_seconds > MAX_AUDIO_SECONDS + DURATION_TOLERANCE_SECONDS:
            raise InvalidAudioError(f"Must not be longer than {MAX_AUDIO_SECONDS} seconds.")
    return detector.has_sound


def _scan_frame(frame: av.AudioFrame, detector: _SoundDetector) -> float:
    """Add frame to detector and return its duration in seconds."""
    # Resampling from the extreme rate of a corrupt header takes tens of seconds.
    if not SAMPLE_RATE <= frame.sample_rate <= MAX_SAMPLE_RATE:
        raise InvalidAudioError(f"The sample rate must be {SAMPLE_RATE} to {MAX_SAMPLE_RATE} Hz.")
    detector.add_frame(frame)
    return frame.samples / frame.sample_rate
