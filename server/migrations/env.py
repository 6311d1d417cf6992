from typing import Literal

import sqlalchemy as sa
from alembic import context

from homestretch.database import create_database_engine
from homestretch.settings import DatabaseSettings
from homestretch.tables import metadata


def render_item(item_type: str, item: object, _: object) -> str | Literal[False]:
    """Write SQLModel's and enum column types as plain SQLAlchemy types in new migrations."""
    if item_type == "type" and isinstance(item, sa.Enum):
        return f"sa.String({item.length})"
    if item_type == "type" and isinstance(item, sa.TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


def run_migrations(connection: sa.Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    engine = create_database_engine(DatabaseSettings.load_or_exit().database_url)
    with engine.begin() as new_connection:
        run_migrations(new_connection)
