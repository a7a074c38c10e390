from collections import defaultdict
from statistics import median

from transport.fuel.models import NATIONAL_AREA_CODE, FuelMedian, FuelStation, FuelType
from transport.fuel.parser import ReportedPrice, ReportedStation

# A typing error such as 935 for 1,535 is inside the parser's range, and would rank as cheapest.
MAX_DEVIATION_FROM_NATIONAL_MEDIAN = 0.3
BATCH_SIZE = 500


def store_stations(stations: list[ReportedStation]) -> None:
    """Replace every station, and the medians of each commune, each region and Chile."""
    reference_prices = _compute_reference_prices(stations)
    station_rows = []
    prices_by_area: dict[tuple[str, FuelType], list[int]] = defaultdict(list)
    for station in stations:
        prices = _select_prices(station, reference_prices)
        station_rows.append(_build_station_row(station, prices))
        for area_code in (station.commune.code, station.commune.region_code, NATIONAL_AREA_CODE):
            for price in prices:
                prices_by_area[area_code, price.fuel_type].append(price.price)

    FuelStation.objects.all().delete()
    FuelStation.objects.bulk_create(station_rows, batch_size=BATCH_SIZE)
    FuelMedian.objects.all().delete()
    FuelMedian.objects.bulk_create(
        FuelMedian(area_code=area_code, fuel_type=fuel_type, price=round(median(values)))
        for (area_code, fuel_type), values in prices_by_area.items()
    )


def _compute_reference_prices(stations: list[ReportedStation]) -> dict[FuelType, float]:
    prices_by_fuel = defaultdict(list)
    for station in stations:
        for price in station.prices:
            prices_by_fuel[price.fuel_type].append(price.price)
    return {fuel_type: median(values) for fuel_type, values in prices_by_fuel.items()}


def _select_prices(
    station: ReportedStation, reference_prices: dict[FuelType, float]
) -> list[ReportedPrice]:
    """Return the station's lowest plausible price of each fuel."""
    prices_by_fuel: dict[FuelType, ReportedPrice] = {}
    for price in sorted(station.prices, key=lambda price: price.price):
        deviation = abs(price.price / reference_prices[price.fuel_type] - 1)
        if deviation <= MAX_DEVIATION_FROM_NATIONAL_MEDIAN:
            prices_by_fuel.setdefault(price.fuel_type, price)
    return list(prices_by_fuel.values())


def _build_station_row(station: ReportedStation, prices: list[ReportedPrice]) -> FuelStation:
    lat, lng = station.position or (None, None)
    return FuelStation(
        id=station.id,
        commune_code=station.commune.code,
        brand=station.brand,
        address=station.address,
        lat=lat,
        lng=lng,
        offers={
            price.fuel_type: {
                "price": price.price,
                "is_self_service": price.is_self_service,
                "reported_at": price.reported_at.isoformat(),
            }
            for price in prices
        },
    )
