from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from homestretch.auth.models import AuthSessionRow
from homestretch.auth.service import lock_auth_session
from homestretch.push.models import PushTokenRow
from homestretch.push.schemas import PushToken
from homestretch.users.service import lock_user


def save_push_token(db_session: Session, auth_session: AuthSessionRow, push: PushToken) -> None:
    """Replace the token of `auth_session`, taking it over from the phone's previous sign-in."""
    lock_user(db_session, auth_session.user_id)
    lock_auth_session(db_session, auth_session.id)
    is_previous_token = col(PushTokenRow.auth_session_id) == auth_session.id
    db_session.exec(delete(PushTokenRow).where(is_previous_token))
    values = {
        "platform": push.platform,
        "user_id": auth_session.user_id,
        "auth_session_id": auth_session.id,
    }
    db_session.exec(
        insert(PushTokenRow)
        .values(token=push.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
