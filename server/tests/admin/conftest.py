import pytest
from fastapi.testclient import TestClient

from dev.fakes import extract_code
from homestretch.users.service import get_or_create_user
from tests.admin.support import Browser


@pytest.fixture
def editor_user(db_session, clock):
    user = get_or_create_user(db_session, "editor@example.com", clock.now())
    user.is_editor = True
    db_session.commit()
    return user


@pytest.fixture
def browser(app):
    """Is not signed in."""
    with TestClient(app, base_url="https://testserver") as client:
        yield Browser(client)


@pytest.fixture
def editor(browser, editor_user, mailer):
    page = browser.request_code(editor_user.email)
    page.submit({"code": extract_code(mailer.find_latest_mail())})
    return browser
