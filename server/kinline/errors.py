"""The errors that services raise. `error_handlers` turns them into responses."""

from enum import StrEnum


class ErrorCode(StrEnum):
    """The cause of a failure. The app has a translation for each member."""

    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "notFound"
    VERSION_CONFLICT = "versionConflict"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    INVALID_INPUT = "invalidInput"
    RATE_LIMITED = "rateLimited"
    INTERNAL_ERROR = "internalError"
    SERVICE_UNAVAILABLE = "serviceUnavailable"

    REQUIRED = "required"
    TOO_LONG = "tooLong"
    OUT_OF_RANGE = "outOfRange"

    EMAIL_INVALID = "emailInvalid"
    EMAIL_CODE_INVALID = "emailCodeInvalid"
    CREDENTIALS_INVALID = "credentialsInvalid"
    PASSWORD_TOO_SHORT = "passwordTooShort"
    PASSWORD_INCORRECT = "passwordIncorrect"
    ACCOUNT_EXISTS = "accountExists"
    ACCOUNT_NOT_FOUND = "accountNotFound"
    MAIL_UNAVAILABLE = "mailUnavailable"

    PAIRING_CODE_INVALID = "pairingCodeInvalid"
    DEVICE_NOT_PAIRED = "deviceNotPaired"
    DEVICE_ALREADY_PAIRED = "deviceAlreadyPaired"
    TIME_ZONE_UNKNOWN = "timeZoneUnknown"
    REGION_UNKNOWN = "regionUnknown"

    NUMBER_INVALID = "numberInvalid"
    NUMBER_HAS_LETTERS = "numberHasLetters"
    NUMBER_MISSING_AREA_CODE = "numberMissingAreaCode"
    NUMBER_MISSING_COUNTRY_CODE = "numberMissingCountryCode"
    NUMBER_IS_EMERGENCY = "numberIsEmergency"
    NUMBER_DUPLICATE = "numberDuplicate"
    NUMBER_BLOCKED = "numberBlocked"
    CONTACT_LIMIT_REACHED = "contactLimitReached"
    ITEM_LIMIT_REACHED = "itemLimitReached"

    MEDIA_EMPTY = "mediaEmpty"
    MEDIA_UNSUPPORTED = "mediaUnsupported"
    MEDIA_NOT_FOUND = "mediaNotFound"
    PHOTO_CORRUPT = "photoCorrupt"
    PHOTO_TOO_LARGE = "photoTooLarge"
    AUDIO_EMPTY = "audioEmpty"
    AUDIO_TOO_LARGE = "audioTooLarge"
    AUDIO_REQUIRED = "audioRequired"

    QUIET_HOURS_INCOMPLETE = "quietHoursIncomplete"
    QUIET_HOURS_EQUAL = "quietHoursEqual"
    RECIPIENT_REQUIRED = "recipientRequired"
    WEEKDAY_REQUIRED = "weekdayRequired"
    DATE_IN_PAST = "dateInPast"

    LAST_OWNER = "lastOwner"
    ALREADY_MEMBER = "alreadyMember"
    INVITE_EXPIRED = "inviteExpired"
    VIDEO_NOT_ALLOWED = "videoNotAllowed"


class ApiError(Exception):
    """`field` is the camelCase name of the input at fault; `params` fill the app's translation."""

    status_code = 500
    code = ErrorCode.INTERNAL_ERROR

    def __init__(
        self,
        message: str,
        *,
        code: ErrorCode | None = None,
        field: str | None = None,
        params: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code or self.code
        self.field = field
        self.params = params


class UnauthenticatedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHENTICATED


class ForbiddenError(ApiError):
    status_code = 403
    code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class VersionConflictError(ApiError):
    status_code = 409
    code = ErrorCode.VERSION_CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_INPUT


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE


def check_version(*, expected: int, received: int) -> None:
    if expected != received:
        raise VersionConflictError(f"version mismatch: expected={expected}, received={received}")
