import pytest

from homestretch.mail import SmtpSettings
from homestretch.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://homestretch@127.0.0.1/homestretch",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "a-secret-key-that-only-tests-use",
    "DATA_DIRECTORY": "/var/lib/homestretch",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "codes@example.com",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("is_empty", [False, True])
@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_variable_has_no_default(monkeypatch, capsys, name, is_empty):
    if is_empty:
        monkeypatch.setenv(name, "")
    else:
        monkeypatch.delenv(name)
    settings_class = SmtpSettings if name.startswith("SMTP_") else Settings

    with pytest.raises(SystemExit):
        settings_class.load_or_exit()

    assert capsys.readouterr().err == f"Environment variable {name}: Field required\n"


def test_empty_optional_variable_is_unset(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "")

    assert SmtpSettings.load_or_exit().username is None


def test_invalid_secret_is_not_printed(monkeypatch, capsys):
    monkeypatch.setenv("SECRET_KEY", "too-short")

    with pytest.raises(SystemExit):
        Settings.load_or_exit()

    assert "too-short" not in capsys.readouterr().err
