import logging
from dataclasses import asdict
from datetime import timedelta

from django.db.models import Q
from django.forms import model_to_dict
from django.utils import timezone

from earthquakes.alerts import record_earthquake_alert
from earthquakes.matching import OTHER_AGENCY_TOLERANCE, find_duplicate, is_preferred
from earthquakes.models import Earthquake
from earthquakes.parser import Solution

logger = logging.getLogger(__name__)

MAX_CLOCK_SKEW = timedelta(minutes=10)
# Agencies publish minutes after an event, so a younger one is new even in the first import.
MIN_BACKFILL_AGE = timedelta(minutes=10)
RETENTION = timedelta(days=365)


def store_solutions(solutions: list[Solution]) -> None:
    """Insert new events, revise known ones and merge duplicates.

    A new event or magnitude raises an alert, unless the first import backfills it. The source's
    lock serialises the callers.
    """
    solutions = _drop_future_solutions(solutions)
    if not solutions:
        return

    earthquakes = _load_candidates(solutions)
    is_first_import = not earthquakes and not Earthquake.objects.exists()
    stored_values = {earthquake.id: model_to_dict(earthquake) for earthquake in earthquakes}
    # Strongest first: a foreshock must not claim the other agency's row of the main shock.
    for solution in sorted(solutions, key=lambda solution: solution.magnitude, reverse=True):
        _apply_solution(solution, earthquakes)

    for earthquake in earthquakes:
        previous_values = stored_values.get(earthquake.id, {})
        if model_to_dict(earthquake) != previous_values:
            earthquake.save(force_insert=not previous_values)
        is_backfill = is_first_import and timezone.now() - earthquake.time >= MIN_BACKFILL_AGE
        if not is_backfill and earthquake.magnitude != previous_values.get("magnitude"):
            record_earthquake_alert(earthquake)

    if len(earthquakes) > len(stored_values):
        newest_time = max(earthquake.time for earthquake in earthquakes)
        Earthquake.objects.filter(time__lt=newest_time - RETENTION).delete()


def _drop_future_solutions(solutions: list[Solution]) -> list[Solution]:
    latest_time = timezone.now() + MAX_CLOCK_SKEW
    past_solutions = [solution for solution in solutions if solution.time <= latest_time]
    if future_count := len(solutions) - len(past_solutions):
        logger.warning("Skipped %d solutions dated in the future", future_count)
    return past_solutions


def _load_candidates(solutions: list[Solution]) -> list[Earthquake]:
    """Return the stored events that one of `solutions` can describe."""
    earliest_time = min(solution.time for solution in solutions) - OTHER_AGENCY_TOLERANCE.time
    ids = [solution_id for solution in solutions for solution_id in solution.ids]
    return list(Earthquake.objects.filter(Q(time__gte=earliest_time) | Q(aliases__overlap=ids)))


def _apply_solution(solution: Solution, earthquakes: list[Earthquake]) -> None:
    """Update the event of `solution` in `earthquakes`, or append a new one."""
    ids = set(solution.ids)
    earthquake = next((item for item in earthquakes if not ids.isdisjoint(item.aliases)), None)
    earthquake = earthquake or find_duplicate(solution, earthquakes)
    if earthquake is None:
        earthquake = Earthquake(id=solution.ids[0], aliases=[])
        earthquakes.append(earthquake)

    earthquake.aliases = sorted(ids.union(earthquake.aliases))
    if is_preferred(solution, earthquake):
        for name, value in asdict(solution).items():
            if name != "ids":
                setattr(earthquake, name, value)
