"""Stand-in for MINSAL's list of on-duty pharmacies. The pharmacies are fictional."""

from datetime import date, timedelta
from random import Random

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone

from communes.catalog import Commune, get_communes

MIN_POPULATION = 12_000
PERMANENT_MIN_POPULATION = 130_000
MAX_OFFSET_DEGREES = 0.014
# The real list often has no row for the commune of Santiago.
OMITTED_COMMUNE_CODE = "13101"
WEEKDAYS = ["lunes", "martes", "miercoles", "jueves", "viernes", "sabado", "domingo"]
NAMES = [
    "ALAMEDA", "ARAUCARIA", "BELLAVISTA", "CENTRAL", "COPIHUE", "CORDILLERA", "DEL PARQUE",
    "EL ROBLE", "LA ESTRELLA", "LOS AROMOS", "LOS LEONES", "PLAZA", "SAN LUCAS", "SANTA ELENA",
]  # fmt: skip
STREETS = [
    "AV. BERNARDO O´HIGGINS", "AV. INDEPENDENCIA", "AV. LOS CARRERA", "AV. PEDRO DE VALDIVIA",
    "ARTURO PRAT", "BALMACEDA", "GABRIELA MISTRAL", "MANUEL RODRIGUEZ", "SAN MARTIN",
]  # fmt: skip
ALL_DAY = ("00:00:00", "23:59:00")
OVERNIGHT = ("09:00:00", "08:59:00")
DAYTIME = ("09:00:00", "21:00:00")
EVENING = ("18:00:00", "01:00:00")


def build_row(commune: Commune, slot: int, day: date, hours: tuple[str, str]) -> dict[str, str]:
    pharmacy_id = f"{int(commune.code)}{slot}"
    random = Random(pharmacy_id)
    lat, lng = (
        f"{degrees + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES):.7f}"
        for degrees in commune.position
    )
    # The evening rows have the defects of the real list.
    is_defective = hours == EVENING
    prefix = "URGENCIA - " if hours == ALL_DAY else ""
    return {
        "fecha": day.isoformat(),
        "local_id": pharmacy_id,
        "fk_region": str(int(commune.region_code)),
        "fk_comuna": commune.code,
        "fk_localidad": commune.code,
        "local_nombre": f"{prefix}FARMACIA {NAMES[int(pharmacy_id) % len(NAMES)]} ",
        "comuna_nombre": commune.name.upper().translate(str.maketrans("ÁÉÍÓÚÜ", "AEIOUU")),
        "localidad_nombre": "TURNOS",
        "local_direccion": f"{random.choice(STREETS)}  {random.randint(100, 3900)}",
        "funcionamiento_hora_apertura": hours[0],
        "funcionamiento_hora_cierre": hours[1],
        "local_telefono": "+56" if is_defective else f"+5622000{random.randint(1000, 9999)}",
        "local_lat": "" if is_defective else lat,
        "local_lng": "" if is_defective else lng,
        "funcionamiento_dia": WEEKDAYS[day.weekday()],
    }


def build_commune_rows(commune: Commune, day: date) -> list[dict[str, str]]:
    # The duty rotates among seven pharmacies.
    rotating_slot = day.weekday()
    if commune.population < PERMANENT_MIN_POPULATION:
        hours = OVERNIGHT if int(commune.code) % 2 else DAYTIME
        return [build_row(commune, rotating_slot, day, hours)]

    half_year_start = date(day.year, 1 if day.month < 7 else 7, 1)
    return [
        build_row(commune, rotating_slot, day, OVERNIGHT),
        build_row(commune, 7, half_year_start, ALL_DAY),
        build_row(commune, 8, day, EVENING),
    ]


def serve_shifts(request: HttpRequest) -> JsonResponse:
    now = timezone.localtime()
    # Until the overnight shifts end, a stack that has just started needs yesterday's rows too.
    days = [now.date()] if now.hour >= 9 else [now.date() - timedelta(days=1), now.date()]
    rows = [
        row
        for day in days
        for commune in get_communes().values()
        if commune.population >= MIN_POPULATION and commune.code != OMITTED_COMMUNE_CODE
        for row in build_commune_rows(commune, day)
    ]
    return JsonResponse(rows, safe=False)


urlpatterns = [path("minsal/farmacia_v2/WS/getLocalesTurnos.php", serve_shifts)]
