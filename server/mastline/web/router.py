"""The web console: server-rendered pages over the same services as the API."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

from mastline.core.errors import NotFoundError
from mastline.web import import_pages, report_pages, session_pages, ticket_pages
from mastline.web.rendering import create_console_router, redirect_to
from mastline.web.security import ConsoleActor

STATIC_FILES = StaticFiles(directory=Path(__file__).parent / "static")

shell_router = create_console_router()


@shell_router.get("")
@shell_router.get("/")
def show_console() -> Response:
    return redirect_to("/tickets")


@shell_router.get("/static/{file_path:path}")
async def get_static_file(file_path: str, request: Request) -> Response:
    response = await STATIC_FILES.get_response(file_path, request.scope)
    response.headers["Cache-Control"] = "no-cache"
    return response


@shell_router.get("/{unknown_path:path}")
def show_not_found(unknown_path: str, _actor: ConsoleActor) -> Response:
    raise NotFoundError("page_not_found", "This page does not exist.", f"path={unknown_path!r}")


router = APIRouter()
for pages in (session_pages, ticket_pages, import_pages, report_pages):
    router.include_router(pages.router)
# Last, because it matches every path.
router.include_router(shell_router)
