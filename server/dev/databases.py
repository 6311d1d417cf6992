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


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC
    )


def create_database(database_url: str) -> None:
    """Do nothing when the database exists."""
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        # WITH (FORCE) would need a superuser whenever autovacuum is running in the database.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user AND pid <> pg_backend_pid()",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


def delete_redis_keys(settings: Settings) -> None:
    # arq puts a prefix of its own before each job id.
    patterns = [settings.build_redis_key("*"), f"arq:*:{settings.build_redis_key('*')}"]
    with Redis.from_url(settings.redis_url) as redis:
        for pattern in patterns:
            for key in redis.scan_iter(pattern, count=10_000):
                redis.delete(key)
