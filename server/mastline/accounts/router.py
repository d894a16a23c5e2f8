"""Sessions, passwords, regions and API keys. Team endpoints are in `workflows.team_router`."""

from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from mastline.accounts import api_keys, login, recovery, regions
from mastline.accounts.dependencies import ClientAddress, CurrentActor, UserContext
from mastline.accounts.rate_limits import build_reset_request_limits, count_attempt
from mastline.accounts.schemas import (
    ApiKeyCreateRequest,
    ApiKeyList,
    ApiKeySummary,
    ChangePasswordRequest,
    CodeRedemptionRequest,
    CreatedApiKey,
    ForgotPasswordRequest,
    ForgotPasswordResponse,
    LoginRequest,
    LoginResponse,
    RegionCreateRequest,
    RegionRecord,
    RegionUpdateRequest,
)
from mastline.core.database import DatabaseSession
from mastline.core.mail import is_mail_configured

router = APIRouter(tags=["accounts"])


@router.post("/auth/login")
def sign_in(
    request: LoginRequest, session: DatabaseSession, client_address: ClientAddress
) -> LoginResponse:
    return login.sign_in(session, request, client_address)


@router.post("/auth/logout", status_code=204)
def sign_out(actor: CurrentActor, session: DatabaseSession) -> None:
    login.sign_out(session, actor)


@router.post("/auth/invitations/accept")
def accept_invitation(
    request: CodeRedemptionRequest, session: DatabaseSession, client_address: ClientAddress
) -> LoginResponse:
    return recovery.redeem_code(session, request, "invitation", client_address)


@router.post("/auth/password/forgot")
def request_password_reset(
    request: ForgotPasswordRequest,
    session: DatabaseSession,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> ForgotPasswordResponse:
    """Email a reset code. The response is the same whether or not the address has an account."""
    count_attempt(session, build_reset_request_limits(request.email, client_address))
    if is_mail_configured():
        background_tasks.add_task(recovery.email_reset_code, request.email)
    return ForgotPasswordResponse(is_email_available=is_mail_configured())


@router.post("/auth/password/reset")
def reset_password(
    request: CodeRedemptionRequest, session: DatabaseSession, client_address: ClientAddress
) -> LoginResponse:
    return recovery.redeem_code(session, request, "password_reset", client_address)


@router.post("/auth/password/change")
def change_password(
    request: ChangePasswordRequest, context: UserContext, client_address: ClientAddress
) -> LoginResponse:
    """Revoke all of the user's sessions, the caller's too, and return a new one."""
    response = login.change_password(context, request, client_address)
    context.commit()
    return response


@router.post("/regions")
def create_region(request: RegionCreateRequest, context: UserContext) -> RegionRecord:
    region = regions.create_region(context, request)
    context.commit()
    return RegionRecord.model_validate(region)


@router.patch("/regions/{region_id}")
def update_region(
    region_id: UUID, request: RegionUpdateRequest, context: UserContext
) -> RegionRecord:
    region = regions.update_region(context, region_id, request)
    context.commit()
    return RegionRecord.model_validate(region)


@router.delete("/regions/{region_id}", status_code=204)
def delete_region(region_id: UUID, context: UserContext) -> None:
    regions.delete_region(context, region_id)
    context.commit()


@router.post("/api-keys")
def create_api_key(request: ApiKeyCreateRequest, context: UserContext) -> CreatedApiKey:
    context.actor.require_admin()
    api_key, key = api_keys.create_api_key(context, request.name)
    context.commit()
    return CreatedApiKey(**api_key.model_dump(), key=key)


@router.get("/api-keys")
def list_api_keys(actor: CurrentActor, session: DatabaseSession) -> ApiKeyList:
    actor.require_admin()
    rows = api_keys.list_api_keys(session, actor.org_id)
    return ApiKeyList(api_keys=[ApiKeySummary.model_validate(row) for row in rows])


@router.delete("/api-keys/{api_key_id}", status_code=204)
def revoke_api_key(api_key_id: UUID, context: UserContext) -> None:
    context.actor.require_admin()
    api_keys.revoke_api_key(context, api_key_id)
    context.commit()
