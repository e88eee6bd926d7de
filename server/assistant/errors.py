from core.errors import ApiError, ErrorCode


class InvalidAudioError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(
            ErrorCode.INVALID_REQUEST, "Validation failed.", fields={"audio": [message]}
        )


class InvalidModelOutputError(ApiError):
    def __init__(self, message: str = "The model's output does not match the schema.") -> None:
        super().__init__(ErrorCode.INVALID_MODEL_OUTPUT, message)


class ModelRefusedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.MODEL_REFUSED, "The model refused the request.")


class ProviderTimeoutError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.PROVIDER_TIMEOUT, "The provider did not answer in time.")


class ProviderUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.PROVIDER_UNAVAILABLE, "The provider request failed.")
