REARM_MARGIN_PCT = 5


def should_rearm_low_battery(
    *, battery_pct: int, threshold_pct: int, charging: bool, was_offline: bool
) -> bool:
    """`was_offline` covers a phone that was charged while it was switched off."""
    return battery_pct > threshold_pct + REARM_MARGIN_PCT and (charging or was_offline)


def is_valid_fix(lat: float | None, lng: float | None) -> bool:
    """Receivers without a position report 0,0."""
    return lat is not None and lng is not None and (lat, lng) != (0, 0)
