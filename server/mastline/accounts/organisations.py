from sqlmodel import Session

from mastline.accounts.members import add_user
from mastline.changes.context import WriteContext
from mastline.core.clock import get_now
from mastline.models.accounts import Organisation, Region, User
from mastline.models.changes import ChangeCounter

FIRST_REGION_NAME = "Main region"


def create_organisation(
    session: Session,
    *,
    name: str,
    time_zone: str,
    admin_name: str,
    admin_email: str,
    admin_password_hash: str,
) -> User:
    """Create an organisation with its first region and administrator. Return the administrator."""
    organisation = Organisation(name=name, time_zone=time_zone, created_at=get_now())
    session.add(organisation)
    session.flush()

    context = WriteContext(session=session, org_id=organisation.id)
    region = Region(org_id=organisation.id, name=FIRST_REGION_NAME, time_zone=time_zone)
    admin = User(
        org_id=organisation.id,
        name=admin_name,
        email=admin_email,
        role="supervisor",
        is_admin=True,
        region_ids=[region.id],
        password_hash=admin_password_hash,
        created_at=context.now,
    )
    session.add_all([ChangeCounter(org_id=organisation.id), region])
    add_user(context, admin)
    context.record_change("organisation", organisation.id, organisation.id)
    context.record_change("region", region.id, organisation.id)
    context.commit()
    return admin
