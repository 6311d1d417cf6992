"""Explains in one line why the local PostgreSQL or Redis cannot be used."""

import psycopg
from psycopg.conninfo import make_conninfo
from redis import Redis, RedisError

from dev.databases import connect_to_maintenance_database
from homestretch.database import CONNECT_TIMEOUT_SEC
from homestretch.resources import REDIS_TIMEOUT_SEC

# Without a host and a role, libpq uses the local socket and the name of the system user.
ROLE_ADVICE = (
    "Set DATABASE_URL=postgresql:///homestretch_dev to log in as your system user; "
    "on Debian, first run: sudo -u postgres createuser --createdb $USER"
)


def find_postgresql_problem(database_url: str) -> str | None:
    try:
        with connect_to_maintenance_database(database_url) as connection:
            role_name = connection.info.user
            query = (
                "SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)"
            )
            can_create_databases = connection.execute(query).rowcount > 0
    except psycopg.OperationalError as error:
        cause = " ".join(str(error).splitlines()[0].rpartition("failed:")[2].split())
        conninfo = make_conninfo(database_url, connect_timeout=CONNECT_TIMEOUT_SEC)
        if psycopg.pq.PGconn.ping(conninfo.encode()) == psycopg.pq.Ping.OK:
            return f"PostgreSQL refused the login ({cause}). {ROLE_ADVICE}"
        return f"PostgreSQL is unreachable ({cause}). Start it or set DATABASE_URL"
    if not can_create_databases:
        return (
            f"PostgreSQL role {role_name} may not create databases. "
            f"As a superuser, run: ALTER ROLE {role_name} CREATEDB"
        )
    return None


def find_redis_problem(redis_url: str) -> str | None:
    try:
        with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SEC) as redis:
            redis.ping()
    except RedisError as error:
        return f"Redis is unreachable ({error}). Start it or set REDIS_URL"
    return None


def find_service_problem(database_url: str, redis_url: str) -> str | None:
    return find_postgresql_problem(database_url) or find_redis_problem(redis_url)
