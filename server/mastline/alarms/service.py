"""What users do to alarms."""

from uuid import UUID

from sqlmodel import col, select

from mastline.alarms import schemas
from mastline.alarms.ingestion import ingest_alarm_events
from mastline.alarms.rules import AlarmEvent
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.errors import NotFoundError
from mastline.models.alarms import Alarm, AlarmAlias
from mastline.models.sites import Site
from mastline.sites.field_reports import lock_site_for_report
from mastline.sites.lookup import lock_site
from mastline.sites.references import build_alarm_not_found_error, find_alarm, require_site_asset


def create_manual_alarm(context: UserWriteContext, mutation: schemas.AlarmCreateMutation) -> None:
    payload = mutation.payload
    site = lock_site_for_report(context, payload.site_id)
    require_site_asset(context.session, site.id, payload.asset_id)
    require_unused_id(context.session, Alarm, payload.id)
    require_unused_id(context.session, AlarmAlias, payload.id)
    event = AlarmEvent(
        site=site,
        code=payload.code,
        severity=payload.severity,
        message=payload.message,
        asset_id=payload.asset_id,
        raised_at=mutation.compute_effective_time(context.now),
        source="manual",
        new_alarm_id=payload.id,
    )
    [outcome] = ingest_alarm_events(context, [event])
    if outcome.alarm_id != payload.id:
        context.session.add(AlarmAlias(id=payload.id, alarm_id=outcome.alarm_id))


def acknowledge_alarm(
    context: UserWriteContext, mutation: schemas.AlarmAcknowledgeMutation
) -> None:
    alarm, site = _lock_alarm(context, mutation.payload.id)
    if alarm.acknowledged_by is None:
        alarm.acknowledged_by = context.actor.id
        alarm.acknowledged_at = mutation.compute_effective_time(context.now)
        context.record_change("alarm", alarm.id, site.id)


def clear_alarm(context: UserWriteContext, mutation: schemas.AlarmClearMutation) -> None:
    context.actor.require_supervisor()
    alarm, site = _lock_alarm(context, mutation.payload.id)
    if alarm.cleared_at is None:
        # The user saw the alarm, so the clear follows its first raise whatever the clocks say.
        cleared_at = max(mutation.compute_effective_time(context.now), alarm.raised_at)
        event = AlarmEvent(
            site=site,
            code=alarm.code,
            severity=alarm.severity,
            asset_id=alarm.asset_id,
            cleared_at=cleared_at,
        )
        ingest_alarm_events(context, [event], is_site_data=False)


def clear_site_alarms(context: WriteContext, site: Site) -> None:
    """Clear every open alarm of a locked site, whatever the time of its latest raise."""
    for alarm in context.session.exec(
        select(Alarm).where(Alarm.site_id == site.id, col(Alarm.cleared_at).is_(None))
    ).all():
        alarm.cleared_at = max(context.now, alarm.last_raised_at)
        context.record_change("alarm", alarm.id, site.id)


def _lock_alarm(context: UserWriteContext, alarm_id: UUID) -> tuple[Alarm, Site]:
    alarm = find_alarm(context.session, alarm_id)
    if alarm is None:
        raise build_alarm_not_found_error(alarm_id)
    try:
        site = lock_site(context, alarm.site_id)
    except NotFoundError as error:
        raise build_alarm_not_found_error(alarm_id) from error
    context.session.refresh(alarm)
    return alarm, site
