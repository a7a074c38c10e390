"""Stand-in for Bencina en Línea. The stations, addresses and prices are invented."""

from datetime import datetime, timedelta
from random import Random
from typing import Any

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone

from communes.catalog import Commune, get_commune, get_communes

DEFAULT_STATION_COUNT = 1_800
# The real list has no station in the smallest communes either.
MIN_POPULATION = 3_000
SANTIAGO_LAT = get_commune("13101").position.lat
FUELS = {
    "93": ("Gasolina 93", 1_490),
    "95": ("Gasolina 95", 1_535),
    "97": ("Gasolina 97", 1_585),
    "DI": ("Petroleo Diesel", 1_370),
    "KE": ("Kerosene", 1_410),
}
BRAND_IDS = (5, 5, 5, 4, 4, 151, 151, 10)
STREETS = (
    "AV. MANUEL RODRIGUEZ",
    "Av. Los Carrera",
    "ARTURO PRAT",
    "Avenida Balmaceda",
    "Av. Gabriela Mistral",
    "JOSE JOAQUIN PEREZ",
    "Av. Pedro de Valdivia",
)
PROVIDER_COMMUNE_NAMES = {"13101": "Santiago Centro", "11101": "Coihaique"}
MISTYPED_PRICES = {400: 1, 800: 14_733, 1_200: 935}


def build_fuel_response(station_count: int = DEFAULT_STATION_COUNT) -> dict[str, Any]:
    """Return `station_count` stations with five prices each, spread by population."""
    random = Random(0)
    communes = [item for item in get_communes().values() if item.population >= MIN_POPULATION]
    station_communes = random.choices(
        communes, weights=[commune.population for commune in communes], k=station_count
    )
    now = timezone.localtime()
    return {
        "data": [
            build_station(station_id, commune, random, now)
            for station_id, commune in enumerate(station_communes, start=1)
        ]
    }


def build_station(
    station_id: int, commune: Commune, random: Random, now: datetime
) -> dict[str, Any]:
    surcharge = round(5 * abs(commune.position.lat - SANTIAGO_LAT)) + random.randint(-35, 35)
    is_self_service = random.random() < 0.15
    reported_at = now - timedelta(minutes=random.randint(60, 12 * 24 * 60))
    prices = {code: price + surcharge for code, (_name, price) in FUELS.items()}
    prices["93"] = MISTYPED_PRICES.get(station_id, prices["93"])
    return {
        "id": station_id,
        "marca": random.choice(BRAND_IDS),
        "direccion": f"{random.choice(STREETS)} {random.randint(100, 4_900)}",
        "latitud": f"{commune.position.lat + random.uniform(-0.015, 0.015):.6f}",
        "longitud": f"{commune.position.lng + random.uniform(-0.015, 0.015):.6f}",
        "region": commune.region_name,
        "comuna": PROVIDER_COMMUNE_NAMES.get(commune.code, commune.name),
        "en_mantenimiento_bandera": int(station_id % 150 == 0),
        "combustibles": [
            {
                "nombre_corto": f"A{code}" if is_self_service else code,
                "nombre_largo": FUELS[code][0],
                "suministra": 1,
                "precio": f"{price}.000",
                "unidad_cobro": "$/L",
                "precio_fecha": f"{reported_at:%Y-%m-%d %H:%M:%S}",
                # The provider inverts these labels.
                "tipo_atencion_nombre": "Asistido" if is_self_service else "AutoServicio",
            }
            for code, price in prices.items()
        ],
    }


def serve_stations(request: HttpRequest) -> JsonResponse:
    station_count = int(request.GET.get("station_count", DEFAULT_STATION_COUNT))
    return JsonResponse(build_fuel_response(station_count))


urlpatterns = [path("cne/api/busqueda_estacion_filtro", serve_stations)]
