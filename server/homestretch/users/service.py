from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from homestretch.errors import ApiError, ErrorCode, UnauthorizedError
from homestretch.leaderboards.entries import apply_profile_change
from homestretch.users.models import ProfileRow, UserRow
from homestretch.users.schemas import Profile, User

MIN_AGE_YEARS = 16
MAX_UTC_OFFSET = timedelta(hours=14)


def find_user_by_email(db_session: Session, email: str) -> UserRow | None:
    return db_session.exec(select(UserRow).where(UserRow.email == email)).one_or_none()


def get_or_create_user(db_session: Session, email: str, now: datetime) -> UserRow:
    """`email` must be normalized. Concurrent calls return the same user."""
    user = UserRow(id=uuid4(), email=email, created_at=now)
    db_session.exec(insert(UserRow).values(user.model_dump()).on_conflict_do_nothing())
    return db_session.exec(select(UserRow).where(UserRow.email == email)).one()


def lock_user(db_session: Session, user_id: UUID) -> UserRow:
    """Serialize writes to this user's data until the transaction ends, and reload the row.

    Call it before any other write. FOR NO KEY UPDATE does not block foreign key checks.
    """
    user = db_session.get(
        UserRow, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None or user.deletion_requested_at is not None:
        raise UnauthorizedError("the account was deleted")
    return user


def describe_user(db_session: Session, user: UserRow) -> User:
    profile = db_session.get(ProfileRow, user.id)
    return User(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        profile=Profile.model_validate(profile) if profile else None,
    )


def save_profile(db_session: Session, user_id: UUID, profile: Profile, now: datetime) -> None:
    # The phone checks the age against its local year, which can be ahead of the UTC year.
    max_birth_year = (now + MAX_UTC_OFFSET).year - MIN_AGE_YEARS
    if profile.birth_year > max_birth_year:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"birthYear must be at most {max_birth_year}")
    lock_user(db_session, user_id)
    previous = db_session.get(ProfileRow, user_id)
    if (
        previous is None
        or previous.display_name != profile.display_name
        or previous.leaderboard_opt_in != profile.leaderboard_opt_in
    ):
        apply_profile_change(db_session, user_id, profile.leaderboard_opt_in)
    db_session.merge(ProfileRow(user_id=user_id, **profile.model_dump(by_alias=False)))
