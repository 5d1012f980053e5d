"""The operator's commands for emergency subscriptions."""

from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from kinline.db import commit_transaction, db
from kinline.errors import ApiError
from kinline.modules.emergency.service import get_emergency_config, set_subscription_number
from kinline.modules.phones.models import IS_ACTIVE_CAREGIVER, ManagedPhone, Membership
from kinline.modules.phones.service import lock_phone
from kinline.phone_numbers import parse_number
from kinline.schemas import normalize_text

subscription_commands = AppGroup("subscription", help="Manage emergency subscriptions.")


@subscription_commands.command("list")
@click.argument("email")
def list_subscriptions(email: str) -> None:
    """Print the id, name and subscription number of each phone of the caregiver EMAIL."""
    phones = db.session.scalars(
        select(ManagedPhone)
        .join(Membership)
        .where(Membership.invite_email == email.strip().lower(), IS_ACTIVE_CAREGIVER)
    )
    for phone in phones:
        number = get_emergency_config(phone).subscription_number
        click.echo(f"{phone.id}\t{phone.senior_name}\t{number or 'inactive'}")


@subscription_commands.command("activate")
@click.argument("phone_id", type=click.UUID)
@click.argument("number")
def activate_subscription(phone_id: UUID, number: str) -> None:
    """Activate the subscription of PHONE_ID, with the service's telephone NUMBER."""
    _save_subscription(phone_id, normalize_text(number))


@subscription_commands.command("deactivate")
@click.argument("phone_id", type=click.UUID)
def deactivate_subscription(phone_id: UUID) -> None:
    """Deactivate the subscription of PHONE_ID."""
    _save_subscription(phone_id, None)


def _save_subscription(phone_id: UUID, number_text: str | None) -> None:
    try:
        phone = lock_phone(phone_id)
        number = None if number_text is None else parse_number(number_text, phone.region_code).e164
    except ApiError as error:
        raise click.ClickException(str(error)) from error
    set_subscription_number(phone, number)
    commit_transaction()
    click.echo(f"{phone.senior_name}: {number or 'inactive'}")
