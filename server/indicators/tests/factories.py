import json

from indicators.models import IndicatorValue


def build_series_body(*entries):
    """Build a provider response from `(fecha, valor)` pairs."""
    series = [{"fecha": timestamp, "valor": value} for timestamp, value in entries]
    return json.dumps({"unidad_medida": "Pesos", "serie": series}).encode()


def create_values(code, values_by_date):
    for date, value in values_by_date.items():
        IndicatorValue.objects.create(code=code, date=date, value=value)


def stub_provider(upstream, key):
    for code, value in {"uf": 40_000, "dolar": 940, "utm": 70_000}.items():
        body = build_series_body(("2026-07-14", value + 1.5), ("2026-07-13", value))
        upstream.get(f"https://{key}.test/api/{code}", body=body)
