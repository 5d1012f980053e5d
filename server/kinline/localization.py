"""Text that the server sends to people: e-mails, notifications and text messages."""

from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    PORTUGUESE = "pt"


@dataclass(frozen=True)
class LocalizedText:
    """One `str.format` template in every supported language."""

    en: str
    pt: str

    def format(self, language: Language, **params: object) -> str:
        template: str = getattr(self, language.value)
        return template.format(**params)
