import json
import logging
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import DBAPIError
from sqlmodel import Session

from homestretch.app import create_api
from homestretch.auth.schemas import normalize_email
from homestretch.clock import SystemClock
from homestretch.content.catalogue import load_catalogue
from homestretch.database import create_database_engine, migrate_database, open_db_session
from homestretch.jobs.worker import create_worker
from homestretch.settings import DatabaseSettings, Settings
from homestretch.users.service import find_user_by_email, get_or_create_user

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)

EmailArgument = Annotated[str, typer.Argument(parser=normalize_email)]


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable):
            sys.exit("The database has no tables yet. First run: python -m homestretch migrate")
        sys.exit(f"PostgreSQL at DATABASE_URL: {error.orig}")


@contextmanager
def open_transaction() -> Iterator[Session]:
    engine = create_database_engine(DatabaseSettings.load_or_exit().database_url)
    with exit_on_database_error(), open_db_session(engine) as db_session, db_session.begin():
        yield db_session


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


@cli.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    with exit_on_database_error():
        migrate_database(create_database_engine(DatabaseSettings.load_or_exit().database_url))
    typer.echo("The database schema is up to date")


@cli.command("load-catalogue")
def load_starter_catalogue() -> None:
    """Add the starter classes, plans and manuals that are missing. Stored ones do not change."""
    with open_transaction() as db_session:
        inserted_count = load_catalogue(db_session, SystemClock().now())
    typer.echo(f"Added {inserted_count} records")


@cli.command("worker")
def run_worker() -> None:
    """Run export and deletion jobs until stopped."""
    logging.basicConfig(level=logging.INFO)
    settings = Settings.load_or_exit()
    create_worker(create_database_engine(settings.database_url), settings, SystemClock()).run()


@cli.command("grant-editor")
def grant_editor(email: EmailArgument) -> None:
    """Give EMAIL the editor role, creating its account if there is none."""
    with open_transaction() as db_session:
        get_or_create_user(db_session, email, SystemClock().now()).is_editor = True
    typer.echo(f"{email} is an editor")


@cli.command("revoke-editor")
def revoke_editor(email: EmailArgument) -> None:
    """Take the editor role from EMAIL, with immediate effect. Its account stays."""
    with open_transaction() as db_session:
        user = find_user_by_email(db_session, email)
        if user is None or not user.is_editor:
            sys.exit(f"{email} is not an editor")
        user.is_editor = False
    typer.echo(f"{email} is no longer an editor")
