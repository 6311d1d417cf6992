"""The production entry: `uvicorn homestretch.main:app`."""

from homestretch.app import create_app
from homestretch.auth.jwks_verifier import IdentitySettings, JwksIdentityVerifier
from homestretch.clock import SystemClock
from homestretch.mail import SmtpMailer, SmtpSettings
from homestretch.settings import Settings

app = create_app(
    Settings.load_or_exit(),
    SystemClock(),
    SmtpMailer(SmtpSettings.load_or_exit()),
    JwksIdentityVerifier(IdentitySettings().build_provider_configs()),
)
