"""Reads the demo's data files and the test logins."""

import json
from pathlib import Path
from typing import Any

import yaml

from dev.demo.schemas import DemoItem, DemoOrganisation, DemoPerson
from ninefold.catalogue.apps import AppId

DATA_DIRECTORY = Path(__file__).parent / "data"


def _read_yaml(relative_path: str) -> Any:
    return yaml.safe_load((DATA_DIRECTORY / relative_path).read_bytes())


def read_items(app_id: AppId) -> list[DemoItem]:
    return [DemoItem.model_validate(entry) for entry in _read_yaml(f"items/{app_id}.yaml")]


TEST_LOGINS = json.loads((Path(__file__).parents[1] / "test-logins.json").read_bytes())
TEST_ACCOUNTS = {key: DemoPerson(**account) for key, account in TEST_LOGINS["accounts"].items()}
ORGANISATION = DemoOrganisation.model_validate(_read_yaml("organisation.yaml"))
PEOPLE_BY_HANDLE = {
    person.handle: person
    for people in (TEST_ACCOUNTS.values(), ORGANISATION.colleagues, ORGANISATION.external_contacts)
    for person in people
}
