"""Changes and ends memberships. Callers hold the phone's row lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import joinedload

from kinline.db import db
from kinline.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from kinline.modules.accounts.models import Account, AuthSession
from kinline.modules.accounts.service import find_account
from kinline.modules.accounts.sessions import (
    IS_LIVE_SESSION,
    publish_to_accounts,
    publish_to_session,
)
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert
from kinline.modules.alerts.service import publish_alert
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import record_audit_event
from kinline.modules.contacts.models import Contact
from kinline.modules.emergency.service import prune_emergency_recipients
from kinline.modules.members.schemas import MembershipEvent
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import (
    CAREGIVER_ROLES,
    IS_ACTIVE_MEMBER,
    Membership,
    MembershipStatus,
    Role,
)
from kinline.modules.phones.service import list_caregivers
from kinline.modules.video.termination import interrupt_video_call

IS_CURRENT_MEMBERSHIP = Membership.status != MembershipStatus.REMOVED


def list_memberships(phone_id: UUID, *conditions: ColumnElement[bool]) -> list[Membership]:
    """Return the phone's active and invited memberships that match `conditions`."""
    statement = (
        select(Membership)
        .where(Membership.phone_id == phone_id, IS_CURRENT_MEMBERSHIP, *conditions)
        .options(joinedload(Membership.account))
        .order_by(Membership.created_at)
    )
    return list(db.session.scalars(statement))


def change_member_role(access: PhoneAccess, account_id: UUID, role: Role) -> Membership:
    membership = _get_active_membership(access, account_id)
    if membership.role not in CAREGIVER_ROLES:
        raise InvalidInputError("a member with role=contact cannot change role", field="role")
    if membership.role != role:
        check_not_last_owner(membership)
        membership.role = role
        action = AuditAction.MEMBER_PROMOTED if role == Role.OWNER else AuditAction.MEMBER_DEMOTED
        record_audit_event(access, action, _get_member_name(membership))
        publish_membership(membership)
    return membership


def remove_member(access: PhoneAccess, account_id: UUID) -> None:
    is_leaving = account_id == access.account.id
    if not is_leaving and access.membership.role != Role.OWNER:
        raise ForbiddenError(f"role={access.membership.role} cannot remove another member")
    membership = _get_active_membership(access, account_id)
    check_not_last_owner(membership)
    action = AuditAction.MEMBER_LEFT if is_leaving else AuditAction.MEMBER_REMOVED
    record_audit_event(access, action, _get_member_name(membership))
    end_membership(membership)


def check_not_last_owner(membership: Membership) -> None:
    owners = list_memberships(membership.phone_id, Membership.role == Role.OWNER)
    if owners == [membership]:
        raise InvalidInputError(
            f"account is the last owner of phoneId={membership.phone_id}",
            code=ErrorCode.LAST_OWNER,
            params={"name": membership.phone.senior_name},
        )


def end_membership(membership: Membership) -> None:
    """End an invite, or a member's access together with their call and their invites."""
    membership.status = MembershipStatus.REMOVED
    if membership.account_id is not None:
        interrupt_video_call(membership.phone, only_account_id=membership.account_id)
        if membership.role in CAREGIVER_ROLES:
            prune_emergency_recipients(membership.phone)
            _end_sent_invites(membership)
            _withdraw_acknowledgements(membership)
    publish_membership(membership)


def end_contact_memberships(contact: Contact) -> None:
    for membership in list_memberships(contact.phone_id, Membership.contact_id == contact.id):
        end_membership(membership)


def publish_membership(membership: Membership) -> None:
    """Tell the phone's caregivers and the person concerned, if they have an account."""
    account_ids = [caregiver.id for caregiver in list_caregivers(membership.phone_id)]
    if account := find_account(membership.invite_email):
        account_ids.append(account.id)
    publish_to_accounts(account_ids, MembershipEvent.from_row(membership))


def publish_phone_removal(phone_id: UUID) -> None:
    """Tell each member, and each invitee who has an account, that their membership ends."""
    statement = (
        select(Membership, AuthSession.id)
        .join(Account, Account.email == Membership.invite_email)
        .join(AuthSession, AuthSession.account_id == Account.id)
        .where(Membership.phone_id == phone_id, IS_CURRENT_MEMBERSHIP, IS_LIVE_SESSION)
    )
    for membership, auth_session_id in db.session.execute(statement):
        event = MembershipEvent.from_row(membership, status=MembershipStatus.REMOVED)
        publish_to_session(auth_session_id, event)


def _end_sent_invites(membership: Membership) -> None:
    for invite in list_memberships(
        membership.phone_id, Membership.invited_by_id == membership.account_id, ~IS_ACTIVE_MEMBER
    ):
        end_membership(invite)


def _withdraw_acknowledgements(membership: Membership) -> None:
    """A former caregiver is not handling an alert, so an emergency escalates again."""
    alerts = db.session.scalars(
        update(Alert)
        .where(
            Alert.phone_id == membership.phone_id,
            Alert.acknowledged_by == membership.account_id,
            IS_UNRESOLVED,
        )
        .values(acknowledged_by=None, acknowledged_at=None, escalated_at=None)
        .returning(Alert)
    ).all()
    for alert in alerts:
        publish_alert(alert)


def _get_active_membership(access: PhoneAccess, account_id: UUID) -> Membership:
    memberships = list_memberships(access.phone.id, Membership.account_id == account_id)
    if not memberships:
        raise NotFoundError(f"member not found: accountId={account_id}")
    return memberships[0]


def _get_member_name(membership: Membership) -> str:
    return membership.account.display_name if membership.account else membership.invite_email
