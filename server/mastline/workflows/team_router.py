from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from mastline.accounts import members
from mastline.accounts.codes import IssuedCode
from mastline.accounts.dependencies import UserContext
from mastline.accounts.emails import build_code_email
from mastline.accounts.schemas import (
    InvitationRequest,
    IssuedCodeResponse,
    MemberUpdateRequest,
    UserRecord,
)
from mastline.core.mail import is_mail_configured, try_send_email
from mastline.workflows import team

router = APIRouter(tags=["team"])


@router.post("/invitations")
def invite_member(
    request: InvitationRequest, context: UserContext, background_tasks: BackgroundTasks
) -> IssuedCodeResponse:
    return _commit_and_deliver(context, members.invite_member(context, request), background_tasks)


@router.post("/users/{user_id}/invitation")
def reissue_invitation(
    user_id: UUID, context: UserContext, background_tasks: BackgroundTasks
) -> IssuedCodeResponse:
    issued_code = members.issue_member_code(context, user_id, "invitation")
    return _commit_and_deliver(context, issued_code, background_tasks)


@router.post("/users/{user_id}/password-reset")
def issue_password_reset(
    user_id: UUID, context: UserContext, background_tasks: BackgroundTasks
) -> IssuedCodeResponse:
    issued_code = members.issue_member_code(context, user_id, "password_reset")
    return _commit_and_deliver(context, issued_code, background_tasks)


@router.patch("/users/{user_id}")
def update_member(user_id: UUID, request: MemberUpdateRequest, context: UserContext) -> UserRecord:
    member = team.update_member(context, user_id, request)
    context.commit()
    return UserRecord.model_validate(member)


@router.post("/users/{user_id}/deactivate")
def deactivate_member(user_id: UUID, context: UserContext) -> UserRecord:
    member = team.deactivate_member(context, user_id)
    context.commit()
    return UserRecord.model_validate(member)


@router.post("/users/{user_id}/reactivate")
def reactivate_member(user_id: UUID, context: UserContext) -> UserRecord:
    member = team.reactivate_member(context, user_id)
    context.commit()
    return UserRecord.model_validate(member)


def _commit_and_deliver(
    context: UserContext, issued_code: IssuedCode, background_tasks: BackgroundTasks
) -> IssuedCodeResponse:
    email = build_code_email(context.session, issued_code)
    context.commit()
    background_tasks.add_task(try_send_email, email)
    return IssuedCodeResponse(
        user_id=issued_code.user.id,
        code=issued_code.code,
        expires_at=issued_code.expires_at,
        is_emailed=is_mail_configured(),
    )
