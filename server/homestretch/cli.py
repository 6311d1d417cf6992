import json
import logging
from typing import Annotated

import typer

from homestretch.app import create_api
from homestretch.auth.schemas import normalize_email
from homestretch.clock import SystemClock
from homestretch.content.catalogue import load_catalogue
from homestretch.database import create_database_engine, migrate_database, open_db_session
from homestretch.jobs.worker import create_worker
from homestretch.settings import DatabaseSettings, Settings
from homestretch.users.service import get_or_create_user

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


@cli.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    migrate_database(create_database_engine(DatabaseSettings().database_url))


@cli.command("load-catalogue")
def load_starter_catalogue() -> None:
    """Add the starter classes, plans and manuals that are missing. Stored ones do not change."""
    engine = create_database_engine(DatabaseSettings().database_url)
    with open_db_session(engine) as db_session:
        inserted_count = load_catalogue(db_session, SystemClock().now())
        db_session.commit()
    typer.echo(f"Added {inserted_count} records")


@cli.command("worker")
def run_worker() -> None:
    """Run export and deletion jobs until stopped."""
    logging.basicConfig(level=logging.INFO)
    settings = Settings()
    create_worker(create_database_engine(settings.database_url), settings, SystemClock()).run()


@cli.command("grant-editor")
def grant_editor(email: Annotated[str, typer.Argument(parser=normalize_email)]) -> None:
    """Give EMAIL the editor role, creating its account if there is none."""
    engine = create_database_engine(DatabaseSettings().database_url)
    with open_db_session(engine) as db_session:
        get_or_create_user(db_session, email, SystemClock().now()).is_editor = True
        db_session.commit()
    typer.echo(f"{email} is an editor")
