import json

from indicators.models import IndicatorValue


def build_series_body(*entries):
    """Build a provider response from `(fecha, valor)` pairs."""
    series = [{"fecha": timestamp, "valor": value} for timestamp, value in entries]
    return json.dumps({"unidad_medida": "Pesos", "serie": series}).encode()


def create_values(code, values_by_date):
    for date, value in values_by_date.items():
        IndicatorValue.objects.create(code=code, date=date, value=value)
