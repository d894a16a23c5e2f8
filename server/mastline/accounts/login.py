from sqlmodel import Session, select

from mastline.accounts.passwords import verify_password
from mastline.accounts.schemas import LoginRequest, LoginResponse, UserRecord
from mastline.accounts.sessions import build_user_deactivated_error, create_session_token
from mastline.core.errors import UnauthenticatedError
from mastline.models.accounts import User


def sign_in(session: Session, request: LoginRequest) -> LoginResponse:
    user = session.exec(select(User).where(User.email == request.email)).first()
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise UnauthenticatedError("wrong_credentials", "Wrong email or password")
    if not user.active:
        raise build_user_deactivated_error(user.id)
    response = start_user_session(session, user)
    session.commit()
    return response


def start_user_session(session: Session, user: User) -> LoginResponse:
    return LoginResponse(
        token=create_session_token(session, user.id),
        role=user.role,
        region_ids=user.region_ids,
        user=UserRecord.model_validate(user),
    )
