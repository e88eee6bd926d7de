from functools import cache
from typing import Any, TypeVar

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.errors import ErrorCode

Instance = TypeVar("Instance")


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
    return dict(_get_serializer(serializer_class).run_validation(request.data))


def serialize_response(
    serializer_class: type[serializers.Serializer[Instance]], instance: Instance
) -> Response:
    return Response(_get_serializer(serializer_class).to_representation(instance))


@cache
def _get_serializer(
    serializer_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Return a shared instance that holds no request's data. Each new one copies all its fields."""
    return serializer_class()
