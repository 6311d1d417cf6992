"""Converts every failure to an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from homestretch.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 3
MAX_ERROR_LENGTH = 160
ERROR_CODE_BY_HTTP_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
OUTAGE_ERROR_CLASSES = (database_errors.OperationalError, database_errors.TimeoutError, RedisError)


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[error.code], error.headers)


def describe_validation_error(error: RequestValidationError) -> str:
    """Name the first invalid parameters and their limits. Values may be health data."""
    details = error.errors()
    descriptions = [
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"[:MAX_ERROR_LENGTH]
        for detail in details[:MAX_REPORTED_ERROR_COUNT]
    ]
    if len(details) > MAX_REPORTED_ERROR_COUNT:
        descriptions.append(f"{len(details) - MAX_REPORTED_ERROR_COUNT} more errors")
    return "; ".join(descriptions)


def log_outage(error: Exception) -> str:
    """Log `error`, and return a message without its details."""
    message = f"{'Redis' if isinstance(error, RedisError) else 'PostgreSQL'} is unavailable"
    logger.warning("%s: %s", message, error)
    return message


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_error(error)
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, log_outage(error)))

    for error_class in OUTAGE_ERROR_CLASSES:
        app.add_exception_handler(error_class, handle_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette raises `error` again after this response, so that the server logs it.
        return create_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "internal server error"))
