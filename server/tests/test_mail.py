import re
import socket

import pytest
from pydantic import SecretStr

from homestretch.mail import SmtpMailer, SmtpSettings
from tests.smtp_server import (
    SMTP_PASSWORD,
    SMTP_USERNAME,
    create_certificate,
    run_secure_smtp_server,
)
from tests.support import get_error, post_code_request, verify_code

EMAIL = "alex@example.com"


@pytest.fixture
def smtp_settings(smtp_server):
    return SmtpSettings(
        host="127.0.0.1", port=smtp_server.port, security="none", sender="codes@example.com"
    )


@pytest.fixture
def mailer(smtp_settings):
    return SmtpMailer(smtp_settings)


def test_mailed_code_signs_in(client, smtp_server):
    post_code_request(client)

    (message,) = smtp_server.handler.messages
    assert (message["From"], message["To"]) == ("Homestretch <codes@example.com>", EMAIL)
    (code,) = re.findall(r"\d{6}", message.get_content())
    assert verify_code(client, EMAIL, code).status_code == 200


def test_unreachable_server_is_reported(client, smtp_settings, closed_port):
    smtp_settings.port = closed_port

    assert get_error(post_code_request(client)) == (503, "mail_unavailable")


def test_silent_server_is_reported(client, smtp_settings, monkeypatch):
    monkeypatch.setattr("homestretch.mail.SEND_TIMEOUT_SEC", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        smtp_settings.port = silent_server.getsockname()[1]

        assert get_error(post_code_request(client)) == (503, "mail_unavailable")


def test_request_can_be_repeated_at_once_after_a_refusal(client, smtp_server):
    smtp_server.handler.reply = "451 Try again later"
    assert get_error(post_code_request(client)) == (503, "mail_unavailable")

    smtp_server.handler.reply = "250 OK"
    assert post_code_request(client).status_code == 204


def test_code_is_not_sent_unencrypted_when_starttls_is_missing(client, smtp_settings, smtp_server):
    smtp_settings.security = "starttls"

    assert get_error(post_code_request(client)) == (503, "mail_unavailable")
    assert smtp_server.handler.messages == []


def test_international_domain_is_sent_in_ascii(client, smtp_server):
    post_code_request(client, "alex@bücher.example.com")

    assert smtp_server.handler.messages[0]["To"] == "alex@xn--bcher-kva.example.com"


@pytest.mark.parametrize("security", ["starttls", "tls"])
class TestEncryptedServerWithLogin:
    @pytest.fixture
    def smtp_server(self, security, tmp_path, monkeypatch):
        certificate_path = create_certificate(tmp_path)
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        with run_secure_smtp_server(security, certificate_path) as smtp_server:
            yield smtp_server

    @pytest.fixture
    def smtp_settings(self, smtp_settings, security):
        login = {"username": SMTP_USERNAME, "password": SecretStr(SMTP_PASSWORD)}
        return smtp_settings.model_copy(update=login | {"security": security})

    def test_accepts_the_code(self, client, smtp_server):
        assert post_code_request(client).status_code == 204
        assert len(smtp_server.handler.messages) == 1

    def test_refused_login_is_logged_with_its_reply_code(self, client, smtp_settings, caplog):
        smtp_settings.password = SecretStr("wrong")

        assert get_error(post_code_request(client)) == (503, "mail_unavailable")
        assert "SMTP delivery failed: SMTPAuthenticationError 535" in caplog.messages

    def test_untrusted_certificate_is_refused_and_logged(self, client, monkeypatch, caplog):
        monkeypatch.delenv("SSL_CERT_FILE")

        assert get_error(post_code_request(client)) == (503, "mail_unavailable")
        assert any("CERTIFICATE_VERIFY_FAILED" in message for message in caplog.messages)
