import pytest


@pytest.fixture
def save_search(client, member):
    def post_saved_search(name="Budget", caller=member, **fields):
        body = {"name": name, "query": "budget"} | fields
        return client.post("/saved-searches", json=body, headers=caller.headers)

    return post_saved_search
