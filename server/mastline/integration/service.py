"""Applies validated integration items whose sites are locked."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from mastline.alarms.auto_tickets import load_open_alarm_ids
from mastline.alarms.ingestion import ingest_alarm_events
from mastline.alarms.rules import AlarmEvent
from mastline.changes.context import WriteContext
from mastline.core.database import match_any
from mastline.integration.schemas import IntegrationAlarm, IntegrationTicket
from mastline.models.assets import Asset
from mastline.models.tickets import TicketExternalId
from mastline.sites.lookup import SiteSummary
from mastline.tickets.creation import NewTicket, create_tickets
from mastline.tickets.links import load_latest_linked_tickets


def ingest_alarms(
    context: WriteContext, alarms: Sequence[tuple[SiteSummary, IntegrationAlarm]]
) -> None:
    """An unknown `asset_serial` gives an alarm of the site: a stale register must not hide it."""
    asset_ids = _load_asset_ids(
        context.session, {site.id for site, alarm in alarms if alarm.asset_serial}
    )
    events = [
        AlarmEvent(
            site=site,
            code=alarm.code,
            severity=alarm.severity,
            message=alarm.message or "",
            asset_id=asset_ids.get((site.id, (alarm.asset_serial or "").casefold())),
            raised_at=alarm.raised_at,
            cleared_at=alarm.cleared_at,
        )
        for site, alarm in alarms
    ]
    ingest_alarm_events(context, events)


def ingest_tickets(
    context: WriteContext, tickets: Sequence[tuple[SiteSummary, IntegrationTicket]]
) -> None:
    """Skip an item whose `external_id` is known, or whose `alarm_code` has an open ticket."""
    session = context.session
    links = {(site.id, ticket.alarm_code) for site, ticket in tickets if ticket.alarm_code}
    open_links = {
        link
        for link, ticket in load_latest_linked_tickets(session, links).items()
        if ticket.closed_at is None
    }
    open_alarm_ids = load_open_alarm_ids(session, links)
    new_tickets = []
    for site, ticket in _claim_external_ids(session, tickets):
        link = (site.id, ticket.alarm_code or "")
        if link in open_links:
            continue
        if ticket.alarm_code:
            open_links.add(link)
        new_tickets.append(
            NewTicket(
                site_id=site.id,
                title=ticket.title,
                description=ticket.description or "",
                severity=ticket.severity,
                alarm_id=open_alarm_ids.get(link),
                alarm_code=ticket.alarm_code or None,
                external_id=ticket.external_id or None,
            )
        )
    create_tickets(context, new_tickets)


def _claim_external_ids(
    session: Session, tickets: Sequence[tuple[SiteSummary, IntegrationTicket]]
) -> list[tuple[SiteSummary, IntegrationTicket]]:
    """Record the items' external ids, and return the items that are not replays."""
    known_keys = set(
        session.exec(
            select(col(TicketExternalId.site_id), col(TicketExternalId.external_id)).where(
                match_any(TicketExternalId.site_id, {site.id for site, _ in tickets}),
                match_any(TicketExternalId.external_id, {item.external_id for _, item in tickets}),
            )
        )
    )
    new_items = []
    for site, ticket in tickets:
        if ticket.external_id:
            if (site.id, ticket.external_id) in known_keys:
                continue
            known_keys.add((site.id, ticket.external_id))
            session.add(TicketExternalId(site_id=site.id, external_id=ticket.external_id))
        new_items.append((site, ticket))
    return new_items


def _load_asset_ids(session: Session, site_ids: set[UUID]) -> dict[tuple[UUID, str], UUID]:
    """Map site id and case-folded serial to an asset id; of duplicates, the oldest asset's."""
    if not site_ids:
        return {}
    rows = session.exec(
        select(col(Asset.site_id), col(Asset.serial), col(Asset.id))
        .where(
            match_any(Asset.site_id, site_ids), col(Asset.deleted_at).is_(None), Asset.serial != ""
        )
        .order_by(col(Asset.created_at).desc(), col(Asset.id))
    )
    return {(site_id, serial.casefold()): asset_id for site_id, serial, asset_id in rows}
