"""Creates and drops whole databases and Redis namespaces, for development and tests."""

import os

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from homestretch.database import CONNECT_TIMEOUT_SEC
from homestretch.settings import Settings

DATABASE_URL = os.environ.get(
    "DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/homestretch_dev"
)
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def execute_database_statement(database_url: str, statement: sql.SQL) -> None:
    """Run `statement` from the maintenance database, with `{}` as the name in `database_url`."""
    database_name = sql.Identifier(make_url(database_url).database or "")
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC
    ) as connection:
        connection.execute(statement.format(database_name))


def create_database(database_url: str) -> None:
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    execute_database_statement(database_url, statement)


def drop_database(database_url: str) -> None:
    execute_database_statement(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def delete_redis_keys(settings: Settings) -> None:
    # arq puts a prefix of its own before each job id.
    patterns = [settings.build_redis_key("*"), f"arq:*:{settings.build_redis_key('*')}"]
    with Redis.from_url(settings.redis_url) as redis:
        for pattern in patterns:
            for key in redis.scan_iter(pattern, count=10_000):
                redis.delete(key)
