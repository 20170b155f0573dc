MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 20_000
# Excel's last row. It bounds the work for a file of empty rows.
MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_COUNT = 256
MAX_SHEET_COUNT = 50
# The header is looked for in this many rows, since exports put titles and details above it.
MAX_HEADER_ROW_COUNT = 30
