import re
from typing import Annotated

from fastapi import Query, Request, Response
from pydantic import ValidationError

from mastline.accounts import login
from mastline.accounts.dependencies import ClientAddress
from mastline.accounts.schemas import LoginRequest
from mastline.core.database import DatabaseSession
from mastline.core.errors import ApiError
from mastline.web.rendering import create_console_router, redirect_to, render_page
from mastline.web.security import (
    CONSOLE_PATH,
    SESSION_COOKIE,
    ConsoleActor,
    VerifiedForm,
    set_console_cookie,
)

# Only a console page may follow sign-in, so the form cannot redirect to another site.
NEXT_PATH = re.compile(rf"{CONSOLE_PATH}(/(?:tickets|import|reports)[!-~]*)")

router = create_console_router()


@router.get("/sign-in")
def show_sign_in(
    request: Request, next_path: Annotated[str, Query(alias="next")] = "", expired: bool = False
) -> Response:
    message = "Your session has ended. Sign in again to continue." if expired else None
    values = {"email": "", "next_path": next_path, "message": message}
    return render_page(request, "sign_in.html", values)


@router.post("/sign-in")
def submit_sign_in(
    request: Request, form: VerifiedForm, session: DatabaseSession, client_address: ClientAddress
) -> Response:
    next_path = str(form.get("next", ""))
    try:
        token = login.sign_in(
            session, LoginRequest.model_validate(dict(form)), client_address
        ).token
    except ValidationError:
        message, status_code = "Enter your email and password", 422
    except ApiError as error:
        message, status_code = error.body.message, error.status_code
    else:
        match = NEXT_PATH.fullmatch(next_path)
        response = redirect_to(match[1] if match else "/tickets")
        set_console_cookie(request, response, SESSION_COOKIE, token)
        return response
    values = {"email": form.get("email", ""), "next_path": next_path, "message": message}
    return render_page(request, "sign_in.html", values, status_code)


@router.post("/sign-out")
def submit_sign_out(_form: VerifiedForm, actor: ConsoleActor, session: DatabaseSession) -> Response:
    login.sign_out(session, actor)
    response = redirect_to("/sign-in")
    response.delete_cookie(SESSION_COOKIE, path=CONSOLE_PATH)
    return response
