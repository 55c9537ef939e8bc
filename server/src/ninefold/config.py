"""Settings, read from the environment. Each command loads only the class that it needs."""

import json
from pathlib import Path
from typing import Annotated, TypeVar
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from ninefold.errors import ConfigurationError, format_validation_message

MIN_SECRET_KEY_BYTES = 32


class DatabaseConfig(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="NINEFOLD_", env_ignore_empty=True, validate_by_name=True, frozen=True
    )

    database_url: str = Field(validation_alias="DATABASE_URL", repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            backend_name = make_url(database_url).get_backend_name()
        except ArgumentError:
            backend_name = None
        if backend_name not in ("postgresql", "postgres"):
            raise ValueError("must have the form postgresql://USER:PASSWORD@HOST/DATABASE")
        return database_url


class MediaConfig(DatabaseConfig):
    """The settings of the worker and of commands that store or delete files."""

    media_directory: Path = Field(validation_alias="NINEFOLD_MEDIA_DIRECTORY")
    redis_url: str = Field("redis://localhost:6379/0", validation_alias="REDIS_URL", repr=False)
    redis_key_prefix: str = Field("ninefold:", validation_alias="NINEFOLD_REDIS_KEY_PREFIX")

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, redis_url: str) -> str:
        # Celery would treat a URL without a scheme as an AMQP broker, and retry it forever.
        if urlsplit(redis_url).scheme not in ("redis", "rediss", "redis+socket"):
            raise ValueError("must have the form redis://HOST:PORT/DATABASE")
        return redis_url


class Config(MediaConfig):
    """The settings of the API."""

    secret_key: SecretStr = Field(validation_alias="NINEFOLD_SECRET_KEY")
    # The base of the single sign-on callback URL. Without it, the request's own host is used.
    public_url: str | None = Field(None, validation_alias="NINEFOLD_PUBLIC_URL")
    sso_redirect_uris: Annotated[list[str], NoDecode] = Field(
        ["ninefold://auth/sso"], validation_alias="NINEFOLD_SSO_REDIRECT_URIS"
    )
    database_pool_size: int = Field(8, ge=1, le=32, validation_alias="NINEFOLD_DATABASE_POOL_SIZE")
    queue_timeout_seconds: float = Field(2, gt=0, validation_alias="NINEFOLD_QUEUE_TIMEOUT_SECONDS")
    statement_timeout_seconds: float = Field(
        20, ge=0.001, validation_alias="NINEFOLD_STATEMENT_TIMEOUT_SECONDS"
    )

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key.get_secret_value().encode()) < MIN_SECRET_KEY_BYTES:
            raise ValueError(f"must have at least {MIN_SECRET_KEY_BYTES} bytes")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str | None) -> str | None:
        if public_url is None:
            return None
        parts = urlsplit(public_url)
        if parts.scheme not in ("http", "https") or not parts.hostname:
            raise ValueError("must have the form https://HOST")
        return public_url.rstrip("/")

    @field_validator("sso_redirect_uris", mode="before")
    @classmethod
    def parse_redirect_uris(cls, value: object) -> object:
        try:
            return json.loads(value) if isinstance(value, str) else value
        except ValueError:
            raise ValueError('must be a JSON array, such as ["ninefold://auth/sso"]') from None


ConfigT = TypeVar("ConfigT", bound=DatabaseConfig)


def load_config(config_class: type[ConfigT]) -> ConfigT:
    """Read `config_class` from the environment, or raise one error that names each bad variable."""
    try:
        return config_class()
    except ValidationError as validation_error:
        messages = [
            f"{error['loc'][0]} is not set"
            if error["type"] == "missing"
            else f"{error['loc'][0]}: {format_validation_message(error)}"
            for error in validation_error.errors()
        ]
        raise ConfigurationError("; ".join(messages)) from None
