"""The default catalogue: companion apps that work with self-hosted servers."""

from dataclasses import dataclass

from ninefold.catalogue.apps import AppId
from ninefold.catalogue.schemas import AppLinks


@dataclass(frozen=True)
class CompanionApp:
    scheme: str
    app_store_id: int
    android_package: str


OUTLOOK = CompanionApp("ms-outlook", 951937596, "com.microsoft.office.outlook")
MATTERMOST = CompanionApp("mattermost", 1257222717, "com.mattermost.rn")
WORDPRESS = CompanionApp("wordpress", 335703880, "org.wordpress.android")
ONLYOFFICE = CompanionApp("oodocuments", 944896972, "com.onlyoffice.documents")
NEXTCLOUD = CompanionApp("nextcloud", 1125420102, "com.nextcloud.client")
JITSI_MEET = CompanionApp("org.jitsi.meet", 1165103905, "org.jitsi.meet")
MOODLE = CompanionApp("moodlemobile", 633359593, "com.moodle.moodlemobile")

APP_STORE_URL = "https://apps.apple.com/app/id{}"
PLAY_STORE_URL = "https://play.google.com/store/apps/details?id={}"


def build_default_catalogue(domain: str) -> dict[AppId, AppLinks]:
    return {
        AppId.MAIL: _build_links("Mail", f"mail.{domain}", OUTLOOK),
        AppId.CHAT: _build_links("Team Chat", f"chat.{domain}", MATTERMOST),
        AppId.INTRANET: _build_links("Intranet", f"intranet.{domain}", WORDPRESS),
        AppId.DOCS: _build_links("Documents", f"office.{domain}", ONLYOFFICE),
        AppId.SHEETS: _build_links("Spreadsheets", f"office.{domain}", ONLYOFFICE),
        AppId.SLIDES: _build_links("Presentations", f"office.{domain}", ONLYOFFICE),
        AppId.FILES: _build_links("Files", f"files.{domain}", NEXTCLOUD),
        AppId.MEETINGS: _build_links("Meetings", f"meet.{domain}", JITSI_MEET),
        AppId.TRAINING: _build_links("Training", f"training.{domain}", MOODLE),
        AppId.MAIL_ADMIN: _build_links("Mail Admin", f"mailadmin.{domain}", None),
    }


def _build_links(name: str, web_host: str, companion: CompanionApp | None) -> AppLinks:
    return AppLinks(
        name=name,
        deep_link_scheme=companion.scheme if companion else None,
        ios_store_url=APP_STORE_URL.format(companion.app_store_id) if companion else None,
        android_store_url=PLAY_STORE_URL.format(companion.android_package) if companion else None,
        web_url=f"https://{web_host}",
    )
