from collections import Counter
from datetime import datetime

from django.utils.text import capfirst
from django.utils.translation import gettext as _

from assistant.answers.base import Question, Section, build_section
from assistant.answers.wording import describe_day, describe_instant, join_items
from assistant.understanding.subjects import select_matches
from movies.responses import get_movies_state
from movies.selectors import Listing, get_cities, get_listings
from movies.source import MOVIES_SOURCE
from sources.status import get_source_state

Screening = tuple[datetime, Listing]

LISTED_MOVIE_COUNT = 4
EVENING_WORDS = "noche|tonight|evening|night"
EVENING_START_HOUR = 19


def answer_movies(question: Question) -> Section:
    cities = get_cities(question.commune)
    if not cities:
        return build_section([], get_source_state(MOVIES_SOURCE))

    is_local = cities[0].distance_km == 0
    commune = question.commune if is_local else cities[0].commune
    state = get_movies_state(commune)
    listings = get_listings(commune)
    if not listings:
        return build_section([], state)

    no_cinema = _("I have no cinema listed in %(place)s.") % {"place": question.place_name}
    place = question.place_name if question.is_commune_private else cities[0].commune.name
    sentences = _describe_listings(question, listings, place)
    return build_section([None if is_local else no_cinema, *sentences], state)


def _describe_listings(question: Question, listings: list[Listing], place: str) -> list[str | None]:
    named_listings = select_matches(question.text, listings, lambda listing: listing.movie.title)
    screenings = _filter_screenings(question, named_listings or listings)
    if not screenings:
        return [_("I have no showtimes in %(place)s for that day or time.") % {"place": place}]

    # Listings come nearest cinema first.
    nearest_cinema = screenings[0][1].cinema
    starts_at, listing = min(
        (screening for screening in screenings if screening[1].cinema == nearest_cinema),
        key=lambda screening: screening[0],
    )
    next_screening = _("The next showing of “%(title)s” is %(time)s%(cinema)s.") % {
        "title": listing.movie.title,
        "time": describe_instant(starts_at, listing.city.time_zone),
        "cinema": "" if question.is_commune_private else f", {nearest_cinema.name}",
    }
    if named_listings:
        return [next_screening]

    counts = Counter(listing.movie.title for _starts_at, listing in screenings)
    days = question.find_days()
    overview = _("%(day)s in %(place)s you can see %(titles)s.") % {
        "day": describe_day(days[0], question.today) if days else _("this week"),
        "place": place,
        "titles": join_items(
            f"“{title}”" for title, _count in counts.most_common(LISTED_MOVIE_COUNT)
        ),
    }
    return [capfirst(overview), next_screening]


def _filter_screenings(question: Question, listings: list[Listing]) -> list[Screening]:
    days = question.find_days()[:1]
    min_hour = EVENING_START_HOUR if question.has_words(EVENING_WORDS) else 0
    screenings = [
        (starts_at.astimezone(listing.city.time_zone), listing)
        for listing in listings
        for starts_at in listing.showtimes
    ]
    return [
        (starts_at, listing)
        for starts_at, listing in screenings
        if starts_at.hour >= min_hour and (not days or starts_at.date() in days)
    ]
