from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from assistant.api.fields import EnumField, InstantField, OpenTaskListField, TimeZoneField
from assistant.limits import (
    MAX_AUDIO_BYTE_COUNT,
    MAX_AUDIO_SECONDS,
    MAX_OPEN_TASK_COUNT,
    MAX_PROMPT_LENGTH,
)
from assistant.types import Mode, UserClock


class ClockSerializer(serializers.Serializer[Any]):
    tz = TimeZoneField(help_text="The device's IANA time zone.")
    now = InstantField(help_text="The device's current time, with a UTC offset.")

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        attrs = super().to_internal_value(data)
        if data.keys() - self.fields.keys():
            raise serializers.ValidationError(f"The only fields are {', '.join(self.fields)}.")
        clock = UserClock(now=attrs.pop("now"), time_zone=attrs.pop("tz"))
        return {**attrs, "clock": clock}


class AssistantRunSerializer(ClockSerializer):
    mode = EnumField(Mode)
    prompt = serializers.CharField(
        max_length=MAX_PROMPT_LENGTH,
        allow_blank=True,
        help_text="The user's request. In analyze mode it is a question and may be empty.",
    )
    openTasks = OpenTaskListField(
        source="open_tasks",
        required=False,
        max_length=MAX_OPEN_TASK_COUNT,
        help_text="Required in analyze mode and rejected in the others. "
        "The report refers to these tasks by array index.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_analysis = attrs["mode"] == Mode.ANALYZE
        if is_analysis and "open_tasks" not in attrs:
            raise serializers.ValidationError({"openTasks": "Required in analyze mode."})
        if not is_analysis and "open_tasks" in attrs:
            raise serializers.ValidationError({"openTasks": "Only allowed in analyze mode."})
        if not is_analysis and not attrs["prompt"]:
            raise serializers.ValidationError({"prompt": "May only be blank in analyze mode."})
        return attrs


class VoiceRecordingSerializer(ClockSerializer):
    audio = serializers.FileField(
        help_text=f"M4A, WAV, WebM or Ogg; at most {MAX_AUDIO_SECONDS} seconds "
        f"and {MAX_AUDIO_BYTE_COUNT} bytes."
    )

    def validate_audio(self, audio: "UploadedFile[bytes]") -> bytes:
        if (audio.size or 0) > MAX_AUDIO_BYTE_COUNT:
            raise serializers.ValidationError(f"Must not exceed {MAX_AUDIO_BYTE_COUNT} bytes.")
        return bytes(audio.read())
