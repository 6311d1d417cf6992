import sqlalchemy as sa
from alembic import command

from homestretch.database import create_alembic_config, create_database_engine, migrate_database
from tests.support import create_temporary_database


def test_migrations_from_an_empty_database_match_the_models(engine):
    with engine.connect() as connection:
        command.check(create_alembic_config(connection))


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        migrate_database(engine)

        with engine.begin() as connection:
            command.downgrade(create_alembic_config(connection), "base")

        assert sa.inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()
