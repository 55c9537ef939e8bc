"""PowerPoint presentations."""

from collections.abc import Iterable, Iterator
from pathlib import Path

from ninefold.media.extraction.ooxml import Package, open_package
from ninefold.media.extraction.result import Extraction, join_text

_RELATIONSHIP_TYPES = ("diagramData", "chart", "notesSlide", "comments")


def extract_file(path: Path) -> Extraction:
    with open_package(path) as package:
        return Extraction(join_text(_read_presentation(package)))


def _read_presentation(package: Package) -> Iterator[str]:
    slides = _list_slides(package)
    for slide in slides:
        yield from package.read_text(slide)
        yield from package.read_related_text(slide, _RELATIONSHIP_TYPES)
    layouts = _list_templates(package, slides, "slideLayout")
    for template in layouts + _list_templates(package, layouts, "slideMaster"):
        yield from _read_template(package, template)


def _list_slides(package: Package) -> list[str]:
    """Return the slide parts in presentation order, which their names do not follow."""
    presentation = package.get_main_part()
    slides = package.get_related_parts(presentation, "slide")
    return [
        slides[relationship_id]
        for slide_id in package.parse_part(presentation).iterfind("{*}sldIdLst/{*}sldId")
        for attribute, relationship_id in slide_id.items()
        if attribute.endswith("}id") and relationship_id in slides
    ]


def _list_templates(package: Package, parts: Iterable[str], relationship_type: str) -> list[str]:
    return sorted(
        {
            template
            for part in parts
            for template in package.get_related_parts(part, relationship_type).values()
        }
    )


def _read_template(package: Package, template: str) -> Iterator[str]:
    """Yield the text that a layout or master shows on its slides. Placeholders hold prompts."""
    for shape in package.parse_part(template).iterfind(".//{*}sp"):
        if shape.find(".//{*}ph") is None:
            for paragraph in shape.iterfind(".//{*}p"):
                yield "\n" + "".join(run.text or "" for run in paragraph.iterfind(".//{*}t"))
