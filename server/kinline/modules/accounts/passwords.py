import secrets
from functools import cache
from threading import BoundedSemaphore

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from kinline.threads import run_in_native_thread

_hasher = PasswordHasher()
# One hash takes 64 MiB, so concurrent hashes are bounded.
_hash_slots = BoundedSemaphore(2)


def hash_password(password: str) -> str:
    with _hash_slots:
        return run_in_native_thread(lambda: _hasher.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long when `password_hash` is None, so timing does not reveal an account."""
    compared_hash = password_hash or _get_unmatchable_hash()
    try:
        with _hash_slots:
            return run_in_native_thread(lambda: _hasher.verify(compared_hash, password))
    except VerifyMismatchError:
        return False


@cache
def _get_unmatchable_hash() -> str:
    return hash_password(secrets.token_urlsafe())
