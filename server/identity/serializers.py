from typing import Any

from rest_framework import serializers

UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"


class RegistrationSerializer(serializers.Serializer[Any]):
    # UUIDField would also accept small integers, which are guessable.
    installId = serializers.RegexField(
        UUID_PATTERN, source="install_id", help_text="A random UUID."
    )


class TokenRefreshSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField(source="refresh_token", max_length=1000)


class TokenPairSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()
    refresh = serializers.CharField()
