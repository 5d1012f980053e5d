"""The text of alert notifications. It holds no coordinates and no geofence names."""

from babel.dates import format_datetime

from kinline.localization import Language, LocalizedText
from kinline.modules.alerts.models import Alert, AlertKind
from kinline.modules.notifications.service import NotificationContent

TITLES = {
    AlertKind.EMERGENCY: LocalizedText(
        en="{name} made an emergency call", pt="{name} fez uma chamada de emergência"
    ),
    AlertKind.LOW_BATTERY: LocalizedText(
        en="{name}'s battery is at {battery_pct}%", pt="A bateria de {name} está a {battery_pct}%"
    ),
    AlertKind.OFFLINE: LocalizedText(
        en="{name}'s phone is offline", pt="O telemóvel de {name} está sem ligação"
    ),
    AlertKind.NO_CALLS: LocalizedText(
        en="{name} has had no calls lately", pt="{name} não tem tido chamadas"
    ),
    AlertKind.GEOFENCE_EXIT: LocalizedText(
        en="{name} has left their safe places", pt="{name} saiu dos locais seguros"
    ),
}
# Each body states its time, so it stays true when a retry delivers it late.
BODIES = {
    AlertKind.EMERGENCY: LocalizedText(
        en="The call started {time}, their time. Open Kinline to see where they are.",
        pt="A chamada começou {time}, hora local. Abra o Kinline para ver onde está.",
    ),
    AlertKind.LOW_BATTERY: LocalizedText(
        en="Measured {time}, their time. The phone needs charging.",
        pt="Medição de {time}, hora local. O telemóvel precisa de ser carregado.",
    ),
    AlertKind.OFFLINE: LocalizedText(
        en="Last seen {time}, their time. It may be switched off or have no signal.",
        pt="Última ligação: {time}, hora local. Pode estar desligado ou sem rede.",
    ),
    AlertKind.NO_CALLS: LocalizedText(
        en="None since at least {time}, their time. They may like to hear from you.",
        pt="Nenhuma pelo menos desde {time}, hora local. Talvez goste de ouvir a sua voz.",
    ),
    AlertKind.GEOFENCE_EXIT: LocalizedText(
        en="Noticed {time}, their time. Open Kinline to see where they are.",
        pt="Saída detetada: {time}, hora local. Abra o Kinline para ver onde está.",
    ),
}
ESCALATION_TITLE = LocalizedText(
    en="Nobody has responded yet: {title}", pt="Ainda ninguém respondeu: {title}"
)
TIME_PATTERN = LocalizedText(en="MMMM d 'at' h:mm a", pt="d 'de' MMMM 'às' HH:mm")


def build_notification_content(alert: Alert, language: Language) -> NotificationContent:
    title = TITLES[alert.kind].format(
        language, name=alert.phone.senior_name, battery_pct=alert.battery_pct
    )
    if alert.escalated_at:
        title = ESCALATION_TITLE.format(language, title=title)
    time = format_datetime(
        alert.occurred_at, TIME_PATTERN.format(language), alert.phone.zone_info, language.value
    )
    return NotificationContent(
        kind=alert.kind.value,
        title=title,
        body=BODIES[alert.kind].format(language, time=time),
        is_urgent=alert.kind == AlertKind.EMERGENCY,
        alert_id=alert.id,
        phone_id=alert.phone_id,
    )
