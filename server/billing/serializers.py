from typing import Any

from rest_framework import serializers

from billing.models import EntitlementStatus, Plan, Store

MAX_RECEIPT_LENGTH = 20_000


class ReceiptSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(Store.choices)
    receipt = serializers.CharField(
        max_length=MAX_RECEIPT_LENGTH,
        help_text="Apple's signed transaction (JWS) or Google Play's purchase token.",
    )


class EntitlementSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(
        EntitlementStatus.choices, help_text="`none` while the first payment is pending."
    )
    plan = serializers.ChoiceField(Plan.choices, allow_null=True)
    trialEndsAt = serializers.DateTimeField(source="trial_ends_at", allow_null=True)
    periodEndsAt = serializers.DateTimeField(source="period_ends_at", allow_null=True)
    hasUsedTrial = serializers.BooleanField(source="has_used_trial")


class AppleNotificationSerializer(serializers.Serializer[Any]):
    signedPayload = serializers.CharField(source="signed_payload")


class PubSubMessageSerializer(serializers.Serializer[Any]):
    data = serializers.CharField(help_text="A base64-encoded developer notification.")  # type: ignore[assignment]


class GoogleNotificationSerializer(serializers.Serializer[Any]):
    message = PubSubMessageSerializer()
