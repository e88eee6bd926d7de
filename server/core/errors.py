from django.db import models


class ErrorCode(models.TextChoices):
    INVALID_REQUEST = "invalid_request"
    INVALID_RECEIPT = "invalid_receipt"
    NOT_AUTHENTICATED = "not_authenticated"
    PAYMENT_REQUIRED = "payment_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_MODEL_OUTPUT = "invalid_model_output"
    MODEL_REFUSED = "model_refused"
    RATE_LIMITED = "rate_limited"
    QUOTA_EXCEEDED = "quota_exceeded"
    INTERNAL_ERROR = "internal_error"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    STORE_UNAVAILABLE = "store_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    PROVIDER_TIMEOUT = "provider_timeout"


HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.INVALID_RECEIPT: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.PAYMENT_REQUIRED: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.INVALID_MODEL_OUTPUT: 422,
    ErrorCode.MODEL_REFUSED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.QUOTA_EXCEEDED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.PROVIDER_UNAVAILABLE: 502,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.PROVIDER_TIMEOUT: 504,
}


class ApiError(Exception):
    """A failure that is reported to the client. `message` must not contain user content."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, list[str]] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds

    @property
    def http_status(self) -> int:
        return HTTP_STATUS_BY_CODE[self.code]

    def build_body(self) -> dict[str, dict[str, object]]:
        error: dict[str, object] = {"code": self.code.value, "message": self.message}
        if self.fields:
            error["fields"] = self.fields
        return {"error": error}
