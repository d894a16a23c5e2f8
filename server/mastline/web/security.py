"""The console's cookies, CSRF tokens and response headers."""

import hmac
import secrets
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request, Response
from starlette.datastructures import FormData

from mastline.accounts.sessions import (
    SESSION_LIFETIME,
    authenticate_token,
    build_session_expired_error,
)
from mastline.changes.actor import Actor
from mastline.core.database import DatabaseSession
from mastline.core.errors import ForbiddenError
from mastline.core.settings import get_settings

CONSOLE_PATH = "/console"
SESSION_COOKIE = "mastline_session"
CSRF_COOKIE = "mastline_csrf"
CSRF_FIELD = "csrfToken"
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Cross-Origin-Resource-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}


def set_console_cookie(request: Request, response: Response, name: str, value: str) -> None:
    # Behind a proxy that terminates TLS, only PUBLIC_URL may show that the browser uses HTTPS.
    public_url = get_settings().public_url or ""
    response.set_cookie(
        name,
        value,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=CONSOLE_PATH,
        secure=request.url.scheme == "https" or public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )


def get_csrf_nonce(request: Request) -> str:
    """Return the browser's nonce, or a new one that the response must set as a cookie."""
    return request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()


def build_csrf_token(request: Request, nonce: str) -> str:
    """Bound to the session too, so a cookie planted by a sibling subdomain forges nothing."""
    message = f"csrf:{nonce}:{request.cookies.get(SESSION_COOKIE, '')}"
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), message.encode(), "sha256").hex()


async def provide_verified_form(request: Request) -> AsyncIterator[FormData]:
    async with request.form(max_files=1) as form:
        expected_token = build_csrf_token(request, get_csrf_nonce(request))
        submitted_token = ascii(form.get(CSRF_FIELD))
        if not hmac.compare_digest(submitted_token, ascii(expected_token)):
            raise ForbiddenError(
                "invalid_csrf_token",
                "This page has expired. Reload it and try again.",
                f"{CSRF_FIELD} is missing or does not match the cookies",
            )
        yield form


def provide_console_actor(request: Request, session: DatabaseSession) -> Actor:
    token = request.cookies.get(SESSION_COOKIE)
    if not token:
        raise build_session_expired_error(f"cookie {SESSION_COOKIE} is missing")
    actor = authenticate_token(session, token)
    request.state.actor = actor
    return actor


VerifiedForm = Annotated[FormData, Depends(provide_verified_form)]
ConsoleActor = Annotated[Actor, Depends(provide_console_actor)]


async def provide_console_supervisor(actor: ConsoleActor) -> Actor:
    actor.require_supervisor()
    return actor


ConsoleSupervisor = Annotated[Actor, Depends(provide_console_supervisor)]
