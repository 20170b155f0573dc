import pytest

from tests.support.addresses import BIRCH_STREET_90, MILLBROOK_CENTER

BIRCH_STREET_LABEL = "12 Birch Street, Millbrook, CT 06111"


def summarize_match(match):
    return match["label"], match["precision"], match["needs_confirmation"]


@pytest.mark.parametrize(
    "query",
    [
        "12 Birch Street, Millbrook",
        "12 BIRCH ST., MILLBROOK",
        "12 birch st millbrook ct 06111",
        "Birch Street 12, Millbrook",
        "Birch Street, 12, Millbrook",
        "12 Birch Street Apt 4B, Millbrook",
        "Flat 3, 12 Birch Street, Millbrook",
        "12 Birch St #7, Millbrook, Connecticut, USA",
        "Lakeside Dental, 12 Birch Street, Millbrook",
        "12 Birch Street, 06111-2040",
        "12 Birch Street, CT 6111",
    ],
)
def test_spellings_of_one_address_find_its_house(search, query):
    assert summarize_match(search(query)[0]) == (BIRCH_STREET_LABEL, "house", False)


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("5bis rue de l eglise, VALMONT", "5 bis Rue de l'Église, Valmont, 76540"),
        ("Lindenstr. 8, 90518 Altdorf", "8 Lindenstraße, Altdorf, 90518"),
        ("300 N 11th Ave, Millbrook", "300 North 11th Avenue, Millbrook, CT 06111"),
    ],
)
def test_accents_and_abbreviations_do_not_matter(search, query, expected_label):
    assert summarize_match(search(query)[0]) == (expected_label, "house", False)


@pytest.mark.parametrize(
    "query",
    [
        "12 Brich Street, Millbrook",
        "12 Birc Street, Millbrook",
        "12 Birch Stret, Millbrook",
        "12 Birch Street, Milbrook",
        "12 Birch, Millbrook",
        "12 Birch Street, Millbrook 06112",
        "12 Birch Street, Otherton 06111",
    ],
)
def test_near_match_is_offered_but_needs_confirmation(search, query):
    assert summarize_match(search(query)[0]) == (BIRCH_STREET_LABEL, "house", True)


def test_unfinished_text_is_completed(search):
    assert BIRCH_STREET_LABEL in [match["label"] for match in search("12 Bir")]


def test_absent_number_gives_the_street_at_its_closest_house(search):
    match = search("88 Birch Street, Millbrook")[0]

    assert summarize_match(match) == ("Birch Street, Millbrook, CT 06111", "street", True)
    assert (match["lat"], match["lng"]) == BIRCH_STREET_90


def test_unknown_street_gives_its_postcode(search):
    assert summarize_match(search("3 Heron Way, Millbrook 06112")[0]) == ("06112 Millbrook, US", "postcode", True)


def test_unknown_street_gives_its_town(search):
    match = search("3 Heron Way, Millbrook")[0]

    assert summarize_match(match) == ("Millbrook, CT", "town", True)
    assert (match["lat"], match["lng"]) == MILLBROOK_CENTER


def test_named_state_decides_between_towns(search):
    assert [match["label"] for match in search("12 Birch Street, Millbrook, Oregon")] == ["Millbrook, OR"]


@pytest.mark.parametrize(
    "query", ["7 Oak Hill Road, Millbrook", "7 Oak Lane, Millbrook", "300 North 12th Avenue, Millbrook"]
)
def test_another_street_never_ranks_above_the_town(search, query):
    assert search(query)[0]["precision"] == "town"


def test_house_without_a_town_in_its_source_is_found_beside_the_named_town(search):
    assert summarize_match(search("44 Quarry Rd, Millbrook, CT")[0]) == ("44 Quarry Road", "house", False)


def test_address_in_two_towns_needs_confirmation(search):
    assert [match["needs_confirmation"] for match in search("12 Birch Street")] == [True, True]


@pytest.mark.parametrize("query", ["3 Heron Way, Nowhereville", "", "#,;", "%_\\", "9" * 400, "a " * 250])
def test_unknown_text_gives_no_match(search, query):
    assert search(query) == []


@pytest.mark.parametrize("query", ["41.5, -72.25", "(41,50; -72,25)", "41.50° N, 72.25° W", "41°30'00\"N 72°15'00\"W"])
def test_pasted_coordinates_are_used_as_given(search, query):
    (match,) = search(query)

    assert (match["lat"], match["lng"], match["precision"]) == (41.5, -72.25, "coordinates")
