from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from functools import cache, partial

from django.db.models import Q

from communes.catalog import Commune
from core.geo import Position, compute_distance_km
from transport.fuel.models import NATIONAL_AREA_CODE, FuelMedian, FuelStation, FuelType

CHEAPEST_OFFER_COUNT = 3
# The search takes the commune's stations and the first radius that yields enough offers.
SEARCH_RADII_KM = (3, 15, 50)
KM_PER_LATITUDE_DEGREE = 111


class EstimateScope(StrEnum):
    COMMUNE = "commune"
    REGION = "region"


@dataclass(frozen=True)
class StationOffer:
    station: FuelStation
    price: int
    is_self_service: bool
    reported_at: datetime


@dataclass(frozen=True)
class FuelEstimate:
    commune: Commune
    fuel_type: str
    # The area that `price` is the median of. Both are None when the region has no price.
    scope: EstimateScope | None
    price: int | None
    national_price: int
    updated_at: datetime
    cheapest_offers: list[StationOffer]


def get_fuel_estimates(commune: Commune) -> list[FuelEstimate]:
    area_codes = {EstimateScope.COMMUNE: commune.code, EstimateScope.REGION: commune.region_code}
    medians = {
        (row.area_code, row.fuel_type): row
        for row in FuelMedian.objects.filter(
            area_code__in=[*area_codes.values(), NATIONAL_AREA_CODE]
        )
    }
    # A city has enough offers in the first radius, so its wider ones are never loaded.
    measure_stations = cache(partial(_measure_nearby_stations, commune))

    estimates = []
    for fuel_type in FuelType.values:
        national_median = medians.get((NATIONAL_AREA_CODE, fuel_type))
        if national_median is None:
            continue
        scope = next(
            (key for key, code in area_codes.items() if (code, fuel_type) in medians), None
        )
        estimates.append(
            FuelEstimate(
                commune=commune,
                fuel_type=fuel_type,
                scope=scope,
                price=medians[area_codes[scope], fuel_type].price if scope else None,
                national_price=national_median.price,
                updated_at=national_median.updated_at,
                cheapest_offers=_find_cheapest_offers(measure_stations, fuel_type),
            )
        )
    return estimates


def _measure_nearby_stations(commune: Commune, radius_km: float) -> dict[FuelStation, float]:
    """Return the stations in `commune` or within `radius_km` of its town point.

    Each has its distance in km, which is infinite without coordinates.
    """
    lat = commune.position.lat
    lat_margin = radius_km / KM_PER_LATITUDE_DEGREE
    stations = FuelStation.objects.filter(
        Q(commune_code=commune.code) | Q(lat__range=(lat - lat_margin, lat + lat_margin))
    ).order_by("id")
    distances_km = {
        station: float("inf")
        if station.lat is None or station.lng is None
        else compute_distance_km(commune.position, Position(station.lat, station.lng))
        for station in stations
    }
    return {
        station: distance_km
        for station, distance_km in distances_km.items()
        if station.commune_code == commune.code or distance_km <= radius_km
    }


def _find_cheapest_offers(
    measure_stations: Callable[[float], dict[FuelStation, float]], fuel_type: str
) -> list[StationOffer]:
    for radius_km in SEARCH_RADII_KM:
        distances_km = measure_stations(radius_km)
        stations = [station for station in distances_km if fuel_type in station.offers]
        if len(stations) >= CHEAPEST_OFFER_COUNT:
            break
    stations.sort(key=lambda station: (station.offers[fuel_type]["price"], distances_km[station]))
    return [_build_offer(station, fuel_type) for station in stations[:CHEAPEST_OFFER_COUNT]]


def _build_offer(station: FuelStation, fuel_type: str) -> StationOffer:
    offer = station.offers[fuel_type]
    return StationOffer(
        station=station,
        price=offer["price"],
        is_self_service=offer["is_self_service"],
        reported_at=datetime.fromisoformat(offer["reported_at"]),
    )
