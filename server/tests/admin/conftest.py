import pytest
from fastapi.testclient import TestClient

from homestretch.admin.authentication import TOKEN_COOKIE_NAME
from homestretch.auth.service import sign_in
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
def editor(browser, editor_user, db_session, settings, clock):
    token = sign_in(db_session, settings, editor_user, clock.now()).token
    db_session.commit()
    browser.client.cookies.set(TOKEN_COOKIE_NAME, token)
    return browser
