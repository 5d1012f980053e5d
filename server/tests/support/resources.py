"""Reads and edits a phone's resources as the app does."""

from tests.support.factories import ContactBodyFactory, ReminderBodyFactory


def put_changes(client, path, **changes):
    """PUT the resource at `path` as GET returns it, with `changes` applied."""
    return client.put(path, json={**client.get(path).json, **changes})


def put_settings(client, phone, **changes):
    return put_changes(client, f"{phone.path}/settings", **changes)


def put_emergency_config(client, phone, **changes):
    return put_changes(client, f"{phone.path}/emergency", **changes)


def post_contact(client, phone, **fields):
    return client.post(f"{phone.path}/contacts", json=ContactBodyFactory(**fields))


def put_contact(client, phone, contact, **changes):
    return client.put(f"{phone.path}/contacts/{contact['id']}", json={**contact, **changes})


def post_reminder(client, phone, **fields):
    return client.post(f"{phone.path}/reminders", json=ReminderBodyFactory(**fields))


def put_reminder(client, phone, reminder, **changes):
    return client.put(f"{phone.path}/reminders/{reminder['id']}", json={**reminder, **changes})


def post_listed_number(client, phone, number, list_type, **fields):
    body = {"number": number, "listType": list_type, **fields}
    return client.post(f"{phone.path}/listed-numbers", json=body)


def list_items(client, phone, resource, **query):
    return client.get(f"{phone.path}/{resource}", query_string=query).json["items"]


def list_values(client, phone, resource, field, **query):
    return [item[field] for item in list_items(client, phone, resource, **query)]


def get_field_errors(response):
    return response.status_code, response.json.get("fields")
