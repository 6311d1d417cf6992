from uuid import UUID, uuid4

import pytest

from dev.fakes import extract_code
from homestretch.users.service import find_user_by_email
from tests.admin.support import build_class

SIGN_IN_PATH = "/admin/sign-in"
SCREEN_NAMES = ["classes", "plans", "manuals"]
PAGE_PATHS = [f"/{name}{path}" for name in SCREEN_NAMES for path in ("", "/new", f"/{uuid4()}")]
WRITE_PATHS = [
    f"/admin/{name}{path}"
    for name in SCREEN_NAMES
    for path in ("/preview", f"/{uuid4()}", f"/{uuid4()}/publication")
]


def get_code(mailer):
    return extract_code(mailer.find_latest_mail())


def test_an_editor_signs_in_with_extra_spaces_and_capitals(browser, editor_user, mailer):
    page = browser.request_code(" Editor@Example.com ")
    code = get_code(mailer)

    assert page.submit({"code": f"{code[:3]} {code[3:]}"}).path == "/admin/classes"


def test_the_token_cookie_is_http_only_and_limited_to_the_admin_path(browser, editor_user, mailer):
    page = browser.request_code(editor_user.email).submit({"code": get_code(mailer)})

    attributes = page.response.history[0].headers["set-cookie"].split("; ")
    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/admin"} <= set(attributes)


def test_an_invalid_address_keeps_what_was_typed(browser):
    page = browser.request_code("editor@")

    assert "email address" in page.errors["email"]
    assert page.read_values()["email"] == "editor@"


def test_a_code_allows_five_attempts(browser, editor_user, mailer):
    page = browser.request_code(editor_user.email)
    for _ in range(5):
        assert "doesn't match" in page.submit({"code": "wrong"}).errors["code"]

    assert "Too many" in page.submit({"code": get_code(mailer)}).errors["code"]


def test_an_early_resend_keeps_the_first_code_valid(browser, editor_user, mailer):
    browser.request_code(editor_user.email)
    page = browser.request_code(editor_user.email)

    assert page.status_code == 429
    assert page.submit({"code": get_code(mailer)}).path == "/admin/classes"


def test_a_member_cannot_sign_in(browser, member, mailer):
    page = browser.request_code(member.email).submit({"code": get_code(mailer)})

    assert page.status_code == 403
    assert browser.open("/classes").path == SIGN_IN_PATH


def test_signing_in_creates_no_account(browser, mailer, db_session):
    browser.request_code("unknown@example.com").submit({"code": get_code(mailer)})

    assert find_user_by_email(db_session, "unknown@example.com") is None


def test_a_members_token_opens_no_page(browser, member):
    browser.client.cookies.set("admin_token", member.token)
    browser.client.headers.update(member.headers)

    assert {browser.open(path).path for path in PAGE_PATHS} == {SIGN_IN_PATH}


def test_a_visitor_cannot_write(browser):
    page = browser.open("/sign-in")

    assert {page.submit(url=path).path for path in WRITE_PATHS} == {SIGN_IN_PATH}


def test_losing_the_role_ends_access_at_once(editor, editor_user, db_session):
    editor_user.is_editor = False
    db_session.commit()

    assert editor.open("/classes").path == SIGN_IN_PATH


def test_signing_out_revokes_the_token(editor):
    token = editor.client.cookies["admin_token"]

    editor.open("/classes").submit(selector="form.account")
    editor.client.cookies.set("admin_token", token)

    assert editor.open("/classes").path == SIGN_IN_PATH


@pytest.mark.parametrize("token", [None, "", "förged"])
def test_every_write_needs_the_csrf_token(editor, token):
    page = editor.open("/classes/new")
    paths = [*WRITE_PATHS, SIGN_IN_PATH, "/admin/sign-in/verify", "/admin/sign-out"]

    assert {page.submit({"csrf_token": token}, url=path).status_code for path in paths} == {403}


def test_a_write_from_a_sibling_site_is_refused(editor):
    page = editor.open("/classes/new")
    editor.client.headers["Sec-Fetch-Site"] = "same-site"

    assert page.publish(build_class()).status_code == 403


def test_pages_allow_no_inline_or_foreign_code(editor):
    policy = editor.open("/classes").response.headers["Content-Security-Policy"]

    sources = {source for directive in policy.split(";") for source in directive.split()[1:]}
    assert sources == {"'self'", "'none'"}


@pytest.mark.parametrize("path", ["/missing", "/classes/7", f"/plans/{UUID(int=0)}"])
def test_an_unknown_address_gets_an_error_page(editor, path):
    page = editor.open(path)

    assert (page.status_code, page.get_texts("h1")) == (404, ["There's no page here"])
