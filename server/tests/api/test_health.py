def test_health_identifies_the_service(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json()["service"] == "ninefold"
