"""Settings, read from the environment."""

from functools import cache
from pathlib import Path
from typing import Literal, Self

from pydantic import EmailStr, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
POSTGRESQL_URL_PREFIXES = ("postgresql://", "postgresql+psycopg://", "postgres://")


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations and operator commands need."""

    # A validation error must not print the environment's secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def require_postgresql_url(cls, database_url: SecretStr) -> SecretStr:
        if not database_url.get_secret_value().startswith(POSTGRESQL_URL_PREFIXES):
            raise ValueError("must start with postgresql://")
        return database_url


class Settings(DatabaseSettings):
    secret_key: SecretStr
    media_directory: Path = Path("media")
    public_url: str | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: EmailStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    scheduler_enabled: bool = True

    @field_validator("secret_key")
    @classmethod
    def require_strong_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @model_validator(mode="after")
    def require_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_from:
            raise ValueError("SMTP_FROM is required when SMTP_HOST is set")
        return self


def describe_settings_error(error: ValidationError) -> str:
    """Return one line that names each invalid environment variable, without its value."""
    problems = []
    for details in error.errors():
        variable_name = "_".join(map(str, details["loc"])).upper()
        reason = details["msg"].removeprefix("Value error, ")
        if details["type"] == "missing":
            reason = "is not set"
        problems.append(f"{variable_name} {reason}".strip())
    return f"Invalid settings: {'; '.join(problems)}"


@cache
def get_database_url() -> str:
    return DatabaseSettings().database_url.get_secret_value()


@cache
def get_settings() -> Settings:
    return Settings()
