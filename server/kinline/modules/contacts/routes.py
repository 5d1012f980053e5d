from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth
from kinline.modules.contacts import service
from kinline.modules.contacts.schemas import (
    ContactCreateRequest,
    ContactListResponse,
    ContactOrderRequest,
    ContactResponse,
    ContactUpdateRequest,
)
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES

blueprint = APIBlueprint("contacts", __name__)


@blueprint.get("/phones/<uuid:phone_id>/contacts")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(ContactListResponse)
def list_contacts(access: PhoneAccess) -> ContactListResponse:
    return service.list_contacts(access.phone)


@blueprint.post("/phones/<uuid:phone_id>/contacts")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(ContactCreateRequest, arg_name="body")
@blueprint.output(ContactResponse, status_code=201)
def create_contact(access: PhoneAccess, body: ContactCreateRequest) -> ContactResponse:
    return service.serialize_contact(service.create_contact(access, body), access.phone)


@blueprint.put("/phones/<uuid:phone_id>/contacts/<uuid:contact_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(ContactUpdateRequest, arg_name="body")
@blueprint.output(ContactResponse)
def update_contact(
    access: PhoneAccess, contact_id: UUID, body: ContactUpdateRequest
) -> ContactResponse:
    return service.serialize_contact(service.update_contact(access, contact_id, body), access.phone)


@blueprint.delete("/phones/<uuid:phone_id>/contacts/<uuid:contact_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(EmptySchema, status_code=204)
def delete_contact(access: PhoneAccess, contact_id: UUID) -> None:
    service.delete_contact(access, contact_id)


@blueprint.put("/phones/<uuid:phone_id>/contact-order")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(ContactOrderRequest, arg_name="body")
@blueprint.output(ContactListResponse)
def reorder_contacts(access: PhoneAccess, body: ContactOrderRequest) -> ContactListResponse:
    service.reorder_contacts(access, body.contact_ids)
    return service.list_contacts(access.phone)
