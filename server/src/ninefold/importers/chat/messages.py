"""Turns one day of a conversation into items."""

import re
from collections.abc import Iterator
from datetime import UTC, datetime
from functools import partial
from typing import BinaryIO
from xml.sax.saxutils import unescape

from rich.emoji import Emoji

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.importers.chat.schemas import Message, Profile, read_json_array
from ninefold.importers.chat.workspace import Conversation, Workspace
from ninefold.importers.errors import describe_error
from ninefold.importers.records import FailedRecord, ImportedItem, ImportedPerson, Record

_NOTICE_SUBTYPE = re.compile(
    r"(channel|group)_(join|leave|archive|unarchive|name|convert_to_\w+)"
    r"|bot_(add|remove|enable|disable)|(un)?pinned_item|tombstone|message_(changed|deleted)"
)
# Mentions and links are written <target> or <target|label>.
_REFERENCE = re.compile(r"<([^<>|]+)(?:\|([^<>]*))?>")


def read_messages(
    file_name: str,
    conversation: Conversation,
    workspace: Workspace,
    base_url: str | None,
    stream: BinaryIO,
) -> Iterator[Record]:
    for number, entry in enumerate(read_json_array(stream), start=1):
        try:
            message = Message.model_validate(entry)
        except ValueError as error:
            yield FailedRecord(f"{file_name}, message {number}", describe_error(error))
            continue
        body = _build_body(message, workspace)
        if message.hidden or _NOTICE_SUBTYPE.fullmatch(message.subtype) or not body:
            continue
        yield ImportedItem(
            external_id=conversation.external_id_prefix + message.ts,
            app_id=AppId.CHAT,
            type=ItemType.MESSAGE,
            title=conversation.title,
            body=body,
            owner=_get_author(message, workspace),
            participants=conversation.participants,
            modified_at=datetime.fromtimestamp(float(message.ts), UTC),
            web_url=_build_permalink(base_url, conversation, message),
            private_group=conversation.id if conversation.is_private else None,
        )


def _get_author(message: Message, workspace: Workspace) -> ImportedPerson:
    """Return the author. Integrations and guests from other workspaces are not in users.json."""
    user_id = message.comment.user if message.comment else message.user
    profile = message.user_profile or message.bot_profile or Profile()
    unlisted_name = message.username or profile.real_name or profile.name
    return workspace.find_person(user_id) or ImportedPerson(unlisted_name)


def _build_body(message: Message, workspace: Workspace) -> str:
    texts = [message.text]
    for file in message.files:
        texts += [file.title, file.name]
    for attachment in message.attachments:
        attachment_texts = [attachment.pretext, attachment.title, attachment.text]
        texts += attachment_texts if any(attachment_texts) else [attachment.fallback]
    markup = "\n".join(dict.fromkeys(filter(None, texts)))
    text = _REFERENCE.sub(partial(_render_reference, workspace), markup)
    return Emoji.replace(unescape(text)).strip()


def _render_reference(workspace: Workspace, match: re.Match[str]) -> str:
    target, label = match.groups(default="")
    sigil, identifier = target[0], target[1:]
    if sigil == "@":
        person = workspace.find_person(identifier)
        return f"@{person.name if person else label or identifier}"
    if sigil == "#":
        return _render_channel_mention(workspace.conversations_by_id.get(identifier), label)
    if sigil == "!":
        return label or f"@{identifier}"
    return label or target.removeprefix("mailto:")


def _render_channel_mention(channel: Conversation | None, label: str) -> str:
    # As in Slack, a mention does not reveal the name of a private channel.
    if channel is None:
        return f"#{label or 'private-channel'}"
    return "#private-channel" if channel.is_private else channel.title


def _build_permalink(
    base_url: str | None, conversation: Conversation, message: Message
) -> str | None:
    if base_url is None:
        return None
    return f"{base_url.rstrip('/')}/archives/{conversation.id}/p{message.ts.replace('.', '')}"
