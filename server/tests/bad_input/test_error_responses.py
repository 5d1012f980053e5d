from sqlalchemy.exc import OperationalError


def test_rate_limit_has_retry_after_and_the_error_shape(anonymous_client):
    for _ in range(6):
        response = anonymous_client.post("/auth/code", json={"email": "maya@example.com"})

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0
    assert response.json.keys() == {"code", "message"}
    assert response.json["code"] == "rateLimited"


def test_connection_lost_at_commit_is_service_unavailable(owner_client, monkeypatch):
    def fail_commit():
        raise OperationalError("COMMIT", None, ConnectionResetError())

    monkeypatch.setattr("kinline.db.commit_transaction", fail_commit)

    response = owner_client.post("/auth/refresh")

    assert (response.status_code, response.json["code"]) == (503, "serviceUnavailable")
