from fastapi import APIRouter, Depends

from homestretch.auth import codes, service
from homestretch.auth.dependencies import CurrentAuthSession
from homestretch.auth.platform import get_or_create_platform_user
from homestretch.auth.schemas import (
    AuthProviders,
    AuthResult,
    EmailCodeRequest,
    EmailCodeVerification,
    IdentityProvider,
    PlatformSignIn,
)
from homestretch.dependencies import AppResources, ClientIp, DbSession, Now, limit_outbound_calls
from homestretch.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email/request", status_code=204, dependencies=[Depends(limit_outbound_calls)])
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


@router.get("/providers")
async def list_providers(resources: AppResources) -> AuthProviders:
    """Tells which platform sign-ins this server is configured for."""
    verifier = resources.identity_verifier
    return AuthProviders(
        apple=verifier.is_configured(IdentityProvider.APPLE),
        google=verifier.is_configured(IdentityProvider.GOOGLE),
    )


@router.post("/platform", dependencies=[Depends(limit_outbound_calls)])
def verify_identity_token(
    body: PlatformSignIn,
    db_session: DbSession,
    resources: AppResources,
    client_ip: ClientIp,
    now: Now,
) -> AuthResult:
    """Signs in with Apple or Google, and creates the account on first use."""
    codes.consume_ip_quota(resources, client_ip)
    identity = resources.identity_verifier.verify(body.provider, body.identity_token, body.nonce)
    user = get_or_create_platform_user(db_session, identity, now)
    return service.sign_in(db_session, resources.settings, user, now)


@router.post("/sign-out", status_code=204)
def sign_out(db_session: DbSession, auth_session: CurrentAuthSession) -> None:
    """Revokes the bearer token and drops its push token."""
    service.sign_out(db_session, auth_session.id)
