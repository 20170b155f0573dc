import gzip
import json

import pytest
from sqlalchemy import func, select

from dropslip.database import db
from dropslip.geocoding.data import bundled
from dropslip.geocoding.models import House

CSV_HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n"


@pytest.fixture
def import_file(app, tmp_path):
    def run(name, content):
        path = tmp_path / name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return app.test_cli_runner().invoke(args=["addresses", "import", str(path)])

    return run


def count_houses(app):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(House))


@pytest.mark.parametrize("header", [CSV_HEADER, CSV_HEADER.lower()])
def test_openaddresses_csv_becomes_searchable(import_file, search, header):
    import_file("county.csv", header + "-70.1,44.2,21,Tannery Row,,Ashford,,ME,04001,,a1\n")

    assert search("21 Tannery Row, Ashford")[0]["label"] == "21 Tannery Row, Ashford, ME 04001"


def test_gzipped_geojson_lines_become_searchable(import_file, search):
    feature = {
        "properties": {"number": "6", "street": "Ferry Approach", "city": "", "postcode": None},
        "geometry": {"type": "Point", "coordinates": [-70.3, 44.4]},
    }
    import_file("county.geojson.gz", gzip.compress(json.dumps(feature).encode()))

    match = search("6 Ferry Approach")[0]
    assert (match["lat"], match["lng"], match["precision"]) == (44.4, -70.3, "house")


def test_geonames_postal_codes_become_searchable(import_file, search):
    import_file("US.txt", "US\t04777\tStacyville\tMaine\tME\tPenobscot\t019\t\t\t45.86\t-68.5\t4\n")

    assert search("04777")[0]["label"] == "04777 Stacyville, US"


def test_repeating_an_import_adds_nothing(app, import_file):
    content = CSV_HEADER + "-70.5,44.6,3,Sawmill Bend,,Ashford,,ME,04001,,a1\n"
    import_file("county.csv", content)
    house_count = count_houses(app)

    import_file("county.csv", content)

    assert count_houses(app) == house_count


def test_unusable_lines_are_counted(import_file):
    result = import_file(
        "county.csv", CSV_HEADER + "-70.5,44.6,3,Kiln Way,,,,,,,\n,,4,Kiln Way\n-70.5,44.6,,Kiln Way\n"
    )

    assert "Stored 1 records. Skipped 2" in result.output


def test_unknown_format_is_refused_with_its_first_line(import_file):
    result = import_file("notes.txt", "Shopping list\n")

    assert result.exit_code == 1
    assert "Shopping list" in result.output


def test_bundled_dataset_loads_once(app, search, monkeypatch):
    # The towns take seconds to load, and their reader has its own test.
    monkeypatch.delitem(bundled.DATASETS, "towns")
    runner = app.test_cli_runner()

    runner.invoke(args=["addresses", "import-bundled"])
    result = runner.invoke(args=["addresses", "import-bundled"])

    assert "already loaded" in result.output
    assert search("108 E 11th Ave, Anchorage")[0]["precision"] == "house"


def test_bundled_towns_cover_other_countries():
    assert "Lyon, FR" in (town.label for town in bundled.read_towns())
