"""The alarm lifecycle: what one event does to the latest alarm of its site, code and asset."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal, NamedTuple
from uuid import UUID, uuid4

from mastline.models.alarms import AlarmSource
from mastline.models.base import Severity
from mastline.models.sites import Site
from mastline.sites.lookup import SiteSummary
from mastline.tickets.rules import is_more_severe

# A raise without a time gets its arrival time, which can be later than the time of its own clear.
ESTIMATED_TIME_TOLERANCE = timedelta(minutes=1)

# `updated` is a repeat that changed the message or lowered the severity.
OutcomeKind = Literal["raised", "escalated", "updated", "repeated", "cleared", "ignored"]
AlarmKey = tuple[UUID, str, UUID | None]


@dataclass(kw_only=True, slots=True)
class AlarmEvent:
    """A clear if `cleared_at` is set, otherwise a raise. No `raised_at` means on arrival."""

    site: Site | SiteSummary
    code: str
    severity: Severity
    message: str = ""
    asset_id: UUID | None = None
    raised_at: datetime | None = None
    cleared_at: datetime | None = None
    source: AlarmSource = "integration"
    # The id to use if the event creates an alarm.
    new_alarm_id: UUID | None = None

    @property
    def key(self) -> AlarmKey:
        return (self.site.id, self.code, self.asset_id)

    def compute_time(self, now: datetime) -> datetime:
        """A time in the future would block later events, so it is capped at `now`."""
        return min(self.cleared_at or self.raised_at or now, now)


@dataclass(slots=True)
class AlarmState:
    """A row of `alarm`. Ingestion avoids ORM objects, which cost more than the queries do."""

    id: UUID
    site_id: UUID
    code: str
    asset_id: UUID | None
    severity: Severity
    message: str
    source: AlarmSource
    raised_at: datetime
    last_raised_at: datetime
    is_raise_time_estimated: bool = False
    occurrence_count: int = 1
    cleared_at: datetime | None = None
    last_cleared_at: datetime | None = None
    acknowledged_by: UUID | None = None
    acknowledged_at: datetime | None = None


class AlarmOutcome(NamedTuple):
    kind: OutcomeKind
    event: AlarmEvent
    # Shared by the events of a batch, so it ends in its state after the last of them.
    alarm: AlarmState

    @property
    def alarm_id(self) -> UUID:
        return self.alarm.id


def apply_event(alarm: AlarmState | None, event: AlarmEvent, now: datetime) -> AlarmOutcome:
    """`alarm` is the open alarm of the event's key, or else the one that cleared last."""
    if event.cleared_at is not None:
        return _apply_clear(alarm, event, event.compute_time(now))

    at = event.compute_time(now)
    is_estimated = at != event.raised_at
    if alarm is not None and alarm.cleared_at is None:
        return _apply_repeat(alarm, event, at, is_estimated=is_estimated)
    if alarm is not None and not is_estimated and not _is_after_latest_clear(alarm, at):
        return AlarmOutcome("ignored", event, alarm)
    new_alarm = _build_alarm(event, at)
    new_alarm.is_raise_time_estimated = is_estimated
    return AlarmOutcome("raised", event, new_alarm)


def _apply_repeat(
    alarm: AlarmState, event: AlarmEvent, at: datetime, *, is_estimated: bool
) -> AlarmOutcome:
    alarm.occurrence_count += 1
    is_escalation = is_more_severe(event.severity, alarm.severity)
    if at < alarm.last_raised_at and not is_estimated:
        # A later manual report would not have lowered this severity, so order does not matter.
        if is_escalation and event.source == alarm.source == "manual":
            return _escalate(alarm, event)
        return AlarmOutcome("repeated", event, alarm)
    alarm.last_raised_at = max(at, alarm.last_raised_at)
    alarm.is_raise_time_estimated = is_estimated

    previous_content = (alarm.severity, alarm.message)
    alarm.message = event.message or alarm.message
    if is_escalation:
        return _escalate(alarm, event)
    # Only monitoring lowers a severity: a manual report must not hide a measured fault.
    if event.source == "integration":
        alarm.severity = event.severity
    is_unchanged = (alarm.severity, alarm.message) == previous_content
    return AlarmOutcome("repeated" if is_unchanged else "updated", event, alarm)


def _escalate(alarm: AlarmState, event: AlarmEvent) -> AlarmOutcome:
    alarm.severity = event.severity
    alarm.acknowledged_by = alarm.acknowledged_at = None
    return AlarmOutcome("escalated", event, alarm)


def _apply_clear(alarm: AlarmState | None, event: AlarmEvent, at: datetime) -> AlarmOutcome:
    if alarm is not None and alarm.cleared_at is None:
        tolerance = ESTIMATED_TIME_TOLERANCE if alarm.is_raise_time_estimated else timedelta()
        if at < alarm.last_raised_at - tolerance:
            return AlarmOutcome("ignored", event, alarm)
        alarm.cleared_at = max(at, alarm.last_raised_at)
        return AlarmOutcome("cleared", event, alarm)

    raised_at = min(event.raised_at or at, at)
    if alarm is None or (event.raised_at is not None and _is_after_latest_clear(alarm, raised_at)):
        # The clear overtook its raise. Storing it stops that raise from opening an alarm.
        alarm = _build_alarm(event, raised_at)
        alarm.cleared_at = at
    elif _is_after_latest_clear(alarm, at):
        alarm.last_cleared_at = at
    return AlarmOutcome("ignored", event, alarm)


def _is_after_latest_clear(alarm: AlarmState, at: datetime) -> bool:
    latest_clear_time = alarm.last_cleared_at or alarm.cleared_at
    return latest_clear_time is None or at > latest_clear_time


def _build_alarm(event: AlarmEvent, raised_at: datetime) -> AlarmState:
    return AlarmState(
        id=event.new_alarm_id or uuid4(),
        site_id=event.site.id,
        code=event.code,
        asset_id=event.asset_id,
        severity=event.severity,
        message=event.message,
        source=event.source,
        raised_at=raised_at,
        last_raised_at=raised_at,
    )
