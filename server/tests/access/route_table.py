"""Every route, grouped by who may call it."""

PUBLIC_ROUTES = [
    "GET /health",
    "GET /health/metrics",
    "GET /health/ready",
    "GET /openapi.json",
    "POST /auth/code",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/register",
    "POST /device/register",
]
ACCOUNT_ROUTES = [
    "GET /account",
    "PUT /account",
    "DELETE /account",
    "GET /account/channels",
    "POST /account/media",
    "PUT /account/password",
    "POST /account/push-tokens",
    "POST /account/test-alert",
    "GET /alerts",
    "POST /alerts/read",
    "POST /auth/logout",
    "POST /auth/logout-all",
    "POST /auth/refresh",
    "GET /invites",
    "GET /maps",
    "GET /maps/{file_name}",
    "GET /phones",
    "POST /phones/pair",
    "GET /time-zones",
]
DEVICE_ROUTES = [
    "POST /device/calls",
    "PUT /device/calls/{call_id}",
    "GET /device/commands",
    "PUT /device/commands/{command_id}",
    "GET /device/config",
    "POST /device/heartbeat",
    "POST /device/reminders/{reminder_id}/occurrences",
    "POST /device/telemetry",
]
UNPAIRED_DEVICE_ROUTES = ["POST /device/pairing-code"]
INVITEE_ROUTES = ["POST /invites/{invite_id}/accept", "POST /invites/{invite_id}/decline"]
MEDIA_ROUTES = ["GET /media/{media_id}"]
MEMBER_ROUTES = ["GET /phones/{phone_id}", "GET /phones/{phone_id}/calls"]
CAREGIVER_ROUTES = [
    "POST /alerts/{alert_id}/acknowledge",
    "POST /alerts/{alert_id}/read",
    "POST /alerts/{alert_id}/resolve",
    "PUT /phones/{phone_id}",
    "GET /phones/{phone_id}/activity",
    "GET /phones/{phone_id}/audit-events",
    "POST /phones/{phone_id}/audit-events/{audit_event_id}/undo",
    "GET /phones/{phone_id}/commands",
    "POST /phones/{phone_id}/commands",
    "PUT /phones/{phone_id}/contact-order",
    "GET /phones/{phone_id}/contacts",
    "POST /phones/{phone_id}/contacts",
    "PUT /phones/{phone_id}/contacts/{contact_id}",
    "DELETE /phones/{phone_id}/contacts/{contact_id}",
    "GET /phones/{phone_id}/emergency",
    "PUT /phones/{phone_id}/emergency",
    "GET /phones/{phone_id}/geofences",
    "POST /phones/{phone_id}/geofences",
    "PUT /phones/{phone_id}/geofences/{geofence_id}",
    "DELETE /phones/{phone_id}/geofences/{geofence_id}",
    "POST /phones/{phone_id}/invites",
    "DELETE /phones/{phone_id}/invites/{invite_id}",
    "POST /phones/{phone_id}/invites/{invite_id}/resend",
    "GET /phones/{phone_id}/listed-numbers",
    "POST /phones/{phone_id}/listed-numbers",
    "DELETE /phones/{phone_id}/listed-numbers/{listed_number_id}",
    "POST /phones/{phone_id}/media",
    "GET /phones/{phone_id}/members",
    "GET /phones/{phone_id}/reminders",
    "POST /phones/{phone_id}/reminders",
    "PUT /phones/{phone_id}/reminders/{reminder_id}",
    "DELETE /phones/{phone_id}/reminders/{reminder_id}",
    "PUT /phones/{phone_id}/screening-suspension",
    "DELETE /phones/{phone_id}/screening-suspension",
    "GET /phones/{phone_id}/settings",
    "PUT /phones/{phone_id}/settings",
    "GET /phones/{phone_id}/summary",
    "POST /phones/{phone_id}/sync-retry",
]
OWNER_ROUTES = [
    "DELETE /phones/{phone_id}",
    "PUT /phones/{phone_id}/members/{account_id}",
    "DELETE /phones/{phone_id}/members/{account_id}",
    "POST /phones/{phone_id}/replace",
]

_NO_ACCOUNT = {"anonymous": 401, "device": 401}
_NON_MEMBERS = dict.fromkeys(["invited", "removed", "stranger"], 404)
_NO_DEVICE = dict.fromkeys(["anonymous", "owner", "comanager", "contact", *_NON_MEMBERS], 401)
_NON_INVITEES = dict.fromkeys(["owner", "comanager", "contact", "removed", "stranger"], 404)

# The status with which each route refuses each caller. A caller that is not named is admitted.
REFUSALS_BY_ROUTE = {
    route: refusals
    for routes, refusals in [
        (PUBLIC_ROUTES, {}),
        (ACCOUNT_ROUTES, _NO_ACCOUNT),
        (DEVICE_ROUTES, _NO_DEVICE),
        (UNPAIRED_DEVICE_ROUTES, _NO_DEVICE | {"device": 403}),
        (INVITEE_ROUTES, _NO_ACCOUNT | _NON_INVITEES),
        (MEDIA_ROUTES, _NON_MEMBERS | {"anonymous": 401, "contact": 404}),
        (MEMBER_ROUTES, _NO_ACCOUNT | _NON_MEMBERS),
        (CAREGIVER_ROUTES, _NO_ACCOUNT | _NON_MEMBERS | {"contact": 403}),
        (OWNER_ROUTES, _NO_ACCOUNT | _NON_MEMBERS | {"contact": 403, "comanager": 403}),
    ]
    for route in routes
}
