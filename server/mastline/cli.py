"""Operator commands: `python -m mastline`."""

import json
import sys
from pathlib import Path
from typing import Annotated

import typer

from mastline.accounts import organisations
from mastline.accounts.passwords import hash_password
from mastline.core.database import open_session

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def create_organisation(
    name: Annotated[str, typer.Option()],
    time_zone: Annotated[str, typer.Option(help="IANA name, such as Africa/Lagos.")],
    admin_name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
) -> None:
    """Create an organisation with a first region and an administrator."""
    password = sys.stdin.readline().rstrip("\r\n")
    with open_session() as session:
        organisations.create_organisation(
            session,
            name=name,
            time_zone=time_zone,
            admin_name=admin_name,
            admin_email=admin_email.strip().lower(),
            admin_password_hash=hash_password(password),
        )


@cli.command()
def write_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document."""
    from mastline.main import app

    output_path.write_text(json.dumps(app.openapi(), indent=2) + "\n", encoding="utf-8")
