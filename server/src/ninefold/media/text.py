"""Conversions of bytes, HTML and Markdown to plain text, shared by extractors and importers."""

import re

import chardet
import webencodings
from markdown_it import MarkdownIt
from mdit_py_plugins.front_matter import front_matter_plugin
from selectolax.lexbor import LexborHTMLParser

from ninefold.media.limits import MAX_TEXT_CHARACTERS

# Detection covers all the indexed text, since the first non-ASCII byte can come late.
_MAX_DETECTION_BYTES = 4 * MAX_TEXT_CHARACTERS

_INVISIBLE_TAGS = ["head", "script", "style", "template", "iframe", "rt", "rp"]

# Unicode's own separators mark the layout while the source's line breaks are collapsed.
_LINE_SEPARATOR = "\u2028"
_PARAGRAPH_SEPARATOR = "\u2029"
_SEPARATORS_BY_SELECTOR = {
    "p, h1, h2, h3, h4, h5, h6, blockquote, pre, ul, ol, dl, table, figure, hr": (
        _PARAGRAPH_SEPARATOR
    ),
    "br, div, li, dt, dd, tr, caption, figcaption, address, article, aside, section, header, "
    "footer, main, nav, details, summary, form, fieldset, legend, center": _LINE_SEPARATOR,
    "td, th, option, button, label, textarea, img, text": " ",
}


def decode_text(data: bytes, declared_charset: str | None = None) -> str:
    """Decode `data` by its byte order mark, `declared_charset` or UTF-8, or else as detected.

    A few invalid bytes do not disqualify an encoding, since detection would garble the rest.
    Detection honours HTML's `<meta charset>`. Binary data gives an empty string.
    """
    label = (declared_charset or "").lower()
    # Labels resolve as in browsers, such as GB2312 to GBK. ASCII says nothing of 8-bit bytes.
    declared_encoding = None if "ascii" in label else webencodings.lookup(label)
    text, _ = webencodings.decode(data, declared_encoding or webencodings.UTF8)
    invalid_count = text.count("\ufffd")
    non_ascii_count = len(text) - len(text.encode("ascii", errors="ignore"))
    if invalid_count < non_ascii_count / 2 or (declared_encoding and not invalid_count):
        return text
    encoding = chardet.detect(
        data,
        encoding_era=chardet.EncodingEra.MODERN_WEB,
        max_bytes=_MAX_DETECTION_BYTES,
        prefer_superset=True,
        compat_names=False,
    )["encoding"]
    return data.decode(encoding, errors="replace") if encoding else ""


def html_to_text(html: str) -> str:
    """Return the visible text of `html`, with a blank line between paragraphs."""
    document = LexborHTMLParser(html)
    document.strip_tags(_INVISIBLE_TAGS)
    for node in document.css("pre"):
        for descendant in list(node.traverse(include_text=True)):
            if descendant.is_text_node:
                descendant.replace_with(descendant.text().replace("\n", _LINE_SEPARATOR))
    for selector, separator in _SEPARATORS_BY_SELECTOR.items():
        for node in document.css(selector):
            node.insert_before(separator)
            node.insert_after(separator)
    paragraphs = map(_collapse_whitespace, document.text().split(_PARAGRAPH_SEPARATOR))
    return "\n\n".join(filter(None, paragraphs))


def markdown_to_html(markdown: str) -> str:
    """Render `markdown`, without its front matter."""
    parser = MarkdownIt().enable(["table", "strikethrough"]).use(front_matter_plugin)
    return str(parser.render(markdown))


def markdown_to_text(markdown: str) -> str:
    return html_to_text(markdown_to_html(markdown))


def _collapse_whitespace(paragraph: str) -> str:
    lines = (re.sub(r"\s+", " ", line).strip() for line in paragraph.split(_LINE_SEPARATOR))
    return "\n".join(filter(None, lines))
