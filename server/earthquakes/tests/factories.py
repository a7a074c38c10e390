import json
from datetime import UTC, datetime, timedelta

import factory
from django.utils import timezone

from earthquakes.models import Agency, Earthquake
from earthquakes.parser import Solution


class EarthquakeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Earthquake

    id = factory.Sequence(lambda index: f"csn-{900_000 + index}")
    aliases = factory.LazyAttribute(lambda earthquake: [earthquake.id])
    agency = Agency.CSN
    time = factory.LazyFunction(lambda: timezone.now() - timedelta(minutes=10))
    magnitude = 3.4
    magnitude_type = "Mlv"
    depth_km = 41
    lat = -30.25
    lng = -71.89
    place = "38 km al O de Tongoy"
    url = "https://www.sismologia.cl/sismicidad/informes/2026/07/900000.html"


def build_solution(solution_id="csn-100", *, age=timedelta(minutes=10), **overrides):
    values = {
        "ids": (solution_id,),
        "agency": Agency(solution_id.partition("-")[0]),
        "time": timezone.now() - age,
        "magnitude": 3.4,
        "magnitude_type": "Mlv",
        "depth_km": 41,
        "lat": -30.25,
        "lng": -71.89,
        "place": "38 km al O de Tongoy",
        "is_felt": False,
        "url": "https://agency.test/report",
    }
    return Solution(**{**values, **overrides})


def build_csn_row(
    event_id=100,
    *,
    time="2026-07-14 13:00:00",
    place="38 km al O de Tongoy",
    lat="-30.250",
    lng="-71.890",
    depth="41 km",
    magnitude="3.4 Mlv",
    row_class="",
):
    return (
        f'<tr class="{row_class}"><td><a href="/sismicidad/informes/2026/07/{event_id}.html">'
        f"2026-07-14 09:00:00</a><br>{place}</td><td>{time}</td><td>{lat}<br> {lng}</td>"
        f'<td>{depth}</td><td class="magnitud">{magnitude}</td></tr>'
    )


def build_csn_page(*rows):
    return (
        "<html><body><table><tr><td>Fecha</td></table>"
        f'<table class="sismologia detalle"><tr><th>Lugar</th></tr>{"".join(rows)}</table>'
        "</body></html>"
    ).encode()


def stub_csn_day(upstream, day, *, event_count=1):
    """Serve `event_count` distinct events on the page of `day`, an ISO date."""
    digits = day.replace("-", "")
    rows = [
        build_csn_row(f"{digits}{index:02}", time=f"{day} 00:{index:02}:00")
        for index in range(event_count)
    ]
    return upstream.get(build_csn_url(day), body=build_csn_page(*rows))


def build_csn_url(day):
    year, month, _day = day.split("-")
    return f"https://csn.test/sismicidad/catalogo/{year}/{month}/{day.replace('-', '')}.html"


def build_usgs_feature(event_id="us100", **properties):
    defaults = {
        "mag": 4.5,
        "magType": "mb",
        "place": "57 km WSW of Tongoy, Chile",
        "time": datetime(2026, 7, 14, 13, tzinfo=UTC).timestamp() * 1000,
        "url": "https://earthquake.usgs.gov/earthquakes/eventpage/us100",
        "ids": f",{event_id},",
        "felt": None,
    }
    return {
        "id": event_id,
        "properties": {**defaults, **properties},
        "geometry": {"coordinates": [-71.9, -30.3, 35.26]},
    }


def build_usgs_body(*features):
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()
