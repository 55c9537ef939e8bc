import pytest


@pytest.fixture
def get_apps(client, member):
    def get_apps_by_id(caller=member, platform="ios"):
        response = client.get("/apps", params={"platform": platform}, headers=caller.headers)
        return {app["id"]: app for app in response.json()}

    return get_apps_by_id


@pytest.fixture
def apply_toml(run_cli, organisation, tmp_path):
    def run_apply(toml):
        path = tmp_path / "catalogue.toml"
        path.write_text(toml, encoding="utf-8")
        return run_cli("catalogue", "apply", path, "--organisation", "example.com")

    return run_apply


def test_member_gets_nine_apps_in_three_categories(get_apps):
    categories = [app["category"] for app in get_apps().values()]

    assert categories == ["communication"] * 3 + ["content"] * 3 + ["collaboration"] * 3


def test_administrator_also_gets_mail_admin(get_apps, admin):
    assert get_apps(admin).keys() - get_apps().keys() == {"mailAdmin"}


def test_default_app_links_to_its_companion_and_the_organisations_domain(get_apps):
    assert get_apps()["chat"] == {
        "id": "chat",
        "name": "Team Chat",
        "category": "communication",
        "iconKey": "chat",
        "deepLinkScheme": "mattermost",
        "launchUrl": "mattermost://",
        "storeUrl": "https://apps.apple.com/app/id1257222717",
        "webUrl": "https://chat.example.com",
        "adminOnly": False,
        "itemTypes": ["message", "file"],
    }


def test_android_gets_the_play_store_link(get_apps):
    assert get_apps(platform="android")["chat"]["storeUrl"].endswith("?id=com.mattermost.rn")


def test_applied_change_reaches_the_next_request(apply_toml, get_apps):
    apply_toml('[mail]\nname = "Boîte aux lettres"')

    assert get_apps()["mail"]["name"] == "Boîte aux lettres"


def test_apply_keeps_values_that_the_file_leaves_out(apply_toml, get_apps):
    apply_toml('[mail]\nname = "Post"')

    apply_toml('[mail]\nweb_url = "https://post.example.com"')

    assert get_apps()["mail"]["name"] == "Post"


def test_apply_leaves_other_organisations_alone(apply_toml, get_apps, other_organisation_member):
    apply_toml('[mail]\nname = "Post"')

    assert get_apps(other_organisation_member)["mail"]["name"] == "Mail"


def test_empty_scheme_removes_the_launch_link(apply_toml, get_apps):
    apply_toml('[mail]\ndeep_link_scheme = ""')

    assert get_apps()["mail"]["launchUrl"] is None


def test_scheme_may_be_a_whole_launch_link(apply_toml, get_apps):
    apply_toml('[mail]\ndeep_link_scheme = "ms-outlook://emails"')

    app = get_apps()["mail"]
    assert (app["deepLinkScheme"], app["launchUrl"]) == ("ms-outlook", "ms-outlook://emails")


def test_output_of_show_applies_without_changes(run_cli, apply_toml):
    assert apply_toml(run_cli("catalogue", "show").stdout).stdout == "Changed: nothing.\n"


@pytest.mark.parametrize(
    ("toml", "expected_message"),
    [
        ("[mail", "not valid TOML"),
        ("", "no app tables"),
        ("[calendar]", "calendar is not one of the tables"),
        ('[mail]\nurl = "https://example.com"', "[mail] url:"),
        ('[mail]\nname = " "', "[mail] name:"),
        ('[mail]\nweb_url = "mail.example.com"', "[mail] web_url:"),
        ('[mail]\ndeep_link_scheme = "javascript"', "must not use the javascript scheme"),
    ],
)
def test_apply_names_the_cause_of_an_invalid_file(apply_toml, toml, expected_message):
    assert expected_message in apply_toml(toml).stderr


def test_invalid_file_changes_nothing(apply_toml, get_apps):
    apply_toml('[mail]\nname = "Post"\n[chat]\nname = ""')

    assert get_apps()["mail"]["name"] == "Mail"
