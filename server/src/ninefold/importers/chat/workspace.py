"""Reads the users and conversations of a Slack-format export."""

import unicodedata
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import TypeVar

from ninefold.errors import InvalidInputError
from ninefold.importers.chat.schemas import ConversationEntry, ExportModel, User, read_json_array
from ninefold.importers.errors import describe_error
from ninefold.importers.records import ImportedPerson, InputFile

ModelT = TypeVar("ModelT", bound=ExportModel)

_USER_LIST = "users.json"
_PUBLIC_CHANNEL_LIST = "channels.json"
_DIRECT_MESSAGE_LISTS = ("mpims.json", "dms.json")
# The public list is first, so that a conversation which is also in a private list is private.
CONVERSATION_LISTS = (_PUBLIC_CHANNEL_LIST, "groups.json", *_DIRECT_MESSAGE_LISTS)


@dataclass(frozen=True)
class Conversation:
    """A channel or a direct conversation. Only the latter has `participants`."""

    id: str
    directory_name: str
    title: str
    is_private: bool
    member_emails: Sequence[str]
    participants: Sequence[ImportedPerson]

    @property
    def external_id_prefix(self) -> str:
        return f"{self.id}:"


class Workspace:
    """The lists at the root of an export. Raises InvalidInputError if one is malformed."""

    def __init__(self, root_files_by_name: Mapping[str, InputFile]) -> None:
        users = _read_list(root_files_by_name.get(_USER_LIST), User)
        self._users_by_id = {user.id: user for user in users}
        self.conversations_by_id = {
            entry.id: self._build_conversation(entry, list_name)
            for list_name in CONVERSATION_LISTS
            for entry in _read_list(root_files_by_name.get(list_name), ConversationEntry)
        }
        self._conversations_by_directory: dict[str, list[Conversation]] = defaultdict(list)
        for conversation in self.conversations_by_id.values():
            key = _normalise_directory_name(conversation.directory_name)
            self._conversations_by_directory[key].append(conversation)

    def find_conversation(self, directory_name: str) -> Conversation | None:
        """Return None unless exactly one conversation is stored in `directory_name`."""
        matches = self._conversations_by_directory[_normalise_directory_name(directory_name)]
        return matches[0] if len(matches) == 1 else None

    def find_person(self, user_id: str) -> ImportedPerson | None:
        user = self._users_by_id.get(user_id)
        if user is None:
            return None
        name = user.profile.real_name or user.real_name or user.profile.display_name or user.name
        return ImportedPerson(name, user.profile.email)

    def _build_conversation(self, entry: ConversationEntry, list_name: str) -> Conversation:
        is_direct = list_name in _DIRECT_MESSAGE_LISTS or entry.is_im or entry.is_mpim
        is_public = list_name == _PUBLIC_CHANNEL_LIST and not (entry.is_private or entry.is_group)
        people = list(filter(None, map(self.find_person, entry.members))) if is_direct else []
        direct_title = ", ".join(person.name for person in people) or "Direct message"
        members = filter(None, map(self._users_by_id.get, entry.members))
        return Conversation(
            id=entry.id,
            directory_name=entry.name or entry.id,
            title=direct_title if is_direct else f"#{entry.name}",
            is_private=is_direct or not is_public,
            # A deactivated account's address may since have been given to someone else.
            member_emails=[member.profile.email for member in members if not member.deleted],
            participants=people,
        )


def _normalise_directory_name(name: str) -> str:
    # macOS stores names decomposed, and ignores their case.
    return unicodedata.normalize("NFC", name).casefold()


def _read_list(file: InputFile | None, model: type[ModelT]) -> list[ModelT]:
    if file is None:
        return []
    try:
        with file.open_stream() as stream:
            return [model.model_validate(entry) for entry in read_json_array(stream)]
    except Exception as error:  # Archives, JSON and validation each have their own error types.
        raise InvalidInputError(f"{file.name} cannot be read: {describe_error(error)}") from error
