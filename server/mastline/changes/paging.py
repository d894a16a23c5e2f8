"""Reads one user's view of the change log, as record ids."""

from typing import NamedTuple

from sqlalchemy import text
from sqlmodel import Session

from mastline.changes.actor import Actor
from mastline.changes.cursor import Cursor, Position

# A record's position is the latest event that concerns the user: its change, the grant of its
# site, or the revocation. Each branch covers one case with an index of its own. Within one event
# the order is by scope, so a page of a large grant reads only the sites that it returns. Visibility
# is resolved across scopes afterwards, because a moved record has a row for each site it was at.
# Statistics never include a recent grant. `(SELECT :value)` hides a value from the planner, which
# would otherwise expect one site, and sort the whole grant for every page.
SELECT_PAGE = """
    WITH page AS (
        (
            SELECT sequence, scope_id, entity, record_id, NOT is_removed AS is_present FROM change
            WHERE scope_id IN (:org_id, :user_id)
              AND sequence >= :sequence
              AND (sequence, scope_id, entity, record_id)
                > (:sequence, :scope_id, :entity, :record_id)
              AND (NOT is_removed OR sequence > :start_sequence)
            ORDER BY 1, 2, 3, 4 LIMIT :row_limit
        ) UNION ALL (
            SELECT sequence, scope_id, entity, record_id, NOT is_removed
            FROM site_access, LATERAL (
                SELECT * FROM change WHERE scope_id = site_id AND sequence >= :sequence {site_fence}
            ) AS changed
            WHERE user_id = :user_id AND revoked_sequence IS NULL
              AND org_id = :org_id AND sequence >= granted_sequence
              AND (sequence, scope_id, entity, record_id)
                > (:sequence, :scope_id, :entity, :record_id)
              AND (NOT is_removed OR sequence > :start_sequence)
            ORDER BY 1, 2, 3, 4 LIMIT :row_limit
        ) UNION ALL (
            SELECT granted_sequence, site_id, entity, record_id, NOT is_removed
            FROM site_access, LATERAL (
                SELECT entity, record_id, is_removed FROM change
                WHERE scope_id = site_id AND sequence < granted_sequence
                  AND (NOT is_removed OR sequence > :start_sequence)
                OFFSET 0 -- reads site by site, so that the limit ends the scan
            ) AS granted
            WHERE user_id = :user_id AND revoked_sequence IS NULL
              AND (granted_sequence, site_id) >= ((SELECT CAST(:sequence AS bigint)), :scope_id)
              AND (granted_sequence, site_id, entity, record_id)
                > (:sequence, :scope_id, :entity, :record_id)
            ORDER BY 1, 2, 3, 4 LIMIT (SELECT :row_limit)
        ) UNION ALL (
            SELECT revoked_sequence, site_id, entity, record_id, false
            FROM site_access, LATERAL (
                SELECT entity, record_id FROM change
                WHERE scope_id = site_id AND first_sequence <= revoked_sequence
                  AND (NOT is_removed OR sequence > :start_sequence)
                OFFSET 0
            ) AS revoked
            WHERE user_id = :user_id AND revoked_sequence > :start_sequence
              AND (revoked_sequence, site_id) >= ((SELECT CAST(:sequence AS bigint)), :scope_id)
              AND (revoked_sequence, site_id, entity, record_id)
                > (:sequence, :scope_id, :entity, :record_id)
            ORDER BY 1, 2, 3, 4 LIMIT (SELECT :row_limit)
        )
        ORDER BY 1, 2, 3, 4 LIMIT :row_limit
    )
    SELECT sequence, scope_id, entity, record_id, is_present OR EXISTS (
        SELECT FROM change
        LEFT JOIN site_access ON site_id = scope_id AND user_id = :user_id
        WHERE change.record_id = page.record_id AND change.entity = page.entity AND NOT is_removed
          AND (scope_id IN (:org_id, :user_id)
               OR (site_id IS NOT NULL AND revoked_sequence IS NULL))
        OFFSET 0 -- keeps the planner from hashing the whole change log
    )
    FROM page ORDER BY 1, 2, 3, 4
"""
# A technician has few sites, so probing each is faster than reading the whole fleet's changes, and
# does not grow with the fleet. For a supervisor, the planner chooses.
PAGE_STATEMENTS = {
    "technician": text(SELECT_PAGE.format(site_fence="OFFSET 0")),
    "supervisor": text(SELECT_PAGE.format(site_fence="")),
}


class PageEntry(NamedTuple):
    position: Position
    is_visible: bool


def read_page(session: Session, actor: Actor, cursor: Cursor, row_limit: int) -> list[PageEntry]:
    rows = session.connection().execute(
        PAGE_STATEMENTS[actor.role],
        {
            "org_id": actor.org_id,
            "user_id": actor.id,
            "start_sequence": cursor.start_sequence,
            "row_limit": row_limit,
            **cursor.position._asdict(),
        },
    )
    return [PageEntry(Position._make(position), is_visible) for *position, is_visible in rows.all()]
