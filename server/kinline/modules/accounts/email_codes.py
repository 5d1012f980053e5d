"""One-time codes that prove control of an e-mail address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from kinline.clock import get_current_time
from kinline.context import get_config
from kinline.db import commit_transaction, db
from kinline.emails import commit_and_send_email, render_email
from kinline.errors import ErrorCode, InvalidInputError
from kinline.localization import Language, LocalizedText
from kinline.modules.accounts.models import EmailCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5

CODE_SUBJECT = LocalizedText(en="Your Kinline code", pt="O seu código Kinline")
CODE_INSTRUCTIONS = LocalizedText(
    en="Enter this code in the app within ten minutes. If you didn't ask for it, ignore it.",
    pt="Introduza este código na aplicação dentro de dez minutos. Se não o pediu, ignore-o.",
)


def send_email_code(email: str, language: Language) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(email, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
        "failed_attempt_count": 0,
    }
    db.session.execute(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email], set_=values)
    )
    message = render_email(
        to=email,
        language=language,
        subject=CODE_SUBJECT.format(language),
        paragraphs=[CODE_INSTRUCTIONS.format(language)],
        code=code,
    )
    commit_and_send_email(message)


def consume_email_code(email: str, code: str) -> None:
    """Delete the matching code or raise. If the request fails later, the code stays usable."""
    email_code = db.session.get(EmailCode, email, with_for_update=True)
    if email_code is not None and _is_usable(email_code):
        if hmac.compare_digest(email_code.code_hash, _hash_code(email, code)):
            db.session.delete(email_code)
            return
        email_code.failed_attempt_count += 1
        # The count must persist although the request fails.
        commit_transaction()
    raise InvalidInputError(
        "code is wrong, used or expired", code=ErrorCode.EMAIL_CODE_INVALID, field="code"
    )


def _is_usable(email_code: EmailCode) -> bool:
    return (
        email_code.expires_at > get_current_time()
        and email_code.failed_attempt_count < MAX_FAILED_ATTEMPTS
    )


def _hash_code(email: str, code: str) -> str:
    """Keyed, because an unkeyed hash of six digits is reversed by enumeration."""
    key = get_config().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{email}:{code}".encode(), "sha256").hex()
