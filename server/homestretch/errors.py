from enum import StrEnum

from homestretch.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    INVALID_CODE = "invalid_code"
    CODE_EXPIRED = "code_expired"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    MAIL_UNAVAILABLE = "mail_unavailable"
    INVALID_IDENTITY_TOKEN = "invalid_identity_token"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.TOO_MANY_ATTEMPTS: 400,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.INVALID_IDENTITY_TOKEN: 400,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """Sent to the client as an `ErrorResponse`. `message` never holds a secret or health value."""

    def __init__(self, code: ErrorCode, message: str, headers: dict[str, str] | None = None):
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object):
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} not found")


class UnauthorizedError(ApiError):
    def __init__(self, message: str):
        super().__init__(ErrorCode.UNAUTHORIZED, message, {"WWW-Authenticate": "Bearer"})


class RateLimitedError(ApiError):
    def __init__(self, limit_name: str, retry_after_sec: int):
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"{limit_name} exceeded; retry after {retry_after_sec} s",
            {"Retry-After": str(retry_after_sec)},
        )
