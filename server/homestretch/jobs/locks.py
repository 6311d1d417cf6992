from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import Engine, func, select


@contextmanager
def try_lock_user_files(engine: Engine, user_id: UUID) -> Iterator[bool]:
    """Yield whether this job is the only one working on the files of `user_id`.

    Redis cannot guarantee that, because it forgets running jobs when it restarts. A job that does
    not get the lock returns, and the next sweep starts it again.
    """
    lock_key = func.hashtextextended(f"files:{user_id}", 0)
    with engine.begin() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))
