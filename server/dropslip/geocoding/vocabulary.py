"""Address words, in folded form. Stored keys depend on these tables: import the address data again after a change."""

# An abbreviation with two meanings ("St", "Dr") puts both under one canonical word.
_STREET_TYPES = {
    "street": "st str strasse saint",
    "avenue": "av ave avn",
    "road": "rd",
    "boulevard": "bd blvd boul",
    "drive": "dr doctor docteur",
    "lane": "ln",
    "court": "ct",
    "circle": "cir",
    "place": "pl",
    "square": "sq",
    "terrace": "terr",
    "highway": "hwy",
    "parkway": "pkwy pky",
    "trail": "trl",
    "crescent": "cres",
    "close": "cl",
    "cove": "cv",
    "way": "wy",
    "alley": "aly",
    "route": "rte",
    "rue": "",
    "allee": "",
    "chemin": "chem",
    "impasse": "imp",
    "quai": "",
    "calle": "",
    "via": "",
    "شارع": "ش",
}
_DIRECTIONS = {
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
    "northeast": "ne",
    "northwest": "nw",
    "southeast": "se",
    "southwest": "sw",
}
_OTHER_WORDS = {
    "mount": "mt",
    "fort": "ft",
    "heights": "hts",
    "gardens": "gdns",
    "junior": "jr",
    "sainte": "ste",
    "faubourg": "fbg",
    "1st": "first",
    "2nd": "second",
    "3rd": "third",
    "4th": "fourth",
    "5th": "fifth",
    "6th": "sixth",
    "7th": "seventh",
    "8th": "eighth",
    "9th": "ninth",
    "10th": "tenth",
}
_ARTICLES = ("the", "of", "de", "du", "des", "la", "le", "les", "d", "l")

CANONICAL_WORDS = {
    abbreviation: word
    for word, abbreviations in (_STREET_TYPES | _DIRECTIONS | _OTHER_WORDS).items()
    for abbreviation in abbreviations.split()
}
STREET_TYPE_WORDS = frozenset(_STREET_TYPES)
GENERIC_WORDS = frozenset((*_STREET_TYPES, *_DIRECTIONS, *_ARTICLES))
UNIT_WORDS = (
    *("apartment", "apt", "unit", "suite", "ste", "flat", "floor", "room", "rm", "building", "bldg"),
    *("appartement", "appt", "etage", "batiment", "bat", "شقه"),
)
