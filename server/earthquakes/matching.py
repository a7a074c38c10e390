"""Decides which stored event a solution describes, and whether it replaces that event's values."""

from collections.abc import Iterable
from datetime import timedelta
from math import inf
from typing import NamedTuple

from core.geo import Position, compute_distance_km
from earthquakes.models import Agency, Earthquake
from earthquakes.parser import Solution


class Tolerance(NamedTuple):
    time: timedelta
    distance_km: float
    magnitude: float


SAME_AGENCY_TOLERANCE = Tolerance(timedelta(seconds=5), distance_km=30, magnitude=inf)
# A minute can hold a foreshock and its main shock, so the magnitudes must also be comparable.
OTHER_AGENCY_TOLERANCE = Tolerance(timedelta(seconds=60), distance_km=100, magnitude=1.5)


def find_duplicate(solution: Solution, earthquakes: Iterable[Earthquake]) -> Earthquake | None:
    """Return the event, stored under other ids, that is closest in time within the tolerance."""
    return min(
        (earthquake for earthquake in earthquakes if _is_duplicate(solution, earthquake)),
        key=lambda earthquake: abs(earthquake.time - solution.time),
        default=None,
    )


def is_preferred(solution: Solution, earthquake: Earthquake) -> bool:
    """CSN outranks USGS. Among the duplicates on a CSN page, the highest id is the latest."""
    csn_ids = _get_aliases(earthquake, Agency.CSN)
    return not csn_ids or max(csn_ids, key=lambda alias: (len(alias), alias)) in solution.ids


def _is_duplicate(solution: Solution, earthquake: Earthquake) -> bool:
    # Once an agency has reported an event, its next solution nearby is an aftershock.
    is_same_agency = bool(_get_aliases(earthquake, solution.agency))
    tolerance = SAME_AGENCY_TOLERANCE if is_same_agency else OTHER_AGENCY_TOLERANCE
    return (
        abs(earthquake.time - solution.time) <= tolerance.time
        and round(abs(earthquake.magnitude - solution.magnitude), 1) <= tolerance.magnitude
        and compute_distance_km(earthquake.position, Position(solution.lat, solution.lng))
        <= tolerance.distance_km
    )


def _get_aliases(earthquake: Earthquake, agency: Agency) -> list[str]:
    return [alias for alias in earthquake.aliases if alias.startswith(f"{agency}-")]
