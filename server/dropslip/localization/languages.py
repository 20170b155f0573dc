from enum import StrEnum, auto


class Language(StrEnum):
    EN = auto()
    FR = auto()
    AR = auto()
