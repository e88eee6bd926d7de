from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from core.errors import ErrorCode


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="Validation messages by dotted field path.",
    )


class ErrorSerializer(serializers.Serializer[Any]):
    error = ErrorDetailSerializer()


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


ERROR_RESPONSES = {"4XX": ErrorSerializer, "5XX": ErrorSerializer}


def validate_body(
    serializer_class: type[serializers.Serializer[Any]], request: Request
) -> dict[str, Any]:
    """Return the request's validated data, or raise ValidationError."""
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
