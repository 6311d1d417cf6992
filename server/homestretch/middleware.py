from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from homestretch.error_handlers import create_error_response
from homestretch.errors import ApiError, ErrorCode

MAX_BODY_SIZE_BYTES = 8 * 1024 * 1024


class CacheControlMiddleware:
    """Keeps tokens and health data out of HTTP caches, and has static files revalidated."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-cache" if "ETag" in headers else "no-store")
            await send(message)

        await self.app(scope, receive, send_with_header)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of `RequestBodyLimitMiddleware` with an `ErrorResponse`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "request body exceeds the size limit")
                await create_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
