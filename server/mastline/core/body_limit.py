"""Refuses an oversized request body before it is buffered."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mastline.core.error_handlers import build_error_response
from mastline.core.errors import PayloadTooLargeError
from mastline.core.limits import MAX_JSON_BYTES, MEGABYTE

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """`upload_limits` maps a path prefix to the size of the largest file that it accepts."""

    def __init__(self, app: ASGIApp, upload_limits: Mapping[str, int]) -> None:
        self.app = app
        self.upload_limits = upload_limits

    def get_limit_bytes(self, path: str, headers: Headers) -> int:
        if headers.get("content-type", "").startswith("multipart/form-data"):
            for prefix, file_limit_bytes in self.upload_limits.items():
                if path.startswith(prefix):
                    return file_limit_bytes + MULTIPART_OVERHEAD_BYTES
        return MAX_JSON_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        limit_bytes = self.get_limit_bytes(scope["path"], headers)
        message = f"This is larger than the limit of {limit_bytes // MEGABYTE} MB."
        if int(headers.get("content-length", 0)) > limit_bytes:
            error = PayloadTooLargeError("request_entity_too_large", message)
            await build_error_response(error)(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            event = await receive()
            received_bytes += len(event.get("body", b""))
            if received_bytes > limit_bytes:
                # FastAPI turns any other exception from a body read into a 400.
                raise HTTPException(413, message)
            return event

        await self.app(scope, receive_within_limit, send)
