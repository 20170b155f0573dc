from datetime import UTC, datetime

import pytest

from dropslip.localization.languages import Language
from dropslip.localization.translator import Translator


@pytest.mark.parametrize(
    ("language", "region", "expected_text"),
    [
        (Language.EN, "US", "Tue, Jan 12, 2:35 PM"),
        (Language.EN, "GB", "Tue 12 Jan, 14:35"),
        (Language.EN, "BG", "Tue 12 Jan, 14:35"),
        (Language.FR, "US", "mar. 12 janv., 14:35"),
    ],
)
def test_date_and_time_follow_the_region_where_it_uses_the_language(language, region, expected_text):
    text = Translator(language, "UTC", region).format_date_time(datetime(2027, 1, 12, 14, 35, tzinfo=UTC))
    assert text.split() == expected_text.split()
