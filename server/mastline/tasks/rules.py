"""Pure rules that the app repeats offline. Both sides run the same test vectors."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Literal
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from mastline.models.tasks import TaskStatus
from mastline.tasks.checklist_schemas import ChecklistAnswerInput, ChecklistItem

# An unstarted task is missed at 00:00 site time on `due_on + MISSED_DELAY`.
MISSED_DELAY = timedelta(days=3)
REMINDER_TIME = time(8)

TaskState = Literal["upcoming", "today", "overdue", "missed", "done", "cancelled"]

VALUE_TYPES = {"bool": bool, "number": float, "text": str}
UNMET_ITEM_MESSAGES = {
    "answer_required": 'Answer "{label}"',
    "photo_required": 'Add a photo for "{label}"',
    "comment_required": '"{label}" is out of range. Add a comment to continue.',
    "invalid_answer": 'Check the answer to "{label}"',
}


@dataclass(frozen=True)
class UnmetItem:
    item_id: str
    code: str
    message: str


@dataclass(frozen=True)
class Occurrence:
    id: UUID
    due_on: date


def find_first_unmet_item(
    items: Sequence[ChecklistItem], answers: Mapping[str, ChecklistAnswerInput]
) -> UnmetItem | None:
    for item in items:
        code = _check_answer(item, answers.get(item.id, ChecklistAnswerInput()))
        if code is not None:
            return UnmetItem(item.id, code, UNMET_ITEM_MESSAGES[code].format(label=item.label))
    return None


def compute_next_occurrence(series_id: UUID, due_on: date, repeat_days: int) -> Occurrence | None:
    if repeat_days == 0:
        return None
    next_due_on = due_on + timedelta(days=repeat_days)
    return Occurrence(uuid5(series_id, next_due_on.isoformat()), next_due_on)


def compute_last_missed_date(time_zone: ZoneInfo, now: datetime) -> date:
    """An unstarted task that is due on or before the returned date is missed."""
    return now.astimezone(time_zone).date() - MISSED_DELAY


def compute_last_reminder_date(time_zone: ZoneInfo, now: datetime) -> date:
    """A task that is due on or before the returned date has reached its reminder time."""
    local_now = now.astimezone(time_zone)
    return local_now.date() + timedelta(days=1 if local_now.time() >= REMINDER_TIME else 0)


def compute_task_state(
    status: TaskStatus, due_on: date, time_zone: ZoneInfo, now: datetime
) -> TaskState:
    if status in ("done", "missed", "cancelled"):
        return status
    if status == "scheduled" and due_on <= compute_last_missed_date(time_zone, now):
        return "missed"
    today = now.astimezone(time_zone).date()
    if today > due_on:
        return "overdue"
    return "today" if today == due_on else "upcoming"


def is_reminder_due(due_on: date, time_zone: ZoneInfo, now: datetime) -> bool:
    """True from REMINDER_TIME on the day before `due_on`, until the task is missed."""
    last_missed_date = compute_last_missed_date(time_zone, now)
    return last_missed_date < due_on <= compute_last_reminder_date(time_zone, now)


def _check_answer(item: ChecklistItem, answer: ChecklistAnswerInput) -> str | None:
    """Return a key of UNMET_ITEM_MESSAGES, or None if the answer satisfies the item."""
    if item.kind == "photo":
        return "photo_required" if item.required and not answer.photo_ids else None
    if answer.value is None or answer.value == "":
        return "answer_required" if item.required else None
    if not isinstance(answer.value, VALUE_TYPES[item.kind]):
        return "invalid_answer"
    if isinstance(answer.value, float) and not answer.comment:
        is_too_low = item.min is not None and answer.value < item.min
        is_too_high = item.max is not None and answer.value > item.max
        if is_too_low or is_too_high:
            return "comment_required"
    return None
