"""Throwaway databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

SERVER_URL = make_url(
    os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/mastline_dev")
).set(drivername="postgresql")


def build_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    database_name = f"mastline_test_{uuid4().hex[:12]}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        try:
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
