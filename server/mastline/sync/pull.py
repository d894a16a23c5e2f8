"""Builds a page of `GET /changes`."""

from collections import defaultdict
from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlmodel import Session

from mastline.changes.actor import Actor
from mastline.changes.cursor import Cursor, build_position_after, decode_cursor
from mastline.changes.entities import Record
from mastline.changes.paging import PageEntry, read_page
from mastline.core.clock import get_now
from mastline.models.changes import ChangeCounter
from mastline.sync.registry import ENTITIES

PAGE_SIZE = 2_000


def read_changes(session: Session, actor: Actor, since: str) -> dict[str, Any]:
    """Return the JSON form of `ChangesResponse`. An empty `since` starts a new download."""
    # The counter, the page and its records must come from one snapshot.
    session.rollback()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    counter = session.get_one(ChangeCounter, actor.org_id)
    end_position = build_position_after(counter.sequence)
    initial_cursor = Cursor(counter.epoch, counter.sequence, build_position_after(0))

    cursor = decode_cursor(since) if since else initial_cursor
    if (
        cursor is None
        or cursor.epoch != counter.epoch
        or cursor.position > end_position
        or cursor.start_sequence > counter.sequence
    ):
        return _build_response([], initial_cursor, has_more=True, reset_required=True)

    entries = read_page(session, actor, cursor, PAGE_SIZE) if cursor.position < end_position else []
    has_more = len(entries) == PAGE_SIZE
    next_cursor = replace(cursor, position=entries[-1].position if has_more else end_position)
    return _build_response(_load_changes(session, actor, entries), next_cursor, has_more=has_more)


def _load_changes(session: Session, actor: Actor, entries: list[PageEntry]) -> list[dict[str, Any]]:
    records: dict[tuple[str, UUID], Record | None] = {}
    visible_ids: dict[str, list[UUID]] = defaultdict(list)
    for (_, _, entity_name, record_id), is_visible in entries:
        records[entity_name, record_id] = None
        if is_visible:
            visible_ids[entity_name].append(record_id)

    for entity_name, ids in visible_ids.items():
        entity = ENTITIES[entity_name]
        for row in entity.load_rows(session, actor, ids):
            record = entity.record_type.model_validate(row)
            records[entity_name, record.id] = record

    return [
        {"entity": entity_name, "id": record_id, "record": record}
        for (entity_name, record_id), record in records.items()
    ]


def _build_response(
    changes: list[dict[str, Any]], cursor: Cursor, *, has_more: bool, reset_required: bool = False
) -> dict[str, Any]:
    return {
        "changes": changes,
        "cursor": cursor.encode(),
        "hasMore": has_more,
        "resetRequired": reset_required,
        "serverTime": get_now(),
    }
