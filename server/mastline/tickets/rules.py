"""The ticket state machine and due times. The app repeats them; both run tests/vectors."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

from mastline.core.errors import ConflictError, ForbiddenError
from mastline.models.base import Severity
from mastline.models.tickets import TicketStatus, TicketUpdateKind

TicketAction = Literal["assign", "start", "resolve", "close", "reopen", "cancel"]

SEVERITY_RANKS: Mapping[Severity, int] = {"minor": 1, "major": 2, "critical": 3}
DUE_PERIODS: Mapping[Severity, timedelta] = {
    "critical": timedelta(hours=4),
    "major": timedelta(hours=24),
    "minor": timedelta(hours=72),
}


@dataclass(frozen=True)
class Transition:
    statuses_from: tuple[TicketStatus, ...]
    status_to: TicketStatus
    update_kind: TicketUpdateKind
    is_supervisor_only: bool
    refusal_message: str


TRANSITIONS: Mapping[TicketAction, Transition] = {
    "assign": Transition(
        ("open", "assigned", "in_progress"),
        "assigned",
        "assigned",
        is_supervisor_only=True,
        refusal_message="Reopen the ticket before reassigning it",
    ),
    "start": Transition(
        ("assigned",),
        "in_progress",
        "started",
        is_supervisor_only=False,
        refusal_message="This ticket has already been started",
    ),
    "resolve": Transition(
        ("in_progress",),
        "resolved",
        "resolved",
        is_supervisor_only=False,
        refusal_message="Start the ticket before resolving it",
    ),
    "close": Transition(
        ("resolved",),
        "closed",
        "closed",
        is_supervisor_only=True,
        refusal_message="Resolve the ticket before closing it",
    ),
    "reopen": Transition(
        ("resolved",),
        "in_progress",
        "reopened",
        is_supervisor_only=False,
        refusal_message="Only a resolved ticket can be reopened",
    ),
    "cancel": Transition(
        ("open", "assigned"),
        "cancelled",
        "cancelled",
        is_supervisor_only=True,
        refusal_message="Work has started on this ticket, so it cannot be cancelled",
    ),
}
SPECIFIC_REFUSAL_MESSAGES: Mapping[tuple[TicketAction, TicketStatus], str] = {
    ("start", "open"): "Assign the ticket before starting it",
    ("resolve", "resolved"): "This ticket is already resolved",
}
FINAL_STATUS_MESSAGES: Mapping[TicketStatus, str] = {
    "closed": "This ticket is already closed",
    "cancelled": "This ticket was cancelled",
}


@dataclass(frozen=True, kw_only=True)
class TransitionFacts:
    status: TicketStatus
    severity: Severity
    is_supervisor: bool
    is_assignee: bool
    has_photo: bool
    was_started: bool


def compute_due_at(severity: Severity, created_at: datetime) -> datetime:
    return created_at + DUE_PERIODS[severity]


def is_more_severe(severity: Severity, other: Severity) -> bool:
    return SEVERITY_RANKS[severity] > SEVERITY_RANKS[other]


def validate_actor_role(action: TicketAction, *, is_supervisor: bool) -> None:
    if TRANSITIONS[action].is_supervisor_only and not is_supervisor:
        raise ForbiddenError(
            "supervisor_required", "Only a supervisor can do this", f"action={action!r}"
        )


def build_not_assignee_error(detail: str) -> ForbiddenError:
    return ForbiddenError("not_assignee", "This ticket is assigned to someone else", detail)


def validate_transition(action: TicketAction, facts: TransitionFacts) -> None:
    transition = TRANSITIONS[action]
    detail = f"action={action!r} is not allowed with {facts}"
    validate_actor_role(action, is_supervisor=facts.is_supervisor)
    if not facts.is_supervisor and not facts.is_assignee:
        raise build_not_assignee_error(detail)
    if facts.status in FINAL_STATUS_MESSAGES:
        raise ConflictError("invalid_transition", FINAL_STATUS_MESSAGES[facts.status], detail)
    if action == "close" and facts.severity == "critical" and not facts.has_photo:
        raise ConflictError(
            "photo_required", "Add at least one photo before closing a critical ticket", detail
        )
    if facts.status not in transition.statuses_from or (action == "cancel" and facts.was_started):
        message = SPECIFIC_REFUSAL_MESSAGES.get((action, facts.status), transition.refusal_message)
        raise ConflictError("invalid_transition", message, detail)
