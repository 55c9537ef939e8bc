import pytest
from pydantic import TypeAdapter, ValidationError

from ninefold.schemas import DeepLink, Email, Text, TimeZoneName, UtcDatetime, WebUrl


def test_text_replaces_what_postgresql_cannot_store():
    assert TypeAdapter(Text).validate_python("a\x00b\ud800🎉") == "a b\ufffd🎉"


@pytest.mark.parametrize("link", ["https://example.com/a", "org.jitsi.meet://meet/room"])
def test_deep_link_accepts_https_and_app_schemes(link):
    assert TypeAdapter(DeepLink).validate_python(link) == link


@pytest.mark.parametrize(
    "link",
    [
        " JavaScript:alert(1)",
        "java\tscript:alert(1)",
        "file:///notes.txt",
        "data:text/html,a",
        "intent://a",
        "ninefold://auth/sso",
        "example.com",
    ],
)
def test_deep_link_refuses_unsafe_or_missing_schemes(link):
    with pytest.raises(ValidationError):
        TypeAdapter(DeepLink).validate_python(link)


def test_web_url_refuses_an_app_scheme():
    with pytest.raises(ValidationError):
        TypeAdapter(WebUrl).validate_python("mattermost://chat.example.com")


@pytest.mark.parametrize("name", ["Mars/Olympus", "Europe", "../UTC", "", "__init__/UTC"])
def test_time_zone_must_be_known(name):
    with pytest.raises(ValidationError):
        TypeAdapter(TimeZoneName).validate_python(name)


def test_time_that_overflows_in_utc_is_invalid():
    with pytest.raises(ValidationError):
        TypeAdapter(UtcDatetime).validate_python("0001-01-01T00:00:00+10:00")


@pytest.mark.parametrize("email", ["pat.o'neill+hr@mail.example.com", "zoë@bücher.example"])
def test_email_accepts_punctuation_and_accents(email):
    assert TypeAdapter(Email).validate_python(email) == email


@pytest.mark.parametrize(
    "email",
    ["pat@example.com\u200b", "'pat@example.com'", "pat@example.com.", "SMTP:pat@example.com"],
)
def test_email_refuses_extra_characters_around_the_address(email):
    with pytest.raises(ValidationError):
        TypeAdapter(Email).validate_python(email)
