"""The file formats that the server knows, by extension and by MIME type."""

import mimetypes
from dataclasses import dataclass
from enum import Enum, auto
from pathlib import PurePosixPath


class FileKind(Enum):
    DOCUMENT = auto()
    SPREADSHEET = auto()
    PRESENTATION = auto()
    IMAGE = auto()
    OTHER = auto()


@dataclass(frozen=True)
class FileFormat:
    mime_type: str
    kind: FileKind = FileKind.OTHER
    # A module of `ninefold.media.extraction`. Without one, only the file's name is indexed.
    extractor: str | None = None
    extensions: tuple[str, ...] = ()


_UNKNOWN_MIME_TYPE = "application/octet-stream"
_OOXML = "application/vnd.openxmlformats-officedocument"
_ODF = "application/vnd.oasis.opendocument"
_WORD = "application/vnd.ms-word"
_EXCEL = "application/vnd.ms-excel"
_POWERPOINT = "application/vnd.ms-powerpoint"

_FORMATS = (
    FileFormat(f"{_OOXML}.wordprocessingml.document", FileKind.DOCUMENT, "docx", (".docx",)),
    FileFormat(f"{_OOXML}.wordprocessingml.template", FileKind.DOCUMENT, "docx", (".dotx",)),
    FileFormat(f"{_WORD}.document.macroenabled.12", FileKind.DOCUMENT, "docx", (".docm",)),
    FileFormat(f"{_ODF}.text", FileKind.DOCUMENT, "odf", (".odt",)),
    FileFormat("application/msword", FileKind.DOCUMENT, None, (".doc",)),
    FileFormat("application/rtf", FileKind.DOCUMENT, None, (".rtf",)),
    FileFormat(f"{_OOXML}.spreadsheetml.sheet", FileKind.SPREADSHEET, "xlsx", (".xlsx",)),
    FileFormat(f"{_OOXML}.spreadsheetml.template", FileKind.SPREADSHEET, "xlsx", (".xltx",)),
    FileFormat(f"{_EXCEL}.sheet.macroenabled.12", FileKind.SPREADSHEET, "xlsx", (".xlsm",)),
    FileFormat(_EXCEL, FileKind.SPREADSHEET, "xls", (".xls",)),
    FileFormat(f"{_ODF}.spreadsheet", FileKind.SPREADSHEET, "ods", (".ods",)),
    FileFormat("text/csv", FileKind.SPREADSHEET, "csv", (".csv",)),
    FileFormat("text/tab-separated-values", FileKind.SPREADSHEET, "csv", (".tsv",)),
    FileFormat(f"{_OOXML}.presentationml.presentation", FileKind.PRESENTATION, "pptx", (".pptx",)),
    FileFormat(f"{_OOXML}.presentationml.slideshow", FileKind.PRESENTATION, "pptx", (".ppsx",)),
    FileFormat(
        f"{_POWERPOINT}.presentation.macroenabled.12", FileKind.PRESENTATION, "pptx", (".pptm",)
    ),
    FileFormat(f"{_ODF}.presentation", FileKind.PRESENTATION, "odf", (".odp",)),
    FileFormat(_POWERPOINT, FileKind.PRESENTATION, None, (".ppt",)),
    FileFormat("image/jpeg", FileKind.IMAGE, "image", (".jpg", ".jpeg")),
    FileFormat("image/png", FileKind.IMAGE, "image", (".png",)),
    FileFormat("image/gif", FileKind.IMAGE, "image", (".gif",)),
    FileFormat("image/webp", FileKind.IMAGE, "image", (".webp",)),
    FileFormat("image/bmp", FileKind.IMAGE, "image", (".bmp",)),
    FileFormat("image/tiff", FileKind.IMAGE, "image", (".tif", ".tiff")),
    FileFormat("image/heic", FileKind.IMAGE, None, (".heic",)),
    FileFormat("image/svg+xml", FileKind.IMAGE, None, (".svg",)),
    FileFormat("application/pdf", FileKind.OTHER, "pdf", (".pdf",)),
    FileFormat("text/plain", FileKind.OTHER, "txt", (".txt", ".text", ".log")),
    FileFormat("text/markdown", FileKind.OTHER, "markdown", (".md", ".markdown")),
    FileFormat("text/html", FileKind.OTHER, "html", (".html", ".htm", ".xhtml")),
)
_FORMATS_BY_MIME_TYPE = {file_format.mime_type: file_format for file_format in _FORMATS}
_FORMATS_BY_EXTENSION = {
    extension: file_format for file_format in _FORMATS for extension in file_format.extensions
}


def get_file_format(file_name: str, declared_mime_type: str | None = None) -> FileFormat:
    """Return the format of the extension of `file_name`, or else of `declared_mime_type`."""
    extension = PurePosixPath(file_name.strip()).suffix.lower()
    return (
        _FORMATS_BY_EXTENSION.get(extension)
        or _FORMATS_BY_MIME_TYPE.get((declared_mime_type or "").partition(";")[0].strip().lower())
        or FileFormat(mimetypes.types_map.get(extension, _UNKNOWN_MIME_TYPE))
    )


def get_file_kind(file_name: str) -> FileKind:
    return get_file_format(file_name).kind


def has_known_extension(file_name: str) -> bool:
    return get_file_format(file_name).mime_type != _UNKNOWN_MIME_TYPE
