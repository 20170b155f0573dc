"""A few made-up streets, loaded once for the whole test run."""

from dropslip.database import db
from dropslip.geocoding.coordinates import Point
from dropslip.geocoding.data.records import HouseRecord, LocalityRecord
from dropslip.geocoding.data.storage import store_records
from dropslip.geocoding.matches import Precision

BIRCH_STREET_12 = Point(41.5012, -72.5012)
BIRCH_STREET_90 = Point(41.5090, -72.5090)
WESTERN_BIRCH_STREET_12 = Point(43.0012, -108.4012)
MILLBROOK_CENTER = Point(41.51, -72.51)

RECORDS = [
    HouseRecord("12", "Birch Street", "Millbrook", "CT", "06111", BIRCH_STREET_12),
    HouseRecord("90", "Birch Street", "Millbrook", "CT", "06111", BIRCH_STREET_90),
    HouseRecord("7", "Oak Street", "Millbrook", "CT", "06111", Point(41.5031, -72.5031)),
    HouseRecord("300", "North 11th Avenue", "Millbrook", "CT", "06111", Point(41.5040, -72.5040)),
    HouseRecord("44", "Quarry Road", "", "", "", Point(41.5150, -72.5150)),
    HouseRecord("12", "Birch Street", "Sagefield", "WY", "82555", WESTERN_BIRCH_STREET_12),
    HouseRecord("5 bis", "Rue de l'Église", "Valmont", "", "76540", Point(49.7435, 0.5140)),
    HouseRecord("8", "Lindenstraße", "Altdorf", "", "90518", Point(49.3860, 11.3570)),
    LocalityRecord(Precision.TOWN, "Millbrook", "Millbrook, CT", "CT", "US", MILLBROOK_CENTER, population=9000),
    LocalityRecord(Precision.TOWN, "Millbrook", "Millbrook, OR", "OR", "US", Point(44.5, -122.5), population=6000),
    LocalityRecord(Precision.TOWN, "Porto Velo", "Porto Velo", "", "PT", Point(38.7, -9.1), "Europe/Lisbon", 80000),
    LocalityRecord(Precision.TOWN, "Vila Alta", "Vila Alta", "", "PT", Point(37.7, -25.7), "Atlantic/Azores", 7000),
    LocalityRecord(Precision.POSTCODE, "06112", "06112 Millbrook, US", "CT", "US", Point(41.52, -72.52)),
]


def store_test_addresses(app):
    with app.app_context():
        store_records(RECORDS)
        db.session.commit()
