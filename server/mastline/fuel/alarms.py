"""The alarms that the fuel analysis raises. They do not show that the site is reporting."""

from datetime import tzinfo

from sqlmodel import col, select

from mastline.alarms.ingestion import ingest_alarm_events
from mastline.alarms.rules import AlarmEvent
from mastline.changes.context import WriteContext
from mastline.models.alarms import Alarm
from mastline.models.fuel import FuelLoss
from mastline.models.sites import Site

LOSS_CODE = "FUEL_LOSS"
SENSOR_FAULT_CODE = "FUEL_SENSOR_FAULT"


def raise_loss_alarm(context: WriteContext, site: Site, loss: FuelLoss, zone: tzinfo) -> None:
    """Raise at the time of detection: the loss itself may precede the alarm's latest clear."""
    local_time = loss.ended_at.astimezone(zone)
    message = f"{loss.litres:,.0f}\u00a0L unexplained on {local_time.day} {local_time:%b at %H:%M}"
    _apply_event(
        context, site, AlarmEvent(site=site, code=LOSS_CODE, severity="major", message=message)
    )


def raise_fault_alarm(context: WriteContext, site: Site) -> None:
    message = "The tank level has not changed while the generator ran"
    event = AlarmEvent(site=site, code=SENSOR_FAULT_CODE, severity="minor", message=message)
    _apply_event(context, site, event)


def clear_fault_alarm(context: WriteContext, site: Site) -> None:
    open_alarm_ids = select(Alarm.id).where(
        Alarm.site_id == site.id, Alarm.code == SENSOR_FAULT_CODE, col(Alarm.cleared_at).is_(None)
    )
    if context.session.exec(open_alarm_ids).first() is not None:
        event = AlarmEvent(
            site=site, code=SENSOR_FAULT_CODE, severity="minor", cleared_at=context.now
        )
        _apply_event(context, site, event)


def _apply_event(context: WriteContext, site: Site, event: AlarmEvent) -> None:
    if site.archived_at is None:
        ingest_alarm_events(context, [event], is_site_data=False)
