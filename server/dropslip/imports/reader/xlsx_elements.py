"""Bounds the XML that openpyxl holds in memory: it streams rows and shared strings, but builds each as one tree."""

import zipfile
from contextlib import suppress
from xml.parsers import expat

from dropslip.errors import ErrorCode
from dropslip.imports.reader.file_errors import ImportFileError

# A row and a shared string.
_RECORD_NAMES = ("row", "si")
_STREAMED_ROOT_NAMES = ("worksheet", "sst")
# Excel has 16,384 columns.
_MAX_RECORD_ELEMENT_COUNT = 20_000
# Merged ranges, hyperlinks and the like, which stay in memory until their sheet is read.
_MAX_OTHER_ELEMENT_COUNT = 200_000


class _ElementCounter:
    def __init__(self, part_name: str) -> None:
        self._part_name = part_name
        self._root_name = ""
        self._record_depth = self._record_element_count = self._other_element_count = 0

    def start_element(self, name: str, _attributes: object) -> None:
        local_name = name.rpartition(":")[2]
        self._root_name = self._root_name or local_name
        if local_name in _RECORD_NAMES:
            self._record_depth += 1
        if self._record_depth:
            self._record_element_count += 1
            if self._record_element_count > _MAX_RECORD_ELEMENT_COUNT:
                raise self._build_error(f"{_MAX_RECORD_ELEMENT_COUNT} elements in one row or text")
        elif self._root_name in _STREAMED_ROOT_NAMES:
            self._other_element_count += 1
            if self._other_element_count > _MAX_OTHER_ELEMENT_COUNT:
                raise self._build_error(f"{_MAX_OTHER_ELEMENT_COUNT} elements outside its rows")

    def end_element(self, name: str) -> None:
        if name.rpartition(":")[2] in _RECORD_NAMES:
            self._record_depth -= 1
            if self._record_depth == 0:
                self._record_element_count = 0

    def _build_error(self, limit_text: str) -> ImportFileError:
        message = f"workbook part {self._part_name!r} has more than {limit_text}"
        return ImportFileError(ErrorCode.IMPORT_UNPACKED_TOO_LARGE, message)


def check_element_counts(archive: zipfile.ZipFile) -> None:
    """Reads each part as a stream, and refuses one that is over a limit."""
    for entry in archive.infolist():
        counter, parser = _ElementCounter(entry.filename), expat.ParserCreate()
        parser.StartElementHandler, parser.EndElementHandler = counter.start_element, counter.end_element
        # An image is not XML, and openpyxl reports a malformed part that it needs.
        with archive.open(entry) as part, suppress(expat.ExpatError):
            parser.ParseFile(part)
