import os
import secrets
from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from mastline.core.database import get_engine, open_session
from mastline.main import app
from tests.support.database import create_temporary_database
from tests.support.organisation import OrganisationFactory

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    with create_temporary_database() as url:
        os.environ.update(
            DATABASE_URL=url,
            SECRET_KEY=secrets.token_hex(32),
            MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
            SCHEDULER_ENABLED="false",
            SMTP_HOST="",
        )
        command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
        yield url
        get_engine().dispose()


@pytest.fixture
def clean_database(database_url):
    yield
    with get_engine().begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture(scope="session")
def started_client(database_url):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def http_client(started_client, clean_database):
    started_client.cookies.clear()
    return started_client


@pytest.fixture
def db_session(clean_database):
    with open_session() as session:
        yield session


@pytest.fixture
def organisation(http_client):
    return OrganisationFactory(http_client)


@pytest.fixture
def other_organisation(http_client):
    return OrganisationFactory(http_client)


@pytest.fixture
def admin(organisation):
    return organisation.admin


@pytest.fixture
def supervisor(organisation):
    return organisation.create_user("supervisor", name="Chidi Nwosu")


@pytest.fixture
def technician(organisation):
    return organisation.create_user("technician", name="Musa Bello")


@pytest.fixture
def site(organisation, technician):
    return organisation.create_site(code="TWR-0142", technicianId=technician.id)


@pytest.fixture
def integration_client(organisation):
    return organisation.create_integration_client()
