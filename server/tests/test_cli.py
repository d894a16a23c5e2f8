import os
import subprocess
import sys
from datetime import timedelta

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from mastline.cli import cli
from mastline.models.accounts import AuthSession, Organisation
from tests.support.accounts import (
    NEW_PASSWORD,
    advance_time,
    deactivate_member,
    reset_password,
    sign_in,
)
from tests.support.database import create_temporary_database
from tests.support.organisation import PASSWORD
from tests.support.server import SERVER_DIRECTORY


def create_organisation(password=PASSWORD, **overrides):
    options = {
        "name": "Sahel Towers",
        "time_zone": "Africa/Lagos",
        "admin_name": "Ada Obi",
        "admin_email": " Ada@Example.com ",
        **overrides,
    }
    arguments = [f"--{name.replace('_', '-')}={value}" for name, value in options.items()]
    return CliRunner().invoke(cli, ["create-organisation", *arguments], input=f"{password}\n")


def rotate_epoch_in_process(database_url):
    return subprocess.run(
        [sys.executable, "-m", "mastline", "rotate-epoch"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )


def test_created_admin_signs_in_with_a_first_region(http_client):
    create_organisation()

    user = sign_in(http_client, "ada@example.com").json()["user"]

    assert (user["role"], user["isAdmin"], len(user["regionIds"])) == ("supervisor", True, 1)


@pytest.mark.parametrize(
    ("options", "expected_prefix"),
    [
        ({"name": " "}, "Name: "),
        ({"time_zone": "Lagos"}, "Time zone: must be an IANA time zone name"),
        ({"admin_email": "ada"}, "Admin email: "),
        ({"password": "short"}, "Password: String should have at least 8 characters"),
    ],
)
def test_invalid_input_is_named(clean_database, options, expected_prefix):
    result = create_organisation(**options)

    assert result.exit_code == 1
    assert result.stderr.startswith(expected_prefix)


def test_email_in_use_creates_nothing(admin, db_session):
    result = create_organisation(admin_email=admin.user.email)

    assert result.stderr == "Someone already has an account with this email address\n"
    assert db_session.exec(select(Organisation.name)).all() == ["Test Towers"]


def test_rotated_epoch_resets_replicas(admin):
    admin.pull()

    CliRunner().invoke(cli, ["rotate-epoch"])

    assert admin.pull_page()["resetRequired"] is True


def test_run_job_runs_the_named_job(admin, db_session):
    with advance_time(timedelta(days=31)):
        result = CliRunner().invoke(cli, ["run-job", "purge-credentials"])

    assert result.exit_code == 0
    assert db_session.exec(select(AuthSession)).all() == []


def test_unknown_job_lists_the_names():
    result = CliRunner().invoke(cli, ["run-job", "purge"])

    assert result.exit_code == 1
    assert "purge-credentials" in result.stderr


def test_missing_database_url_is_reported_in_one_line():
    assert rotate_epoch_in_process("").stderr == "Invalid settings: DATABASE_URL is not set\n"


def test_unmigrated_database_is_reported_in_one_line():
    with create_temporary_database() as database_url:
        result = rotate_epoch_in_process(database_url)

    assert result.stderr == "The database is not migrated. Run `alembic upgrade head` first.\n"


def test_only_admin_recovers_with_the_operators_reset_code(http_client, admin):
    result = CliRunner().invoke(cli, ["issue-reset-code", admin.user.email.upper()])

    reset_password(http_client, result.stdout.split()[-1])

    assert sign_in(http_client, admin.user.email, NEW_PASSWORD).status_code == 200


def test_reset_code_is_refused_for_a_deactivated_account(admin, technician):
    deactivate_member(admin, technician)

    result = CliRunner().invoke(cli, ["issue-reset-code", technician.user.email])

    assert (result.exit_code, result.stderr) == (
        1,
        f"No active account has the address {technician.user.email}\n",
    )
