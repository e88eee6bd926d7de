"""Converts every exception to the API's one error format."""

import logging
from collections.abc import Iterator
from itertools import islice

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from kombu.exceptions import OperationalError as BrokerError
from limits.errors import StorageError as RateLimitStorageError
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20


def convert_exception(exception: Exception) -> ApiError:
    """Return the client-facing error for `exception`, and log it if the server is at fault."""
    match exception:
        case ApiError(code=ErrorCode.STORE_UNAVAILABLE):
            logger.error("store_unavailable", exc_info=exception)
            return exception
        case ApiError():
            return exception
        case exceptions.ValidationError():
            fields = dict(islice(_flatten_errors(exception.detail), MAX_REPORTED_FIELD_COUNT))
            return ApiError(ErrorCode.INVALID_REQUEST, "Validation failed.", fields=fields)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return ApiError(ErrorCode.NOT_AUTHENTICATED, "The token is missing or invalid.")
        case exceptions.MethodNotAllowed():
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, str(exception.detail))
        case (
            exceptions.ParseError() | exceptions.UnsupportedMediaType() | exceptions.NotAcceptable()
        ):
            return ApiError(ErrorCode.INVALID_REQUEST, str(exception.detail))
        case RequestDataTooBig():
            return ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "The request body is too large.")
        case SuspiciousOperation():
            return ApiError(ErrorCode.INVALID_REQUEST, "The request is malformed.")
        case OperationalError() | InterfaceError():
            logger.error("database_unavailable", exc_info=exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
        case RateLimitStorageError() | BrokerError():
            logger.error("redis_unavailable", exc_info=exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.")
        case _:
            logger.error("unhandled_exception", exc_info=exception)
            return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed unexpectedly.")


def handle_api_exception(exception: Exception, context: dict[str, object]) -> Response:
    error = convert_exception(exception)
    response = Response(error.build_body(), status=error.http_status)
    if error.code == ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(ApiError(ErrorCode.INVALID_REQUEST, "The request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(ApiError(ErrorCode.NOT_FOUND, "No endpoint has this path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_response(ApiError(ErrorCode.INTERNAL_ERROR, "The server failed unexpectedly."))


def _build_response(error: ApiError) -> JsonResponse:
    return JsonResponse(error.build_body(), status=error.http_status)


def _flatten_errors(detail: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield (dotted field path, messages) for each leaf of DRF's nested error detail."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_errors(child, (*path, str(key)))
    elif isinstance(detail, list) and not all(isinstance(item, str) for item in detail):
        yield from _flatten_errors(dict(enumerate(detail)), path)
    elif detail:
        messages = detail if isinstance(detail, list) else [detail]
        # A message can quote the input, including lone surrogates that UTF-8 cannot encode.
        texts = [str(text).encode(errors="replace").decode() for text in messages]
        yield ".".join(path) or api_settings.NON_FIELD_ERRORS_KEY, texts
