"""Connects every module's routes, socket handlers, signal receivers and tasks to the app."""

from apiflask import APIFlask

from kinline.jobs import celery_app
from kinline.modules.accounts.routes import blueprint as auth_blueprint
from kinline.modules.activity.routes import blueprint as activity_blueprint
from kinline.modules.alerts.routes import blueprint as alerts_blueprint
from kinline.modules.audit.routes import blueprint as audit_blueprint
from kinline.modules.calls.routes import blueprint as calls_blueprint
from kinline.modules.calls.service import emergency_dialed
from kinline.modules.commands.routes import blueprint as commands_blueprint
from kinline.modules.contacts.routes import blueprint as contacts_blueprint
from kinline.modules.contacts.service import video_access_revoked
from kinline.modules.device_config.routes import blueprint as device_config_blueprint
from kinline.modules.devices.admission import release_routine_slot
from kinline.modules.devices.routes import blueprint as devices_blueprint
from kinline.modules.emergency.cli import subscription_commands
from kinline.modules.emergency.routes import blueprint as emergency_blueprint
from kinline.modules.geofences.routes import blueprint as geofences_blueprint
from kinline.modules.health.routes import blueprint as health_blueprint
from kinline.modules.invites.routes import blueprint as invites_blueprint
from kinline.modules.listed_numbers.routes import blueprint as listed_numbers_blueprint
from kinline.modules.maps.routes import blueprint as maps_blueprint
from kinline.modules.media.routes import blueprint as media_blueprint
from kinline.modules.members.routes import blueprint as members_blueprint
from kinline.modules.members.service import end_contact_memberships
from kinline.modules.notifications.routes import blueprint as notifications_blueprint
from kinline.modules.overview.routes import blueprint as overview_blueprint
from kinline.modules.pairing.routes import blueprint as pairing_blueprint
from kinline.modules.profile.routes import blueprint as profile_blueprint
from kinline.modules.reminders.routes import blueprint as reminders_blueprint
from kinline.modules.settings.routes import blueprint as settings_blueprint
from kinline.modules.sockets.handlers import register_connection_handler
from kinline.modules.telemetry.routes import blueprint as telemetry_blueprint
from kinline.modules.video.handlers import register_video_handlers
from kinline.modules.video.termination import interrupt_video_call

BLUEPRINTS = (
    activity_blueprint,
    alerts_blueprint,
    audit_blueprint,
    auth_blueprint,
    calls_blueprint,
    commands_blueprint,
    contacts_blueprint,
    device_config_blueprint,
    devices_blueprint,
    emergency_blueprint,
    geofences_blueprint,
    health_blueprint,
    invites_blueprint,
    listed_numbers_blueprint,
    maps_blueprint,
    media_blueprint,
    members_blueprint,
    notifications_blueprint,
    overview_blueprint,
    pairing_blueprint,
    profile_blueprint,
    reminders_blueprint,
    settings_blueprint,
    telemetry_blueprint,
)
TASK_MODULES = (
    "kinline.modules.alerts.tasks",
    "kinline.modules.commands.tasks",
    "kinline.modules.health.tasks",
    "kinline.modules.maintenance.retention",
    "kinline.modules.maintenance.tasks",
    "kinline.modules.monitoring.tasks",
    "kinline.modules.notifications.tasks",
    "kinline.modules.reminders.tasks",
    "kinline.modules.video.tasks",
)


def register_modules(app: APIFlask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.teardown_request(release_routine_slot)
    app.cli.add_command(subscription_commands)
    celery_app.conf.imports = TASK_MODULES

    register_connection_handler()
    register_video_handlers()

    # A signal lets a lower module notify a higher one, inside the sender's transaction.
    emergency_dialed.connect(interrupt_video_call)
    video_access_revoked.connect(end_contact_memberships)
