from django.db import connection

from core.errors import ApiError, ErrorCode
from core.rate_limits import get_rate_limit_storage


def check_dependencies() -> None:
    """Raise if PostgreSQL or Redis does not respond."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")
    if not get_rate_limit_storage().check():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.")
