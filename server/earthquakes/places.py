import re

from django.utils.translation import gettext, pgettext

# CSN writes `20 km al O de Ovalle`, and USGS `20 km WSW of Ovalle, Chile`.
PLACE_PATTERN = re.compile(
    r"(?P<distance>\d+) km (?:al )?(?P<direction>[NSEOW]{1,3}) (?:de|of) (?P<locality>.+)"
)


def format_place(place: str) -> str:
    """Return an agency's `place` in the active language, or unchanged if it has another form."""
    match = PLACE_PATTERN.fullmatch(place)
    if not match:
        return place or gettext("Unnamed location")

    return gettext("%(distance)s km %(direction)s of %(locality)s") % {
        "distance": match["distance"],
        "direction": re.sub("[OW]", pgettext("initial of west", "W"), match["direction"]),
        "locality": match["locality"].removesuffix(", Chile"),
    }
