from datetime import datetime

from sqlmodel import Session, func, select

from homestretch.auth.identity import PlatformIdentity
from homestretch.auth.models import PlatformIdentityRow
from homestretch.users.models import UserRow
from homestretch.users.service import get_or_create_user


def get_or_create_platform_user(
    db_session: Session, identity: PlatformIdentity, now: datetime
) -> UserRow:
    """Return the user of `identity`. A new identity joins the account of its verified email."""
    # Serializes concurrent first sign-ins, which have no row to lock yet.
    lock_key = func.hashtextextended(f"identity:{identity.provider}:{identity.subject}", 0)
    db_session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    identity_row = db_session.get(PlatformIdentityRow, (identity.provider, identity.subject))
    if identity_row is not None:
        return db_session.get_one(UserRow, identity_row.user_id)
    if identity.verified_email is None:
        user = UserRow(email=None, created_at=now)
        db_session.add(user)
        db_session.flush()
    else:
        user = get_or_create_user(db_session, identity.verified_email, now)
    db_session.add(
        PlatformIdentityRow(provider=identity.provider, subject=identity.subject, user_id=user.id)
    )
    return user
