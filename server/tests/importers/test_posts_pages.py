from datetime import UTC, datetime

import pytest

from tests.fixtures.imports import list_contact_names


@pytest.mark.parametrize(
    "front_matter",
    [
        "---\ntitle: Travel\nauthor: Pat Quinn\ndate: 2026-03-10 13:00:00 +0100\ndraft: false\n---",
        '+++\ntitle = "Travel"\nauthors = ["Pat Quinn"]\ndate = 2026-03-10T12:00:00Z\n+++',
    ],
    ids=["yaml", "toml"],
)
def test_front_matter_gives_the_title_author_and_time(import_file, front_matter):
    [item] = import_file("posts", "travel.md", f"{front_matter}\nBook **early**")

    assert (item.app_id, item.title, item.body) == ("intranet", "Travel", "Book early")
    assert list_contact_names(item) == ["Pat Quinn"]
    assert item.modified_at == datetime(2026, 3, 10, 12, tzinfo=UTC)


def test_first_heading_moves_from_the_body_to_the_title(import_file):
    [item] = import_file("posts", "travel.md", "# Travel policy\n\nBook early")

    assert (item.title, item.body) == ("Travel policy", "Book early")


def test_page_without_a_title_takes_its_file_name(import_file):
    assert import_file("posts", "travel.md", "Book early")[0].title == "travel"


def test_html_title_loses_the_site_name(import_file):
    page = "<title>Travel | Intranet</title><h1>Travel</h1><p>Book early"

    assert import_file("posts", "travel.html", page)[0].title == "Travel"


def test_html_body_leaves_out_the_site_menus(import_file):
    page = "<nav>Home</nav><main><p>Book early</p></main><footer>Contact</footer>"

    assert import_file("posts", "travel.html", page)[0].body == "Book early"


@pytest.mark.parametrize(
    "field",
    [
        "draft: true",
        "Draft: Yes",
        "published: false",
        "private: true",
        "status: draft",
        "visibility: private",
        "password: secret",
        "date: 2100-01-01",
        "publish_date: 2100-01-01T09:00:00Z",
        "pubDate: Jan 1, 2100",
        "title: Malformed: [",
    ],
)
def test_unpublished_page_is_not_indexed(import_file, field):
    assert import_file("posts", "pay.md", f"---\n{field}\n---\nPay review") == []


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_draft_saved_on_windows_is_not_indexed(import_file, encoding):
    page = "---\r\ndraft: true\r\n---\r\nPay review"

    assert import_file("posts", "pay.md", page.encode(encoding)) == []


@pytest.mark.parametrize("file_name", ["_drafts/pay.md", "_posts/2100-01-01-pay.md"])
def test_page_that_its_path_marks_unpublished_is_not_indexed(import_file, file_name):
    assert import_file("posts", file_name, "Pay review") == []


def test_page_is_deleted_when_it_becomes_a_draft(import_file):
    import_file("posts", "pay.md", "Pay review")

    assert import_file("posts", "pay.md", "---\ndraft: true\n---\nPay review") == []


def test_sitemap_does_not_prevent_the_deletion_of_a_page(import_file, input_directory):
    import_file("posts", "sitemap.xml", '<?xml version="1.0"?><urlset></urlset>')
    import_file("posts", "old.md", "Old policy")
    (input_directory / "old.md").unlink()

    items = import_file("posts", "new.md", "New policy")

    assert [item.title for item in items] == ["new"]
