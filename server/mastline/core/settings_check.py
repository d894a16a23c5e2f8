from pydantic import ValidationError
from starlette.types import ASGIApp, Receive, Scope, Send

from mastline.core.settings import describe_settings_error, get_settings


class SettingsCheckMiddleware:
    """Fails startup with one line. An exception in the lifespan would print a traceback."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            try:
                get_settings()
            except ValidationError as error:
                await receive()
                message = describe_settings_error(error)
                await send({"type": "lifespan.startup.failed", "message": message})
                return
        await self.app(scope, receive, send)
