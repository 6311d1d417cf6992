import sys

import typer
import uvicorn

from dev.app import create_dev_app
from dev.content import seed_content
from dev.databases import create_database, delete_redis_keys, drop_database
from dev.demo.seed import seed_database
from dev.diagnostics import find_service_problem
from dev.settings import load_dev_settings
from homestretch.clock import SystemClock
from homestretch.database import create_database_engine, migrate_database, open_db_session
from homestretch.jobs.worker import create_worker

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
settings = load_dev_settings()


def require_services() -> None:
    if problem := find_service_problem(settings.database_url, settings.redis_url):
        sys.exit(problem)


@cli.command("prepare")
def prepare_database(reset: bool = False) -> None:
    """Create, migrate and seed the database. --reset drops it first."""
    require_services()
    if reset:
        drop_dev_database()
    create_database(settings.database_url)
    engine = create_database_engine(settings.database_url)
    migrate_database(engine)
    with open_db_session(engine) as db_session, db_session.begin():
        now = SystemClock().now()
        seed_content(db_session, settings, now)
        seed_database(db_session, now)


@cli.command("drop")
def drop_dev_database() -> None:
    """Drop the database and delete the Redis keys under REDIS_KEY_PREFIX."""
    require_services()
    drop_database(settings.database_url)
    delete_redis_keys(settings)


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API with fakes and the /dev routes."""
    uvicorn.run(
        create_dev_app(settings),
        host=host,
        port=port,
        access_log=False,
        timeout_graceful_shutdown=2,
        # Node also keeps idle connections for the default 5 s, and would reuse one as it closes.
        timeout_keep_alive=600,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run export and deletion jobs."""
    create_worker(create_database_engine(settings.database_url), settings, SystemClock()).run()


cli(prog_name="python -m dev")
