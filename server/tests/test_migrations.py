from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlmodel import SQLModel


def test_migrations_produce_the_schema_of_the_models(db_session):
    migration_context = MigrationContext.configure(db_session.connection())

    assert compare_metadata(migration_context, SQLModel.metadata) == []
