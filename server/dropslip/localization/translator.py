"""Words and dates for the pages and e-mails that the server renders."""

import json
from dataclasses import dataclass
from datetime import date, datetime, time
from functools import cache, cached_property
from pathlib import Path
from zoneinfo import ZoneInfo

from babel import Locale, dates, localedata

from dropslip.localization.languages import Language

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
# For a language that the region does not use. Most of the world writes the day before the month.
DEFAULT_LOCALES = {Language.EN: Locale("en", "GB"), Language.FR: Locale("fr"), Language.AR: Locale("ar")}


@cache
def load_catalog(language: Language) -> dict[str, str | dict[str, str]]:
    """Maps a key to its text, or to one text per plural category."""
    paths = LOCALES_DIRECTORY.glob(f"{language}*.json")
    return {key: text for path in paths for key, text in json.loads(path.read_bytes()).items()}


@dataclass(frozen=True)
class Translator:
    language: Language
    time_zone: str = "UTC"
    # The ISO 3166 code of the country whose clock and date order apply.
    region: str | None = None

    @cached_property
    def locale(self) -> Locale:
        if self.region and localedata.exists(f"{self.language}_{self.region}"):
            return Locale(self.language.value, self.region)
        return DEFAULT_LOCALES[self.language]

    @property
    def direction(self) -> str:
        return self.locale.text_direction

    def translate(self, key: str, **values: object) -> str:
        """Returns plain text, which a template escapes. `count` selects the plural form."""
        text = load_catalog(self.language)[key]
        if isinstance(text, dict):
            text = text.get(self.locale.plural_form(int(str(values["count"]))), text["other"])
        return text.format(**values)

    def format_date(self, value: date) -> str:
        if isinstance(value, datetime):
            value = value.astimezone(ZoneInfo(self.time_zone)).date()
        return dates.format_skeleton("MMMEd", value, locale=self.locale)

    def format_time(self, value: datetime | time) -> str:
        if isinstance(value, datetime):
            value = value.astimezone(ZoneInfo(self.time_zone)).time()
        return dates.format_time(value, "short", locale=self.locale)

    def format_date_time(self, value: datetime) -> str:
        return self.translate("date_time", date=self.format_date(value), time=self.format_time(value))

    def format_time_zone(self) -> str:
        return dates.get_timezone_name(datetime.now(ZoneInfo(self.time_zone)), locale=self.locale)
