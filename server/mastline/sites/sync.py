from collections import defaultdict
from uuid import UUID

from sqlmodel import Session, col, func, select

from mastline.changes.actor import Actor
from mastline.changes.entities import ReplicatedEntity
from mastline.changes.mutations import MutationHandlers
from mastline.core.clock import get_now
from mastline.core.database import match_any
from mastline.models.alarms import Alarm
from mastline.models.base import Severity
from mastline.models.sites import Site
from mastline.sites.rules import compute_health_score
from mastline.sites.schemas import SiteCreateMutation, SiteRecord, SiteUpdateMutation
from mastline.sites.service import create_site, update_site


def load_site_records(session: Session, _actor: Actor, ids: list[UUID]) -> list[SiteRecord]:
    alarm_counts: dict[UUID, dict[Severity, int]] = defaultdict(dict)
    for site_id, severity, alarm_count in session.exec(
        select(col(Alarm.site_id), col(Alarm.severity), func.count())
        .where(match_any(Alarm.site_id, ids), col(Alarm.cleared_at).is_(None))
        .group_by(col(Alarm.site_id), col(Alarm.severity))
    ):
        alarm_counts[site_id][severity] = alarm_count

    now = get_now()
    sites = session.exec(
        select(Site).where(match_any(Site.id, ids), col(Site.archived_at).is_(None))
    )
    return [
        SiteRecord(
            **site.model_dump(),
            health_score=compute_health_score(
                alarm_counts[site.id], site.last_data_at or site.created_at, now
            ),
        )
        for site in sites
    ]


ENTITIES = [ReplicatedEntity("site", SiteRecord, load_site_records)]
MUTATION_HANDLERS: MutationHandlers = {
    SiteCreateMutation: create_site,
    SiteUpdateMutation: update_site,
}
