import pytest

from ninefold.media.text import decode_text, html_to_text, markdown_to_text


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ("a€b", "utf-8"),
        ("Réunion", "utf-8-sig"),
        ("Réunion", "utf-16"),
        ("Réunion équipe à Genève", "cp1252"),
        ("Café budget £500", "cp1252"),
        ("Бюджет на следующий год утверждён", "cp1251"),
        ("名前,住所\n髙橋,名古屋", "cp932"),
    ],
)
def test_undeclared_encoding_is_detected(text, encoding):
    assert decode_text(text.encode(encoding)) == text


def test_utf_8_is_detected_after_a_long_ascii_start():
    text = "budget " * 100_000 + "Genève"

    assert decode_text(text.encode()).endswith("Genève")


def test_binary_data_has_no_text():
    assert decode_text(bytes(range(256)) * 4) == ""


def test_declared_charset_wins_over_detection():
    assert decode_text("Łódź".encode("iso-8859-2"), "iso-8859-2") == "Łódź"


@pytest.mark.parametrize("declared_charset", ["us-ascii", "unknown-8bit"])
def test_invalid_declared_charset_is_ignored(declared_charset):
    assert decode_text("Genève".encode(), declared_charset) == "Genève"


@pytest.mark.parametrize(
    ("text", "encoding", "label"),
    [("€5", "cp1252", "ISO-8859-1"), ("會議", "gbk", "gb2312"), ("髙橋", "cp932", "Shift_JIS")],
)
def test_label_is_read_as_its_superset(text, encoding, label):
    assert decode_text(text.encode(encoding), label) == text


@pytest.mark.parametrize("declared_charset", ["utf-8", None])
def test_one_invalid_byte_does_not_garble_utf_8(declared_charset):
    data = b"\xd0 " + "Réunion à Genève".encode()

    assert decode_text(data, declared_charset) == "\ufffd Réunion à Genève"


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>One</p><p>Two</p>", "One\n\nTwo"),
        ("One<br>Two<div>Three</div>", "One\nTwo\nThree"),
        ("<b>Bud</b>get", "Budget"),
        ("<p>One\n   line</p>", "One line"),
        ("<pre>One\n<b>Two</b></pre>", "One\nTwo"),
        ("<table><tr><td>A</td><td>B</td></tr><tr><td>C</td></tr></table>", "A B\nC"),
    ],
)
def test_html_text_follows_the_rendered_layout(html, expected):
    assert html_to_text(html) == expected


def test_html_scripts_styles_and_comments_are_omitted():
    html = "<p>Shown<script>run()</script><style>p {}</style><!-- note --></p>"

    assert html_to_text(html) == "Shown"


def test_escaped_html_stays_text():
    assert html_to_text("<pre>&lt;b&gt;R&amp;D</pre>") == "<b>R&D"


def test_markdown_link_keeps_only_its_label():
    assert markdown_to_text("See [the plan](https://example.com/x).") == "See the plan."


def test_markdown_front_matter_is_omitted():
    assert markdown_to_text("---\nlayout: page\n---\nBody") == "Body"
