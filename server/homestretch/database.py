from enum import StrEnum
from pathlib import Path
from typing import Any

import sqlalchemy as sa
from alembic import command
from alembic.config import Config
from sqlmodel import Field, Session

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
CONNECT_TIMEOUT_SEC = 3


def create_database_engine(database_url: str, pool_size: int = 5) -> sa.Engine:
    return sa.create_engine(
        sa.make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_pre_ping=True,
        # Keeps health data and email addresses out of exception messages, and so out of logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC, "options": "-c timezone=UTC"},
    )


def open_db_session(engine: sa.Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def create_alembic_config(connection: sa.Connection) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection})


def migrate_database(engine: sa.Engine) -> None:
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), "head")


def enum_field(enum_class: type[StrEnum], *, primary_key: bool = False) -> Any:
    """Declare a column that stores the enum's values as text, so new members need no migration."""
    column_type: Any = sa.Enum(
        enum_class,
        native_enum=False,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(sa_type=column_type, primary_key=primary_key)
