import pytest

from ninefold.config import Config, load_config
from ninefold.errors import ConfigurationError

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///ninefold",
    "NINEFOLD_SECRET_KEY": "k" * 32,
    "NINEFOLD_MEDIA_DIRECTORY": "media",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ConfigurationError, match=f"^{name} is not set$"):
        load_config(Config)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("NINEFOLD_SECRET_KEY", "k" * 31),
        ("DATABASE_URL", "sqlite:///ninefold"),
        ("REDIS_URL", "localhost:6379"),
        ("NINEFOLD_PUBLIC_URL", "search.example.com"),
        ("NINEFOLD_SSO_REDIRECT_URIS", "ninefold://auth/sso"),
    ],
)
def test_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=f"^{name}: "):
        load_config(Config)


def test_only_the_app_may_receive_sign_in_codes_by_default():
    assert load_config(Config).sso_redirect_uris == ["ninefold://auth/sso"]
