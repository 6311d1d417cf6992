from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that commands such as `migrate` need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    """Read from environment variables of the same name in upper case."""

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
