from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.rate_limits import enforce_address_rate_limit
from core.serializers import ERROR_RESPONSES, serialize_response, validate_body
from core.views import PublicView
from identity.serializers import RegistrationSerializer, TokenPairSerializer, TokenRefreshSerializer
from identity.services import refresh_tokens, register_install


class RegistrationView(PublicView):
    @extend_schema(
        operation_id="registerInstall",
        request=RegistrationSerializer,
        responses={200: TokenPairSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Exchange an install id for tokens. Repeating the call identifies the same install."""
        enforce_address_rate_limit(scope="registration", request=request)
        tokens = register_install(**validate_body(RegistrationSerializer, request))
        return serialize_response(TokenPairSerializer, tokens)


class TokenRefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        request=TokenRefreshSerializer,
        responses={200: TokenPairSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Exchange a refresh token for new tokens."""
        enforce_address_rate_limit(scope="token_refresh", request=request)
        tokens = refresh_tokens(**validate_body(TokenRefreshSerializer, request))
        return serialize_response(TokenPairSerializer, tokens)
