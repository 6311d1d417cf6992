"""The production entry: `uvicorn homestretch.main:app`. A missing setting fails the import."""

from homestretch.app import create_app
from homestretch.auth.jwks_verifier import IdentitySettings, JwksIdentityVerifier
from homestretch.clock import SystemClock
from homestretch.mail import SmtpMailer, SmtpSettings
from homestretch.settings import Settings

app = create_app(
    Settings(),
    SystemClock(),
    SmtpMailer(SmtpSettings()),
    JwksIdentityVerifier(IdentitySettings().build_provider_configs()),
)
