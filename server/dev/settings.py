import os
from pathlib import Path

from pydantic import SecretStr

from dev.databases import DATABASE_URL, REDIS_URL
from homestretch.settings import Settings

DEFAULT_DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def load_dev_settings() -> Settings:
    return Settings(
        database_url=DATABASE_URL,
        redis_url=REDIS_URL,
        redis_key_prefix=os.environ.get("REDIS_KEY_PREFIX", "homestretch-dev"),
        data_directory=Path(os.environ.get("DATA_DIRECTORY", DEFAULT_DATA_DIRECTORY)),
        secret_key=SecretStr("a-secret-key-that-only-development-uses"),
        # Every end-to-end test signs in from the same address.
        sign_in_codes_per_email_per_hour=10_000,
        sign_in_requests_per_ip_per_hour=10_000,
    )
