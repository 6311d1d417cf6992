"""The production entry: `uvicorn homestretch.main:app`."""

from homestretch.app import create_app
from homestretch.auth.jwks_verifier import IdentitySettings, JwksIdentityVerifier
from homestretch.classes.videos import create_video_directory
from homestretch.clock import SystemClock
from homestretch.mail import SmtpMailer, SmtpSettings
from homestretch.settings import Settings, abort_startup

settings = Settings.load_or_exit()
try:
    create_video_directory(settings)
except OSError as error:
    abort_startup(f"Environment variable DATA_DIRECTORY: {error}")

app = create_app(
    settings,
    SystemClock(),
    SmtpMailer(SmtpSettings.load_or_exit()),
    JwksIdentityVerifier(IdentitySettings().build_provider_configs()),
)
