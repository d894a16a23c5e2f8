"""Operator commands: `python -m mastline`."""

import json
import sys
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlmodel import func, update

from mastline.accounts import organisations, recovery
from mastline.accounts.passwords import hash_password
from mastline.accounts.schemas import ForgotPasswordRequest, OrganisationCreateRequest
from mastline.core.database import open_session
from mastline.core.errors import ApiError, convert_validation_errors
from mastline.core.logs import configure_logging
from mastline.core.mail import MailUnavailableError
from mastline.core.settings import describe_settings_error, get_database_url, get_settings
from mastline.models.changes import ChangeCounter

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def create_organisation(
    name: Annotated[str, typer.Option()],
    time_zone: Annotated[str, typer.Option(help="IANA name, such as Africa/Lagos.")],
    admin_name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
) -> None:
    """Create an organisation with a first region and an administrator.

    The administrator's password is read from a prompt, or from standard input.
    """
    _require_settings(get_database_url)
    try:
        request = OrganisationCreateRequest(
            name=name,
            time_zone=time_zone,
            admin_name=admin_name,
            admin_email=admin_email,
            password=_read_password(),
        )
    except ValidationError as error:
        _exit_with_error(convert_validation_errors(error.errors()).body.message)
    with _report_errors(), open_session() as session:
        organisations.create_organisation(
            session,
            name=request.name,
            time_zone=request.time_zone,
            admin_name=request.admin_name,
            admin_email=request.admin_email,
            admin_password_hash=hash_password(request.password),
        )
    typer.echo(f"Created {request.name}. Sign in to the app as {request.admin_email}.")


@cli.command()
def issue_reset_code(email: Annotated[str, typer.Argument(help="The account's address.")]) -> None:
    """Print a password reset code, for an administrator whom nobody else can give one."""
    _require_settings(get_settings)
    try:
        request = ForgotPasswordRequest(email=email)
    except ValidationError as error:
        _exit_with_error(convert_validation_errors(error.errors()).body.message)
    with _report_errors(), open_session() as session:
        issued_code = recovery.issue_operator_reset_code(session, request.email)
    typer.echo(
        f"Reset code for {request.email}, valid until "
        f"{issued_code.expires_at:%Y-%m-%d %H:%M} UTC: {issued_code.code}"
    )


@cli.command()
def rotate_epoch() -> None:
    """Make every phone download its data again. Run this after restoring the database."""
    _require_settings(get_database_url)
    with _report_errors(), open_session() as session:
        result = session.exec(update(ChangeCounter).values(epoch=func.gen_random_uuid()))
        session.commit()
    typer.echo(f"Rotated the epoch of {result.rowcount} organisation(s).")


@cli.command()
def run_job(name: Annotated[str, typer.Argument(help="A job, such as export-erp.")]) -> None:
    """Run a background job now."""
    # Imported here, because loading every domain would slow the other commands.
    from mastline.scheduler import JOBS, run_job_now

    if name not in JOBS:
        _exit_with_error(f"Unknown job {name!r}. Choose one of: {', '.join(sorted(JOBS))}")
    _require_settings(get_settings)
    configure_logging()
    with _report_errors():
        run_job_now(JOBS[name])
    typer.echo(f"Finished {name}.")


@cli.command()
def write_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document."""
    from mastline.main import app

    output_path.write_text(json.dumps(app.openapi(), indent=2) + "\n", encoding="utf-8")


def _read_password() -> str:
    if sys.stdin.isatty():
        return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))
    return sys.stdin.readline().rstrip("\r\n")


def _require_settings(load_settings: Callable[[], object]) -> None:
    try:
        load_settings()
    except ValidationError as error:
        _exit_with_error(describe_settings_error(error))


@contextmanager
def _report_errors() -> Iterator[None]:
    """Turn the failures that an operator can fix into one line."""
    try:
        yield
    except ApiError as error:
        _exit_with_error(error.body.message)
    except MailUnavailableError as error:
        _exit_with_error(f"The SMTP server is unavailable: {error}")
    except OperationalError as error:
        _exit_with_error(f"Cannot use DATABASE_URL: {str(error.orig).splitlines()[0]}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        _exit_with_error("The database is not migrated. Run `alembic upgrade head` first.")


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
