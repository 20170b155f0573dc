"""The code page in which Excel saves a plain CSV file depends on the language of Windows."""

from babel.core import get_global

_DEFAULT_CODE_PAGE = "cp1252"
# Keyed by language, or else by script.
_CODE_PAGES = {
    **dict.fromkeys(("bs", "cs", "hr", "hu", "pl", "ro", "sk", "sl", "sq"), "cp1250"),
    **dict.fromkeys(("az", "tr", "uz"), "cp1254"),
    **dict.fromkeys(("et", "lt", "lv"), "cp1257"),
    "vi": "cp1258",
    "Arab": "cp1256",
    "Cyrl": "cp1251",
    "Grek": "cp1253",
    "Hans": "gbk",
    "Hant": "cp950",
    "Hebr": "cp1255",
    "Jpan": "cp932",
    "Kore": "cp949",
    "Thai": "cp874",
}


def get_code_page(region: str) -> str:
    """Returns the Windows code page of the main language of `region`, an ISO 3166 country code."""
    # CLDR lists no likely locale for a region whose main language is English.
    language, script, _ = get_global("likely_subtags").get(f"und_{region}", "en_Latn_US").split("_")
    return _CODE_PAGES.get(language) or _CODE_PAGES.get(script, _DEFAULT_CODE_PAGE)
