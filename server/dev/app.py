"""The API with fakes in place of SMTP and the identity providers, and routes to drive them."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.cast import router as cast_router
from dev.fakes import FakeIdentityVerifier, FakeMailer, extract_code
from homestretch.app import create_app
from homestretch.auth.schemas import AuthResult, Email
from homestretch.auth.service import sign_in
from homestretch.clock import SystemClock
from homestretch.dependencies import AppResources, DbSession, Now
from homestretch.errors import ApiError, ErrorCode
from homestretch.schemas import ApiModel
from homestretch.settings import Settings
from homestretch.users.schemas import Profile
from homestretch.users.service import get_or_create_user, save_profile

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


class SignInCode(ApiModel):
    email: str
    code: str


class TestLogin(ApiModel):
    email: Email
    profile: Profile | None = None


def create_dev_router(mailer: FakeMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sign-in-code")
    def get_latest_sign_in_code(email: Email | None = None) -> SignInCode:
        mail = mailer.find_latest_mail(email)
        if mail is None:
            raise ApiError(ErrorCode.NOT_FOUND, "no sign-in code has been sent")
        return SignInCode(email=mail.recipient, code=extract_code(mail))

    @router.post("/sign-in")
    def sign_in_without_code(
        login: TestLogin, db_session: DbSession, resources: AppResources, now: Now
    ) -> AuthResult:
        user = get_or_create_user(db_session, login.email, now)
        if login.profile is not None:
            save_profile(db_session, user.id, login.profile, now)
        return sign_in(db_session, resources.settings, user, now)

    return router


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = FakeMailer()
    app = create_app(settings, SystemClock(), mailer, FakeIdentityVerifier())
    app.include_router(create_dev_router(mailer))
    app.include_router(cast_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
    )
    return app
