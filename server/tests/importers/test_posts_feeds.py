from datetime import UTC, datetime

from tests.fixtures.imports import list_contact_names


def build_rss(*items):
    return (
        '<rss version="2.0" xmlns:slash="http://purl.org/rss/1.0/modules/slash/"><channel>'
        + "".join(f"<item>{item}</item>" for item in items)
        + "</channel></rss>"
    )


def build_atom(entry):
    return f"""<feed xmlns="http://www.w3.org/2005/Atom" xmlns:app="http://www.w3.org/2007/app">
      <author><name>Newsroom</name></author><entry><id>urn:post:1</id>{entry}</entry>
    </feed>"""


def test_rss_item_maps_to_an_intranet_item(import_file):
    feed = build_rss(
        """<guid isPermaLink="false">1</guid><title>R&amp;D news</title>
        <link>https://example.com/1</link><slash:comments>12</slash:comments>
        <description>&lt;p&gt;Book early&lt;/p&gt;</description>
        <pubDate>Tue, 10 Mar 2026 13:00:00 +0100</pubDate>"""
    )

    [item] = import_file("posts", "news.rss", feed)

    assert (item.external_id, item.title, item.body) == ("1", "R&D news", "Book early")
    assert (item.web_url, item.comment_count) == ("https://example.com/1", 12)
    assert item.modified_at == datetime(2026, 3, 10, 12, tzinfo=UTC)


def test_full_content_is_preferred_to_the_summary(import_file):
    feed = build_atom("<summary>Book</summary><content>Book early</content>")

    assert import_file("posts", "news.atom", feed)[0].body == "Book early"


def test_entry_inherits_the_author_of_its_feed(import_file):
    [item] = import_file("posts", "news.atom", build_atom("<title>Travel</title>"))

    assert list_contact_names(item) == ["Newsroom"]


def test_atom_draft_is_not_indexed(import_file):
    feed = build_atom("<app:control><app:draft>yes</app:draft></app:control>")

    assert import_file("posts", "news.atom", feed) == []


def test_relative_link_is_resolved_against_the_base_url(import_file):
    feed = build_rss("<link>/news/1</link>")

    [item] = import_file("posts", "news.rss", feed, "--base-url", "https://example.com")

    assert item.web_url == "https://example.com/news/1"


def test_unsafe_link_is_dropped_and_its_entry_kept(import_file):
    [item] = import_file("posts", "news.rss", build_rss("<link>javascript:run()</link>"))

    assert item.web_url is None


def test_truncated_feed_deletes_nothing(import_file):
    feed = build_rss("<guid>1</guid>", "<guid>2</guid>")
    import_file("posts", "news.rss", feed)

    items = import_file("posts", "news.rss", feed.rpartition("<item>")[0])

    assert len(items) == 2


def test_malformed_entry_is_named_and_the_rest_are_imported(write_input, run_importer):
    write_input("news.rss", build_rss("<pubDate>0000-01-01</pubDate>", "<guid>2</guid>"))

    output = run_importer("posts").stdout

    assert "Skipped news.rss, entry 1: " in output
    assert "1 created" in output
