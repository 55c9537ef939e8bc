"""The suite's apps and their item types, which are the same for every organisation."""

from enum import StrEnum

from ninefold.accounts.models import Role


class AppId(StrEnum):
    """The apps, in catalogue order."""

    MAIL = "mail"
    CHAT = "chat"
    INTRANET = "intranet"
    DOCS = "docs"
    SHEETS = "sheets"
    SLIDES = "slides"
    FILES = "files"
    MEETINGS = "meetings"
    TRAINING = "training"
    MAIL_ADMIN = "mailAdmin"


class AppCategory(StrEnum):
    COMMUNICATION = "communication"
    CONTENT = "content"
    COLLABORATION = "collaboration"
    ADMIN = "admin"


class ItemType(StrEnum):
    MESSAGE = "message"
    FILE = "file"
    POST = "post"
    DOCUMENT = "document"
    SPREADSHEET = "spreadsheet"
    PRESENTATION = "presentation"
    IMAGE = "image"
    EVENT = "event"
    RECORDING = "recording"
    COURSE = "course"
    MAILBOX = "mailbox"
    POLICY = "policy"


CATEGORY_BY_APP: dict[AppId, AppCategory] = {
    AppId.MAIL: AppCategory.COMMUNICATION,
    AppId.CHAT: AppCategory.COMMUNICATION,
    AppId.INTRANET: AppCategory.COMMUNICATION,
    AppId.DOCS: AppCategory.CONTENT,
    AppId.SHEETS: AppCategory.CONTENT,
    AppId.SLIDES: AppCategory.CONTENT,
    AppId.FILES: AppCategory.COLLABORATION,
    AppId.MEETINGS: AppCategory.COLLABORATION,
    AppId.TRAINING: AppCategory.COLLABORATION,
    AppId.MAIL_ADMIN: AppCategory.ADMIN,
}

ITEM_TYPES_BY_APP: dict[AppId, tuple[ItemType, ...]] = {
    AppId.MAIL: (ItemType.MESSAGE, ItemType.FILE),
    AppId.CHAT: (ItemType.MESSAGE, ItemType.FILE),
    AppId.INTRANET: (ItemType.POST,),
    AppId.DOCS: (ItemType.DOCUMENT,),
    AppId.SHEETS: (ItemType.SPREADSHEET,),
    AppId.SLIDES: (ItemType.PRESENTATION,),
    AppId.FILES: (ItemType.FILE, ItemType.IMAGE),
    AppId.MEETINGS: (ItemType.EVENT, ItemType.RECORDING),
    AppId.TRAINING: (ItemType.EVENT, ItemType.COURSE),
    AppId.MAIL_ADMIN: (ItemType.MAILBOX, ItemType.POLICY),
}


def is_admin_only(app_id: AppId) -> bool:
    return CATEGORY_BY_APP[app_id] == AppCategory.ADMIN


def list_app_ids(role: Role) -> list[AppId]:
    """Return the apps that a member with `role` may use, in catalogue order."""
    return [app_id for app_id in AppId if role == Role.ADMIN or not is_admin_only(app_id)]
