from uuid import UUID, uuid4

from mastline.accounts.sessions import authenticate_token
from mastline.changes.context import WriteContext, begin_user_write
from mastline.core.database import open_session
from mastline.notifications.service import NotificationEvent, notify_users


def send_notification(device, *, site=None, now=None, acting_device=None, **fields):
    """Record an event in the organisation of `device`, by default for its user alone."""
    defaults = {
        "kind": "critical_alarm",
        "title": "Critical alarm at TWR-0142",
        "body": "Mains failure",
        "site_id": UUID(site["id"]) if site else None,
        "target_entity": "alarm",
        "target_id": uuid4(),
        "recipients": [device.user.id],
    }
    with open_session() as session:
        if acting_device is None:
            context = WriteContext(session=session, org_id=device.user.org_id)
        else:
            context = begin_user_write(session, authenticate_token(session, acting_device.token))
        context.now = now or context.now
        notify_users(context, [NotificationEvent(**{**defaults, **fields})])
        context.commit()
