import pytest

from tests.sso.flow import SsoFlow


@pytest.fixture
def flow(client, session, organisation, fake_provider):
    return SsoFlow(client, session, organisation, fake_provider)
