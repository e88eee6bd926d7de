from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from billing.entitlements import verify_entitlement
from billing.notifications import enqueue_apple_notification, enqueue_google_notification
from billing.serializers import (
    AppleNotificationSerializer,
    EntitlementSerializer,
    GoogleNotificationSerializer,
    ReceiptSerializer,
)
from billing.stores.google import authenticate_push_request
from core.rate_limits import enforce_address_rate_limit, enforce_rate_limit
from core.serializers import ERROR_RESPONSES, serialize_response, validate_body
from core.views import PublicView
from identity.services import get_install_pk


class EntitlementVerificationView(APIView):
    @extend_schema(
        operation_id="verifyEntitlement",
        request=ReceiptSerializer,
        responses={200: EntitlementSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Verify a receipt with its store and return the install's entitlement."""
        install_pk = get_install_pk(request)
        enforce_rate_limit(scope="receipt_verification", key=str(install_pk))
        body = validate_body(ReceiptSerializer, request)
        summary = verify_entitlement(install_pk=install_pk, **body)
        return serialize_response(EntitlementSerializer, summary)


class AppleNotificationView(PublicView):
    @extend_schema(
        operation_id="receiveAppleNotification",
        request=AppleNotificationSerializer,
        responses={204: None, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Receive an App Store Server Notification (version 2), authenticated by its signature."""
        enforce_address_rate_limit(scope="store_notification", request=request)
        enqueue_apple_notification(**validate_body(AppleNotificationSerializer, request))
        return Response(status=204)


class GoogleNotificationView(PublicView):
    @extend_schema(
        operation_id="receiveGoogleNotification",
        request=GoogleNotificationSerializer,
        responses={204: None, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Receive a Google Play notification, authenticated by Pub/Sub's ID token."""
        enforce_address_rate_limit(scope="store_notification", request=request)
        authenticate_push_request(request.headers.get("Authorization", ""))
        body = validate_body(GoogleNotificationSerializer, request)
        enqueue_google_notification(encoded_data=body["message"]["data"])
        return Response(status=204)
