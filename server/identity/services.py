import hashlib
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from core.errors import ApiError, ErrorCode
from identity.models import Install


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


def register_install(*, install_id: str) -> TokenPair:
    """Issue tokens for the app's `install_id`, creating its Install on first use."""
    digest = hashlib.sha256(UUID(install_id).bytes).hexdigest()
    install, _ = Install.objects.get_or_create(install_id_digest=digest)
    return issue_tokens(install)


def refresh_tokens(*, refresh_token: str) -> TokenPair:
    return issue_tokens(get_install(_decode_install_pk(RefreshToken, refresh_token)))


def issue_tokens(install: Install) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token[api_settings.USER_ID_CLAIM] = str(install.pk)
    return TokenPair(access=str(refresh_token.access_token), refresh=str(refresh_token))


def get_install(install_pk: UUID) -> Install:
    try:
        return Install.objects.get(pk=install_pk)
    except Install.DoesNotExist as error:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The install is not registered.") from error


def get_install_pk(request: Request) -> UUID:
    """Return the Install primary key of an authenticated request, without a query."""
    return UUID(str(request.user.pk))


def authenticate_access_token(access_token: str) -> UUID:
    """Return the Install primary key of `access_token`, for callers outside DRF."""
    return _decode_install_pk(AccessToken, access_token)


def _decode_install_pk(token_class: type[Token], encoded_token: str) -> UUID:
    try:
        # simplejwt annotates the encoded string as a Token.
        token = token_class(cast(Token, encoded_token))
    except TokenError as error:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The token is invalid or expired.") from error
    return UUID(token[api_settings.USER_ID_CLAIM])
