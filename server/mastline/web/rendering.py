"""Renders pages, and turns the errors of console routes into pages."""

import logging
from collections.abc import Callable, Coroutine, Mapping
from pathlib import Path
from typing import Any
from urllib.parse import urlencode

import jinja2
from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.routing import APIRoute
from sqlalchemy.exc import OperationalError

from mastline.core.errors import (
    ApiError,
    InternalError,
    UnauthenticatedError,
    convert_validation_errors,
)
from mastline.web import formatting
from mastline.web.security import (
    CONSOLE_PATH,
    CSRF_COOKIE,
    SECURITY_HEADERS,
    SESSION_COOKIE,
    build_csrf_token,
    get_csrf_nonce,
    set_console_cookie,
)

logger = logging.getLogger(__name__)

TEMPLATES = jinja2.Environment(
    loader=jinja2.FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=jinja2.StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters.update(
    count=formatting.format_count,
    duration=formatting.format_duration,
    local_time=formatting.format_local_time,
    zip=zip,
)


def render_page(
    request: Request, template_name: str, values: Mapping[str, Any], status_code: int = 200
) -> Response:
    nonce = get_csrf_nonce(request)
    content = TEMPLATES.get_template(template_name).render(
        actor=getattr(request.state, "actor", None),
        csrf_token=build_csrf_token(request, nonce),
        path=request.url.path,
        **values,
    )
    response = HTMLResponse(content, status_code)
    if CSRF_COOKIE not in request.cookies:
        set_console_cookie(request, response, CSRF_COOKIE, nonce)
    return response


def redirect_to(path: str, **query: object) -> Response:
    query_string = f"?{urlencode(query)}" if query else ""
    return RedirectResponse(f"{CONSOLE_PATH}{path}{query_string}", status_code=303)


def render_error(request: Request, error: ApiError) -> Response:
    values = {"message": error.body.message, "status_code": error.status_code}
    return render_page(request, "error.html", values, error.status_code)


def redirect_to_sign_in(request: Request) -> Response:
    query = f"?{request.url.query}" if request.url.query else ""
    next_path = f"{request.url.path}{query}" if request.method == "GET" else ""
    response = redirect_to("/sign-in", next=next_path, expired=SESSION_COOKIE in request.cookies)
    response.delete_cookie(SESSION_COOKIE, path=CONSOLE_PATH)
    return response


class ConsoleRoute(APIRoute):
    """Answers with pages in place of the API's JSON errors, and adds the security headers."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_route = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                response = await handle_route(request)
            except UnauthenticatedError:
                response = redirect_to_sign_in(request)
            except ApiError as error:
                response = render_error(request, error)
            except RequestValidationError as error:
                response = render_error(request, convert_validation_errors(error.errors()))
            except OperationalError as error:
                logger.error("database operation failed: %s", error.orig)
                response = render_error(request, InternalError())
            response.headers.update(SECURITY_HEADERS)
            response.headers.setdefault("Cache-Control", "no-store")
            return response

        return handle_request


def create_console_router() -> APIRouter:
    return APIRouter(prefix=CONSOLE_PATH, route_class=ConsoleRoute, include_in_schema=False)
