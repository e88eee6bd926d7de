import re
from typing import Any

from rest_framework import serializers

MAX_FRAME_COUNT = 100
MAX_POSITION = 2**31 - 1


class StackFrameSerializer(serializers.Serializer[Any]):
    functionName = serializers.CharField(max_length=200, allow_blank=True, allow_null=True)
    fileName = serializers.CharField(max_length=500, allow_blank=True, allow_null=True)
    line = serializers.IntegerField(min_value=0, max_value=MAX_POSITION, allow_null=True)
    column = serializers.IntegerField(min_value=0, max_value=MAX_POSITION, allow_null=True)

    def validate_fileName(self, location: str | None) -> str | None:  # noqa: N802
        """Keep only the base name: on iOS the directory identifies the install."""
        return location and re.split(r"[?#]", location)[0].rpartition("/")[2]


class CrashReportSerializer(serializers.Serializer[Any]):
    errorType = serializers.CharField(max_length=100)
    frames = serializers.ListField(child=StackFrameSerializer(), max_length=MAX_FRAME_COUNT)
    appVersion = serializers.CharField(max_length=50)
    osName = serializers.CharField(max_length=50)
    osVersion = serializers.CharField(max_length=50)
