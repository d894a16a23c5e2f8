from collections.abc import Mapping
from typing import Annotated, Any
from uuid import UUID, uuid4

from fastapi import Query, Request, Response
from pydantic import ValidationError
from sqlmodel import Session

from mastline.accounts.lookup import list_active_technicians
from mastline.changes.actor import Actor
from mastline.changes.context import begin_user_write
from mastline.core.clock import get_now
from mastline.core.database import DatabaseSession
from mastline.core.errors import ApiError
from mastline.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from mastline.core.schemas import OptionalName
from mastline.sites.lookup import get_readable_site
from mastline.tickets.creation import create_user_ticket
from mastline.tickets.rules import DUE_PERIODS
from mastline.tickets.schemas import TicketCreatePayload
from mastline.web import ticket_queries
from mastline.web.forms import describe_field_errors, read_filled_fields
from mastline.web.rendering import create_console_router, redirect_to, render_page
from mastline.web.security import ConsoleActor, VerifiedForm
from mastline.web.ticket_queries import TicketFilter

router = create_console_router()


class TicketListQuery(TicketFilter):
    raised: UUID | None = None


@router.get("/tickets")
def show_tickets(
    request: Request,
    query: Annotated[TicketListQuery, Query()],
    actor: ConsoleActor,
    session: DatabaseSession,
) -> Response:
    now = get_now()
    values = {
        "filter": query.model_dump(exclude={"raised"}),
        "page": ticket_queries.list_tickets(session, actor, query, now),
        "raised_ticket": query.raised and ticket_queries.find_ticket(session, actor, query.raised),
        "now": now,
    }
    return render_page(request, "tickets.html", values)


@router.get("/tickets/new")
def show_ticket_form(
    request: Request,
    actor: ConsoleActor,
    session: DatabaseSession,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    search: Annotated[OptionalName, Query()] = "",
) -> Response:
    if site_id is None:
        values = {
            "search": search,
            "sites": ticket_queries.search_sites(session, actor, search),
            "max_site_count": ticket_queries.MAX_SITE_MATCH_COUNT,
        }
        return render_page(request, "ticket_site.html", values)
    return render_page(request, "ticket_form.html", _build_form_values(session, actor, site_id, {}))


@router.post("/tickets/new")
def submit_ticket_form(
    request: Request,
    form: VerifiedForm,
    actor: ConsoleActor,
    session: DatabaseSession,
    site_id: Annotated[UUID, Query(alias="siteId")],
) -> Response:
    fields = read_filled_fields(form)
    values = _build_form_values(session, actor, site_id, fields)
    context = begin_user_write(session, actor)
    try:
        payload = TicketCreatePayload.model_validate({**fields, "siteId": site_id})
    except ValidationError as error:
        values["errors"] = describe_field_errors(error)
        return render_page(request, "ticket_form.html", values, 422)
    try:
        create_user_ticket(context, payload, source="web")
        context.commit()
    except ApiError as error:
        session.rollback()
        # The form carries the ticket's id, so submitting it twice raises one ticket.
        existing_ticket = ticket_queries.find_ticket(session, actor, payload.id)
        if existing_ticket is None or existing_ticket.title != payload.title:
            values["form"]["id"] = uuid4()
            values["message"] = error.body.message
            return render_page(request, "ticket_form.html", values, error.status_code)
    return redirect_to("/tickets", raised=payload.id)


def _build_form_values(
    session: Session, actor: Actor, site_id: UUID, fields: Mapping[str, str]
) -> dict[str, Any]:
    site = get_readable_site(session, actor, site_id)
    assets = ticket_queries.list_installed_assets(session, site_id)
    technicians = list_active_technicians(session, actor.org_id) if actor.is_supervisor else []
    return {
        "site": site,
        "asset_choices": [
            (str(asset.id), " · ".join(filter(None, (asset.type, asset.make, asset.serial))))
            for asset in assets
        ],
        "assignee_choices": [
            (
                str(user.id),
                f"{user.name} (this site)" if user.id == site.technician_id else user.name,
            )
            for user in sorted(technicians, key=lambda user: user.id != site.technician_id)
        ],
        "due_periods": DUE_PERIODS,
        "max_title_length": MAX_NAME_LENGTH,
        "max_description_length": MAX_TEXT_LENGTH,
        "form": {"id": uuid4(), **fields},
        "errors": {},
        "message": None,
    }
