"""Creates the simulation's organisations in one process: `<password> <name>...`.

Each has the users `<role>@<name>.example.com`. Their password hash uses bcrypt's lowest cost.
"""

import sys

from mastline.accounts.members import add_user
from mastline.accounts.organisations import create_organisation
from mastline.accounts.passwords import PASSWORD_CONTEXT
from mastline.changes.context import WriteContext
from mastline.core.database import open_session
from mastline.models.accounts import Region, User

MEMBER_NAMES = ("supervisor1", "supervisor2", "technician1", "technician2")
TIME_ZONE = "Africa/Lagos"


def create_team(name: str, password_hash: str) -> None:
    with open_session() as session:
        admin = create_organisation(
            session,
            name=name,
            time_zone=TIME_ZONE,
            admin_name="admin",
            admin_email=f"admin@{name}.example.com",
            admin_password_hash=password_hash,
        )
        context = WriteContext(session=session, org_id=admin.org_id)
        other_region = Region(org_id=admin.org_id, name="Other region", time_zone=TIME_ZONE)
        session.add(other_region)
        context.record_change("region", other_region.id, admin.org_id)
        for member_name in MEMBER_NAMES:
            member = User(
                org_id=admin.org_id,
                name=member_name,
                email=f"{member_name}@{name}.example.com",
                role=member_name.rstrip("12"),
                region_ids=admin.region_ids,
                password_hash=password_hash,
                created_at=context.now,
            )
            add_user(context, member)
        context.commit()


if __name__ == "__main__":
    password, *organisation_names = sys.argv[1:]
    shared_hash = PASSWORD_CONTEXT.handler().using(rounds=4).hash(password)
    for organisation_name in organisation_names:
        create_team(organisation_name, shared_hash)
