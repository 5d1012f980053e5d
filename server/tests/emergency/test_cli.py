from uuid import uuid4


def run_subscription_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["subscription", *arguments])


def get_subscription(client, phone):
    config = client.get(f"{phone.path}/emergency").json
    return config["subscriptionActive"], config["subscriptionNumber"]


def test_activate_stores_the_number_in_e164(app, owner_client, phone):
    run_subscription_command(app, "activate", phone.id, "(202) 555-0100")

    assert get_subscription(owner_client, phone) == (True, "+12025550100")


def test_activate_queues_a_settings_sync(app, phone):
    run_subscription_command(app, "activate", phone.id, "+12025550100")

    commands = phone.device_client.get("/device/commands").json["items"]
    assert [command["kind"] for command in commands] == ["syncSettings"]


def test_deactivate_clears_the_number(app, owner_client, phone):
    run_subscription_command(app, "activate", phone.id, "+12025550100")

    run_subscription_command(app, "deactivate", phone.id)

    assert get_subscription(owner_client, phone) == (False, None)


def test_activate_reports_an_invalid_number(app, phone):
    result = run_subscription_command(app, "activate", phone.id, "555-0100")

    assert result.exit_code == 1
    assert "numberMissingAreaCode" in result.output


def test_activate_reports_an_unknown_phone(app):
    result = run_subscription_command(app, "activate", str(uuid4()), "+12025550100")

    assert result.exit_code == 1
    assert "phone not found" in result.output


def test_list_prints_the_phones_of_a_caregiver(app, owner_client, phone):
    result = run_subscription_command(app, "list", owner_client.email.upper())

    assert result.output == f"{phone.id}\tRose\tinactive\n"
