"""An organisation's export settings."""

import secrets
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import HttpUrl, ValidationError
from sqlmodel import Session

from mastline.changes.context import UserWriteContext
from mastline.core.errors import InvalidInputError
from mastline.erp.schedule import compute_next_run_time
from mastline.erp.schemas import ErpSettings, ErpSettingsRequest, is_loopback_host
from mastline.models.accounts import Organisation
from mastline.models.erp import ErpDestination

SIGNING_SECRET_BYTES = 32


def get_erp_settings(session: Session, org_id: UUID, now: datetime) -> ErpSettings:
    organisation = session.get_one(Organisation, org_id)
    destination = session.get(ErpDestination, org_id)
    next_run_at = compute_next_run_time(now, ZoneInfo(organisation.time_zone))
    return ErpSettings(
        erp_export_enabled=organisation.erp_export_enabled,
        url=destination.url if destination else None,
        signing_secret=destination.signing_secret if destination else None,
        next_run_at=next_run_at if organisation.erp_export_enabled else None,
    )


def update_erp_settings(context: UserWriteContext, request: ErpSettingsRequest) -> None:
    if request.erp_export_enabled and request.url is None:
        raise InvalidInputError(
            "erp_url_required",
            "Enter the ERP’s address before turning the export on",
            "erpExportEnabled=true requires url",
        )
    url = None if request.url is None else _normalise_url(request.url)
    organisation, destination = _lock_destination(context)
    if request.erp_export_enabled and not organisation.erp_export_enabled:
        destination.enabled_at = context.now
    destination.url = url
    organisation.erp_export_enabled = request.erp_export_enabled
    context.record_change("organisation", organisation.id, organisation.id)


def rotate_signing_secret(context: UserWriteContext) -> None:
    _, destination = _lock_destination(context)
    destination.signing_secret = secrets.token_hex(SIGNING_SECRET_BYTES)


def lock_organisation(session: Session, org_id: UUID) -> Organisation:
    return session.get_one(
        Organisation, org_id, with_for_update={"key_share": True}, populate_existing=True
    )


def _normalise_url(value: str) -> str:
    try:
        url = HttpUrl(value)
    except ValidationError:
        raise InvalidInputError(
            "erp_url_invalid",
            "Enter a full address, such as https://erp.example.com/mastline",
            "url is not an HTTP URL",
        ) from None
    if url.scheme != "https" and not is_loopback_host(url.host or ""):
        raise InvalidInputError(
            "erp_url_invalid",
            "The address must start with https://",
            f"url has scheme={url.scheme!r} and host={url.host!r}",
        )
    if url.username or url.password:
        raise InvalidInputError(
            "erp_url_invalid",
            "Remove the user name and password from the address",
            "url contains credentials",
        )
    return str(url)


def _lock_destination(context: UserWriteContext) -> tuple[Organisation, ErpDestination]:
    organisation = lock_organisation(context.session, context.org_id)
    destination = context.session.get(ErpDestination, context.org_id) or ErpDestination(
        org_id=context.org_id, signing_secret=secrets.token_hex(SIGNING_SECRET_BYTES)
    )
    context.session.add(destination)
    return organisation, destination
