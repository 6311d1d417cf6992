"""Account deletion: the request makes the account unreachable, and a job then purges it."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, col, delete, select

from homestretch.auth.models import AuthSessionRow, PlatformIdentityRow, SignInCodeRow
from homestretch.exports.service import get_archive_path
from homestretch.jobs.locks import try_lock_user_files
from homestretch.leaderboards.entries import delete_user_entries
from homestretch.settings import Settings
from homestretch.users.models import UserRow
from homestretch.users.service import lock_user

IS_DELETED = col(UserRow.deletion_requested_at).is_not(None)


def request_deletion(db_session: Session, user: UserRow, now: datetime) -> None:
    """Revoke every way to sign in as `user`. Its email address can then start a new account."""
    # Email sign-in locks the code and then the user, so the opposite order could deadlock.
    db_session.exec(delete(SignInCodeRow).where(col(SignInCodeRow.email) == user.email))
    lock_user(db_session, user.id)
    db_session.exec(delete(AuthSessionRow).where(col(AuthSessionRow.user_id) == user.id))
    db_session.exec(delete(PlatformIdentityRow).where(col(PlatformIdentityRow.user_id) == user.id))
    delete_user_entries(db_session, user.id)
    user.email = None
    user.is_editor = False
    user.deletion_requested_at = now


def list_deleted_user_ids(db_session: Session) -> Sequence[UUID]:
    return db_session.exec(select(UserRow.id).where(IS_DELETED)).all()


def purge_user(engine: Engine, settings: Settings, user_id: UUID) -> None:
    """Delete the files and, by cascade, every row of a user who has requested deletion."""
    with try_lock_user_files(engine, user_id) as is_locked, engine.begin() as connection:
        statement = delete(UserRow).where(col(UserRow.id) == user_id, IS_DELETED)
        if is_locked and connection.execute(statement).rowcount > 0:
            # Before the commit, so that the sweep retries the job if this fails.
            get_archive_path(settings, user_id).unlink(missing_ok=True)
