from dropslip.errors import ApiError, ErrorCode, FieldError


class ImportFileError(ApiError):
    """A fault that stops a whole file from being read."""

    def __init__(self, error_code: ErrorCode, message: str, row_number: int | None = None) -> None:
        status_code = 413 if error_code == ErrorCode.IMPORT_FILE_TOO_LARGE else 422
        field = f"file.{row_number}" if row_number else "file"
        super().__init__(status_code, error_code, message, [FieldError(field, message)])
        self.row_number = row_number
