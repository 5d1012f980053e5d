from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from kinline.clock import get_current_time
from kinline.db import db
from kinline.emails import commit_and_send_email
from kinline.errors import ErrorCode, InvalidInputError, NotFoundError
from kinline.modules.accounts.models import Account
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import record_audit_event
from kinline.modules.contacts.models import Contact
from kinline.modules.emergency.service import add_emergency_recipient
from kinline.modules.invites.messages import render_invite_email
from kinline.modules.invites.schemas import InviteRequest, InviteResponse
from kinline.modules.members.service import end_membership, list_memberships, publish_membership
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import CAREGIVER_ROLES, Membership, MembershipStatus, Role
from kinline.modules.phones.service import get_phone_row, lock_phone

INVITE_LIFETIME = timedelta(days=7)
MAX_MEMBERSHIP_COUNT = 50


def create_invite(access: PhoneAccess, body: InviteRequest) -> Membership:
    """Inviting an address again replaces its open invite."""
    contact_id = _validate_contact(access, body.contact_id) if body.role == Role.CONTACT else None
    memberships = list_memberships(access.phone.id)
    invite = next((row for row in memberships if row.invite_email == body.email), None)
    if invite and invite.status == MembershipStatus.ACTIVE:
        raise InvalidInputError(
            "email belongs to a member of the phone", code=ErrorCode.ALREADY_MEMBER, field="email"
        )
    if invite is None and len(memberships) >= MAX_MEMBERSHIP_COUNT:
        raise InvalidInputError(
            f"Membership limit reached: limit={MAX_MEMBERSHIP_COUNT}",
            code=ErrorCode.ITEM_LIMIT_REACHED,
            params={"limit": str(MAX_MEMBERSHIP_COUNT)},
        )

    invite = invite or Membership(
        phone_id=access.phone.id, invite_email=body.email, status=MembershipStatus.INVITED
    )
    invite.role = body.role
    invite.contact_id = contact_id
    db.session.add(invite)
    record_audit_event(access, AuditAction.MEMBER_INVITED, body.email)
    _send_invite(access, invite)
    return invite


def resend_invite(access: PhoneAccess, invite_id: UUID) -> Membership:
    invite = _get_sent_invite(access, invite_id)
    _send_invite(access, invite)
    return invite


def revoke_invite(access: PhoneAccess, invite_id: UUID) -> None:
    invite = _get_sent_invite(access, invite_id)
    record_audit_event(access, AuditAction.INVITE_REVOKED, invite.invite_email)
    end_membership(invite)


def list_received_invites(account: Account) -> list[InviteResponse]:
    invites = db.session.scalars(
        _select_received_invites(account)
        .where(Membership.invite_expires_at > get_current_time())
        .options(joinedload(Membership.phone), joinedload(Membership.invited_by))
        .order_by(Membership.created_at.desc())
    )
    return [
        InviteResponse.from_row(
            invite,
            senior_name=invite.phone.senior_name,
            inviter_name=invite.invited_by.display_name if invite.invited_by else None,
        )
        for invite in invites
    ]


def accept_invite(account: Account, invite_id: UUID) -> Membership:
    invite = _lock_received_invite(account, invite_id)
    if invite.invite_expires_at is None or invite.invite_expires_at <= get_current_time():
        raise InvalidInputError("invite has expired", code=ErrorCode.INVITE_EXPIRED)
    invite.account = account
    invite.status = MembershipStatus.ACTIVE
    invite.invite_expires_at = None
    if invite.role in CAREGIVER_ROLES:
        add_emergency_recipient(invite.phone, account.id)
    access = PhoneAccess(invite.phone, account, invite)
    record_audit_event(access, AuditAction.MEMBER_JOINED, account.display_name)
    publish_membership(invite)
    return invite


def decline_invite(account: Account, invite_id: UUID) -> None:
    end_membership(_lock_received_invite(account, invite_id))


def _validate_contact(access: PhoneAccess, contact_id: UUID | None) -> UUID:
    contact = db.session.get(Contact, contact_id) if contact_id else None
    if contact is None or contact.phone_id != access.phone.id or not contact.can_video_call:
        raise InvalidInputError(
            "contactId must be an unblocked contact of the phone with videoAllowed=true",
            code=ErrorCode.VIDEO_NOT_ALLOWED,
            field="contactId",
        )
    return contact.id


def _send_invite(access: PhoneAccess, invite: Membership) -> None:
    invite.invited_by_id = access.account.id
    invite.invite_expires_at = get_current_time() + INVITE_LIFETIME
    publish_membership(invite)
    commit_and_send_email(render_invite_email(access, invite))


def _get_sent_invite(access: PhoneAccess, invite_id: UUID) -> Membership:
    invite = get_phone_row(Membership, invite_id, access.phone)
    if invite.status != MembershipStatus.INVITED:
        raise NotFoundError(f"invite not found: id={invite_id}")
    return invite


def _select_received_invites(account: Account) -> Select[Membership]:
    return select(Membership).where(
        Membership.invite_email == account.email, Membership.status == MembershipStatus.INVITED
    )


def _lock_received_invite(account: Account, invite_id: UUID) -> Membership:
    """The invite is read again under the phone's lock, since it may be revoked meanwhile."""
    statement = _select_received_invites(account).where(Membership.id == invite_id)
    if phone_id := db.session.scalar(statement.with_only_columns(Membership.phone_id)):
        lock_phone(phone_id)
    invite = db.session.scalar(statement)
    if invite is None:
        raise NotFoundError(f"invite not found: id={invite_id}")
    return invite
