from sqlmodel import select

from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.core.limits import RETENTION_PERIOD
from mastline.models.notifications import Notification
from mastline.notifications.schemas import NotificationReadMutation, NotificationRecord
from mastline.notifications.service import mark_notification_read

ENTITIES = [
    ReplicatedEntity(
        "notification",
        NotificationRecord,
        build_table_loader(Notification),
        lambda now: select(Notification.id).where(Notification.created_at < now - RETENTION_PERIOD),
    )
]
MUTATION_HANDLERS: MutationHandlers = {NotificationReadMutation: mark_notification_read}
