"""The API's error codes and the exception that carries one."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import TypeVar

Record = TypeVar("Record")


class ErrorCode(StrEnum):
    """The app maps each code to the user's words."""

    # Any route
    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    CLIENT_ID_REUSED = auto()
    INVALID_PHONE = auto()

    # Accounts
    INVALID_SIGN_IN_CODE = auto()
    SIGN_IN_CODE_EXPIRED = auto()
    MAIL_UNAVAILABLE = auto()
    MEMBER_EXISTS = auto()
    LAST_ADMIN = auto()
    CUSTOMER_REQUIRED = auto()
    ACCOUNT_NUMBER_EXISTS = auto()
    TASK_IN_PROGRESS = auto()

    # Media
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    MEDIA_NOT_FOUND = auto()

    # Tasks
    REFERENCE_EXISTS = auto()
    DRIVER_REQUIRED = auto()
    STOPS_REQUIRED = auto()
    STOP_INCOMPLETE = auto()
    TOO_MANY_STOPS = auto()
    STALE_VERSION = auto()
    INVALID_TASK_STATUS = auto()
    STOP_NOT_EDITABLE = auto()
    STOP_RESCHEDULED = auto()
    STOP_ALREADY_DELIVERED = auto()
    CONFLICT_RESOLVED = auto()
    DATE_IN_PAST = auto()
    EXPORT_TOO_LARGE = auto()

    # A driver's actions
    TASK_CANCELLED = auto()
    TASK_REASSIGNED = auto()
    TASK_NOT_ACCEPTED = auto()
    TASK_COMPLETED = auto()
    TASK_SCHEDULED = auto()
    TASK_NOT_IN_PROGRESS = auto()
    STOP_WITHDRAWN = auto()
    STOP_NOT_PENDING = auto()
    STOP_NOT_REOPENABLE = auto()
    ANOTHER_STOP_ACTIVE = auto()
    ATTEMPT_NOT_ACTIVE = auto()
    ALREADY_ARRIVED = auto()
    ARRIVAL_REQUIRED = auto()
    ATTEMPT_HAS_RECEIPT = auto()
    RECEIPT_REQUIRED = auto()
    FEEDBACK_REQUIRED = auto()
    RECEIPT_MODE_NOT_ALLOWED = auto()
    RECEIVER_NAME_REQUIRED = auto()
    RECEIPT_IMAGE_REQUIRED = auto()
    INVALID_RECEIPT_CODE = auto()

    # Imports
    IMPORT_FILE_TOO_LARGE = auto()
    IMPORT_UNPACKED_TOO_LARGE = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_TOO_MANY_COLUMNS = auto()
    IMPORT_TOO_MANY_SHEETS = auto()
    IMPORT_NOT_SPREADSHEET = auto()
    IMPORT_LEGACY_WORKBOOK = auto()
    IMPORT_DAMAGED_WORKBOOK = auto()
    IMPORT_MALFORMED_CSV = auto()
    IMPORT_WRONG_ENCODING = auto()
    IMPORT_UNCALCULATED_FORMULA = auto()
    IMPORT_HEADER_MISSING = auto()
    IMPORT_NO_ROWS = auto()
    IMPORT_FAILED = auto()
    IMPORT_NOT_EDITABLE = auto()
    IMPORT_NOT_READY = auto()


@dataclass(frozen=True)
class FieldError:
    field: str
    message: str


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        error_code: ErrorCode,
        message: str,
        field_errors: list[FieldError] | None = None,
        *,
        is_conflict: bool = False,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.error_code = error_code
        self.message = message
        self.field_errors = field_errors or []
        self.is_conflict = is_conflict


def build_field_error(error_code: ErrorCode, field: str, message: str) -> ApiError:
    """Builds a 422 for one field. `field` is a dotted path, such as `stops.0.contact_phone`."""
    return ApiError(422, error_code, f"{field}: {message}", [FieldError(field, message)])


def require_found(record: Record | None, parameter: str, value: object) -> Record:
    """Raises the 404 that both a missing record and an invisible one get."""
    if record is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No record has {parameter}={value}.")
    return record
