import sys
from pathlib import Path
from typing import NoReturn, Self

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from uvicorn.config import STARTUP_FAILURE


def abort_startup(message: str) -> NoReturn:
    """After any other exit status, Uvicorn would restart its workers forever."""
    print(message, file=sys.stderr)
    sys.exit(STARTUP_FAILURE)


class EnvironmentSettings(BaseSettings):
    """Read from environment variables of the same name in upper case. An empty one is unset."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    @classmethod
    def load_or_exit(cls) -> Self:
        """Exit with one line per missing or invalid variable. The lines hold no value."""
        try:
            return cls()
        except ValidationError as error:
            prefix = cls.model_config["env_prefix"]
            lines = (
                f"Environment variable {prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
            abort_startup("\n".join(lines))


class DatabaseSettings(EnvironmentSettings):
    """The subset that commands such as `migrate` need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "homestretch"
    secret_key: SecretStr = Field(min_length=32)
    data_directory: Path
    database_pool_size: int = Field(default=10, ge=2, le=30)
    max_video_size_mb: int = Field(default=2000, ge=1)
    sign_in_codes_per_email_per_hour: int = Field(default=10, ge=1)
    sign_in_requests_per_ip_per_hour: int = Field(default=100, ge=1)

    def build_redis_key(self, name: str) -> str:
        """Return the namespaced form of a Redis key or channel `name`."""
        return f"{self.redis_key_prefix}:{name}"
