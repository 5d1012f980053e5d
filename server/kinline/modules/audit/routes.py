from apiflask import APIBlueprint

from kinline.modules.accounts.auth import account_auth
from kinline.modules.audit import service
from kinline.modules.audit.schemas import AuditEventListResponse
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES
from kinline.pagination import PageQuery

blueprint = APIBlueprint("audit", __name__)


@blueprint.get("/phones/<uuid:phone_id>/audit-events")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(AuditEventListResponse)
def list_audit_events(access: PhoneAccess, query: PageQuery) -> AuditEventListResponse:
    return service.list_audit_events(access.phone, query.cursor)
