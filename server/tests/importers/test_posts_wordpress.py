from datetime import UTC, datetime

import pytest

EXPORT_START = """<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"
     xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:wp="http://wordpress.org/export/1.2/">
<channel>
<wp:author>
  <wp:author_login>pat</wp:author_login>
  <wp:author_email>pat@example.com</wp:author_email>
  <wp:author_display_name>Pat Quinn</wp:author_display_name>
</wp:author>"""


def build_post(title="Travel policy", post_id=1, content="Book early", comments="", **fields):
    guid = fields.pop("guid", f"https://example.com/?p={post_id}")
    defaults = {"post_id": post_id, "status": "publish", "post_type": "post", "post_password": ""}
    elements = (f"<wp:{tag}>{value}</wp:{tag}>" for tag, value in (defaults | fields).items())
    return f"""<item>
      <title>{title}</title><guid>{guid}</guid><link>https://example.com/{post_id}</link>
      <dc:creator>pat</dc:creator><content:encoded><![CDATA[{content}]]></content:encoded>
      {"".join(elements)}{comments}
    </item>"""


def build_comment(approved="1", comment_type="comment"):
    return (
        f"<wp:comment><wp:comment_approved>{approved}</wp:comment_approved>"
        f"<wp:comment_type>{comment_type}</wp:comment_type></wp:comment>"
    )


def build_export(*posts):
    return f"{EXPORT_START}{''.join(posts)}</channel></rss>"


@pytest.fixture
def import_posts(import_file):
    return lambda *posts: import_file("posts", "export.xml", build_export(*posts))


def test_post_maps_to_an_intranet_item(import_posts):
    [item] = import_posts(build_post("Travel policy", post_modified_gmt="2026-03-10 12:00:00"))

    assert (item.app_id, item.title, item.body) == ("intranet", "Travel policy", "Book early")
    assert (item.contacts[0]["name"], item.contacts[0]["email"]) == ("Pat Quinn", "pat@example.com")
    assert item.modified_at == datetime(2026, 3, 10, 12, tzinfo=UTC)
    assert item.web_url == "https://example.com/1"


def test_body_keeps_paragraphs_and_loses_markup(import_posts):
    content = '<!-- wp:paragraph -->One\n\n[caption id="1"]<img src="a.png"> Two[/caption]'

    assert import_posts(build_post(content=content))[0].body == "One\n\nTwo"


def test_only_approved_comments_are_counted(import_posts):
    comments = [build_comment(), build_comment("spam"), build_comment(comment_type="pingback")]

    assert import_posts(build_post(comments="".join(comments)))[0].comment_count == 1


def test_posts_that_share_a_guid_are_separate_items(import_posts):
    items = import_posts(build_post("A", 1, guid="copied"), build_post("B", 2, guid="copied"))

    assert [item.title for item in items] == ["A", "B"]


def test_control_character_does_not_fail_the_export(import_posts):
    assert import_posts(build_post(content="Book\x03 early"))[0].body == "Book early"


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"status": "draft"}, "draft"),
        ({"status": "future"}, "scheduled"),
        ({"status": "private"}, "private"),
        ({"status": "trash"}, "status is 'trash'"),
        ({"post_password": "secret"}, "password-protected"),
        ({"post_type": "form_entry"}, "type is 'form_entry'"),
    ],
)
def test_unpublished_post_is_skipped_with_its_cause(
    write_input, run_importer, load_items, fields, expected_cause
):
    write_input("export.xml", build_export(build_post("Pay review", **fields)))

    result = run_importer("posts")

    assert f'Skipped export.xml, "Pay review": {expected_cause}' in result.stdout
    assert load_items() == []


def test_export_saved_as_utf16_still_hides_drafts(import_file):
    export = build_export(build_post("Published", 1), build_post("Draft", 2, status="draft"))

    items = import_file("posts", "export.rss", export.encode("utf-16"))

    assert [item.title for item in items] == ["Published"]


def test_post_truncated_before_its_password_is_not_indexed(import_file):
    export = build_export(build_post("Published", 1), build_post("Pay", 2, post_password="secret"))

    items = import_file("posts", "export.xml", export.partition("<wp:post_password>secret")[0])

    assert [item.title for item in items] == ["Published"]


def test_only_post_is_deleted_when_it_becomes_private(import_posts):
    import_posts(build_post())

    assert import_posts(build_post(status="private")) == []


def test_post_that_became_private_is_deleted_despite_a_failed_record(
    import_posts, write_input, run_importer, load_items
):
    import_posts(build_post())
    write_input("corrupt.xml", "not XML")
    write_input("export.xml", build_export(build_post(status="private")))

    run_importer("posts")

    assert load_items() == []


def test_post_that_became_private_is_deleted_by_an_export_at_another_path(
    write_input, run_importer, load_items
):
    run_importer("posts", path=write_input("march.xml", build_export(build_post())))

    run_importer("posts", path=write_input("april.xml", build_export(build_post(status="private"))))

    assert load_items() == []


@pytest.mark.parametrize("file_name", ["a.xml", "z.xml"])
def test_post_that_any_export_marks_private_is_not_indexed(write_input, import_posts, file_name):
    write_input(file_name, build_export(build_post(status="private")))

    assert import_posts(build_post()) == []
