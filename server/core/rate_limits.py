import ipaddress
import math
import time
from functools import cache

import limits
from django.conf import settings
from django.utils.crypto import salted_hmac
from limits.storage import Storage, storage_from_string
from limits.strategies import MovingWindowRateLimiter
from rest_framework.request import Request

from core.errors import ApiError, ErrorCode

STORAGE_TIMEOUT_SECONDS = 2
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@cache
def get_rate_limit_storage() -> Storage:
    storage = storage_from_string(
        settings.RATE_LIMIT_STORAGE_URL,
        wrap_exceptions=True,
        socket_timeout=STORAGE_TIMEOUT_SECONDS,
        socket_connect_timeout=STORAGE_TIMEOUT_SECONDS,
    )
    if not isinstance(storage, Storage):
        raise TypeError("RATE_LIMIT_STORAGE_URL must name a synchronous storage")
    return storage


def enforce_rate_limit(*, scope: str, key: str) -> None:
    """Count one request for `key`, or raise rate_limited if RATE_LIMITS[scope] is reached."""
    limit = limits.parse(settings.RATE_LIMITS[scope])
    limiter = MovingWindowRateLimiter(get_rate_limit_storage())
    if limiter.hit(limit, scope, key):
        return
    reset_time = limiter.get_window_stats(limit, scope, key).reset_time
    raise ApiError(
        ErrorCode.RATE_LIMITED,
        f"The {scope} rate limit of {limit} is reached.",
        retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
    )


def enforce_address_rate_limit(*, scope: str, request: Request) -> None:
    """Limit by client address. The counter's key is an HMAC, so no address is stored."""
    network = _get_client_network(request.META.get("REMOTE_ADDR", ""))
    enforce_rate_limit(scope=scope, key=salted_hmac(scope, network, algorithm="sha256").hexdigest())


def _get_client_network(address: str) -> str:
    """Return an IPv6 address's /64 network, which one client controls, else `address`."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    network = ipaddress.IPv6Network((ipv6_address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)
