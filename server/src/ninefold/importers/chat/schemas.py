"""The fields of a Slack-format export that the importer reads."""

import json
from typing import Any, BinaryIO

from pydantic import BaseModel, ConfigDict, Field, model_validator


def read_json_array(stream: BinaryIO) -> list[Any]:
    entries = json.load(stream)
    if not isinstance(entries, list):
        raise ValueError("not a JSON array")
    return entries


class ExportModel(BaseModel):
    """Ignores unknown fields, and treats null as absent."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    @model_validator(mode="before")
    @classmethod
    def remove_null_fields(cls, data: Any) -> Any:
        if isinstance(data, dict):
            return {key: value for key, value in data.items() if value is not None}
        return data


class Profile(ExportModel):
    name: str = ""
    real_name: str = ""
    display_name: str = ""
    email: str = ""


class User(ExportModel):
    id: str
    name: str = ""
    real_name: str = ""
    deleted: bool = False
    profile: Profile = Field(default_factory=Profile)


class ConversationEntry(ExportModel):
    """An entry of channels.json, groups.json, mpims.json or dms.json."""

    id: str = Field(min_length=1)
    name: str = ""
    members: list[str] = []
    is_private: bool = False
    is_group: bool = False
    is_im: bool = False
    is_mpim: bool = False


class SharedFile(ExportModel):
    name: str = ""
    title: str = ""


class Attachment(ExportModel):
    """A link preview, or the content of an integration's message."""

    pretext: str = ""
    title: str = ""
    text: str = ""
    fallback: str = ""


class FileComment(ExportModel):
    user: str = ""


class Message(ExportModel):
    ts: str = Field(pattern=r"^\d{1,11}(\.\d+)?$")
    subtype: str = ""
    hidden: bool = False
    text: str = ""
    user: str = ""
    username: str = ""
    user_profile: Profile | None = None
    bot_profile: Profile | None = None
    comment: FileComment | None = None
    files: list[SharedFile] = []
    attachments: list[Attachment] = []
