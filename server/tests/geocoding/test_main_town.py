from tests.support.responses import read_json


def get_main_town(company, **settings):
    read_json(company.admin.patch("/company", settings))
    return read_json(company.dispatcher.get("/addresses/main-town"))["town"]


def test_a_company_in_utc_gets_the_largest_town_of_its_phone_region(company):
    town = get_main_town(company, phone_region="PT", time_zone="UTC")

    assert town == {"label": "Porto Velo", "lat": 38.7, "lng": -9.1}


def test_a_town_in_the_time_zone_precedes_a_larger_one(company):
    assert get_main_town(company, phone_region="PT", time_zone="Atlantic/Azores")["label"] == "Vila Alta"


def test_a_phone_region_with_no_town_has_no_main_town(company):
    assert get_main_town(company, phone_region="NU") is None
