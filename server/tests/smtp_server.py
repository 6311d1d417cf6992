import ssl
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.support import find_free_port

SMTP_HOST = "127.0.0.1"
SMTP_USERNAME = "homestretch"
SMTP_PASSWORD = "a-password-that-only-tests-use"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@contextmanager
def run_smtp_server(**options):
    port = find_free_port()
    controller = Controller(RecordingHandler(), SMTP_HOST, port, ready_timeout=30, **options)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()


def create_certificate(directory):
    """Return the path of a PEM file with a self-signed certificate for `SMTP_HOST` and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test mail server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .issuer_name(name)
        .subject_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(SMTP_HOST))]), False)
        .sign(key, SHA256())
    )
    path = directory / "certificate.pem"
    path.write_bytes(
        certificate.public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    return path


def check_login(server, session, envelope, mechanism, credentials):
    login = (credentials.login.decode(), credentials.password.decode())
    return AuthResult(success=login == (SMTP_USERNAME, SMTP_PASSWORD), handled=False)


def run_secure_smtp_server(security, certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    if security == "tls":
        # aiosmtpd counts only STARTTLS as encryption.
        options = {"ssl_context": context, "auth_require_tls": False}
    else:
        options = {"tls_context": context, "require_starttls": True, "auth_required": True}
    return run_smtp_server(authenticator=check_login, **options)
