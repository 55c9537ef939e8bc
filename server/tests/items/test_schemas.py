import pytest

from ninefold.items.schemas import Acl
from tests.fixtures.items import build_item


def test_null_participants_are_an_empty_list():
    assert build_item(participants=None).participants == []


@pytest.mark.parametrize("field", ["emails", "sourceGroups", "directoryGroups"])
def test_null_acl_list_grants_nothing(field):
    assert build_item(acl={field: None}).acl == Acl()
