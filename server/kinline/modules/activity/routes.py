from apiflask import APIBlueprint

from kinline.modules.accounts.auth import account_auth
from kinline.modules.activity import service
from kinline.modules.activity.schemas import ActivityQuery, ActivityResponse
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES

blueprint = APIBlueprint("activity", __name__)


@blueprint.get("/phones/<uuid:phone_id>/activity")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(ActivityQuery, location="query", arg_name="query")
@blueprint.output(ActivityResponse)
def get_activity(access: PhoneAccess, query: ActivityQuery) -> ActivityResponse:
    return service.get_activity(access.phone, query.days)
