from collections.abc import Iterable
from dataclasses import dataclass

from django.db.models import F
from django.utils import timezone

from communes.catalog import Commune
from core.geo import Position, compute_distance_km
from pharmacies.models import Shift

NEARBY_RADIUS_KM = 40
MAX_OPEN_PHARMACY_DISTANCE_KM = 200
NEIGHBOUR_COMMUNE_COUNT = 3


@dataclass(frozen=True)
class Pharmacy:
    # The current shift, or else the next one.
    shift: Shift
    is_open: bool
    # None without the user's position or the pharmacy's coordinates.
    distance_km: float | None
    # For ordering: a commune's town point replaces whichever position is missing.
    estimated_distance_km: float


def get_pharmacies(commune: Commune, position: Position | None = None) -> list[Pharmacy]:
    """Return the pharmacies of `commune` and those near `position`: open first, then by distance.

    When none of them is open, the nearest communes are added.
    """
    pharmacies = _load_pharmacies(commune, position)
    local_pharmacies = [
        pharmacy
        for pharmacy in pharmacies
        if pharmacy.shift.commune_code == commune.code
        or (position and pharmacy.estimated_distance_km <= NEARBY_RADIUS_KM)
    ]
    if not any(pharmacy.is_open for pharmacy in local_pharmacies):
        local_pharmacies += _select_nearest_communes(
            pharmacy
            for pharmacy in pharmacies
            if pharmacy.is_open and pharmacy.estimated_distance_km <= MAX_OPEN_PHARMACY_DISTANCE_KM
        )
    return sorted(
        local_pharmacies or _select_nearest_communes(pharmacies),
        key=lambda pharmacy: (not pharmacy.is_open, pharmacy.estimated_distance_km),
    )


def _load_pharmacies(commune: Commune, position: Position | None) -> list[Pharmacy]:
    """Return each pharmacy of the country whose duty has not ended, nearest first."""
    now = timezone.now()
    shifts = (
        Shift.objects.exclude(closes_at__lte=now)
        .order_by("pharmacy_id", F("opens_at").asc(nulls_first=True))
        .distinct("pharmacy_id")
    )
    pharmacies = []
    for shift in shifts:
        distance_km = compute_distance_km(
            position or commune.position, shift.position or shift.commune.position
        )
        pharmacies.append(
            Pharmacy(
                shift=shift,
                is_open=shift.is_open_at(now),
                distance_km=distance_km if position and shift.position else None,
                estimated_distance_km=distance_km,
            )
        )
    return sorted(pharmacies, key=lambda pharmacy: pharmacy.estimated_distance_km)


def _select_nearest_communes(sorted_pharmacies: Iterable[Pharmacy]) -> list[Pharmacy]:
    pharmacies = list(sorted_pharmacies)
    codes = list(dict.fromkeys(pharmacy.shift.commune_code for pharmacy in pharmacies))
    nearest_codes = codes[:NEIGHBOUR_COMMUNE_COUNT]
    return [pharmacy for pharmacy in pharmacies if pharmacy.shift.commune_code in nearest_codes]
