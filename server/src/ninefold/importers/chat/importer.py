"""Imports a Slack-format export, one item a message."""

from collections import defaultdict
from collections.abc import Iterator
from functools import partial
from pathlib import PurePosixPath

from ninefold.errors import InvalidInputError
from ninefold.importers.chat.export import list_export_files
from ninefold.importers.chat.messages import read_messages
from ninefold.importers.chat.workspace import CONVERSATION_LISTS, Workspace
from ninefold.importers.records import (
    FailedRecord,
    ImportInput,
    InputFile,
    PrivateGroup,
    ReadOptions,
    SkippedRecord,
)


def list_chat_inputs(options: ReadOptions) -> Iterator[ImportInput | PrivateGroup | SkippedRecord]:
    files_by_directory: dict[PurePosixPath, dict[str, InputFile]] = defaultdict(dict)
    for entry in list_export_files(options.path):
        path = PurePosixPath(entry.name)
        if not isinstance(entry, InputFile):
            yield entry
        elif path.suffix.lower() == ".json":
            files_by_directory[path.parent][path.name.lower()] = entry

    root = _find_root(files_by_directory, options)
    workspace = Workspace(files_by_directory[root])
    workspace_signature = " ".join(file.signature for file in files_by_directory[root].values())
    exported_at = min(file.modified_at for file in files_by_directory[root].values())
    yield from (
        PrivateGroup(
            conversation.id,
            conversation.member_emails,
            conversation.external_id_prefix,
            exported_at,
        )
        for conversation in workspace.conversations_by_id.values()
        if conversation.is_private
    )
    for directory, files_by_name in files_by_directory.items():
        if directory == root or directory.parent != root:
            continue
        conversation = workspace.find_conversation(directory.name)
        if conversation is None:
            yield FailedRecord(f"{directory}/", "not listed as exactly one conversation")
            continue
        for file in files_by_name.values():
            reader = partial(read_messages, file.name, conversation, workspace, options.base_url)
            yield ImportInput(file, reader, context_signature=workspace_signature)


def _find_root(
    files_by_directory: dict[PurePosixPath, dict[str, InputFile]], options: ReadOptions
) -> PurePosixPath:
    """Return the directory with the conversation lists. Archivers often add a level above it."""
    roots = [
        directory
        for directory, files_by_name in files_by_directory.items()
        if not files_by_name.keys().isdisjoint(CONVERSATION_LISTS)
    ]
    if len(roots) != 1:
        raise InvalidInputError(
            f"{options.path} must hold one Slack-format export, "
            f"but has {len(roots)} directories with a channels.json"
        )
    return roots[0]
