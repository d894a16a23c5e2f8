"""Factories for an organisation and its accounts, regions and sites."""

from functools import cache
from uuid import uuid4

from mastline.accounts.api_keys import create_api_key
from mastline.accounts.organisations import create_organisation
from mastline.accounts.passwords import PASSWORD_CONTEXT
from mastline.accounts.sessions import create_session_token
from mastline.changes.context import WriteContext
from mastline.core.database import open_session
from mastline.models.accounts import Region, User
from tests.support.device import SITE_POSITION, BearerClient, Device

PASSWORD = "correct horse battery"


@cache
def get_password_hash():
    return PASSWORD_CONTEXT.handler().using(rounds=4).hash(PASSWORD)


def build_email():
    return f"{uuid4().hex[:10]}@example.com"


class OrganisationFactory:
    def __init__(self, http_client, time_zone="Africa/Lagos"):
        self.http_client = http_client
        with open_session() as session:
            admin = create_organisation(
                session,
                name="Test Towers",
                time_zone=time_zone,
                admin_name="Ada Obi",
                admin_email=build_email(),
                admin_password_hash=get_password_hash(),
            )
        self.id = admin.org_id
        self.region_id = admin.region_ids[0]
        self.admin = self.sign_in(admin)

    def sign_in(self, user):
        with open_session() as session:
            token = create_session_token(session, user.id)
            session.commit()
        return Device(self.http_client, token, user)

    def create_region(self, name="North", time_zone="Africa/Lagos"):
        region = Region(org_id=self.id, name=name, time_zone=time_zone)
        with open_session() as session:
            context = WriteContext(session=session, org_id=self.id)
            session.add(region)
            context.record_change("region", region.id, self.id)
            context.commit()
        return region.id

    def create_user(self, role, name="Musa Bello", region_ids=None):
        with open_session() as session:
            context = WriteContext(session=session, org_id=self.id)
            user = User(
                org_id=self.id,
                name=name,
                email=build_email(),
                role=role,
                region_ids=[self.region_id] if region_ids is None else region_ids,
                password_hash=get_password_hash(),
                created_at=context.now,
            )
            session.add(user)
            context.record_change("user", user.id, self.id)
            context.invalidate_user_access(user.id)
            context.commit()
        return self.sign_in(user)

    def create_integration_client(self):
        with open_session() as session:
            _, key = create_api_key(WriteContext(session=session, org_id=self.id), "Monitoring")
            session.commit()
        return BearerClient(self.http_client, key)

    def build_site(self, **fields):
        return {
            "id": str(uuid4()),
            "code": f"TWR-{uuid4().hex[:6].upper()}",
            "name": "Ikeja North",
            "regionId": str(self.region_id),
            "tankCapacityL": 1000,
            **SITE_POSITION,
            **fields,
        }

    def create_site(self, **fields):
        """Return the site's create payload."""
        site = self.build_site(**fields)
        self.admin.apply("site.create", site)
        return site
