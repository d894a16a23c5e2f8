"""Setting a password with a code, for someone who is not signed in."""

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session, select

from mastline.accounts.codes import IssuedCode, consume_code, expire_codes, issue_code
from mastline.accounts.emails import build_code_email
from mastline.accounts.login import replace_password
from mastline.accounts.rate_limits import build_code_limits, limit_failures
from mastline.accounts.schemas import CodeRedemptionRequest, LoginResponse
from mastline.changes.context import WriteContext
from mastline.core.clock import get_now
from mastline.core.database import open_session
from mastline.core.errors import NotFoundError
from mastline.core.mail import Email, try_send_email
from mastline.models.accounts import CodePurpose, User


def redeem_code(
    session: Session, request: CodeRedemptionRequest, purpose: CodePurpose, client_address: str
) -> LoginResponse:
    """Set the password of the code's user, start a session and commit."""
    with limit_failures(session, build_code_limits(client_address)):
        user = consume_code(session, request.code, purpose, get_now())
    context = WriteContext(session=session, org_id=user.org_id)
    response = replace_password(context, user, request.password)
    context.commit()
    return response


def issue_operator_reset_code(session: Session, email_address: str) -> IssuedCode:
    """Issue a code that replaces the user's earlier ones, and commit."""
    user = session.exec(
        select(User).where(User.email == email_address).with_for_update(key_share=True)
    ).first()
    if user is None or not user.active:
        raise NotFoundError("user_not_found", f"No active account has the address {email_address}")
    context = WriteContext(session=session, org_id=user.org_id)
    expire_codes(context, user.id)
    issued_code = issue_code(context, user, "password_reset")
    context.commit()
    return issued_code


async def email_reset_code(email_address: str) -> None:
    """Runs after the response is sent, so that its timing does not depend on the account."""
    email = await run_in_threadpool(_issue_reset_code, email_address)
    if email is not None:
        await try_send_email(email)


def _issue_reset_code(email_address: str) -> Email | None:
    with open_session() as session:
        user = session.exec(select(User).where(User.email == email_address)).first()
        if user is None or not user.active or user.is_invitation_pending:
            return None
        # Earlier codes stay valid: anyone can send this request, and must not cancel them by it.
        context = WriteContext(session=session, org_id=user.org_id)
        email = build_code_email(session, issue_code(context, user, "password_reset"))
        context.commit()
        return email
