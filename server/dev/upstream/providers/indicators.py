"""Stand-ins for mindicador.cl and findic.cl."""

from datetime import UTC, date, datetime, time, timedelta
from math import sin
from typing import Any

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone

ENTRY_COUNT = 31
REFERENCE_DATE = date(2026, 1, 1)
NAMES = {
    "uf": "Unidad de fomento (UF)",
    "dolar": "Dólar observado",
    "utm": "Unidad Tributaria Mensual (UTM)",
}


def list_dates(code: str) -> list[date]:
    days = (timezone.localdate() - timedelta(days=offset) for offset in range(1000))
    if code == "dolar":
        days = (day for day in days if day.weekday() < 5)
    if code == "utm":
        days = (day for day in days if day.day == 1)
    return list(days)[:ENTRY_COUNT]


def compute_value(code: str, day: date) -> float:
    day_count = (day - REFERENCE_DATE).days
    if code == "uf":
        return round(39_800 + 4.6 * day_count + 14 * sin(day_count / 9), 2)
    if code == "dolar":
        return round(950 + 24 * sin(day_count / 13) + 6 * sin(day_count / 1.7), 2)
    return round(69_700 + 8.4 * day_count + 130 * sin(day_count / 70))


def build_series(code: str, timestamps: dict[date, str]) -> dict[str, Any]:
    return {
        "codigo": code,
        "nombre": NAMES[code],
        "unidad_medida": "Pesos",
        "serie": [
            {"fecha": timestamp, "valor": compute_value(code, day)}
            for day, timestamp in timestamps.items()
        ],
    }


def format_midnight(day: date) -> str:
    midnight = timezone.make_aware(datetime.combine(day, time.min))
    return midnight.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.000Z")


def serve_mindicador(request: HttpRequest, code: str) -> JsonResponse:
    series = build_series(code, {day: format_midnight(day) for day in list_dates(code)})
    return JsonResponse({"version": "1.7.0", "autor": "mindicador.cl", **series})


def serve_findic(request: HttpRequest, code: str) -> JsonResponse:
    return JsonResponse(build_series(code, {day: day.isoformat() for day in list_dates(code)}))


urlpatterns = [
    path("mindicador/api/<code>", serve_mindicador),
    path("findic/api/<code>", serve_findic),
]
