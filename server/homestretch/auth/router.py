from fastapi import APIRouter

from homestretch.auth import codes, service
from homestretch.auth.dependencies import CurrentAuthSession
from homestretch.auth.schemas import AuthResult, EmailCodeRequest, EmailCodeVerification
from homestretch.dependencies import AppResources, ClientIp, DbSession, Now
from homestretch.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email/request", status_code=204)
def request_email_code(
    body: EmailCodeRequest, db_session: DbSession, resources: AppResources, client_ip: ClientIp
) -> None:
    """Mails a code, whether or not the address has an account."""
    codes.send_sign_in_code(db_session, resources, body.email, client_ip)


@router.post("/email/verify")
def verify_email_code(
    body: EmailCodeVerification,
    db_session: DbSession,
    resources: AppResources,
    client_ip: ClientIp,
    now: Now,
) -> AuthResult:
    """Signs in, and creates the account on first use."""
    codes.verify_sign_in_code(db_session, resources, body.email, body.code, client_ip)
    user = get_or_create_user(db_session, body.email, now)
    return service.sign_in(db_session, resources.settings, user, now)


@router.post("/sign-out", status_code=204)
def sign_out(db_session: DbSession, auth_session: CurrentAuthSession) -> None:
    """Revokes the bearer token and drops its push token."""
    service.sign_out(db_session, auth_session.id)
