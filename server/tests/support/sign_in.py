"""Signs in through the public routes, reading one-time codes from the outbox."""

import re

from tests.support.clients import TokenClient

EMAIL = "maya@example.com"
PASSWORD = "correct horse"


def request_code(app, outbox, email=EMAIL):
    app.test_client().post("/auth/code", json={"email": email})
    return re.search(r"\b\d{6}\b", outbox.list_messages()[0].text).group()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def post_registration(app, code, **fields):
    body = {"email": EMAIL, "code": code, "displayName": "Maya", "password": PASSWORD, **fields}
    return app.test_client().post("/auth/register", json=body)


def register_account(app, outbox, **fields):
    response = post_registration(app, request_code(app, outbox), **fields)
    return TokenClient(app, response.json["token"])


def post_login(app, **fields):
    return app.test_client().post("/auth/login", json={"email": EMAIL, **fields})


def create_session_client(app):
    return TokenClient(app, post_login(app, password=PASSWORD).json["token"])
