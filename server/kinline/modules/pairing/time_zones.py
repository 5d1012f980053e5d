"""The time zones that a caregiver can choose from. Hermes cannot list them itself."""

from functools import cache
from importlib.resources import files

import phonenumbers
from babel import Locale
from babel.dates import get_timezone_location

from kinline.clock import get_utc_offset_min
from kinline.localization import Language
from kinline.modules.pairing.schemas import TimeZoneOption

BABEL_LOCALES = {Language.ENGLISH: "en", Language.PORTUGUESE: "pt_PT"}


def list_time_zones(language: Language) -> list[TimeZoneOption]:
    return [
        option.model_copy(update={"utc_offset_min": get_utc_offset_min(option.time_zone)})
        for option in _load_options(language)
    ]


@cache
def _load_options(language: Language) -> list[TimeZoneOption]:
    locale = Locale.parse(BABEL_LOCALES[language])
    lines = files("tzdata").joinpath("zoneinfo/zone.tab").read_text().splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    options = [
        TimeZoneOption(
            time_zone=time_zone,
            region_code=region_code,
            city=get_timezone_location(time_zone, locale, return_city=True),
            country=locale.territories[region_code],
            utc_offset_min=0,
        )
        for region_code, _, time_zone, *_ in rows
        if region_code in phonenumbers.SUPPORTED_REGIONS
    ]
    return sorted(options, key=lambda option: option.city)
