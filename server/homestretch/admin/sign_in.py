from fastapi import APIRouter, Depends, Request, Response
from wtforms import Form, StringField
from wtforms.widgets import EmailInput

from homestretch.admin.authentication import TOKEN_COOKIE_NAME, EditorAuthSessionId
from homestretch.admin.cookies import ADMIN_PATH, set_admin_cookie
from homestretch.admin.csrf import VerifiedForm
from homestretch.admin.fields import ParsedField, add_error
from homestretch.admin.rendering import redirect_to, render_page
from homestretch.auth import codes, service
from homestretch.auth.schemas import normalize_email
from homestretch.dependencies import AppResources, ClientIp, DbSession, Now, limit_outbound_calls
from homestretch.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from homestretch.users.service import find_user_by_email

INVALID_EMAIL_MESSAGE = "Enter an email address, such as you@example.com."
MESSAGE_BY_ERROR_CODE = {
    ErrorCode.INVALID_CODE: "That code doesn't match. Check it and try again.",
    ErrorCode.CODE_EXPIRED: "That code has expired. Ask for a new one.",
    ErrorCode.TOO_MANY_ATTEMPTS: "Too many wrong codes. Ask for a new one.",
    ErrorCode.RATE_LIMITED: "That was too many requests. Use your latest code, or wait a little.",
    ErrorCode.MAIL_UNAVAILABLE: "We couldn't send the email. Ask for a new code in a minute.",
}

router = APIRouter()


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise ValueError(INVALID_EMAIL_MESSAGE) from error


class SignInForm(Form):
    email = ParsedField(
        "Email", parse_email, required_message=INVALID_EMAIL_MESSAGE, widget=EmailInput()
    )
    code = StringField("Six-digit code", default="")


def render_email_step(request: Request, form: SignInForm, status_code: int = 200) -> Response:
    return render_page(request, "sign_in.html", {"form": form, "step": "email"}, status_code)


def render_code_step(request: Request, form: SignInForm, error: ApiError | None = None) -> Response:
    if error:
        add_error(form.code, MESSAGE_BY_ERROR_CODE[error.code])
    status_code = STATUS_BY_ERROR_CODE[error.code] if error else 200
    return render_page(request, "sign_in.html", {"form": form, "step": "code"}, status_code)


@router.get("/sign-in")
async def show_sign_in(request: Request) -> Response:
    return render_email_step(request, SignInForm())


@router.post("/sign-in", dependencies=[Depends(limit_outbound_calls)])
def send_code(
    request: Request,
    form_data: VerifiedForm,
    db_session: DbSession,
    resources: AppResources,
    client_ip: ClientIp,
) -> Response:
    """Treats every address alike, so that the response does not reveal who is an editor."""
    form = SignInForm(form_data)
    if not form.validate():
        return render_email_step(request, form, 422)
    try:
        codes.send_sign_in_code(db_session, resources, form.email.data, client_ip)
    except ApiError as error:
        db_session.rollback()
        return render_code_step(request, form, error)
    return render_code_step(request, form)


@router.post("/sign-in/verify")
def verify_code(
    request: Request,
    form_data: VerifiedForm,
    db_session: DbSession,
    resources: AppResources,
    client_ip: ClientIp,
    now: Now,
) -> Response:
    form = SignInForm(form_data)
    if not form.validate():
        return render_email_step(request, form, 422)
    email = form.email.data
    try:
        codes.verify_sign_in_code(db_session, resources, email, form.code.data or "", client_ip)
    except ApiError as error:
        return render_code_step(request, form, error)
    user = find_user_by_email(db_session, email)
    if user is None or not user.is_editor:
        add_error(form.email, "This address isn't an editor's. Ask your administrator for access.")
        return render_email_step(request, form, 403)
    token = service.sign_in(db_session, resources.settings, user, now).token
    response = redirect_to("/classes")
    set_admin_cookie(request, response, TOKEN_COOKIE_NAME, token)
    return response


@router.post("/sign-out")
def sign_out(
    _: VerifiedForm, auth_session_id: EditorAuthSessionId, db_session: DbSession
) -> Response:
    service.sign_out(db_session, auth_session_id)
    response = redirect_to("/sign-in")
    response.delete_cookie(TOKEN_COOKIE_NAME, ADMIN_PATH)
    return response
