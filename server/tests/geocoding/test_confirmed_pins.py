from tests.support.addresses import WESTERN_BIRCH_STREET_12
from tests.support.responses import read_json
from tests.support.tasks import build_stop, create_accepted_task, record_outcome

ADDRESS = "12 Birch Street, Millbrook"
SIDE_GATE = {"lat": 41.5016, "lng": -72.5019}


def confirm_pin(company, address, **fields):
    return create_accepted_task(company, stops=[build_stop(company, address=address, **fields)])


def summarize_match(match):
    return match["precision"], match["lat"], match["needs_confirmation"]


def test_confirmed_pin_ranks_first_for_another_spelling(company, search):
    confirm_pin(company, ADDRESS, **SIDE_GATE)

    assert summarize_match(search("Birch St 12, apt 3, MILLBROOK")[0]) == ("confirmed_pin", SIDE_GATE["lat"], False)


def test_confirmed_pin_ranks_first_for_a_fuller_address(company, search):
    confirm_pin(company, ADDRESS, **SIDE_GATE)

    assert summarize_match(search(f"{ADDRESS}, CT 06111")[0]) == ("confirmed_pin", SIDE_GATE["lat"], False)


def test_confirmed_pin_is_suggested_while_typing(company, search):
    confirm_pin(company, "3 Heron Way, Nowhereville", **SIDE_GATE)

    assert summarize_match(search("3 her")[0]) == ("confirmed_pin", SIDE_GATE["lat"], True)


def test_latest_pin_wins(company, search):
    confirm_pin(company, ADDRESS, **SIDE_GATE)
    confirm_pin(company, ADDRESS, lat=41.502, lng=-72.502)

    assert search(ADDRESS)[0]["lat"] == 41.502


def test_approximate_pin_is_not_learned(company, search):
    confirm_pin(company, ADDRESS, pin_is_approximate=True, **SIDE_GATE)

    assert search(ADDRESS)[0]["precision"] == "house"


def test_pin_stays_within_its_company(company, other_company, search):
    confirm_pin(company, "7 Oak Street, Millbrook", **SIDE_GATE)
    confirm_pin(other_company, ADDRESS, **SIDE_GATE)

    assert search(ADDRESS)[0]["precision"] == "house"


def test_house_in_the_companys_area_ranks_first(company, search):
    confirm_pin(company, "1 Depot Road, Sagefield", lat=43.01, lng=-108.41)

    assert summarize_match(search("12 Birch Street")[0]) == ("house", WESTERN_BIRCH_STREET_12.lat, False)


def test_town_in_the_companys_area_ranks_first(company, search):
    confirm_pin(company, "1 Depot Road, Salem", lat=44.9, lng=-123.0)

    assert search("3 Heron Way, Millbrook")[0]["label"] == "Millbrook, OR"


def test_pin_counts_the_deliveries_made_there(company, search):
    confirm_pin(company, ADDRESS, **SIDE_GATE)
    (stop,) = confirm_pin(company, ADDRESS, **SIDE_GATE)["stops"]
    read_json(record_outcome(company, stop, "delivered"))

    assert search(ADDRESS)[0]["delivery_count"] == 1
