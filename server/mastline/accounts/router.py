from fastapi import APIRouter
from sqlmodel import col, delete

from mastline.accounts import login
from mastline.accounts.dependencies import UserContext
from mastline.accounts.schemas import LoginRequest, LoginResponse
from mastline.core.database import DatabaseSession
from mastline.models.accounts import AuthSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/login")
def sign_in(request: LoginRequest, session: DatabaseSession) -> LoginResponse:
    return login.sign_in(session, request)


@router.post("/auth/logout", status_code=204)
def sign_out(context: UserContext) -> None:
    context.session.exec(
        delete(AuthSession).where(col(AuthSession.id) == context.actor.auth_session_id)
    )
    context.commit()
