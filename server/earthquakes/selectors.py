from datetime import timedelta

from django.utils import timezone

from earthquakes.models import Earthquake

LIST_LENGTH = 50
STRONG_MAGNITUDE = 6.0
STRONG_EARTHQUAKE_LIFETIME = timedelta(hours=12)


def get_recent_earthquakes() -> list[Earthquake]:
    """Return the last LIST_LENGTH events, newest first."""
    return list(Earthquake.objects.all()[:LIST_LENGTH])


def get_strong_earthquakes() -> list[Earthquake]:
    """Return the events that Home can pin. Aftershocks can push them out of the recent list."""
    return list(
        Earthquake.objects.filter(
            magnitude__gte=STRONG_MAGNITUDE, time__gt=timezone.now() - STRONG_EARTHQUAKE_LIFETIME
        )
    )


def find_earthquake(earthquake_id: str) -> Earthquake | None:
    return Earthquake.objects.filter(id=earthquake_id).first()
