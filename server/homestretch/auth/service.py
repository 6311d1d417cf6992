"""Bearer tokens. A token is a signed `AuthSessionRow` id; the row holds the expiry."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select, update

from homestretch.auth.models import AuthSessionRow
from homestretch.auth.schemas import AuthResult
from homestretch.errors import UnauthorizedError
from homestretch.resources import Resources
from homestretch.settings import Settings
from homestretch.users.models import UserRow
from homestretch.users.service import describe_user, lock_user

AUTH_SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "homestretch-api"
# Built once, because every request runs it.
AUTH_SESSION_QUERY = (
    select(AuthSessionRow, UserRow)
    .join(UserRow)
    .where(AuthSessionRow.id == bindparam("auth_session_id"))
    .where(col(AuthSessionRow.expires_at) > bindparam("now"))
)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def sign_in(db_session: Session, settings: Settings, user: UserRow, now: datetime) -> AuthResult:
    lock_user(db_session, user.id)
    auth_session = AuthSessionRow(
        user_id=user.id, created_at=now, expires_at=now + AUTH_SESSION_LIFETIME
    )
    db_session.add(auth_session)
    token = jwt.encode(
        {"jti": str(auth_session.id), "aud": TOKEN_AUDIENCE},
        load_signing_key(settings),
        TOKEN_ALGORITHM,
    )
    return AuthResult(token=token, user=describe_user(db_session, user))


def decode_auth_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), algorithms=[TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("bearer token is invalid") from error
    return UUID(claims["jti"])


def authenticate_token(
    db_session: Session, resources: Resources, token: str
) -> tuple[AuthSessionRow, UserRow]:
    """Return the token's rows and extend its expiry, or raise `UnauthorizedError`."""
    now = resources.clock.now()
    parameters = {"auth_session_id": decode_auth_session_id(resources.settings, token), "now": now}
    rows = db_session.exec(AUTH_SESSION_QUERY, params=parameters).one_or_none()
    if rows is None:
        raise UnauthorizedError("bearer token has expired or was revoked")
    auth_session, user = rows
    if auth_session.expires_at + RENEWAL_INTERVAL <= now + AUTH_SESSION_LIFETIME:
        # Locking the user first keeps the lock order the same as in account deletion.
        lock_user(db_session, user.id)
        db_session.exec(
            update(AuthSessionRow)
            .where(col(AuthSessionRow.id) == auth_session.id)
            .values(expires_at=now + AUTH_SESSION_LIFETIME)
        )
    return auth_session, user


def lock_auth_session(db_session: Session, auth_session_id: UUID) -> None:
    """Delay a concurrent sign-out until the transaction ends, or raise `UnauthorizedError`."""
    query = select(AuthSessionRow.id).where(AuthSessionRow.id == auth_session_id)
    if db_session.exec(query.with_for_update()).first() is None:
        raise UnauthorizedError("bearer token was revoked")


def sign_out(db_session: Session, auth_session_id: UUID) -> None:
    db_session.exec(delete(AuthSessionRow).where(col(AuthSessionRow.id) == auth_session_id))


def delete_expired_auth_sessions(db_session: Session, now: datetime) -> None:
    db_session.exec(delete(AuthSessionRow).where(col(AuthSessionRow.expires_at) <= now))
