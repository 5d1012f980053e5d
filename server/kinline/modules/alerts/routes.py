from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth, get_current_account
from kinline.modules.alerts import inbox
from kinline.modules.alerts.schemas import AlertListResponse, AlertResponse, AlertsQuery
from kinline.modules.alerts.service import serialize_alert

blueprint = APIBlueprint("alerts", __name__)


@blueprint.get("/alerts")
@blueprint.auth_required(account_auth)
@blueprint.input(AlertsQuery, location="query", arg_name="query")
@blueprint.output(AlertListResponse)
def list_alerts(query: AlertsQuery) -> AlertListResponse:
    return inbox.list_alerts(get_current_account(), query)


@blueprint.post("/alerts/read")
@blueprint.auth_required(account_auth)
@blueprint.output(EmptySchema, status_code=204)
def mark_all_alerts_read() -> None:
    inbox.mark_all_alerts_read(get_current_account())


@blueprint.post("/alerts/<uuid:alert_id>/read")
@blueprint.auth_required(account_auth)
@blueprint.output(AlertResponse)
def mark_alert_read(alert_id: UUID) -> AlertResponse:
    account = get_current_account()
    alert = inbox.get_authorized_alert(account, alert_id)
    inbox.mark_alert_read(account, alert)
    return serialize_alert(alert)


@blueprint.post("/alerts/<uuid:alert_id>/acknowledge")
@blueprint.auth_required(account_auth)
@blueprint.output(AlertResponse)
def acknowledge_alert(alert_id: UUID) -> AlertResponse:
    account = get_current_account()
    alert = inbox.get_authorized_alert(account, alert_id)
    inbox.acknowledge_alert(account, alert)
    return serialize_alert(alert)


@blueprint.post("/alerts/<uuid:alert_id>/resolve")
@blueprint.auth_required(account_auth)
@blueprint.output(AlertResponse)
def resolve_alert(alert_id: UUID) -> AlertResponse:
    """Resolve an emergency alert. The other kinds resolve when their cause ends."""
    account = get_current_account()
    alert = inbox.get_authorized_alert(account, alert_id)
    inbox.resolve_emergency_alert(account, alert)
    return serialize_alert(alert)
