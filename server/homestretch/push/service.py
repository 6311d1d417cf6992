from sqlmodel import Session, col, delete, or_

from homestretch.auth.models import AuthSessionRow
from homestretch.push.models import PushTokenRow
from homestretch.push.schemas import PushToken
from homestretch.users.service import lock_user


def save_push_token(db_session: Session, auth_session: AuthSessionRow, push: PushToken) -> None:
    """Replace the token of `auth_session`, taking it over from the phone's previous sign-in."""
    lock_user(db_session, auth_session.user_id)
    db_session.exec(
        delete(PushTokenRow).where(
            or_(
                col(PushTokenRow.token) == push.token,
                col(PushTokenRow.auth_session_id) == auth_session.id,
            )
        )
    )
    db_session.add(
        PushTokenRow(
            token=push.token,
            platform=push.platform,
            user_id=auth_session.user_id,
            auth_session_id=auth_session.id,
        )
    )
